import { useEffect, useState } from 'react';

/** What the memoised `load` resolves to, or null before it has. A failure goes to the nearest crash boundary. */
export function useResolved(load) {
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => isCurrent && setOutcome({ load, value }),
      (error) => isCurrent && setOutcome({ load, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load]);

  if (outcome.load !== load) return null;
  if (outcome.error) throw outcome.error;
  return outcome.value;
}
