// The tests draw on CanvasKit, whose wrapper has methods that the phone's doesn't. This holds our calls against the C++.
import { readdirSync, readFileSync } from 'node:fs';
import { createDesign } from '../../src/design/design';
import { loadArtwork } from '../../src/rendering/artwork';
import { drawColorWheel } from '../../src/rendering/colorWheel';
import { colorAt } from '../../src/rendering/editor/colorAt';
import { panelAt } from '../../src/rendering/editor/hitTest';
import { createScene } from '../../src/rendering/editor/scene';
import { drawStoryCard } from '../../src/rendering/exports/storyCard';
import { drawPng } from '../../src/rendering/surfaces/offscreen';
import { readQr } from '../../src/services/incoming/readQr';
import { busyPanels, fullestPanels } from '../support/busyPanels';
import { frameOf, settle } from '../support/painting';
import { asFile, QUARTER, scribbles } from '../support/samples';

const LIBRARY = `${process.cwd()}/node_modules/@shopify/react-native-skia`;
const WRAPPERS = `${LIBRARY}/lib/module/skia/web`;
const ONLY_WHERE_PRESENT = ['JsiSkParagraphBuilder.dispose'];

const nativeSource = readdirSync(`${LIBRARY}/cpp/api`)
  .filter((file) => file.endsWith('.h'))
  .map((file) => readFileSync(`${LIBRARY}/cpp/api/${file}`, 'utf8'))
  .join('');
const nativeMethods = new Set(
  [...nativeSource.matchAll(/JSI_EXPORT_FUNC\(\s*(\w+),\s*(\w+)\)/g)].map(([, type, name]) => `${type}.${name}`),
);

/** Records each call that comes from outside the wrappers, and any that passes `undefined`, which C++ can't read. */
function recordCalls() {
  const calls = { names: new Set(), withUndefined: new Set() };
  let depth = 0;
  const types = readdirSync(WRAPPERS)
    .filter((file) => /^JsiSk\w+\.js$/.test(file))
    .flatMap((file) => Object.values(require(`${WRAPPERS}/${file}`)))
    .filter((type) => type?.name?.startsWith('JsiSk') && type.name !== 'JsiSkApi');
  for (const { name: typeName, prototype } of types) {
    for (const name of new Set([...Object.getOwnPropertyNames(prototype), 'dispose'])) {
      if (name === 'constructor' || Object.getOwnPropertyDescriptor(prototype, name)?.get) continue;
      const method = prototype[name];
      prototype[name] = function (...values) {
        if (depth === 0) calls[values.includes(undefined) ? 'withUndefined' : 'names'].add(`${typeName}.${name}`);
        depth++;
        try {
          return method.apply(this, values);
        } finally {
          depth--;
        }
      };
    }
  }
  return calls;
}

test('every Skia method that the app calls exists on phones', async () => {
  const calls = recordCalls();
  const design = createDesign({
    silhouetteId: 'runnerA',
    name: 'A',
    panels: fullestPanels('runnerA'),
    strokes: scribbles(QUARTER, 100, 5),
  });
  const art = await loadArtwork('runnerA');
  await readQr(asFile(await drawStoryCard(design, { backdrop: 'tint', watermark: true })));
  await drawColorWheel();
  colorAt(art, design, 'toe', { x: 1400, y: 600 }, 1);
  await drawPng({ width: 160, height: 100 }, (canvas) => {
    const scene = createScene(art, { size: { width: 160, height: 100 }, pixelRatio: 1, wholeScale: 0.1 });
    const picture = {
      ...design,
      transform: { x: 0, y: 0, scale: 0.2 },
      outlined: [panelAt(art, { x: 500, y: 500 }), 'collar'],
    };
    for (const count of [99, 100, 99]) settle(scene, { ...picture, strokes: design.strokes.slice(0, count) });
    frameOf(scene, {
      ...picture,
      panels: busyPanels('runnerA', 2),
      strokeChanges: { '#FF0000': '#0000FF' },
      liveStroke: { ...design.strokes[0], tip: [0.3, 0.4] },
    });
    scene.paint(canvas);
    scene.dispose();
  });

  expect(calls.names.size).toBeGreaterThan(50);
  expect([...calls.withUndefined]).toEqual([]);
  expect([...calls.names].filter((name) => !nativeMethods.has(name))).toEqual(ONLY_WHERE_PRESENT);
});
