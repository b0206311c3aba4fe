import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { colord, extend } from 'colord';
import labPlugin from 'colord/plugins/lab';

import { makeClothPaint, paintSample } from '../../scripts/artwork/samples/paintSample';
import { SAMPLES } from '../../src/catalog/baked/samples';
import { FINISHES, MATERIALS } from '../../src/catalog/materials';
import { findPattern, PATTERNS } from '../../src/catalog/patterns';
import { completePanels } from '../../src/design/design';
import { loadArtwork } from '../../src/rendering/artwork';
import { paintPanels, paintShoe } from '../../src/rendering/paintShoe';
import { makeCpuSurface } from '../../src/rendering/surfaces/cpu';
import { standoutTint } from '../../src/utils/color';

extend([labPlugin]);

const RED = '#C0392B';
const GROUNDS = ['#F7F7F5', RED, '#141414'];
const PHONE_SCALE = 0.55;
const PATTERN_IDS = PATTERNS.map(({ id }) => id);
const GRAINED_IDS = [...MATERIALS, ...FINISHES].filter(({ textureAsset }) => textureAsset).map(({ id }) => id);
const LOOKS = [
  ...MATERIALS.map(({ id }) => [id, { materialId: id }]),
  ...PATTERNS.map(({ id }) => [id, { patternId: id }]),
];

let art;
let quarter;
beforeAll(async () => {
  art = await loadArtwork('highTop');
  quarter = art.panels.find(({ panelId }) => panelId === 'quarter');
});

/** The RGBA pixels of `box`, which is in artboard units. */
function render(box, scale, draw) {
  const [width, height] = [Math.round(box.width * scale), Math.round(box.height * scale)];
  const surface = makeCpuSurface(width, height);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('white'));
  canvas.scale(scale, scale);
  canvas.translate(-box.x, -box.y);
  draw(canvas, { scale, region: box });
  const image = surface.makeImageSnapshot();
  const pixels = image.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image.dispose();
  surface.dispose();
  return pixels;
}

const around = ([x, y], side) => ({ x: x - side / 2, y: y - side / 2, width: side, height: side });

/** The real painter, with `style` on the quarter. */
const shoe = (style) => (canvas, options) =>
  paintShoe(
    canvas,
    art,
    completePanels('highTop', [{ panelId: 'quarter', colorHex: RED, materialId: null, ...style }]),
    options,
  );

const quarterPatch = (style, scale = PHONE_SCALE) => render(around(quarter.anchor, 120), scale, shoe(style));

/** A style with no light on it, filling `box`. */
const flat = (box, scale, style, textureId = 'smooth') =>
  render(box, scale, (canvas) => canvas.drawPaint(makeClothPaint(art.grains, style, textureId, scale)));

const flatPattern = (box, scale, style) =>
  flat(box, scale, { colorHex: '#FFFFFF', patternTintHex: '#000000', patternScale: 100, ...style });

const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;
const channel = (pixels, offset) => pixels.filter((_, at) => at % 4 === offset);

/** The mean difference of the colour channels, out of 255. */
const distance = (one, other) => (mean(one.map((value, at) => Math.abs(value - other[at]))) * 4) / 3;

/** Averages each square of `factor` pixels a side. */
function shrink(pixels, factor) {
  const side = Math.sqrt(pixels.length / 4);
  const small = new Float32Array(pixels.length / factor ** 2);
  pixels.forEach((value, at) => {
    const [x, y] = [Math.floor(((at >> 2) % side) / factor), Math.floor((at >> 2) / side / factor)];
    small[4 * ((y * side) / factor + x) + (at % 4)] += value / factor ** 2;
  });
  return small;
}

const lookalikes = (pictures, least) =>
  pictures.flatMap(([id, pixels], index) =>
    pictures
      .slice(0, index)
      .filter(([, other]) => distance(pixels, other) < least)
      .map(([otherId]) => `${id} and ${otherId}`),
  );

