import { useCallback, useState } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { useLoaded } from '../../hooks/useLoaded';
import { drawShoePicture, PICTURE_ASPECT } from '../../rendering/shoePicture';

const WIDEST = 1600;

/** A shoe's picture in its fixed frame, which stays empty until there is a `uri`. */
export function PictureFrame({ uri, label, aspect = PICTURE_ASPECT, ...props }) {
  return (
    <View {...props} style={{ width: '100%', aspectRatio: aspect }}>
      {uri && (
        <Image
          source={{ uri }}
          alt={label ?? ''}
          aria-hidden={!label}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

/** `{ silhouetteId, panels, strokes? }`, drawn to the width that it is given. An image, since canvases are scarce. */
export function ShoePicture({ design: { silhouetteId, panels, strokes }, view, aspect, ...props }) {
  const [width, setWidth] = useState(0);
  const draw = useCallback(
    (signal) => drawShoePicture({ silhouetteId, panels, strokes }, { view, width, aspect, signal }),
    [silhouetteId, panels, strokes, view, width, aspect],
  );
  const uri = useLoaded(width > 0 ? draw : null).value;

  // A screen that another covers measures zero in a browser.
  const measure = ({ nativeEvent: { layout } }) =>
    layout.width > 0 && setWidth(Math.min(WIDEST, PixelRatio.getPixelSizeForLayoutSize(layout.width)));

  return <PictureFrame {...props} uri={uri} aspect={aspect} onLayout={measure} />;
}
