import { useCallback, useRef, useState } from 'react';

/**
 * `run(task, name)` ignores a task while another is under way, so that a double tap acts once.
 * `running` is the name of the one under way, or null.
 */
export function useSingleTask() {
  const isBusy = useRef(false);
  const [running, setRunning] = useState(null);

  const run = useCallback(async (task, name = 'task') => {
    if (isBusy.current) return;
    isBusy.current = true;
    setRunning(name);
    try {
      await task();
    } finally {
      isBusy.current = false;
      setRunning(null);
    }
  }, []);

  return { run, running };
}
