import { AlphaType, ClipOp, ColorType, Skia } from '@shopify/react-native-skia';
import { colord, extend } from 'colord';
import labPlugin from 'colord/plugins/lab';

import { assemble } from '../../scripts/artwork/geometry/assemble';
import { stationsAlong } from '../../scripts/artwork/geometry/spline';
import { findPattern } from '../../src/catalog/patterns';
import { SILHOUETTES } from '../../src/catalog/silhouettes';
import { findView } from '../../src/catalog/views';
import { ARTBOARD } from '../../src/constants/artboard';
import { completePanels } from '../../src/design/design';
import { loadArtwork } from '../../src/rendering/artwork';
import { paintShoe } from '../../src/rendering/paintShoe';
import { makeCpuSurface } from '../../src/rendering/surfaces/cpu';

extend([labPlugin]);

const SCALE = 0.4;
const [WIDTH, HEIGHT] = [ARTBOARD.width * SCALE, ARTBOARD.height * SCALE];
const MID_TONES = ['#808080', '#C0392B', '#2E6FD0', '#27AE60', '#E67E22', '#8E44AD', '#1A9C9C', '#A56C35', '#FF5A36'];

const SHOES = SILHOUETTES.map(({ id }) => id);
const VIEWS = SHOES.flatMap((id) => ['side', 'top', 'heel'].map((view) => [id, view]));

