// Whole pictures, painted on the GPU and read back.
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { createQueue, delay } from '../../utils/async';
import { makeCpuSurface } from './cpu';
import { isGpuBusy, makeGpuSurface, submit } from './gpu';

const POLL = 2;

const layoutOf = ({ width, height, isOpaque }) => ({
  width,
  height,
  colorType: ColorType.RGBA_8888,
  alphaType: isOpaque ? AlphaType.Opaque : AlphaType.Unpremul,
});

/** Paints on a new surface and gives `read` the finished image. Both are freed afterwards. */
export async function withImage({ width, height }, paint, read, makeSurface = makeCpuSurface) {
  const surface = makeSurface(width, height);
  let image;
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    await paint(canvas, surface);
    image = surface.makeImageSnapshot();
    return read(image);
  } finally {
    image?.dispose();
    surface.dispose();
  }
}

/** A lost GPU gives no pixels, or ones that nothing has touched. */
function isBlank(data) {
  for (let alpha = 3; alpha < data?.length; alpha += 4 * 61) if (data[alpha] > 0) return false;
  return true;
}

const inTurn = createQueue();

/**
 * Resolves to `{ width, height, data }` in RGBA, which is never blank, or to null if `signal` has aborted. Pictures
 * are drawn one at a time, with a turn for the app between. One that `isOpaque` is quicker to encode.
 */
export const drawPixels = ({ signal, ...format }, paint) =>
  inTurn(async () => {
    // Asked for as opaque, even lost pixels would come with an alpha.
    const read = (image) =>
      image.readPixels(0, 0, { ...layoutOf(format), ...(format.isOpaque && { alphaType: AlphaType.Premul }) });
    async function paintAndWait(canvas, surface) {
      await paint(canvas);
      submit(surface);
      while (isGpuBusy()) await delay(POLL);
    }

    for (const makeSurface of [makeGpuSurface, makeCpuSurface]) {
      if (!signal?.aborted) await delay(0);
      if (signal?.aborted) return null;
      const data = await withImage(format, paintAndWait, read, makeSurface);
      if (signal?.aborted) return null;
      if (!isBlank(data)) return { ...format, data };
    }
    throw new Error('The picture could not be drawn');
  });

export function imageOf(pixels) {
  const data = Skia.Data.fromBytes(pixels.data);
  const image = Skia.Image.MakeImage(layoutOf(pixels), data, pixels.width * 4);
  data.dispose();
  return image;
}

async function drawAndEncode(options, paint, encode) {
  const pixels = await drawPixels(options, paint);
  if (!pixels) return null;
  const image = imageOf(pixels);
  const encoded = encode(image);
  image.dispose();
  if (!encoded) throw new Error('The picture could not be encoded');
  return encoded;
}

export const drawPng = (options, paint) => drawAndEncode(options, paint, (image) => image.encodeToBytes());

export async function drawPngUri(options, paint) {
  const base64 = await drawAndEncode(options, paint, (image) => image.encodeToBase64());
  return base64 && `data:image/png;base64,${base64}`;
}
