import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { watchOpenedFiles } from '../services/openedFiles';
import { importOpenedFile } from '../store/importing';

/** Imports a file that another app opens in this one, and then calls `onImported`. */
export function useIncomingFiles(onImported) {
  const dispatch = useDispatch();
  useEffect(
    () =>
      watchOpenedFiles(async (uri) => {
        if (await dispatch(importOpenedFile(uri))) onImported();
      }),
    [dispatch, onImported],
  );
}
