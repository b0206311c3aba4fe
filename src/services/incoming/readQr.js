import { AlphaType, ColorType, FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import { imageDimensionsFromData } from 'image-dimensions';
import { decodeQR } from 'qr/decode.js';
import { PICTURE_MEGAPIXELS } from '../../constants/limits';
import { ImportError } from '../../design/formats/importRules';
import { withImage } from '../../rendering/surfaces/offscreen';

// Longest sides to try, in pixels. The first suits story cards and screenshots; the others, a QR small or large in a photo.
const SIZES = [1920, 2880, 1280];

function decodeAt(picture, longestSide) {
  const source = { x: 0, y: 0, width: picture.width(), height: picture.height() };
  const scale = longestSide / Math.max(source.width, source.height);
  const size = { width: Math.ceil(source.width * scale), height: Math.ceil(source.height * scale) };
  const paint = (canvas) => {
    canvas.clear(Skia.Color('white'));
    canvas.drawImageRectOptions(picture, source, { x: 0, y: 0, ...size }, FilterMode.Linear, MipmapMode.Nearest);
  };
  return withImage(size, paint, (image) => {
    const data = image.readPixels(0, 0, { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul });
    try {
      // The default time limit is one frame, which would make the result depend on the phone's speed.
      return decodeQR({ ...size, data }, { effort: 4, timeLimit: 2000 });
    } catch {
      return null;
    }
  });
}

function checkSize(size) {
  if (size && size.width * size.height > PICTURE_MEGAPIXELS * 1e6) {
    throw new ImportError(`This picture is over ${PICTURE_MEGAPIXELS} megapixels. Use a screenshot of it.`);
  }
}

/** The text of the QR in an encoded picture. */
export async function readQr(bytes) {
  // In a browser, Skia decodes the whole picture before it tells its size.
  checkSize(imageDimensionsFromData(bytes));
  const data = Skia.Data.fromBytes(bytes);
  const picture = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!picture) throw new ImportError("This picture can't be opened. Use a PNG or JPEG.");
  try {
    // For a format whose header wasn't understood.
    checkSize({ width: picture.width(), height: picture.height() });
    for (const longestSide of SIZES) {
      const text = await decodeAt(picture, longestSide);
      if (text) return text;
    }
  } finally {
    picture.dispose();
  }
  throw new ImportError('No QR code found in this picture');
}
