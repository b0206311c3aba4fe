import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { findThumbnail } from '../store/library/libraryThunks';
import { useDrawnPicture } from './useDrawnPicture';

/** Drawing stops when the screen loses focus, which leaves the Editor the whole thread. */
export function useThumbnail({ id, revision, thumbnailPath }) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  return useDrawnPicture(
    useCallback(
      (signal) => isFocused && dispatch(findThumbnail({ id, revision, thumbnailPath }, signal)),
      [dispatch, isFocused, id, revision, thumbnailPath],
    ),
  );
}
