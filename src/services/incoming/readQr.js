import { decodeQR } from 'qr/decode.js';
import { ImportError } from '../../design/formats/importRules';
import { readPicture } from './pictures';

// Longest sides to try, in pixels. The first suits story cards and screenshots; the others, a QR small or large in a photo.
const SIZES = [1920, 2880, 1280];

function decode(pixels) {
  try {
    // The default time limit is one frame, which would make the result depend on the phone's speed.
    return decodeQR(pixels, { effort: 4, timeLimit: 2000 });
  } catch {
    return null;
  }
}

/** The text of the QR in an encoded picture. */
export const readQr = (bytes) =>
  readPicture(bytes, async (pixelsAt) => {
    for (const longestSide of SIZES) {
      const text = decode(await pixelsAt(longestSide));
      if (text) return text;
    }
    throw new ImportError('No QR code found in this picture');
  });
