import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { findThumbnail } from '../store/library/libraryThunks';
import { useLoaded } from './useLoaded';

/** Drawing stops when the screen loses focus, which leaves the Editor the whole thread. */
export function useThumbnail({ id, revision, thumbnailPath }) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const load = useCallback(
    (signal) => dispatch(findThumbnail({ id, revision, thumbnailPath }, signal)),
    [dispatch, id, revision, thumbnailPath],
  );
  return useLoaded(isFocused ? load : null).value;
}
