import * as fc from 'fast-check';
import { COLOR_BLOCKING } from '../../src/catalog/schemes';
import { SILHOUETTES } from '../../src/catalog/silhouettes';
import { SWATCHES } from '../../src/catalog/swatches';
import { createDesign } from '../../src/design/design';
import { applyDiff, diffDesigns, reverseDiff } from '../../src/design/diff';
import { recolor, setFade } from '../../src/design/edits';
import { runKeyOf } from '../../src/design/fade';
import { paletteOf, shuffleColors, turning, wearPalette } from '../../src/design/palette/edits';
import { inventPalette, PALETTE_HARMONIES } from '../../src/design/palette/invent';
import { photoColors } from '../../src/design/palette/photoColors';
import { differenceOf, hslOf } from '../../src/utils/color';
import { anyDesign } from '../support/arbitraries';
import { QUARTER, scribbles, seededRandom } from '../support/samples';

const panelColors = ({ panels }) => [...new Set(panels.map(({ colorHex }) => colorHex))].sort();
const allButColors = ({ panels, strokes }) =>
  JSON.stringify([...panels, ...strokes].map(({ patternTintHex, ...rest }) => rest)).replace(/#\w{6}/g, '');

/** In 1 to 23 colours, which panels, tints and strokes share. */
const anyColorway = fc
  .tuple(anyDesign, fc.shuffledSubarray(SWATCHES, { minLength: 1 }))
  .map(([design, swatches]) =>
    recolor(Object.fromEntries(paletteOf(design).map((hex, index) => [hex, swatches[index % swatches.length].hex])))(
      design,
    ),
  );

function expectOnlyColorsChanged(before, after) {
  expect(allButColors(after)).toEqual(allButColors(before));
  expect(paletteOf(after).filter((hex) => !/^#[0-9A-F]{6}$/.test(hex))).toEqual([]);
  const diff = diffDesigns(before, after);
  expect(applyDiff(applyDiff(before, diff), reverseDiff(diff))).toEqual(before);
}

test('a new palette keeps every locked colour, changes only colours, and undoes exactly', () =>
  fc.assert(
    fc.property(
      anyColorway,
      fc.integer({ min: 1, max: 1e6 }),
      fc.constantFrom(null, ...PALETTE_HARMONIES),
      (design, seed, harmony) => {
        const random = seededRandom(seed);
        const share = random() * 1.2;
        const locked = paletteOf(design).filter(() => random() < share);
        const after = wearPalette(inventPalette(locked, harmony, random), { locked, turn: seed })(design);
        expect(paletteOf(after)).toEqual(expect.arrayContaining(locked));
        expectOnlyColorsChanged(design, after);
      },
    ),
    { numRuns: 200 },
  ));

test('Shuffle loses no colour and adds none, and undoes exactly', () =>
  fc.assert(
    fc.property(anyColorway, fc.nat(99), (design, turn) => {
      const after = shuffleColors(turn)(design);
      expect([panelColors(after), paletteOf(after).sort()]).toEqual([panelColors(design), paletteOf(design).sort()]);
      expectOnlyColorsChanged(design, after);
    }),
    { numRuns: 200 },
  ));

describe.each(SILHOUETTES)('on the $name', ({ id: silhouetteId, panels }) => {
  test.each([2, 9])('Shuffle finds many ways to lay %i colours', (count) => {
    let design = createDesign({
      silhouetteId,
      panels: panels.map(({ panelId }, index) => ({ panelId, colorHex: SWATCHES[2 * (index % count)].hex })),
    });
    const seen = new Set();
    for (const turn of COLOR_BLOCKING[silhouetteId].keys()) {
      const last = design;
      design = shuffleColors(turn)(design);
      expect(design.panels).not.toEqual(last.panels);
      seen.add(JSON.stringify(design.panels));
    }
    expect(seen.size).toBeGreaterThanOrEqual(6);
  });
});

test('a fade across panels stays one fade through Shuffle and a new palette', () => {
  const faded = setFade(
    ['toe', 'quarter', 'heelCounter'],
    ['#C8202F', '#F2B632'],
    0,
  )(createDesign({ silhouetteId: 'highTop' }));
  for (let turn = 0; turn < 8; turn++) {
    for (const change of [shuffleColors(turn), wearPalette(SWATCHES.slice(4, 9), { locked: [], turn })]) {
      expect(new Set(change(faded).panels.map(runKeyOf).filter(Boolean)).size).toBe(1);
    }
  }
});

test('a new palette is built round a locked hue', () => {
  const colors = inventPalette(['#FFFFFF', '#1F4FB8'], 'Tonal', seededRandom(1)).map(({ hex }) => hex);
  expect(colors).toContain('#1F4FB8');
  for (const hex of colors) expect(Math.abs(hslOf(hex).h - 221)).toBeLessThan(25);
});

test('brushwork keeps its colours apart, and is never laid on its own colour', () => {
  const strokes = scribbles(QUARTER, 3, 3).map((stroke, index) => ({ ...stroke, colorHex: SWATCHES[2 + index].hex }));
  const design = createDesign({ silhouetteId: 'runnerA', strokes });
  for (let turn = 1; turn <= 24; turn++) {
    const after = wearPalette(inventPalette([], null, seededRandom(turn * 977)), { locked: [], turn })(design);
    const quarter = after.panels.find(({ panelId }) => panelId === 'quarter');
    expect(new Set([quarter, ...after.strokes].map(({ colorHex }) => colorHex)).size).toBe(4);
  }
});

test('colours turn together, and swap without merging', () => {
  expect(turning(['#FF0000', '#008080'], 120)).toEqual({ '#FF0000': '#00FF00', '#008080': '#800080' });
  const design = createDesign({ silhouetteId: 'runnerA' });
  const [white, bone] = paletteOf(design);
  expect(paletteOf(recolor({ [white]: bone, [bone]: white })(design))).toEqual([bone, white]);
});

describe('a photo', () => {
  const [NAVY, GOLD, WALL] = [
    [28, 39, 69],
    [242, 182, 50],
    [120, 190, 130],
  ];

  /** Nested squares round the middle, each `[half its side, colour]`, with a camera's noise. */
  function found(...squares) {
    const random = seededRandom(1);
    const data = Uint8ClampedArray.from({ length: 200 * 200 * 4 }, (_, at) => {
      const out = Math.max(Math.abs(((at >> 2) % 200) - 100), Math.abs(Math.floor(at / 800) - 100));
      return squares.find(([reach]) => out <= reach)[1][at % 4] + 12 * random() - 6;
    });
    const names = { navy: '#1C2745', gold: '#F2B632', wall: '#78BE82' };
    return photoColors({ width: 200, height: 200, data }).map(({ hex }) =>
      Object.keys(names).find((name) => differenceOf(names[name], hex) < 3),
    );
  }

  test('gives a small badge, and not the plain wall behind', () =>
    expect(found([7, GOLD], [45, NAVY], [100, WALL])).toEqual(['navy', 'gold']));
  test('of a shirt from close up gives its colour first', () =>
    expect(found([7, GOLD], [100, NAVY])).toEqual(['navy', 'gold']));
  test('of one colour gives one', () => expect(found([100, WALL])).toEqual(['wall']));
});
