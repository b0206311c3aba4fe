import { Skia } from '@shopify/react-native-skia';
import { FACES, LETTERING_PLACES } from '../../src/catalog/lettering';
import { completePanels } from '../../src/design/design';
import { loadArtwork } from '../../src/rendering/artwork';
import { colorAt } from '../../src/rendering/editor/colorAt';
import { letteringMap } from '../../src/rendering/lettering';
import { paintShoe } from '../../src/rendering/paintShoe';
import { fillPath } from '../../src/rendering/paths';
import { withImage } from '../../src/rendering/surfaces/offscreen';
import { rampThrough } from '../../src/utils/blend';
import { chromaOf, differenceOf, hexOfRgb } from '../../src/utils/color';
import { hueAt, pixelAt } from '../support/pixels';

const SCALE = 0.4;
const SIZE = { width: 640, height: 400 };
const [RED, GREEN, BLUE] = ['#C0392B', '#27AE60', '#2E6FD0'];

const pixelsOf = (paint) =>
  withImage(
    SIZE,
    (canvas) => {
      canvas.scale(SCALE, SCALE);
      paint(canvas);
    },
    (image) => ({ ...SIZE, data: image.readPixels() }),
  );

async function shoeWith(styles, view) {
  const art = await loadArtwork('highTop', view);
  const pixels = await pixelsOf((canvas) =>
    paintShoe(canvas, art, completePanels('highTop', styles), { scale: SCALE }),
  );
  const at = (read) => (x, y) => read(pixels, { x: x * SCALE, y: y * SCALE });
  return { hue: at(hueAt), hex: at((...where) => hexOfRgb(...pixelAt(...where))) };
}

const faded = (panelId, angle, colors = [BLUE]) => ({
  panelId,
  materialId: null,
  colorHex: RED,
  fade: { colors, angle },
});

describe('a fade', () => {
  test.each([
    ['#0000FF', '#FFFF00'],
    ['#FF0000', '#00FFFF'],
    ['#24603F', '#F2A7BB'],
  ])('from %s to %s has no grey middle', (...hexes) => {
    expect(Math.min(...rampThrough(hexes, 8).map(chromaOf))).toBeGreaterThan(0.5 * Math.min(...hexes.map(chromaOf)));
  });

  test('reaches both end colours inside its panel, lit as they would be alone', async () => {
    const plain = (colorHex) => shoeWith([{ panelId: 'quarter', materialId: null, colorHex }]);
    const fade = await shoeWith([{ ...faded('quarter', 0, ['#F2B632']), colorHex: '#1A1A1C' }]);
    expect(differenceOf(fade.hex(385, 500), (await plain('#1A1A1C')).hex(385, 500))).toBeLessThan(1);
    expect(differenceOf(fade.hex(785, 485), (await plain('#F2B632')).hex(785, 485))).toBeLessThan(1);
  });

  test('is one run across the panels that share it, from the side and from above', async () => {
    const shared = ['heelCounter', 'quarter', 'toe'].map((panelId) => faded(panelId, 0));
    const side = await shoeWith(shared);
    expect([side.hue(160, 600), side.hue(370, 600), side.hue(1400, 640)]).toEqual(['red', 'red', 'blue']);
    expect((await shoeWith(shared.slice(0, 1))).hue(370, 600)).toBe('blue');
    const { panelsById } = await loadArtwork('highTop', 'top');
    const top = await shoeWith(shared, 'top');
    expect(['heelCounter', 'toe'].map((id) => top.hue(...panelsById[id].anchor))).toEqual(['red', 'blue']);
  });

  test('runs from top to sole from behind too', async () => {
    const heel = await shoeWith([faded('heelCounter', 90)], 'heel');
    expect([heel.hue(720, 485), heel.hue(720, 635)]).toEqual(['red', 'blue']);
  });
});

describe.each(Object.keys(LETTERING_PLACES))('lettering on %s', (silhouetteId) => {
  const places = Object.entries(LETTERING_PLACES[silhouetteId]).flatMap(([view, panels]) =>
    Object.keys(panels).map((panelId) => [view, panelId]),
  );

  test.each(places)('stays inside the %s view’s %s, short or long, in every face', async (view, panelId) => {
    const art = await loadArtwork(silhouetteId, view);
    const { path, letteringPlace } = art.panelsById[panelId];
    const panel = (await pixelsOf((canvas) => fillPath(canvas, path, 'red'))).data;
    const misfits = [];
    for (const { id: faceId } of FACES) {
      for (const text of ['8', 'W', '23', 'Ågj', 'WÅgWÅg', 'WWWWWWWWWWWW', 'Éljiljiljilg']) {
        const paint = Skia.Paint();
        paint.setShader(letteringMap(art.faces, { text, faceId }, letteringPlace, SCALE).shader);
        const { data } = await pixelsOf((canvas) => canvas.drawPaint(paint));
        let [inside, cut] = [0, 0];
        for (let at = 0; at < data.length; at += 4) {
          if (data[at] > 100 && panel[at] > 0) inside++;
          else if (data[at] > 100) cut++;
        }
        if (cut > 0 || inside < 15) misfits.push(`${faceId} ${text} ${cut}`);
      }
    }
    expect(misfits.join()).toBe('');
  });
});

test('lettering lies over the pattern, and Pick takes its colour and a fade’s', async () => {
  const art = await loadArtwork('highTop');
  const lettering = { text: 'I', faceId: 'sans', colorHex: GREEN };
  const shoe = await shoeWith([
    { panelId: 'quarter', colorHex: RED, patternId: 'checker', patternTintHex: RED, lettering },
  ]);
  expect([shoe.hue(588, 480), shoe.hue(590, 530), shoe.hue(500, 504)]).toEqual(['green', 'green', 'red']);
  const design = { panels: completePanels('highTop', [{ ...faded('quarter', 0), lettering }]), strokes: [] };
  expect([400, 588, 770].map((x) => colorAt(art, design, 'quarter', { x, y: 495 }, 1))).toEqual([RED, GREEN, BLUE]);
});
