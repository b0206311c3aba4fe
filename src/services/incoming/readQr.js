import { decodeQRBatch } from 'qr/decode.js';
import { ImportError } from '../../design/formats/importRules';
import { PREFIX } from '../../design/formats/pastedCode';
import { readPicture } from './pictures';

// A 12-megapixel photo is searched whole. More would take too much memory.
const LONGEST_SIDE = 4608;

/** In pixels. The first suits story cards and screenshots; the others, a QR small or large in a photo. */
const sidesToTry = (full) => new Set([1920, Math.min(Math.max(full, 2880), LONGEST_SIDE), 2880, 1280]);

async function textsIn({ width, height, data }) {
  // The default time limit is one frame, which would make the result depend on the phone's speed.
  const [results] = await decodeQRBatch([{ width, height, data }], {
    effort: 4,
    timeLimit: 2000,
    maxSize: { width, height },
  });
  return results.filter((result) => typeof result === 'string');
}

/** The text of the colorway's QR in a picture's file, whatever other QRs it has. */
export const readQr = (file, signal) =>
  readPicture(file, async (pixelsAt, fullSide) => {
    let hasOtherQr = false;
    for (const side of sidesToTry(fullSide)) {
      if (signal?.aborted) break;
      const texts = await textsIn(await pixelsAt(side));
      const code = texts.find((text) => text.includes(PREFIX));
      if (code) return code;
      hasOtherQr ||= texts.length > 0;
    }
    throw new ImportError(hasOtherQr ? 'The QR in this picture isn’t a colorway' : 'No QR code found in this picture');
  });
