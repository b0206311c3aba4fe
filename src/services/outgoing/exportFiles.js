import { fileNameFor } from '../../design/formats/fileName';
import { writeKicks } from '../../design/formats/kicks';
import { drawProductShot } from '../../rendering/exports/productShot';
import { drawStoryCard } from '../../rendering/exports/storyCard';
import { sender } from './sender';
import { writeSpecSheet } from './specSheet';

const MAKERS = { shot: drawProductShot, storyCard: drawStoryCard, specSheet: writeSpecSheet, kicks: writeKicks };

/** Resolves to `{ uri, name, mimeType }`. `look` is `{ backdrop, watermark }`. */
export async function makeExportFile({ content, size, ending, mimeType }, design, look) {
  const name = fileNameFor(design.name, ending);
  const made = await MAKERS[content](design, { size, ...look });
  const uri = await (mimeType === 'application/pdf' ? sender.print(name, made) : sender.write(name, made, mimeType));
  return { uri, name, mimeType };
}
