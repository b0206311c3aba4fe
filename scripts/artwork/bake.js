// Bakes the drawings in views/ into src/catalog/baked/ and assets/shoes/.
// Usage: npm run art:shoes [-- runnerASide highTopHeel …]
import { existsSync, writeFileSync } from 'node:fs';
import { ImageFormat, Skia } from '@shopify/react-native-skia';

import { SILHOUETTES } from '../../src/catalog/silhouettes';
import { bakeView } from './bakeView';
import { rgbaLayout } from './lighting/raster';

const BAKED = 'src/catalog/baked';
const LOSSLESS = 100;

/** The panels that each view sees deep inside the shoe. */
const HOLLOWS = { Side: [], Top: ['lining'], Heel: [] };

const VIEWS = SILHOUETTES.flatMap((silhouette) =>
  Object.entries(HOLLOWS).map(([view, hollows]) => ({
    name: silhouette.id + view,
    key: `${silhouette.id}/${view.toLowerCase()}`,
    silhouette,
    hollows,
  })),
).filter(({ name }) => existsSync(`scripts/artwork/views/${name}.js`));

const mapFile = (name, map) => `assets/shoes/${name}-${map}.webp`;

function writeView({ name, silhouette, hollows }) {
  const { geometry, maps } = bakeView(require(`./views/${name}.js`).default, hollows);
  const stranger = geometry.panels.find(({ panelId }) => !silhouette.panels.some((panel) => panel.panelId === panelId));
  if (stranger) throw new Error(`${silhouette.id} has no panel called ${stranger.panelId}.`);
  for (const [map, { frame, pixels }] of Object.entries(maps)) {
    const image = Skia.Image.MakeImage(rgbaLayout(frame), Skia.Data.fromBytes(pixels), frame.width * 4);
    writeFileSync(mapFile(name, map), image.encodeToBytes(ImageFormat.WEBP, LOSSLESS));
    image.dispose();
  }
  writeFileSync(`${BAKED}/${name}.json`, `${JSON.stringify(geometry, null, 1)}\n`);
  console.log(`${name}: ${geometry.panels.length} panels`);
}

function writeIndex() {
  const entries = VIEWS.filter(({ name }) => existsSync(`${BAKED}/${name}.json`)).flatMap(({ name, key }) => [
    `  '${key}': () => ({`,
    `    ...require('./${name}.json'),`,
    ...['light', 'gloss', 'shadow'].map((map) => `    ${map}Asset: require('../../../${mapFile(name, map)}'),`),
    '  }),',
  ]);
  const lines = ['// Written by `npm run art:shoes`.', 'export const BAKED_VIEWS = {', ...entries, '};', ''];
  writeFileSync(`${BAKED}/index.js`, lines.join('\n'));
}

const wanted = process.argv.slice(2);
const unknown = wanted.find((name) => !VIEWS.some((view) => view.name === name));
if (unknown) throw new Error(`No view is called ${unknown}. Try ${VIEWS.map((view) => view.name).join(', ')}.`);
VIEWS.filter(({ name }) => !wanted.length || wanted.includes(name)).forEach(writeView);
writeIndex();
