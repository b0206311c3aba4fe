import { endingOf, sizeOf } from '../../design/exportKinds';
import { fileNameFor } from '../../design/formats/fileName';
import { writeKicks } from '../../design/formats/kicks';
import { drawProductShot } from '../../rendering/exports/productShot';
import { drawQrCard } from '../../rendering/exports/qrCard';
import { drawStoryCard } from '../../rendering/exports/storyCard';
import { sender } from './sender';
import { writeSpecSheet } from './specSheet';

const MAKERS = {
  shot: drawProductShot,
  storyCard: drawStoryCard,
  qrCard: drawQrCard,
  specSheet: writeSpecSheet,
  kicks: (design) => writeKicks(design),
};

/** Resolves to `{ uri, name, mimeType, kindId, size }`. `look` is `{ backdrop, shape, view, watermark }`. */
export async function makeExportFile(kind, design, look) {
  const { mimeType } = kind;
  const [name, size] = [fileNameFor(design.name, endingOf(kind, look)), sizeOf(kind, look)];
  const made = await MAKERS[kind.content](design, { ...look, size });
  const uri = await (mimeType === 'application/pdf' ? sender.print(name, made) : sender.write(name, made, mimeType));
  return { uri, name, mimeType, kindId: kind.id, size };
}
