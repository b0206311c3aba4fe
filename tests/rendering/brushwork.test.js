import { Skia } from '@shopify/react-native-skia';
import { createStroke } from '../../src/design/strokes';
import { createTrail } from '../../src/design/trail';
import { loadArtwork } from '../../src/rendering/artwork';
import { drawStrokes, paintStroke } from '../../src/rendering/brushwork/paintStrokes';
import { uncoveredStrokes } from '../../src/rendering/brushwork/uncoveredStrokes';
import { panelAt, strokesAt } from '../../src/rendering/editor/hitTest';
import { withImage } from '../../src/rendering/surfaces/offscreen';
import { finished } from '../support/painting';
import { pixelAt } from '../support/pixels';
import { QUARTER, scribbles } from '../support/samples';

const SCALE = 0.4;
const SIZE = { width: 640, height: 400 };
const GRID = { frame: { x: 0, y: 0, ...SIZE }, scale: SCALE };
let art;

beforeAll(async () => {
  art = await loadArtwork('runnerA');
});

const pixelsOf = (paint) =>
  withImage(
    SIZE,
    (canvas) => {
      canvas.clear(Skia.Color('white'));
      canvas.scale(SCALE, SCALE);
      paint(canvas);
    },
    (image) => ({ ...SIZE, data: image.readPixels() }),
  );

const paintedAfresh = (strokes) =>
  pixelsOf((canvas) => {
    canvas.scale(1 / SCALE, 1 / SCALE);
    canvas.drawImage(finished(drawStrokes(art, strokes, GRID)), 0, 0);
  });
const anchorOf = (id) => {
  const [x, y] = art.panels.find(({ panelId }) => panelId === id).anchor;
  return { x, y };
};

test.each([
  [1500, 1],
  [1000, 8],
  [400, 80],
])('leaving out the buried ones of %i strokes of %i points changes nothing inside the panel', async (count, points) => {
  const strokes = scribbles(QUARTER, count, points, count);
  const every = await pixelsOf((canvas) => strokes.forEach((stroke) => paintStroke(canvas, art, stroke, SCALE)));
  const uncovered = await paintedAfresh(strokes);
  // Paint piles up on the panel's smoothed edge, where fewer strokes leave less.
  const panel = await pixelsOf((canvas) => canvas.drawPath(art.panelsById.quarter.path, Skia.Paint()));
  const wrong = every.data.filter((value, at) => panel.data[at] === 0 && Math.abs(value - uncovered.data[at]) > 64);
  expect(wrong).toHaveLength(0);
  expect(finished(uncoveredStrokes(art.panelsById.quarter, strokes)).length).toBeLessThan(count / 2);
});

test('a stroke that shows through the narrowest gap is kept', () => {
  const { x, y } = anchorOf('quarter');
  const line = (width, down, reach) =>
    createStroke({ panelId: 'quarter', tool: 'brush', width }, [
      { x: x - reach, y: y + down },
      { x: x + reach, y: y + down },
    ]);
  const keptUnder = (down) =>
    finished(uncoveredStrokes(art.panelsById.quarter, [line(4, 0, 5), line(20, -down, 60), line(20, down, 60)])).length;
  expect([keptUnder(20.2), keptUnder(14)]).toEqual([3, 2]);
});

test('a brush has smooth edges, a pencil hard ones, and both stay in their panel', async () => {
  const { x, y } = anchorOf('quarter');
  const line = (tool, width, reach) =>
    createStroke({ panelId: 'quarter', tool, colorHex: '#000000', width }, [
      { x: x - reach, y: y - 9 },
      { x: x + reach, y: y + 9 },
    ]);
  const shades = async (stroke) => new Set((await paintedAfresh([stroke])).data).size;
  expect(await shades(line('pencil', 1, 20))).toBe(2);
  expect(await shades(line('brush', 4, 20))).toBeGreaterThan(10);

  const long = await paintedAfresh([line('brush', 20, 900)]);
  for (let along = 0; along < 1600; along += 10) {
    const owners = new Set([-4, 0, 4].map((shift) => panelAt(art, { x: along + shift, y })));
    if (owners.size === 1)
      expect(pixelAt(long, { x: along * SCALE, y: y * SCALE })[0]).toBe(owners.has('quarter') ? 0 : 255);
  }
});

test('a long stroke is painted in short paths, a step each, with no gap between them', async () => {
  const { x, y } = anchorOf('quarter');
  const points = Array.from({ length: 6400 }, (_, index) => [(x - 40 + index / 80) / 1600, y / 1000]);
  const stroke = { panelId: 'quarter', tool: 'pencil', colorHex: '#000000', width: 3, points };
  const built = jest.spyOn(Skia.PathBuilder, 'Make');
  const steps = [...drawStrokes(art, [stroke], GRID)].length;
  expect(built.mock.calls.length).toBeGreaterThanOrEqual(100);
  expect(steps).toBeGreaterThanOrEqual(built.mock.calls.length);
  built.mockRestore();
  const pixels = await paintedAfresh([stroke]);
  for (let along = -38; along < 38; along += 2)
    expect(pixelAt(pixels, { x: (x + along) * SCALE, y: y * SCALE - 0.5 })).toEqual([0, 0, 0]);
});

test('a captured stroke is thinned to four decimals, and keeps its corners', () => {
  const trail = createTrail({ x: 400, y: 400 });
  for (let step = 1; step <= 100; step++)
    trail.extend({ x: 400 + Math.min(step, 50) * 3, y: 400 + Math.max(0, step - 50) * 3 });
  const stroke = createStroke({ panelId: 'quarter', tool: 'pencil', width: 1 }, trail.thinned());
  expect(stroke.points.length).toBeLessThan(8);
  expect(stroke.points.at(-1)).toEqual([0.3438, 0.55]);
  expect(Math.min(...stroke.points.map(([px, py]) => Math.hypot(px * 1600 - 550, py * 1000 - 400)))).toBeLessThan(3);
});

test('a near miss takes the nearest panel, and a hidden part of a stroke is not hit', () => {
  const below = { x: 600, y: 830 };
  expect([panelAt(art, below), panelAt(art, below, 90), panelAt(art, { x: 1400, y: 100 }, 90)]).toEqual([
    null,
    'outsole',
    null,
  ]);
  const stroke = createStroke({ panelId: 'toe', tool: 'brush', width: 10 }, [anchorOf('toe'), anchorOf('heelTab')]);
  expect(strokesAt(art, [stroke], [anchorOf('toe')], 5)).toEqual([stroke]);
  expect(strokesAt(art, [stroke], [anchorOf('heelTab')], 5)).toEqual([]);
});
