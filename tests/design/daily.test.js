import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { colord } from 'colord';

import { findMaterial } from '../../src/catalog/materials';
import { findPattern } from '../../src/catalog/patterns';
import { SILHOUETTES } from '../../src/catalog/silhouettes';
import { dailyInspiration, dailyPanels } from '../../src/design/daily';
import { choosePalette } from '../../src/design/daily/palette';
import { HEX_COLOR } from '../../src/utils/color';
import cases from '../fixtures/daily.json';

const upTo = (count) => Array.from({ length: count }, (_, index) => index);
const brightness = ({ hex }) => colord(hex).brightness();
const wearsAll = (panels, palette) => palette.every(({ hex }) => panels.some(({ colorHex }) => colorHex === hex));
const isPro = ({ materialId, patternId }) =>
  (materialId && findMaterial(materialId).isPro) || (patternId && findPattern(patternId).isPro);

/** Unrounded, since `hslOf` would let a saturation of 39.6 pass as 40. */
function exactHsl(hex) {
  const { r, g, b } = colord(hex).toRgb();
  const [max, min] = [Math.max(r, g, b), Math.min(r, g, b)];
  return {
    h: colord(hex).hue(),
    s: (100 * (max - min)) / (255 - Math.abs(max + min - 255)),
    l: (100 * (max + min)) / 510,
  };
}

function breaksRule({ hex, hue }) {
  const { h, s, l } = exactHsl(hex);
  const hueError = 180 - Math.abs(Math.abs(h - hue) - 180);
  return !/^#[0-9A-F]{6}$/.test(hex) || hueError > 1 || s < 40 || s > 85 || l < 25 || l > 80;
}

test.each(cases)('$date has the agreed seed, silhouette and hues', async ({ hues, ...expected }) => {
  const day = await dailyInspiration(expected.date);
  expect(day).toMatchObject(expected);
  expect(day.palette.map(({ hue }) => hue)).toEqual(hues);
});

test('a date always gives the same shoe, also after a trip through JSON', async () => {
  const [first, second] = [await dailyInspiration('2027-03-16'), await dailyInspiration('2027-03-16')];
  expect(second).toEqual(first);
  expect(dailyPanels(JSON.parse(JSON.stringify(second)))).toEqual(dailyPanels(first));
});

test('the ranges hold on every base hue, for every mood, at both ends of the drift', () => {
  const extremes = [0, 1, 2, 253, 254, 255];
  const colors = upTo(360).flatMap((hue) => extremes.flatMap((byte) => choosePalette(hue, () => byte).palette));
  expect(colors.filter(breaksRule)).toEqual([]);
});

describe('over ten years', () => {
  let days;
  const datesWhere = (isWrong) => days.filter(isWrong).map(({ date }) => date);

  beforeAll(async () => {
    const dates = upTo(3653).map((day) => new Date(Date.UTC(2027, 0, 1 + day)).toISOString().slice(0, 10));
    days = await Promise.all(dates.map((date) => dailyInspiration(date)));
  });

  test('each hex keeps its hue, saturation 40–85 and lightness 25–80', () => {
    expect(datesWhere(({ palette }) => palette.some(breaksRule))).toEqual([]);
  });

  test('each role has one colour', () => {
    const casts = new Set(days.map(({ palette }) => String(palette.map(({ role }) => role).sort())));
    expect([...casts]).toEqual(['accent,anchor,base,detail,overlay']);
  });

  test('there is always a light and a dark', () => {
    expect(datesWhere(({ palette }) => !palette.some((color) => brightness(color) > 0.7))).toEqual([]);
    expect(datesWhere(({ palette }) => !palette.some((color) => brightness(color) < 0.38))).toEqual([]);
  });

  test('the shoe wears all five colours and no Pro item', () => {
    expect(datesWhere((day) => !wearsAll(dailyPanels(day), day.palette))).toEqual([]);
    expect(datesWhere((day) => dailyPanels(day).some(isPro))).toEqual([]);
  });

  test('names are short, start with a colour of the day and seldom repeat', () => {
    expect(datesWhere(({ name }) => name.length > 30)).toEqual([]);
    expect(datesWhere(({ name, palette }) => !palette.some((color) => name.startsWith(`${color.name} `)))).toEqual([]);
    expect(new Set(days.slice(0, 365).map(({ name }) => name)).size).toBeGreaterThan(270);
  });
});

describe.each(SILHOUETTES)('shuffling on the $name', ({ id: silhouetteId, panels: catalogue }) => {
  let day;
  let layouts;

  beforeAll(async () => {
    day = await dailyInspiration('2027-01-01');
    layouts = upTo(50).map((shuffle) => dailyPanels(day, { silhouetteId, shuffle }));
  });

  test('styles every panel in catalogue order, with all five colours and free materials', () => {
    for (const panels of layouts) {
      expect(panels.map(({ panelId }) => panelId)).toEqual(catalogue.map(({ panelId }) => panelId));
      expect(panels.filter(({ colorHex }) => !HEX_COLOR.test(colorHex))).toEqual([]);
      expect(panels.filter(isPro)).toEqual([]);
      expect(wearsAll(panels, day.palette)).toBe(true);
    }
  });

  test('recolours at least half of the panels at each step', () => {
    const changes = layouts
      .slice(1)
      .map((panels, step) => panels.filter(({ colorHex }, index) => colorHex !== layouts[step][index].colorHex).length);
    expect(Math.min(...changes)).toBeGreaterThanOrEqual(catalogue.length / 2);
  });

  test('gives 24 layouts before one repeats', () => {
    expect(new Set(layouts.slice(0, 24).map((panels) => JSON.stringify(panels))).size).toBe(24);
  });
});

describe('the local date', () => {
  const source = readFileSync(require.resolve('../../src/utils/dates'), 'utf8');

  // Jest's sandbox ignores changes to process.env.TZ, so each zone gets a process.
  function localDatesIn(zone, moments) {
    const input = `${source}\nconsole.log(JSON.stringify([${moments}].map((ms) => localDate(new Date(ms)))));`;
    const env = { ...process.env, TZ: zone };
    return JSON.parse(execFileSync(process.execPath, ['--input-type=module'], { input, env }));
  }

  test.each([
    ['Pacific/Pago_Pago', 'at UTC−11', '2027-01-01T11:00Z', '2026-12-31', '2027-01-01'],
    ['UTC', 'on a leap day', '2028-02-29T00:00Z', '2028-02-28', '2028-02-29'],
    ['Asia/Kathmandu', 'at UTC+5:45', '2027-06-30T18:15Z', '2027-06-30', '2027-07-01'],
    ['Pacific/Kiritimati', 'at UTC+14', '2026-12-31T10:00Z', '2026-12-31', '2027-01-01'],
    ['America/New_York', 'into a 23-hour day', '2027-03-14T05:00Z', '2027-03-13', '2027-03-14'],
    ['America/New_York', 'out of a 23-hour day', '2027-03-15T04:00Z', '2027-03-14', '2027-03-15'],
    ['Europe/London', 'into a 25-hour day', '2027-10-30T23:00Z', '2027-10-30', '2027-10-31'],
    ['Europe/London', 'out of a 25-hour day', '2027-11-01T00:00Z', '2027-10-31', '2027-11-01'],
    ['America/Sao_Paulo', 'when the clocks skip midnight', '2018-11-04T03:00Z', '2018-11-03', '2018-11-04'],
  ])('turns over in %s %s', (zone, _when, turnover, before, after) => {
    const moment = Date.parse(turnover);
    expect(localDatesIn(zone, [moment - 1, moment])).toEqual([before, after]);
  });
});
