import { useEffect, useState } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { drawShoePicture, PICTURE_ASPECT } from '../rendering/shoePicture';
import { pngUri } from '../utils/pngUri';

const WIDEST = 1600;

/** A shoe's picture in its fixed frame, which stays empty until there is a `uri`. */
export function PictureFrame({ uri, label, ...props }) {
  return (
    <View {...props} style={styles.frame}>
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
export function ShoePicture({ design: { silhouetteId, panels, strokes }, view, ...props }) {
  const [width, setWidth] = useState(0);
  const [uri, setUri] = useState(null);

  useEffect(() => {
    if (!width) return undefined;
    const stale = new AbortController();
    drawShoePicture({ silhouetteId, panels, strokes }, { view, width, signal: stale.signal })
      .then((bytes) => bytes && setUri(pngUri(bytes)))
      .catch(console.error);
    return () => stale.abort();
  }, [silhouetteId, panels, strokes, view, width]);

  // A screen that another covers measures zero in a browser.
  const measure = ({ nativeEvent: { layout } }) =>
    layout.width > 0 && setWidth(Math.min(WIDEST, PixelRatio.getPixelSizeForLayoutSize(layout.width)));

  return <PictureFrame {...props} uri={uri} onLayout={measure} />;
}

const styles = StyleSheet.create({ frame: { width: '100%', aspectRatio: PICTURE_ASPECT } });
