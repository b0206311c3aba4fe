import { useEffect, useMemo, useState } from 'react';
import { PixelRatio } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { recordPicture } from '../../../rendering/scene';
import { createViewport } from './viewport';

/** A viewport on `art`, and the shared values through which its frames reach the canvases with no render. */
export function useViewport(art, size) {
  const [blank] = useState(() => recordPicture(size, () => {}));
  const shoe = useSharedValue(blank);
  const live = useSharedValue(blank);
  const [zoom, onZoom] = useState(1);
  const [isBusy, onBusy] = useState(false);

  const viewport = useMemo(
    () => createViewport({ art, size, pixelRatio: PixelRatio.get(), pictures: { shoe, live }, onZoom, onBusy }),
    [art, size, shoe, live],
  );
  useEffect(() => viewport.dispose, [viewport]);

  return { viewport, pictures: { shoe, live }, zoom, isBusy };
}
