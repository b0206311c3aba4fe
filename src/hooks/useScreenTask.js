import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useSingleTask } from './useSingleTask';

/**
 * `useSingleTask` for work that belongs to a visit to this screen. The task is given a signal that aborts when the user
 * leaves, and none starts after that: the second half of a double tap can land while a screen slides away.
 */
export function useScreenTask() {
  const { run, running } = useSingleTask();
  const visit = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const leaving = new AbortController();
      visit.current = leaving.signal;
      return () => leaving.abort();
    }, []),
  );

  const runHere = useCallback(
    (task, name) => run(() => visit.current?.aborted === false && task(visit.current), name),
    [run],
  );
  return { run: runHere, running };
}
