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
