import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { listDesigns } from '../store/library/libraryThunks';
import { useLoaded } from './useLoaded';

/**
 * `{ designs, hasAny, hasFailed }`, kept current while the screen is in view, with the `round` that they were asked for
 * in. At first there are no `designs`.
 */
export function useDesignList({ sort, search, limit, round }) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const version = useSelector((state) => (isFocused ? state.libraryVersion : null));
  const load = useCallback(async () => {
    const designs = await dispatch(listDesigns({ sort, search, limit }));
    const hasAny = designs.length > 0 || (await dispatch(listDesigns({ limit: 1 }))).length > 0;
    return { version, round, designs, hasAny };
  }, [dispatch, version, sort, search, limit, round]);
  const { value, error } = useLoaded(isFocused ? load : null);
  return { ...value, hasFailed: Boolean(error) };
}
