const LOAD_TIMEOUT = 10_000;

/**
 * Resolves to the video's first closing event, or to 'cancelled' if `signal` aborts while it loads. `onStart` hears
 * that it has loaded. Once it has been given up, it never shows and nothing that it reports counts.
 */
export const playVideo = ({ ads, connectivity }, { signal, onStart }) =>
  new Promise((close) => {
    const gaveUp = new AbortController();
    const timer = setTimeout(giveUp, LOAD_TIMEOUT, 'failed');
    const cancel = () => giveUp('cancelled');

    function stopWaiting() {
      clearTimeout(timer);
      signal?.removeEventListener('abort', cancel);
    }

    function giveUp(event) {
      stopWaiting();
      gaveUp.abort();
      close(event);
    }

    function onEvent(event) {
      if (gaveUp.signal.aborted) return;
      stopWaiting();
      if (event === 'loaded') onStart?.();
      else close(event);
    }

    async function show() {
      if (!(await connectivity.isOnline()) || !(await ads.isAvailable())) return giveUp('failed');
      if (!gaveUp.signal.aborted) await ads.showRewarded(onEvent, gaveUp.signal);
    }

    if (signal?.aborted) return cancel();
    signal?.addEventListener('abort', cancel);
    show().catch(() => giveUp('failed'));
  });
