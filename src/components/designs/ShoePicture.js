import { useCallback } from 'react';
import { PixelRatio, View } from 'react-native';
import { drawShoePixels, PICTURE_ASPECT } from '../../rendering/shoePicture';
import { Drawing } from './Drawing';

const WIDEST = 1600;

/** `{ silhouetteId, panels, strokes? }`, drawn to the width that it is given. */
export function ShoePicture({
  design: { silhouetteId, panels, strokes },
  view,
  aspect = PICTURE_ASPECT,
  label,
  testID,
}) {
  const draw = useCallback(
    (size, signal) => {
      const width = Math.min(WIDEST, PixelRatio.getPixelSizeForLayoutSize(size.width));
      return drawShoePixels({ silhouetteId, panels, strokes }, { view, width, aspect, signal });
    },
    [silhouetteId, panels, strokes, view, aspect],
  );
  return (
    <View
      testID={testID}
      {...(label && { accessible: true, role: 'img', 'aria-label': label })}
      style={{ width: '100%', aspectRatio: aspect }}
    >
      <Drawing draw={draw} />
    </View>
  );
}
