// Opens the pictures that users choose, for Import and for the Palette.
import { AlphaType, ColorType, FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import { imageDimensionsFromData } from 'image-dimensions';
import { PICTURE_BYTES, PICTURE_MEGAPIXELS } from '../../constants/limits';
import { ImportError } from '../../design/formats/importRules';
import { withImage } from '../../rendering/surfaces/offscreen';

const CANT_OPEN = "This picture can't be opened. Use a PNG or JPEG.";

const tooLarge = (limit) => new ImportError(`This picture is over ${limit}. Use a screenshot of it.`);

/** The one common format that Skia reads and the library doesn't. */
function sizeOfBmp(bytes) {
  const header = new DataView(bytes.buffer, bytes.byteOffset);
  if (bytes.length < 26 || header.getUint16(0) !== 0x424d) return null;
  return { width: header.getUint32(18, true), height: Math.abs(header.getInt32(22, true)) };
}

/** In a browser, Skia decodes a whole picture before it tells its size, so one whose header is unknown is refused. */
async function readWithinLimits(file) {
  if (file.size > PICTURE_BYTES) throw tooLarge(`${PICTURE_BYTES / 1024 / 1024} MB`);
  const bytes = await file.read(file.size);
  const size = sizeOfBmp(bytes) ?? imageDimensionsFromData(bytes);
  if (!size) throw new ImportError(CANT_OPEN);
  if (size.width * size.height > PICTURE_MEGAPIXELS * 1e6) throw tooLarge(`${PICTURE_MEGAPIXELS} megapixels`);
  return bytes;
}

function scaledPixels(picture, longestSide) {
  const source = { x: 0, y: 0, width: picture.width(), height: picture.height() };
  const scale = longestSide / Math.max(source.width, source.height);
  const size = { width: Math.ceil(source.width * scale), height: Math.ceil(source.height * scale) };
  const paint = (canvas) => {
    canvas.clear(Skia.Color('white'));
    canvas.drawImageRectOptions(picture, source, { x: 0, y: 0, ...size }, FilterMode.Linear, MipmapMode.Nearest);
  };
  const layout = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  return withImage(size, paint, (image) => ({ ...size, data: image.readPixels(0, 0, layout) }));
}

/** Calls `read(pixelsAt, longestSide)`. The first resolves to the picture's pixels, on white, for any longest side. */
export async function readPicture(file, read) {
  const data = Skia.Data.fromBytes(await readWithinLimits(file));
  const picture = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!picture) throw new ImportError(CANT_OPEN);
  try {
    return await read((side) => scaledPixels(picture, side), Math.max(picture.width(), picture.height()));
  } finally {
    picture.dispose();
  }
}