describe('on the shoe', () => {
  test.each(GROUNDS)('all twenty differ from each other and from a plain panel at phone size, on %s', (colorHex) => {
    const pictures = [['plain', {}], ...LOOKS].map(([id, style]) => [id, quarterPatch({ colorHex, ...style })]);

    expect(lookalikes(pictures, 2)).toEqual([]);
  });

  test('all twenty stay inside their panel', () => {
    const box = around(quarter.anchor, 640);
    const reach = render(box, 0.3, (canvas) => {
      // A pixel's width of margin, for the smoothed edge.
      const [paint, margin] = [Skia.Paint(), Skia.Path.Stroke(quarter.path, { width: 8 })];
      [quarter.path, margin].forEach((path) => canvas.drawPath(path, paint));
      [paint, margin].forEach((made) => made.dispose());
    });
    const plain = render(box, 0.3, shoe({}));
    for (const [id, style] of LOOKS) {
      const dressed = render(box, 0.3, shoe(style));
      const changed = reach.filter((_value, at) => plain[at] !== dressed[at]);
      expect({ id, shows: changed.length > 1000, spills: changed.includes(255) }).toEqual({
        id,
        shows: true,
        spills: false,
      });
    }
  });

  test.each(LOOKS)('%s has the same place and size in a small picture and a large one', (_, style) => {
    const small = Float32Array.from(quarterPatch(style, 0.75));
    const large = shrink(quarterPatch(style, 3), 4);
    expect(distance(small, large)).toBeLessThan(distance(small, quarterPatch({}, 0.75)) * 0.6);
  });

  test.each(PATTERN_IDS)('%s takes its tint, or one that stands out when it has none', (patternId) => {
    const tinted = (patternTintHex) => quarterPatch({ patternId, patternTintHex, colorHex: '#808080' });
    const [green, blue] = [tinted('#00FF00'), tinted('#0000FF')];
    expect(mean(channel(green, 1))).toBeGreaterThan(mean(channel(blue, 1)) + 8);
    expect(mean(channel(blue, 2))).toBeGreaterThan(mean(channel(green, 2)) + 8);
    expect(distance(tinted(null), tinted(standoutTint('#808080')))).toBe(0);
  });

  test('the scale of a panel’s pattern reaches the painter', () => {
    const pictures = [50, 100, 200].map((patternScale) => [
      patternScale,
      quarterPatch({ patternId: 'dots', patternScale }),
    ]);
    expect(lookalikes(pictures, 15)).toEqual([]);
  });

  test('a material’s grain shows on the pattern as well as between its marks', () => {
    const covered = { patternId: 'checker', patternTintHex: RED, patternScale: 200 };
    expect(
      distance(quarterPatch({ ...covered, materialId: 'mesh' }), quarterPatch({ materialId: 'mesh' })),
    ).toBeLessThan(2);
  });
});

describe('cut cloth', () => {
  const allIn = (style) =>
    art.panels.map(({ panelId }) => ({ panelId, materialId: null, patternScale: 100, ...style }));
  const CHECKED = { colorHex: '#FF0000', patternId: 'checker', patternTintHex: '#0000FF' };

  /** How far each pixel is from the red of that print (0) to its blue (1). */
  function tintsIn(box, scale, draw) {
    const pixels = render(box, scale, draw);
    return Array.from(channel(pixels, 2), (blue, at) => blue / (blue + pixels[4 * at]));
  }

  test('each cut of a panel is painted from its own cloth', () => {
    const { laces } = art.panelsById;
    const [whole, firstOnly] = [laces.cuts, laces.cuts.slice(0, 1)].map((cuts) =>
      tintsIn(laces.reach, 0.5, (canvas, options) =>
        paintPanels(canvas, art, [{ ...laces, cuts }], allIn(CHECKED), options),
      ),
    );
    expect(whole.filter((tint, at) => Math.abs(tint - firstOnly[at]) > 0.5).length).toBeGreaterThan(200);
  });

  test('a print’s edges are about a pixel wide at the highest zoom', () => {
    const [side, scale] = [80, 4.7];
    const tints = tintsIn(around(quarter.anchor, side), scale, (canvas, options) =>
      paintPanels(canvas, art, [quarter], allIn(CHECKED), options),
    );
    const crossings = (step) => tints.filter((tint, at) => at >= step && tint > 0.5 !== tints[at - step] > 0.5).length;
    const edgeLength = crossings(1) + crossings(side * scale);
    expect(edgeLength).toBeGreaterThan(1000);
    expect(tints.filter((tint) => Math.abs(tint - 0.5) < 0.3).length).toBeLessThan(edgeLength);
  });

  test('stitches, edges and holes under paint keep nothing of the panel’s colour', () => {
    const brushwork = {
      shader: Skia.Shader.MakeColor(Skia.Color('#1030C0')),
      panelIds: new Set(art.panels.map(({ panelId }) => panelId)),
    };
    const pixels = render(around([660, 400], 100), 2, (canvas, options) =>
      paintShoe(canvas, art, allIn({ colorHex: RED }), { ...options, brushwork }),
    );
    expect(channel(pixels, 0).filter((red, at) => red > pixels[4 * at + 2])).toHaveLength(0);
  });
});

