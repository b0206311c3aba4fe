import { Skia } from '@shopify/react-native-skia';
import * as fc from 'fast-check';
import { createDesign } from '../../src/design/design';
import { createStroke } from '../../src/design/strokes';
import { createTrail } from '../../src/design/trail';
import { loadArtwork } from '../../src/rendering/artwork';
import { createBrushwork } from '../../src/rendering/brushwork';
import { fittedCamera, moveCamera, toArtboard, transformOf } from '../../src/rendering/camera';
import { panelAt, strokesAt } from '../../src/rendering/hitTest';
import { withImage } from '../../src/rendering/offscreen';
import { paintStrokesInSteps } from '../../src/rendering/paintStrokes';
import '../support/arbitraries';
import { differenceBetween, pixelAt } from '../support/pixels';
import { scribbles, seededRandom } from '../support/samples';

const SCALE = 0.4;
const SIZE = { width: 640, height: 400 };
let art;

beforeAll(async () => {
  art = await loadArtwork('runnerA');
});

const pixelsOf = (paint, { scale = SCALE, x = 0, y = 0 } = {}) =>
  withImage(
    SIZE,
    (canvas) => {
      canvas.clear(Skia.Color('white'));
      canvas.scale(scale, scale);
      canvas.translate(-x, -y);
      paint(canvas, scale);
    },
    (image) => ({ ...SIZE, data: image.readPixels() }),
  );

const paintedAfresh = (strokes, view) =>
  pixelsOf((canvas) => [...paintStrokesInSteps(canvas, art, strokes, view?.scale ?? SCALE)], view);
const positioned = (strokes) => createDesign({ silhouetteId: 'runnerA', strokes }).strokes;
const anchorOf = (id) => {
  const [x, y] = art.panels.find(({ panelId }) => panelId === id).anchor;
  return { x, y };
};

// Smoothed edges round a little differently under another clip.
const expectAlike = (a, b) => expect(differenceBetween(a, b, 90)?.count ?? 0).toBeLessThan(25);

test('cached brushwork matches a fresh painting through any run of drawing, undoing, erasing and recolouring', async () => {
  const random = seededRandom(5);
  const supply = positioned(scribbles(art.panels, 300, 20));
  const brushwork = createBrushwork(art, SCALE);
  const versions = [supply.splice(0, 80)];
  for (let step = 0; step < 120; step++) {
    const now = versions.at(-1);
    random.pick([
      () => versions.push([...now, supply.shift()]),
      () => versions.push([...now, supply.shift(), supply.shift()]),
      () => versions.length > 1 && versions.pop(),
      () => versions.push(now.filter(() => random() > 0.03)),
      () => versions.push(now.map((stroke) => (random() > 0.03 ? stroke : { ...stroke, colorHex: '#000000' }))),
    ])();
    // Often out of time, so that changes arrive in the middle of a repaint.
    const hasTime = step % 4 === 3;
    brushwork.advance(versions.at(-1), hasTime ? Infinity : 0);
    if (hasTime) expectAlike(await pixelsOf(brushwork.paint), await paintedAfresh(versions.at(-1)));
  }
  brushwork.dispose();
});

test('drawing and undoing on 2,000 strokes paints only the new stroke', () => {
  const strokes = positioned(scribbles(art.panels, 2001, 5));
  const earlier = strokes.slice(0, -1);
  const brushwork = createBrushwork(art, SCALE);
  brushwork.advance(earlier, Infinity);
  const built = jest.spyOn(Skia.PathBuilder, 'Make');
  brushwork.advance(strokes, Infinity);
  brushwork.advance(earlier, Infinity);
  expect(built).toHaveBeenCalledTimes(1);
  built.mockRestore();
  brushwork.dispose();
});

test('strokes are as sharp at 6× as if painted there', async () => {
  const strokes = positioned(scribbles(art.panels, 200, 20));
  const view = { scale: SCALE * 6, x: 400, y: 450 };
  const brushwork = createBrushwork(art, SCALE);
  brushwork.focusOn({ ...view, width: SIZE.width / view.scale, height: SIZE.height / view.scale }, view.scale);
  brushwork.advance(strokes, Infinity);
  expectAlike(await pixelsOf(brushwork.paint, view), await paintedAfresh(strokes, view));
  brushwork.dispose();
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

test('a captured stroke is thinned to four decimals, and keeps its corners', () => {
  const trail = createTrail({ x: 400, y: 400 });
  for (let step = 1; step <= 100; step++)
    trail.extend({ x: 400 + Math.min(step, 50) * 3, y: 400 + Math.max(0, step - 50) * 3 });
  const stroke = createStroke({ panelId: 'quarter', tool: 'pencil', width: 1 }, trail.points());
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
  expect(strokesAt(art, [stroke], anchorOf('toe'), 5)).toEqual([stroke]);
  expect(strokesAt(art, [stroke], anchorOf('heelTab'), 5)).toEqual([]);
});

test.each(['runnerA', 'runnerB', 'highTop'])('no pinching or panning loses the %s', async (silhouetteId) => {
  const shoe = await loadArtwork(silhouetteId);
  const stage = { x: 0, y: 0, width: 390, height: 480 };
  const point = fc.record({ x: fc.integer({ min: -400, max: 800 }), y: fc.integer({ min: -400, max: 900 }) });
  const motion = fc.record({ from: point, to: point, factor: fc.constantFrom(0.3, 1, 1, 2, 9) });
  fc.assert(
    fc.property(fc.array(motion), (motions) => {
      const camera = motions.reduce((now, next) => moveCamera(now, shoe, stage, next), fittedCamera(shoe));
      const transform = transformOf(camera, shoe, stage);
      expect(camera.zoom >= 1 && camera.zoom <= 6).toBe(true);
      expect(panelAt(shoe, toArtboard(transform, { x: 195, y: 240 }), 170 / transform.scale)).not.toBeNull();
    }),
  );
});
