import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { watchOpenedFiles } from '../store/library/importThunks';

/** Mount this once for each window: mounting it again would import the file that started the window again. */
export function useIncomingFiles(onImported) {
  const dispatch = useDispatch();
  useEffect(() => {
    const stop = new AbortController();
    dispatch(watchOpenedFiles(onImported, stop.signal));
    return () => stop.abort();
  }, [dispatch, onImported]);
}
