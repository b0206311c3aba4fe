import { useEffect, useState } from 'react';

/**
 * Runs the memoised `load(signal)`, unless it is null, and aborts the signal when the result is no longer wanted.
 * Gives the last outcome, `{ value }` or `{ error }`, and whether it `isCurrent` or came from an earlier `load`.
 */
export function useLoaded(load) {
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    const stale = new AbortController();
    const settle = (result) => stale.signal.aborted || setOutcome({ load, ...result });
    load?.(stale.signal).then(
      (value) => settle({ value }),
      (error) => settle({ error }),
    );
    return () => stale.abort();
  }, [load]);

  return { value: outcome.value, error: outcome.error, isCurrent: outcome.load === load };
}
