import { useLayoutEffect, useMemo, useState } from 'react';
import { PixelRatio } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { recordPicture } from '../../../rendering/editor/recordPicture';
import { createViewport } from './viewport';

/** A viewport on `art`, and the shared value through which its frames reach the canvas with no render. */
export function useViewport(art, size) {
  const [blank] = useState(() => recordPicture(size, () => {}));
  const picture = useSharedValue(blank);
  const [zoom, onZoom] = useState(1);
  const [isBusy, onBusy] = useState(false);

  const viewport = useMemo(
    () => createViewport({ art, size, pixelRatio: PixelRatio.get(), picture, onZoom, onBusy }),
    [art, size, picture],
  );
  useLayoutEffect(() => viewport.dispose, [viewport]);

  return { viewport, picture, zoom, isBusy };
}