describe.each(PATTERN_IDS)('the %s pattern', (patternId) => {
  test.each([50, 200])('at %i percent is the same drawing at that size', (patternScale) => {
    const zoom = patternScale / 100;
    const scaled = flatPattern(around([0, 0], 240 * zoom), 1 / zoom, { patternId, patternScale });
    expect(distance(scaled, flatPattern(around([0, 0], 240), 1, { patternId }))).toBeLessThan(1);
  });

  test('has no more layers than a tile has channels', () => {
    expect(findPattern(patternId).overlayAsset.layers.length).toBeLessThanOrEqual(3);
  });

  test('carries on unbroken from one repeat into the next', () => {
    // A strip along each join, sixteen pixels across. A cut-off shape or a hairline would make one step stand out.
    const { width, height, angle = 0 } = findPattern(patternId).overlayAsset;
    const style = { patternId, colorHex: '#FFFFFF', patternTintHex: '#000000', patternScale: 100 };
    for (const [length, degrees] of [
      [width, 0],
      [height, 90],
    ]) {
      const strip = render({ x: 0, y: -1.9, width: length, height: 4 }, 4, (canvas) => {
        canvas.rotate(-angle - degrees, 0, 0);
        canvas.drawPaint(makeClothPaint(art.grains, style, 'smooth', 4));
      });
      const row = (index) => strip.subarray((index * strip.length) / 16, ((index + 1) * strip.length) / 16);
      const tint = (index) => mean(channel(row(index), 0));
      const hairline = tint(7) - Math.max(tint(6), tint(8));
      expect(hairline).toBeLessThan(3);
      expect(distance(row(6), row(8))).toBeLessThan(
        2 * Math.max(distance(row(3), row(5)), distance(row(9), row(11))) + 2,
      );
    }
  });
});

describe.each(GRAINED_IDS)('the %s grain', (id) => {
  const grainOn = (colorHex, scale) => flat(around([0, 0], 400), scale, { colorHex }, id);

  test('has opposite edges that meet as smoothly as its inside does', () => {
    const tile = art.grains[id]();
    const size = tile.width();
    const greys = channel(
      render({ x: 0, y: 0, width: size, height: size }, 1, (canvas) => canvas.drawImage(tile, 0, 0)),
      1,
    );
    for (const at of [(line, along) => line * size + along, (line, along) => along * size + line]) {
      const step = (line) =>
        mean(
          Array.from({ length: size }, (_, along) =>
            Math.abs(greys[at(line, along)] - greys[at((line + 1) % size, along)]),
          ),
        );
      const inside = Array.from({ length: size - 1 }, (_, line) => step(line));
      expect(step(size - 1)).toBeLessThan(1.25 * Math.max(...inside));
    }
  });

  test.each([RED, '#2E6FD0', '#27AE60', '#808080'])('keeps %s within ΔE2000 5 on average', (colorHex) => {
    const pixels = grainOn(colorHex, PHONE_SCALE);
    const [r, g, b] = [0, 1, 2].map((offset) => mean(channel(pixels, offset)));
    expect(colord({ r, g, b }).delta(colorHex) * 100).toBeLessThan(5);
  });

  test('makes no bands in a thumbnail', () => {
    // Moire is slow light and dark that the large picture, averaged down, does not have.
    const [thumbnail, large] = [shrink(grainOn('#808080', 0.3), 4), shrink(grainOn('#808080', 1.2), 16)];
    expect(distance(thumbnail, large)).toBeLessThan(1.5);
  });
});

describe('picker samples', () => {
  test('every material, finish and pattern has one', () => {
    expect(Object.keys(SAMPLES)).toEqual([...MATERIALS, ...FINISHES, ...PATTERNS].map(({ id }) => id));
  });

  const sample = (style, box = { x: 0, y: 0, width: 96, height: 96 }) =>
    render(box, 1, (canvas) => paintSample(canvas, art.grains, { patternScale: 100, ...style }, 'smooth', 96));

  test.each(GROUNDS)('all differ on %s', (colorHex) => {
    const pictures = [['plain', {}], ...LOOKS].map(([id, style]) => [id, sample({ colorHex, ...style })]);
    expect(lookalikes(pictures, 2)).toEqual([]);
  });

  test.each(LOOKS)('%s fills its square and nothing beyond it', (_, style) => {
    const blues = channel(
      sample({ colorHex: '#401010', patternTintHex: '#000000', ...style }, around([48, 48], 136)),
      2,
    );
    expect(blues.filter((blue) => blue < 255)).toHaveLength(96 * 96);
  });
});
