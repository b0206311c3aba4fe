import { delay } from '../../utils/async';

/**
 * An AdService with no ad network. `showRewarded(onEvent, signal)` reports 'loaded' and then 'completed' or
 * 'dismissed', or just 'failed', and shows nothing once `signal` has aborted.
 *
 * `script.outcome` is 'play' (the stand-in video, which the user ends), 'complete', 'dismiss', 'fail' or
 * 'unavailable'.
 */
export function createLocalAds(overrides) {
  const script = { outcome: 'play', loadDelay: 300, playDelay: 500, ...overrides };
  let showPlayer = null;

  async function play() {
    if (script.outcome === 'play') return new Promise(showPlayer);
    await delay(script.playDelay);
    return script.outcome === 'complete' ? 'completed' : 'dismissed';
  }

  return {
    script,

    /** The stand-in player registers here, and is called with a function that takes the closing event. */
    attachPlayer(player) {
      showPlayer = player;
    },

    isAvailable: async () => script.outcome !== 'unavailable',

    async showRewarded(onEvent, signal) {
      await delay(script.loadDelay);
      if (signal.aborted) return;
      if (script.outcome === 'fail') return onEvent('failed');
      onEvent('loaded');
      onEvent(await play());
    },
  };
}
