import { useEffect, useMemo, useState } from 'react';
import { PixelRatio } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { recordPicture } from '../../../rendering/scene';
import { createViewport } from './viewport';

/** A viewport on `art`, its zoom, and the shared value through which its frames reach the canvas with no render. */
export function useViewport(art, size) {
  const [blank] = useState(() => recordPicture(size, () => {}));
  const picture = useSharedValue(blank);
  const [zoom, setZoom] = useState(1);

  const viewport = useMemo(
    () =>
      createViewport({
        art,
        size,
        pixelRatio: PixelRatio.get(),
        onFrame: (frame) => picture.set(frame),
        onZoom: setZoom,
      }),
    [art, size, picture],
  );

  useEffect(() => viewport.dispose, [viewport]);

  return { viewport, picture, zoom };
}
