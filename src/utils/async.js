export const delay = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));

/** Returns a function that runs tasks one after another. A failed task doesn't stop the next. */
export function createQueue() {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.then(
      () => {},
      () => {},
    );
    return result;
  };
}

/** Settles as `promise` does, or rejects with `error` when it takes too long. */
export function withDeadline(promise, milliseconds, error) {
  let timer;
  const late = new Promise((_resolve, reject) => {
    timer = setTimeout(() => reject(error), milliseconds);
  });
  return Promise.race([promise, late]).finally(() => clearTimeout(timer));
}

/** Calls the async `load` once for each key, and again only after a failure. */
export function remembered(load) {
  const results = new Map();
  return (key) => {
    if (!results.has(key)) {
      const attempt = load(key).catch((error) => {
        results.delete(key);
        throw error;
      });
      results.set(key, attempt);
    }
    return results.get(key);
  };
}
