// Draws shoes in many palettes on one sheet, build/palettes.png. docs/palettes.md has the options.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { loadData, Skia } from '@shopify/react-native-skia';

import { SILHOUETTES } from '../../src/catalog/silhouettes';
import { ARTBOARD } from '../../src/constants/artboard';
import { FONT_FILES } from '../../src/constants/fontFiles';
import { dailyInspiration, dailyPanels } from '../../src/design/daily';
import { createDesign } from '../../src/design/design';
import { paletteOf, wearPalette } from '../../src/design/palette/edits';
import { inventPalette } from '../../src/design/palette/invent';
import { photoColors } from '../../src/design/palette/photoColors';
import { loadArtwork } from '../../src/rendering/artwork';
import { paintShoe } from '../../src/rendering/paintShoe';
import { imageOf } from '../../src/rendering/surfaces/offscreen';
import { readPicture } from '../../src/services/incoming/pictures';
import { localDate } from '../../src/utils/dates';
import { inTurn } from '../../src/utils/lists';
import { writePicture } from './picture';

const SHEET_WIDTH = 2400;
const CAPTION = { x: 130, y: 900, swatch: 76, textSize: 58 };
const PHOTO = { x: 1080, y: 0, side: 480 };
const DAY_MS = 86_400_000;

const {
  values: options,
  positionals: [kind, ...files],
} = parseArgs({
  allowPositionals: true,
  options: {
    from: { type: 'string', default: localDate() },
    count: { type: 'string', default: '60' },
    shuffles: { type: 'string', default: '1' },
    columns: { type: 'string', default: '6' },
    silhouette: { type: 'string' },
    harmony: { type: 'string' },
  },
});

const upTo = (count) => Array.from({ length: Number(count) }, (_, index) => index);

function onBlankShoe(palette, index) {
  const blank = createDesign({ silhouetteId: options.silhouette ?? inTurn(SILHOUETTES, index).id });
  const turn = kind === 'photos' ? 0 : index;
  return { ...wearPalette(palette, { locked: paletteOf(blank), turn })(blank), palette, title: String(index + 1) };
}

/** Each gives promises of cells, or of lists of them: `{ silhouetteId, panels, palette, title, photo? }`. */
const KINDS = {
  daily: () =>
    upTo(options.count).map(async (days) => {
      const day = await dailyInspiration(new Date(Date.parse(options.from) + days * DAY_MS).toISOString().slice(0, 10));
      const silhouetteId = options.silhouette ?? day.silhouetteId;
      const cell = { silhouetteId, palette: day.palette, title: `${day.date.slice(5)}  ${day.name}` };
      return upTo(options.shuffles).map((shuffle) => ({
        ...cell,
        panels: dailyPanels(day, { silhouetteId, shuffle }),
      }));
    }),
  new: () => upTo(options.count).map((index) => onBlankShoe(inventPalette([], options.harmony, Math.random), index)),
  photos: () =>
    files.map(async (file, index) => {
      const bytes = new Uint8Array(readFileSync(file));
      const photo = await readPicture({ size: bytes.length, read: () => bytes }, (pixelsAt) => pixelsAt(PHOTO.side));
      return {
        ...onBlankShoe(photoColors(photo), index),
        photo,
      };
    }),
};

function paintCaption(canvas, font, { palette, title, photo }) {
  const { x, y, swatch } = CAPTION;
  const paint = Skia.Paint();
  if (photo) canvas.drawImage(imageOf(photo), PHOTO.x, PHOTO.y);
  canvas.drawText(title, x + swatch * (palette.length + 0.5), y + swatch * 0.75, paint, font);
  palette.forEach(({ hex }, index) => {
    paint.setColor(Skia.Color(hex));
    canvas.drawRect({ x: x + index * swatch, y, width: swatch, height: swatch }, paint);
  });
  paint.dispose();
}

async function drawSheet() {
  const cells = (await Promise.all(KINDS[kind]())).flat();
  const arts = await Promise.all(cells.map(({ silhouetteId }) => loadArtwork(silhouetteId)));
  const font = Skia.Font(
    await loadData(FONT_FILES.Inter, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data)),
    CAPTION.textSize,
  );
  const columns = Number(options.columns);
  const scale = SHEET_WIDTH / columns / ARTBOARD.width;
  writePicture(
    'build/palettes.png',
    SHEET_WIDTH,
    Math.ceil(Math.ceil(cells.length / columns) * ARTBOARD.height * scale),
    (canvas) => {
      canvas.clear(Skia.Color('#E9E8E4'));
      canvas.scale(scale, scale);
      for (const [index, cell] of cells.entries()) {
        canvas.save();
        canvas.translate((index % columns) * ARTBOARD.width, Math.floor(index / columns) * ARTBOARD.height);
        paintCaption(canvas, font, cell);
        paintShoe(canvas, arts[index], cell.panels, { scale });
        canvas.restore();
      }
    },
  );
}

drawSheet();
