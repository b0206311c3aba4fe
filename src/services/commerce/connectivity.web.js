export const createConnectivity = () => ({
  isOnline: async () => navigator.onLine,
  subscribe(listener) {
    const report = () => listener(navigator.onLine);
    const stop = new AbortController();
    for (const event of ['online', 'offline']) window.addEventListener(event, report, { signal: stop.signal });
    return () => stop.abort();
  },
});
