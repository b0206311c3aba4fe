/** A count that can be watched, in the form that `useSyncExternalStore` takes. */
export function createCounter() {
  const listeners = new Set();
  let count = 0;
  return {
    count: () => count,
    add() {
      count++;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
