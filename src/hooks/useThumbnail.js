import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import { findThumbnail } from '../store/library';

/** Drawing stops when the screen loses focus, which leaves the Editor the whole thread. */
export function useThumbnail({ id, revision, thumbnailPath }) {
  const dispatch = useDispatch();
  const [uri, setUri] = useState(null);

  useFocusEffect(
    useCallback(() => {
      const left = new AbortController();
      dispatch(findThumbnail({ id, revision, thumbnailPath }, left.signal))
        .then((found) => found && !left.signal.aborted && setUri(found))
        .catch(console.error);
      return () => left.abort();
    }, [dispatch, id, revision, thumbnailPath]),
  );

  return uri;
}
