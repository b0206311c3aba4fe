import { fileNameFor } from '../../design/formats/fileName';
import { KICKS_MIME_TYPE, writeKicks } from '../../design/formats/kicks';
import { drawProductShot, SHOT_SIZES } from '../../rendering/exports/productShot';
import { writeSpecSheet } from './specSheet';
import { drawStoryCard } from '../../rendering/exports/storyCard';

const PNG = 'image/png';

const shot = (size) => (design, look) => drawProductShot(design, SHOT_SIZES[size], look);

const KINDS = {
  '1080p': { ending: '-1080p.png', mimeType: PNG, make: shot('1080p') },
  '4k': { ending: '-4K.png', mimeType: PNG, make: shot('4k') },
  story: { ending: '-story.png', mimeType: PNG, make: drawStoryCard },
  pdf: { ending: '-spec-sheet.pdf', mimeType: 'application/pdf', make: writeSpecSheet },
  kicks: { ending: '.kicks', mimeType: KICKS_MIME_TYPE, make: writeKicks },
};

/** Resolves to `{ uri, name, mimeType }`. `look` is `{ backdrop, watermark }`. */
export async function makeExportFile(sender, kind, design, look) {
  const { ending, mimeType, make } = KINDS[kind];
  const name = fileNameFor(design.name, ending);
  const content = await make(design, look);
  const uri = await (kind === 'pdf' ? sender.print(name, content) : sender.write(name, content, mimeType));
  return { uri, name, mimeType };
}
