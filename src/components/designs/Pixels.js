import { Canvas, Image } from '@shopify/react-native-skia';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { imageOf } from '../../rendering/surfaces/offscreen';

/** Shows `pixels` over its parent, whose `size` it is told. */
export const Pixels = memo(function Pixels({ pixels, size }) {
  // Left to the collector, since the UI thread may be drawing it at any moment.
  const image = useMemo(() => imageOf(pixels), [pixels]);
  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      <Image image={image} fit="fill" {...size} />
    </Canvas>
  );
});