function render(draw) {
  const surface = makeCpuSurface(WIDTH, HEIGHT);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.scale(SCALE, SCALE);
  draw(canvas);
  const image = surface.makeImageSnapshot();
  const pixels = image.readPixels(0, 0, {
    width: WIDTH,
    height: HEIGHT,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image.dispose();
  surface.dispose();
  return pixels;
}

function fill(canvas, path, color) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  canvas.drawPath(path, paint);
  paint.dispose();
}

function offsetsWhere(isWanted) {
  const offsets = [];
  for (let at = 0; at < WIDTH * HEIGHT * 4; at += 4) if (isWanted(at)) offsets.push(at);
  return offsets;
}

function offsetsInside(path) {
  const mask = render((canvas) => fill(canvas, path, 'black'));
  return offsetsWhere((at) => mask[at + 3] === 255);
}

/** Clear of the pixel along its edge, which a neighbour's smoothing shares. */
function offsetsWellInside(path) {
  const inside = new Set(offsetsInside(path));
  return [...inside].filter((at) => [-1, 1, -WIDTH, WIDTH].every((step) => inside.has(at + 4 * step)));
}

const difference = (first, second, at) =>
  Math.max(
    Math.abs(first[at] - second[at]),
    Math.abs(first[at + 1] - second[at + 1]),
    Math.abs(first[at + 2] - second[at + 2]),
  );

function medianColor(pixels, offsets) {
  const [r, g, b] = [0, 1, 2].map(
    (channel) => Uint8Array.from(offsets, (at) => pixels[at + channel]).sort()[offsets.length >> 1],
  );
  return colord({ r, g, b });
}

const allIn = (art, colorHex, materialId = null) =>
  art.panels.map(({ panelId }) => ({
    panelId,
    colorHex,
    materialId,
    patternId: null,
    patternTintHex: null,
    patternScale: 100,
  }));

const renderShoe = (art, panels, brushwork) =>
  render((canvas) => paintShoe(canvas, art, panels, { scale: SCALE, brushwork }));

describe.each(SILHOUETTES)('$id from the side', ({ id, panels }) => {
  test('shows all 18 panels, each with room to see its colour', async () => {
    const art = await loadArtwork(id);
    const seen = art.panels.filter(({ path }) => offsetsInside(path).length > 50).map(({ panelId }) => panelId);
    expect(seen).toHaveLength(18);
    expect(seen.sort()).toEqual(panels.map(({ panelId }) => panelId).sort());
  });

  test('a plain panel’s median is within ΔE2000 5 of a mid-tone', async () => {
    const art = await loadArtwork(id);
    const insides = art.panels.map(({ path }) => offsetsInside(path));
    const misses = MID_TONES.flatMap((hex) => {
      const pixels = renderShoe(art, allIn(art, hex));
      // colord gives ΔE2000 divided by 100.
      return art.panels
        .map(({ panelId }, index) => ({ panelId, hex, deltaE: 100 * medianColor(pixels, insides[index]).delta(hex) }))
        .filter(({ deltaE }) => deltaE > 5);
    });
    expect(misses).toEqual([]);
  });

  test.each(['#FFFFFF', '#2E6FD0', '#000000'])('leather, patent and metallic differ in %s', async (hex) => {
    const art = await loadArtwork(id);
    const inside = offsetsInside(art.outline);
    const looks = ['leather', 'patent', 'metallic'].map((material) => renderShoe(art, allIn(art, hex, material)));
    looks.forEach((look, index) => {
      const other = looks[(index + 1) % looks.length];
      expect(inside.filter((at) => difference(look, other, at) > 16).length / inside.length).toBeGreaterThan(0.2);
    });
  });

  test.each(['#FFFFFF', '#000000'])('red paint on a %s panel stays red and takes the light', async (hex) => {
    const art = await loadArtwork(id);
    const { path } = art.panels.find(({ panelId }) => panelId === 'heelCounter');
    const pixels = renderShoe(art, allIn(art, hex), {
      shader: Skia.Shader.MakeColor(Skia.Color('#D02020')),
      panelIds: new Set(['heelCounter']),
    });
    const inside = offsetsInside(path);
    const reds = Uint8Array.from(inside, (at) => pixels[at]).sort();
    expect(100 * medianColor(pixels, inside).delta('#D02020')).toBeLessThan(7);
    expect(reds[Math.floor(reds.length * 0.9)] - reds[Math.floor(reds.length * 0.1)]).toBeGreaterThan(30);
  });
});

describe('perforations', () => {
  /** The colour in one of the holes of the high-top's quarter, and that of the material beside it. */
  async function holeAndGround(hex, materialId) {
    const art = await loadArtwork('highTop');
    const zoom = 4;
    const pixels = render((canvas) => {
      canvas.scale(zoom / SCALE, zoom / SCALE);
      canvas.translate(-620, -390);
      const region = { x: 620, y: 390, width: 50, height: 50 };
      canvas.clipRect(region, ClipOp.Intersect, false);
      paintShoe(canvas, art, allIn(art, hex, materialId), { scale: zoom, region });
    });
    const within = (radius) => (at) =>
      Math.hypot(((at / 4) % WIDTH) / zoom - 26, Math.floor(at / 4 / WIDTH) / zoom - 31.4) < radius;
    return [1.5, 10].map((radius) => medianColor(pixels, offsetsWhere(within(radius))));
  }

  test.each([null, 'leather', 'suede', 'patent', 'metallic'])('in %s are dark, in the panel’s hue', async (id) => {
    const [hole, ground] = await holeAndGround('#E67E22', id);
    expect(hole.brightness()).toBeLessThan(0.5 * ground.brightness());
    expect(Math.abs(hole.hue() - ground.hue())).toBeLessThan(15);
    expect(hole.toHsv().s).toBeGreaterThan(60);
  });

  test.each(['canvas', 'mesh', 'knit', 'carbon'])('are left out of %s', async (id) => {
    const [hole, ground] = await holeAndGround('#E67E22', id);
    expect(hole.brightness()).toBeGreaterThan(0.5 * ground.brightness());
  });
});

test.each(SHOES)('black patent on the mudguard of %s mirrors the softbox, and stays black beside it', async (id) => {
  const art = await loadArtwork(id);
  const pixels = renderShoe(art, allIn(art, '#141414', 'patent'));
  const inside = offsetsInside(art.panelsById.mudguard.path);
  expect(inside.filter((at) => pixels[at] > 130).length / inside.length).toBeGreaterThan(0.06);
  expect(medianColor(pixels, inside).brightness()).toBeLessThan(0.22);
});

test('the floor is dark under the runner’s arch, and lighter under its raised toe', async () => {
  const art = await loadArtwork('runnerB');
  const pixels = renderShoe(art, allIn(art, '#FFFFFF'));
  const darknessAt = (x, y) => pixels[4 * (y * SCALE * WIDTH + x * SCALE) + 3] / 255;
  expect(art.outline.contains(700, 775)).toBe(false);
  expect(darknessAt(700, 775)).toBeGreaterThan(0.4);
  expect(darknessAt(1420, 775)).toBeLessThan(0.2);
});

test('no three neighbours in the stripes pattern are alike, with or without its half-tones', () => {
  const { width, layers } = findPattern('stripes').overlayAsset;
  const bars = layers.flatMap(({ strength, d }) =>
    [...d.matchAll(/M(\S+) 0L(\S+) 0/g)].map(([, left, right]) => ({ left: +left, breadth: right - left, strength })),
  );
  bars.sort((first, second) => first.left - second.left);
  expect(bars.length).toBeGreaterThan(width / 20);
  for (const row of [bars, bars.filter(({ strength }) => strength === 1)]) {
    const trios = row.map((_, index) => [0, 1, 2].map((step) => row[(index + step) % row.length].breadth));
    expect(trios.filter((trio) => Math.max(...trio) < 2 * Math.min(...trio))).toEqual([]);
  }
});

describe.each(VIEWS)('%s, %s view', (id, view) => {
  test('changing a panel changes that panel and no other', async () => {
    const art = await loadArtwork(id, view);
    const plain = allIn(art, '#E8E8E8');
    const before = renderShoe(art, plain);
    const insides = art.panels.map(({ path }) => offsetsWellInside(path));
    // Each panel changes in its own three of six pictures, so for any two there is one that changes only the first.
    const turns = Array.from({ length: 64 }, (_, bits) => bits.toString(2).padStart(6, '0')).filter(
      (bits) => bits.replaceAll('0', '').length === 3,
    );
    for (let picture = 0; picture < 6; picture++) {
      const changed = plain.filter((_, index) => turns[index][picture] === '1');
      const after = renderShoe(
        art,
        plain.map((style) => (changed.includes(style) ? { ...style, colorHex: '#1030C0' } : style)),
      );
      const shares = insides.map(
        (inside) => inside.filter((at) => difference(before, after, at) > 12).length / inside.length,
      );
      for (const least of [0.02, 0.9]) expect(plain.filter((_, index) => shares[index] > least)).toEqual(changed);
    }
  });

  test('the panels fill the outline, and each anchor is in its own panel alone', async () => {
    const art = await loadArtwork(id, view);
    const covered = render((canvas) => art.panels.forEach(({ path }) => fill(canvas, path, 'black')));
    expect(offsetsInside(art.outline).filter((at) => covered[at + 3] < 128)).toEqual([]);
    for (const { panelId, anchor } of findView(id, view).panels) {
      expect(art.panels.filter(({ path }) => path.contains(...anchor)).map((panel) => panel.panelId)).toEqual([
        panelId,
      ]);
    }
  });

  test('no backdrop shows through the shoe, and its shadow fades out inside the artboard', async () => {
    const art = await loadArtwork(id, view);
    const pixels = renderShoe(art, allIn(art, '#FFFFFF'));
    const isOnBorder = (at) =>
      [0, WIDTH - 1].includes((at / 4) % WIDTH) || [0, HEIGHT - 1].includes(Math.floor(at / 4 / WIDTH));
    expect(offsetsInside(art.outline).filter((at) => pixels[at + 3] < 255)).toEqual([]);
    expect(offsetsWhere((at) => pixels[at + 3] > 1 && isOnBorder(at))).toEqual([]);
  });
});

test('a failed load or decode is tried again, and a good one is kept', async () => {
  let load;
  jest.isolateModules(() => {
    load = require('../../src/rendering/artwork').loadArtwork;
  });
  jest.spyOn(Skia.Data, 'fromBytes').mockImplementationOnce(() => {
    throw new Error('unreadable');
  });
  await expect(load('runnerA')).rejects.toThrow('unreadable');
  const art = await load('runnerA');
  expect(art).toBe(await load('runnerA', 'side'));

  const paint = async () => renderShoe(art, completePanels('runnerA'));
  jest.spyOn(Skia.Image, 'MakeImageFromEncoded').mockReturnValueOnce(null);
  await expect(paint()).rejects.toThrow('could not be decoded');
  await expect(paint()).resolves.toBeDefined();
});

/** Where a point lies on a baked cut's cloth. */
function clothAt({ frame: [centreX, centreY, perX, perY], along, across }, [x, y]) {
  const termAt = (index) => ((x - centreX) * perX) ** (index % 4) * ((y - centreY) * perY) ** Math.floor(index / 4);
  return [along, across].map((terms) => terms.reduce((sum, term, index) => sum + term * termAt(index), 0));
}

/** The `heading` of a print's bands at a point, in degrees, and how much cloth is `crowded` into a square unit. */
function lieOf(cut, [x, y]) {
  const here = clothAt(cut, [x, y]);
  const step = (to) => clothAt(cut, to).map((value, axis) => value - here[axis]);
  const [right, down] = [step([x + 1, y]), step([x, y + 1])];
  return {
    heading: (Math.atan2(-right[1], down[1]) * 180) / Math.PI,
    crowded: right[0] * down[1] - right[1] * down[0],
  };
}

const degreesBetween = (one, other) => Math.abs(((((one - other + 90) % 180) + 180) % 180) - 90);

function pointsIn(path, spacing) {
  const { x: left, y: top, width, height } = path.computeTightBounds();
  const points = [];
  for (let y = top; y < top + height; y += spacing) {
    for (let x = left; x < left + width; x += spacing) if (path.contains(x, y)) points.push([x, y]);
  }
  return points;
}

/** Gives the baked cut that a panel shows at a point. */
function cutFinder(art, id, view) {
  const { panels } = findView(id, view);
  return (panelId, point) => {
    const uppermost = art.panelsById[panelId].cuts.findLastIndex(({ path }) => path.contains(...point));
    return panels.find((panel) => panel.panelId === panelId).cuts[uppermost];
  };
}

test.each(VIEWS)('the cloth of %s, %s view, never folds over or smears', async (id, view) => {
  const art = await loadArtwork(id, view);
  const cutAt = cutFinder(art, id, view);
  const crowdings = art.panels.flatMap(({ panelId, path }) =>
    pointsIn(path, 14).map((point) => ({ panelId, point, crowded: lieOf(cutAt(panelId, point), point).crowded })),
  );
  expect(crowdings.filter(({ crowded }) => crowded < 0.3 || crowded > 2.8)).toEqual([]);
});

describe.each([
  ['runnerA', { sideOverlay: -52, sideUnderlay: -48 }],
  ['runnerB', { sideOverlay: -40 }],
  ['highTop', { sideOverlay: -38, ankleStrap: -31 }],
])('the cloth on the side of %s', (id, rakes) => {
  const baked = Object.fromEntries(findView(id, 'side').panels.map((panel) => [panel.panelId, panel]));

  test('breaks at the seams of the quarter', () => {
    for (const { cuts, anchor } of [baked.heelCounter, baked.sideOverlay, baked.eyestay]) {
      const [own, quarters] = [cuts[0], baked.quarter.cuts[0]].map((cut) => clothAt(cut, anchor));
      expect(Math.hypot(own[0] - quarters[0], own[1] - quarters[1])).toBeGreaterThan(20);
    }
  });

  test('crowds as it goes round the heel', async () => {
    const points = pointsIn((await loadArtwork(id)).panelsById.heelCounter.path, 14).sort(([x], [other]) => x - other);
    const [back, front] = [points[0], points.at(-1)].map((point) => lieOf(baked.heelCounter.cuts[0], point).crowded);
    expect(back).toBeGreaterThan(1.15 * front);
  });

  test('lays equal bands across its overlays, where they can’t read as a brand’s bars', () => {
    for (const [panelId, rake] of Object.entries(rakes)) {
      const { cuts, anchor } = baked[panelId];
      expect(degreesBetween(lieOf(cuts[0], anchor).heading, rake)).toBeGreaterThan(40);
    }
  });

  test('follows each run of lace', async () => {
    const art = await loadArtwork(id);
    const cutAt = cutFinder(art, id, 'side');
    const { pieces } = assemble(require(`../../scripts/artwork/views/${id}Side`).default);
    const misses = pieces
      .filter(({ group }) => group === 'lace')
      .flatMap(({ spine, visible }) => stationsAlong(spine, 9).filter(({ x, y }) => visible.contains(x, y)))
      .filter(({ x, y }) => cutAt('laces', [x, y]))
      .map(({ x, y, dx, dy }) =>
        degreesBetween(lieOf(cutAt('laces', [x, y]), [x, y]).heading, (Math.atan2(dy, dx) * 180) / Math.PI),
      );
    expect(misses.filter((miss) => miss < 20).length / misses.length).toBeGreaterThan(0.9);
  });

  test('takes few more cuts than there are panels, as each is a draw', () => {
    expect(Object.values(baked).flatMap(({ cuts }) => cuts.slice(1)).length).toBeLessThanOrEqual(5);
  });
});
