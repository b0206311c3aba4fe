import { Skia } from '@shopify/react-native-skia';
import { MATERIALS } from '../../src/catalog/materials';
import { PATTERNS } from '../../src/catalog/patterns';
import { SWATCHES } from '../../src/catalog/swatches';
import { colors } from '../../src/constants/theme';
import { createDesign } from '../../src/design/design';
import { addStroke, removeStrokes, recolor, restylePanel, setItem } from '../../src/design/edits';
import { createStroke } from '../../src/design/strokes';
import { createTrail, toStoredPoints } from '../../src/design/trail';
import { loadArtwork } from '../../src/rendering/artwork';
import { createScene } from '../../src/rendering/editor/scene';
import { paintDesign } from '../../src/rendering/shoePicture';
import { withImage } from '../../src/rendering/surfaces/offscreen';
import { scaleRect } from '../../src/utils/rects';
import { frameOf, settle } from '../support/painting';
import { hueAt } from '../support/pixels';
import { scribbles, seededRandom } from '../support/samples';

const SIZE = { width: 640, height: 400 };
const FITTED = { x: 0, y: 0, scale: 0.4 };
const CLOSE = { x: -960, y: -1080, scale: 2.4 };
const PEN = { panelId: 'quarter', tool: 'brush', colorHex: '#FF0000', width: 12 };
const PATCH = [0, 1, 2].flatMap((row) => [0, 1, 2].map((column) => row * SIZE.width + column));
let art;
let scene;

const pixelsOf = (paint) => withImage(SIZE, paint, (image) => ({ ...SIZE, data: image.readPixels() }));
const onScreen = () => pixelsOf(scene.paint);
const designWith = (strokes) => createDesign({ silhouetteId: 'runnerA', strokes });

function exported({ transform, ...design }) {
  const box = scaleRect(art.bounds, transform.scale);
  return pixelsOf((canvas) => {
    canvas.clear(Skia.Color(colors.stage));
    return paintDesign(canvas, design, { ...box, x: box.x + transform.x, y: box.y + transform.y });
  });
}

/** Smoothed edges round differently under another clip, so only what is at least three pixels square counts. */
function wrongPatches(one, other) {
  const isOff = (pixel) =>
    [0, 1, 2].some((channel) => Math.abs(one.data[4 * pixel + channel] - other.data[4 * pixel + channel]) > 4);
  let count = 0;
  for (let pixel = 0; pixel < SIZE.width * (SIZE.height - 2); pixel++) {
    if (one.data[4 * pixel + 1] !== other.data[4 * pixel + 1] && PATCH.every((offset) => isOff(pixel + offset)))
      count++;
  }
  return count;
}

const expectToShow = async (picture) =>
  expect(wrongPatches(await onScreen(), await exported(picture))).toBeLessThan(12);

/** A frame that has time for only this many steps. */
function advanceBy(steps, picture, elapsed) {
  const { now } = performance;
  let ticks = 0;
  performance.now = () => ticks++;
  const progress = frameOf(scene, picture, elapsed, steps);
  performance.now = now;
  return progress;
}

beforeEach(async () => {
  art = await loadArtwork('runnerA');
  scene = createScene(art, { size: SIZE, pixelRatio: 1, wholeScale: FITTED.scale });
});
afterEach(() => scene.dispose());

test.each([
  ['fitted', FITTED],
  ['at 6×', CLOSE],
])('%s, the canvas matches a fresh painting through any run of edits and undoing', async (_name, transform) => {
  const random = seededRandom(5);
  const supply = scribbles(art.panels, 300, 20);
  const versions = [designWith(supply.splice(0, 80))];
  const panel = () => random.pick(art.panels).panelId;
  const color = () => random.pick(SWATCHES).hex;
  const edits = [
    () => addStroke(supply.shift()),
    () => addStroke(supply.shift()),
    () => removeStrokes(() => random() < 0.03),
    () => recolor({ [color()]: color() }),
    () => restylePanel(panel(), { colorHex: color() }),
    () => setItem([panel()], 'material', random.pick(MATERIALS).id),
    () => setItem([panel()], 'pattern', random.pick(PATTERNS).id),
  ];
  const picture = () => ({ ...versions.at(-1), transform });
  settle(scene, picture());
  for (let step = 1; step <= 100; step++) {
    if (random() < 0.3 && versions.length > 1) versions.pop();
    else versions.push(random.pick(edits)()(versions.at(-1)));
    // Often out of time, so that changes arrive in the middle of a repaint.
    for (const elapsed of [16, random.pick([16, 1000])]) advanceBy(random.pick([1, 2, 9, 500]), picture(), elapsed);
    if (step % 10 > 0) continue;
    settle(scene, picture());
    await expectToShow(picture());
  }
});

