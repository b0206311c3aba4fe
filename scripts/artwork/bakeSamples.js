// Paints the picker's samples as see-through pictures, which suit any colour behind them. Usage: npm run art:samples
import { mkdirSync, writeFileSync } from 'node:fs';
import { ImageFormat } from '@shopify/react-native-skia';

import { FINISHES, MATERIALS } from '../../src/catalog/materials';
import { PATTERNS } from '../../src/catalog/patterns';
import { takenOff } from '../../src/design/panelStyle';
import { dyeOf } from '../../src/rendering/shoeLight';
import { drawPixels, imageOf } from '../../src/rendering/surfaces/offscreen';
import { loadGrains } from '../../src/rendering/tiles';
import { paintCloth, paintSample } from './samples/paintSample';

const SIDE = 200;
// Only the grey loses anything. The alpha, which holds most of the detail, is kept whole.
const QUALITY = 75;
const [BLACK, WHITE] = ['#000000', '#FFFFFF'];
const [ON_BLACK, ON_WHITE] = [BLACK, WHITE].map((hex) => dyeOf(hex)[0]);

/** Each pixel's grey, from 0 to 1. */
async function greysOf(paint, style) {
  const grains = await loadGrains();
  const { data } = await drawPixels({ width: SIDE, height: SIDE }, (canvas) =>
    paint(canvas, grains, { ...takenOff('patternId'), ...style }, 'smooth', SIDE),
  );
  return Array.from({ length: SIDE * SIDE }, (_, pixel) => data[4 * pixel] / 255);
}

/** The grey and alpha that give what the painter does on both black and white. */
async function textureOverlay(materialId) {
  const [dark, pale] = await Promise.all(
    [BLACK, WHITE].map((colorHex) => greysOf(paintSample, { colorHex, materialId })),
  );
  return dark.map((grey, pixel) => {
    const clearness = (pale[pixel] - grey) / (ON_WHITE - ON_BLACK);
    return [(grey - clearness * ON_BLACK) / (1 - clearness), 1 - clearness];
  });
}

async function patternMask(patternId) {
  const greys = await greysOf(paintCloth, { colorHex: WHITE, patternId, patternTintHex: BLACK });
  return greys.map((grey) => [0, 1 - grey / ON_WHITE]);
}

function writeSample(id, pixels) {
  const bytes = Uint8ClampedArray.from(
    pixels.flatMap(([grey, alpha]) => [grey, grey, grey, alpha]),
    (value) => 255 * value,
  );
  const image = imageOf({ width: SIDE, height: SIDE, data: new Uint8Array(bytes.buffer) });
  writeFileSync(`assets/samples/${id}.webp`, image.encodeToBytes(ImageFormat.WEBP, QUALITY));
  image.dispose();
  return `  ${id}: require('../../../assets/samples/${id}.webp'),`;
}

async function main() {
  mkdirSync('assets/samples', { recursive: true });
  const entries = [];
  for (const { id } of [...MATERIALS, ...FINISHES]) entries.push(writeSample(id, await textureOverlay(id)));
  for (const { id } of PATTERNS) entries.push(writeSample(id, await patternMask(id)));
  const lines = ['// Written by `npm run art:samples`.', 'export const SAMPLES = {', ...entries, '};', ''];
  writeFileSync('src/catalog/baked/samples.js', lines.join('\n'));
}

main();
