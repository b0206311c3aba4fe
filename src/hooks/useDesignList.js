import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { listDesigns } from '../store/library/libraryThunks';
import { useLoaded } from './useLoaded';

/** `{ designs, isFiltered, hasFailed }`, kept current while the screen is in view. At first there are no `designs`. */
export function useDesignList({ sort, search, limit }) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const version = useSelector((state) => (isFocused ? state.libraryVersion : null));
  const load = useCallback(
    async () => ({
      version,
      isFiltered: Boolean(search),
      designs: await dispatch(listDesigns({ sort, search, limit })),
    }),
    [dispatch, version, sort, search, limit],
  );
  const { value, error } = useLoaded(isFocused ? load : null);
  return { ...value, hasFailed: Boolean(error) };
}