test('the live picture, the kept one and the export agree, closely enough to show a stale grain', async () => {
  const before = {
    ...setItem(['quarter'], 'material', 'leather')(designWith(scribbles(art.panels, 30, 20))),
    transform: CLOSE,
  };
  const after = restylePanel('quarter', { materialId: 'suede' })(before);
  settle(scene, before);
  expect(wrongPatches(await onScreen(), await exported(after))).toBeGreaterThan(500);

  for (const picture of [after, restylePanel('quarter', { colorHex: '#C8202F', patternId: 'camo' })(after)]) {
    expect(frameOf(scene, picture)).toMatchObject({ hasChanged: true, isAtRest: false });
    await expectToShow(picture);
    settle(scene, picture);
    await expectToShow(picture);
  }
});

test('strokes follow a dragged colour with no painting, and don’t flash back when it lifts', async () => {
  const before = { ...designWith([createStroke(PEN, [{ x: 460, y: 510 }])]), transform: FITTED };
  const strokeChanges = { '#F7F7F5': '#F7F7F5', '#FF0000': '#0000FF' };
  const after = recolor(strokeChanges)(before);
  settle(scene, before);
  expect(advanceBy(0, { ...before, strokeChanges }).isBehind).toBe(false);
  await expectToShow(after);
  expect(advanceBy(1, after).isBehind).toBe(true);
  await expectToShow(after);
  settle(scene, after);
  settle(scene, before);
  await expectToShow(before);
});

test('a live stroke follows a zigzag with nothing left behind, and a cancelled one leaves no mark', async () => {
  const picture = { ...designWith([]), transform: CLOSE };
  const trail = createTrail({ x: 420, y: 470 });
  settle(scene, picture);
  for (let step = 1; step <= 8; step++) {
    trail.extend({ x: 420 + step * 16, y: step % 2 ? 580 : 470 });
    if (step !== 4) frameOf(scene, { ...picture, liveStroke: { ...PEN, ...trail.growing() } });
  }
  await expectToShow(addStroke({ ...PEN, points: toStoredPoints(trail.points()) })(picture));
  frameOf(scene, picture);
  await expectToShow(picture);
});

test('a stroke that ends in the middle of a long repaint never blinks', async () => {
  const start = { x: 460, y: 510 };
  const before = { ...designWith(scribbles([art.panelsById.toe], 5, 5)), transform: FITTED };
  const erased = removeStrokes(({ position }) => position === 0)(before);
  const finished = addStroke(createStroke(PEN, [start]))(erased);
  settle(scene, before);
  expect(advanceBy(1, { ...erased, liveStroke: { ...PEN, ...createTrail(start).growing() } }).isBehind).toBe(true);
  for (let isAtRest = false; !isAtRest;) {
    ({ isAtRest } = advanceBy(1, finished, 100));
    expect(hueAt(await onScreen(), { x: 184, y: 204 })).toBe('red');
  }
});

test('an edit made while zoomed in shows as soon as the camera zooms out', async () => {
  const design = designWith([]);
  const edited = restylePanel('toe', { colorHex: '#0000FF' })(
    addStroke(createStroke(PEN, [{ x: 460, y: 510 }]))(design),
  );
  settle(scene, { ...design, transform: CLOSE });
  for (const transform of [CLOSE, FITTED]) frameOf(scene, { ...edited, transform });
  const pixels = await onScreen();
  const hues = [[460, 510], art.panelsById.toe.anchor].map(([x, y]) =>
    hueAt(pixels, { x: x * FITTED.scale, y: y * FITTED.scale }),
  );
  expect(hues).toEqual(['red', 'blue']);
});

test('on 2,000 strokes, drawing paints only the new one, and undoing none, even after the camera has moved', () => {
  const design = designWith(scribbles(art.panels, 2000, 5));
  const drawn = addStroke(createStroke(PEN, [{ x: 460, y: 510 }]))(design);
  const built = jest.spyOn(Skia.PathBuilder, 'Make');
  const strokesPaintedFor = (version, transform) => {
    built.mockClear();
    settle(scene, { ...version, transform });
    return built.mock.calls.length;
  };
  settle(scene, { ...design, transform: FITTED });
  expect(strokesPaintedFor(drawn, FITTED)).toBe(1);
  settle(scene, { ...drawn, transform: CLOSE });
  expect(strokesPaintedFor(design, CLOSE)).toBe(0);
  built.mockRestore();
});
