// Draws daily shoes on one sheet, in build/.
// Usage: npm run art:daily [-- --from 2027-01-01 --days 60 --shuffles 1 --columns 6 --silhouette highTop]
import { mkdirSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { loadData, Skia } from '@shopify/react-native-skia';

import { ARTBOARD } from '../../src/constants/artboard';
import { FONT_FILES } from '../../src/constants/fontFiles';
import { dailyInspiration, dailyPanels } from '../../src/design/daily';
import { loadArtwork } from '../../src/rendering/artwork';
import { paintShoe } from '../../src/rendering/paintShoe';
import { localDate } from '../../src/utils/dates';

const SHEET_WIDTH = 2400;
const CAPTION = { x: 130, y: 880, swatch: 76, textSize: 58 };
const DAY_MS = 86_400_000;

const { values: options } = parseArgs({
  options: {
    from: { type: 'string', default: localDate() },
    days: { type: 'string', default: '60' },
    shuffles: { type: 'string', default: '1' },
    columns: { type: 'string', default: '6' },
    silhouette: { type: 'string' },
  },
});

const upTo = (count) => Array.from({ length: Number(count) }, (_, index) => index);
const dateAfter = (days) => new Date(Date.parse(options.from) + days * DAY_MS).toISOString().slice(0, 10);

function paintCaption(canvas, font, { palette, date, name }) {
  const { x, y, swatch } = CAPTION;
  const paint = Skia.Paint();
  canvas.drawText(`${date.slice(5)}  ${name}`, x + swatch * (palette.length + 0.5), y + swatch * 0.75, paint, font);
  palette.forEach(({ hex }, index) => {
    paint.setColor(Skia.Color(hex));
    canvas.drawRect({ x: x + index * swatch, y, width: swatch, height: swatch }, paint);
  });
  paint.dispose();
}

async function drawSheet() {
  const days = await Promise.all(upTo(options.days).map((day) => dailyInspiration(dateAfter(day))));
  const cells = days.flatMap((inspiration) => upTo(options.shuffles).map((shuffle) => ({ inspiration, shuffle })));
  const columns = Number(options.columns);
  const scale = SHEET_WIDTH / columns / ARTBOARD.width;
  const surface = Skia.Surface.Make(
    SHEET_WIDTH,
    Math.ceil(Math.ceil(cells.length / columns) * ARTBOARD.height * scale),
  );
  const typeface = await loadData(FONT_FILES.Inter, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
  const font = Skia.Font(typeface, CAPTION.textSize);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('#E9E8E4'));
  canvas.scale(scale, scale);
  for (const [index, { inspiration, shuffle }] of cells.entries()) {
    const silhouetteId = options.silhouette ?? inspiration.silhouetteId;
    const art = await loadArtwork(silhouetteId);
    canvas.save();
    canvas.translate((index % columns) * ARTBOARD.width, Math.floor(index / columns) * ARTBOARD.height);
    paintShoe(canvas, art, dailyPanels(inspiration, { silhouetteId, shuffle }), { scale });
    paintCaption(canvas, font, inspiration);
    canvas.restore();
  }
  const file = `build/daily-${options.from}.png`;
  const image = surface.makeImageSnapshot();
  mkdirSync('build', { recursive: true });
  writeFileSync(file, image.encodeToBytes());
  [image, font, typeface, surface].forEach((object) => object.dispose());
  console.log(file);
}

drawSheet();
