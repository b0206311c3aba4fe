import { Skia } from '@shopify/react-native-skia';
import { createQueue, delay } from '../utils/async';

/** On the CPU: in a browser each GPU surface takes one of the few WebGL contexts. */
export function makeSurface(width, height) {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`No memory for a ${width}×${height} picture`);
  return surface;
}

/** Paints on a new surface and gives `read` the finished image. Both are freed afterwards. */
export async function withImage({ width, height }, paint, read) {
  const surface = makeSurface(width, height);
  let image;
  try {
    await paint(surface.getCanvas());
    image = surface.makeImageSnapshot();
    return read(image);
  } finally {
    image?.dispose();
    surface.dispose();
  }
}

const inTurn = createQueue();

/** PNG bytes, or null if `signal` has aborted. Pictures are drawn one at a time, with a turn for the app between. */
export const drawPng = ({ signal, ...size }, paint) =>
  inTurn(async () => {
    if (!signal?.aborted) await delay(0);
    if (signal?.aborted) return null;
    return withImage(size, paint, (image) => {
      if (signal?.aborted) return null;
      const bytes = image.encodeToBytes();
      if (!bytes) throw new Error('The picture could not be encoded');
      return bytes;
    });
  });
