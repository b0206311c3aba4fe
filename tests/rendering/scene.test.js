import { Skia } from '@shopify/react-native-skia';
import { MATERIALS } from '../../src/catalog/materials';
import { PATTERNS } from '../../src/catalog/patterns';
import { STAPLES } from '../../src/catalog/swatches';
import { colors } from '../../src/constants/theme';
import { createDesign } from '../../src/design/design';
import { addStroke, removeStrokes, replaceColor, restylePanel, setItem } from '../../src/design/edits';
import { createStroke } from '../../src/design/strokes';
import { createTrail, toStoredPoints } from '../../src/design/trail';
import { loadArtwork } from '../../src/rendering/artwork';
import { createScene } from '../../src/rendering/editor/scene';
import { withImage } from '../../src/rendering/offscreen';
import { paintDesign } from '../../src/rendering/shoePicture';
import { scaleRect } from '../../src/utils/rects';
import { differenceBetween, hueAt } from '../support/pixels';
import { scribbles, seededRandom } from '../support/samples';

const SIZE = { width: 640, height: 400 };
const FITTED = { x: 0, y: 0, scale: 0.4 };
const CLOSE = { x: -960, y: -1080, scale: 2.4 };
const PEN = { panelId: 'quarter', tool: 'brush', colorHex: '#FF0000', width: 12 };
let art;
let scene;

const inView = ({ x, y, scale }) => scaleRect({ x: -x, y: -y, ...SIZE }, 1 / scale);
const pixelsOf = (paint) => withImage(SIZE, paint, (image) => ({ ...SIZE, data: image.readPixels() }));
const onScreen = (transform = FITTED) => pixelsOf((canvas) => scene.paint(canvas, transform, null));
const designWith = (strokes) => createDesign({ silhouetteId: 'runnerA', strokes });

/** As an export would have it. Smoothed edges round a little differently under another clip. */
async function expectToShow(design, transform = FITTED) {
  const box = scaleRect(art.bounds, transform.scale);
  const fresh = await pixelsOf((canvas) => {
    canvas.clear(Skia.Color(colors.stage));
    return paintDesign(canvas, design, { ...box, x: box.x + transform.x, y: box.y + transform.y });
  });
  expect(differenceBetween(await onScreen(transform), fresh, 90)?.count ?? 0).toBeLessThan(25);
}

/** A frame that has time for only this many steps. */
function advanceBy(steps, design) {
  const { now } = performance;
  let ticks = 0;
  performance.now = () => ticks++;
  const isDone = scene.advance(design, steps);
  performance.now = now;
  return isDone;
}

beforeEach(async () => {
  art = await loadArtwork('runnerA');
  scene = createScene(art, 1, () => {});
  scene.sharpen(inView(FITTED), FITTED.scale);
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
  const color = () => random.pick(STAPLES).hex;
  const edits = [
    () => addStroke(supply.shift()),
    () => addStroke(supply.shift()),
    () => removeStrokes(() => random() < 0.03),
    () => replaceColor(color(), color()),
    () => restylePanel(panel(), { colorHex: color() }),
    () => setItem(panel(), 'material', random.pick(MATERIALS).id),
    () => setItem(panel(), 'pattern', random.pick(PATTERNS).id),
  ];
  scene.sharpen(inView(transform), transform.scale);
  for (let step = 1; step <= 100; step++) {
    if (random() < 0.2 && versions.length > 1) versions.pop();
    else versions.push(random.pick(edits)()(versions.at(-1)));
    // Often out of time, so that changes arrive in the middle of a repaint.
    advanceBy(step % 5 ? random.pick([1, 2, 9]) : Infinity, versions.at(-1));
    if (step % 5 === 0) await expectToShow(versions.at(-1), transform);
  }
});

test('a live stroke follows a zigzag with nothing left behind, and a cancelled one leaves no mark', async () => {
  const design = designWith([]);
  const trail = createTrail({ x: 420, y: 470 });
  scene.sharpen(inView(CLOSE), CLOSE.scale);
  scene.advance(design, Infinity);
  for (let step = 1; step <= 8; step++) {
    trail.extend({ x: 420 + step * 16, y: step % 2 ? 580 : 470 });
    scene.showLive({ ...PEN, points: toStoredPoints(trail.points()) });
    if (step !== 4) scene.advance(design, Infinity);
  }
  await expectToShow(addStroke({ ...PEN, points: toStoredPoints(trail.points()) })(design), CLOSE);
  scene.showLive(null);
  scene.advance(design, Infinity);
  await expectToShow(design, CLOSE);
});

test('a stroke that ends in the middle of a long repaint never blinks', async () => {
  const stroke = createStroke(PEN, [{ x: 460, y: 510 }]);
  const blank = designWith([]);
  const recolored = replaceColor(blank.panels[1].colorHex, '#FFFFFF')(blank);
  const finished = addStroke(stroke)(recolored);
  scene.advance(blank, Infinity);
  scene.showLive(stroke);
  expect(advanceBy(1, recolored)).toBe(false);
  scene.showLive(null);
  for (let isDone = false; !isDone;) {
    isDone = advanceBy(1, finished);
    expect(hueAt(await onScreen(), { x: 184, y: 204 })).toBe('red');
  }
});

test('an edit made while zoomed in shows after zooming out', async () => {
  const design = designWith([]);
  const edited = restylePanel('toe', { colorHex: '#FF0000' })(
    addStroke(createStroke(PEN, [{ x: 460, y: 510 }]))(design),
  );
  scene.sharpen(inView(CLOSE), CLOSE.scale);
  for (const version of [design, edited]) scene.advance(version, Infinity);
  scene.stopSharpening();
  await expectToShow(edited);
});

test('drawing and undoing on 2,000 strokes paints only the new stroke', () => {
  const design = designWith(scribbles(art.panels, 2000, 5));
  scene.advance(design, Infinity);
  const built = jest.spyOn(Skia.PathBuilder, 'Make');
  scene.advance(addStroke(createStroke(PEN, [{ x: 460, y: 510 }]))(design), Infinity);
  scene.advance(design, Infinity);
  expect(built).toHaveBeenCalledTimes(1);
  built.mockRestore();
});
