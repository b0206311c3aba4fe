import { Skia } from '@shopify/react-native-skia';

export function makeCpuSurface(width, height) {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`No memory for a ${width}×${height} picture`);
  return surface;
}
