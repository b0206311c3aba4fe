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

/** Pictures are drawn one at a time, with a turn for the app between. Null if `signal` has aborted. */
const drawAndEncode = ({ signal, ...size }, paint, encode) =>
  inTurn(async () => {
    if (!signal?.aborted) await delay(0);
    if (signal?.aborted) return null;
    return withImage(size, paint, (image) => {
      if (signal?.aborted) return null;
      const encoded = encode(image);
      if (!encoded) throw new Error('The picture could not be encoded');
      return encoded;
    });
  });

export const drawPng = (options, paint) => drawAndEncode(options, paint, (image) => image.encodeToBytes());

export async function drawPngUri(options, paint) {
  const base64 = await drawAndEncode(options, paint, (image) => image.encodeToBase64());
  return base64 && `data:image/png;base64,${base64}`;
}
