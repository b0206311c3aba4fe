// Opens the pictures that users choose, for Import and for the Palette.
import { AlphaType, ColorType, FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import { imageDimensionsFromData } from 'image-dimensions';
import { PICTURE_MEGAPIXELS } from '../../constants/limits';
import { ImportError } from '../../design/formats/importRules';
import { withImage } from '../../rendering/surfaces/offscreen';

function checkSize(size) {
  if (size && size.width * size.height > PICTURE_MEGAPIXELS * 1e6) {
    throw new ImportError(`This picture is over ${PICTURE_MEGAPIXELS} megapixels. Use a screenshot of it.`);
  }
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

/** Gives `read` a function that resolves to the picture's pixels, on white, for any length of its longest side. */
export async function readPicture(bytes, read) {
  // In a browser, Skia decodes the whole picture before it tells its size.
  checkSize(imageDimensionsFromData(bytes));
  const data = Skia.Data.fromBytes(bytes);
  const picture = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!picture) throw new ImportError("This picture can't be opened. Use a PNG or JPEG.");
  try {
    // For a format whose header wasn't understood.
    checkSize({ width: picture.width(), height: picture.height() });
    return await read((longestSide) => scaledPixels(picture, longestSide));
  } finally {
    picture.dispose();
  }
}
