import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { listDesigns } from '../store/library/libraryThunks';

/** `{ designs, isFiltered, hasFailed }`, kept current while the screen is in view. `designs` starts as null. */
export function useDesignList({ sort, search, limit }) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const version = useSelector((state) => (isFocused ? state.libraryVersion : null));
  const [list, setList] = useState({ designs: null });

  useEffect(() => {
    if (version === null) return undefined;
    let isCurrent = true;
    dispatch(listDesigns({ sort, search, limit })).then(
      (designs) => isCurrent && setList({ designs, isFiltered: Boolean(search) }),
      () => isCurrent && setList({ designs: null, hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, version, sort, search, limit]);

  return list;
}
