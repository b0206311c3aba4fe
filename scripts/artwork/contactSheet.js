// Draws every material, pattern and colorway into build/sheet/. Usage: npm run art:sheet [-- <shoe length in px>]
import { loadData, Skia } from '@shopify/react-native-skia';

import { FINISHES, MATERIALS } from '../../src/catalog/materials';
import { PATTERNS } from '../../src/catalog/patterns';
import { FONT_FILES } from '../../src/constants/fontFiles';
import { loadArtwork } from '../../src/rendering/artwork';
import { COLORWAYS, dress } from './colorways';
import { placeShoe, writePicture } from './picture';
import { paintSample } from './samples/paintSample';

const SHOE_LENGTH = Number(process.argv[2] ?? 780);
const GROUNDS = { light: '#F7F7F5', mid: '#C0392B', dark: '#141414' };
const PAPER = '#E9E7E3';
const SWATCH = 190;
const LABEL_HEIGHT = 34;

function writeSheet(name, font, { columns, width, height }, cells) {
  const rowHeight = height + LABEL_HEIGHT;
  writePicture(`build/sheet/${name}.png`, columns * width, Math.ceil(cells.length / columns) * rowHeight, (canvas) => {
    const ink = Skia.Paint();
    canvas.clear(Skia.Color(PAPER));
    cells.forEach(({ label, draw }, index) => {
      canvas.save();
      canvas.translate((index % columns) * width + 6, Math.floor(index / columns) * rowHeight + LABEL_HEIGHT);
      canvas.drawText(label, 0, -8, ink, font);
      draw(canvas);
      canvas.restore();
    });
    ink.dispose();
  });
}

const onEachGround = (items, cell) =>
  items.flatMap(({ id }) =>
    Object.entries(GROUNDS).map(([tone, hex]) => ({ label: `${id}, ${tone}`, draw: cell(id, hex) })),
  );

async function main() {
  const ids = Object.keys(COLORWAYS);
  const arts = Object.fromEntries(await Promise.all(ids.map(async (id) => [id, await loadArtwork(id)])));
  const font = Skia.Font(
    await loadData(FONT_FILES.InterSemiBold, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data)),
    17,
  );

  const swatch = (style, finish) => (canvas) =>
    paintSample(canvas, arts.runnerA.grains, { patternScale: 100, ...style }, finish, SWATCH);
  writeSheet('swatches', font, { columns: 9, width: SWATCH + 12, height: SWATCH + 6 }, [
    ...onEachGround(MATERIALS, (materialId, colorHex) => swatch({ colorHex, materialId })),
    ...onEachGround(FINISHES, (finish, colorHex) => swatch({ colorHex }, finish)),
    ...onEachGround(PATTERNS, (patternId, colorHex) => swatch({ colorHex, patternId }, 'smooth')),
  ]);

  const layout = { columns: 3, width: Math.round(SHOE_LENGTH * 1.08), height: Math.round(SHOE_LENGTH * 0.6) };
  const shoe = (id, looks) => (canvas) =>
    placeShoe(canvas, arts[id], dress(id, looks), { x: layout.width / 2, y: layout.height / 2, length: SHOE_LENGTH });
  const upperIn = (rest) =>
    shoe('runnerA', { rest, 'laces midsole wedge': '#F3F0E8', 'lining outsole heelClip': '#38383A' });
  writeSheet(
    'materials',
    font,
    layout,
    onEachGround(MATERIALS, (id, hex) => upperIn(`${hex} ${id}`)),
  );
  writeSheet(
    'patterns',
    font,
    layout,
    onEachGround(PATTERNS, (id, hex) => upperIn(`${hex} - ${id}`)),
  );
  const colorways = ids.flatMap((id) => Object.entries(COLORWAYS[id]).map(([label, looks]) => ({ id, label, looks })));
  writeSheet(
    'colorways',
    font,
    layout,
    colorways.map(({ id, label, looks }) => ({ label, draw: shoe(id, looks) })),
  );

  for (const { id, label, looks } of colorways) {
    writePicture(`build/sheet/4k/${label}.png`, 3840, 2160, (canvas) => {
      canvas.clear(Skia.Color(PAPER));
      placeShoe(canvas, arts[id], dress(id, looks), { x: 1920, y: 1080, length: 3200 });
    });
  }
}

main();
