import { createHash } from 'node:crypto';
import { deflateSync, inflateSync } from 'node:zlib';
import * as fc from 'fast-check';
import { dailyInspiration, dailyPanels } from '../../src/design/daily';
import { completePanels } from '../../src/design/design';
import { readCode, writeCode } from '../../src/design/formats/colorwayCode';
import { ImportError } from '../../src/design/formats/importRules';
import { qrOf } from '../../src/design/formats/qr';
import { takenOff } from '../../src/design/panelStyle';
import { localDate } from '../../src/utils/dates';
import cases from '../fixtures/codes.json';
import { anyDesign } from '../support/arbitraries';
import { busyPanels } from '../support/busyPanels';
import { fixture } from '../support/samples';

const INVALID = "This code isn't valid";
const [{ text: GOOD }] = cases.valid;

const checksum = (payload) => createHash('sha256').update(payload).digest('hex').slice(0, 6);
const sign = (bytes) => `CW1-${bytes.toString('base64url')}-${checksum(bytes.toString('base64url'))}`;
const sorted = (rows) =>
  rows
    .map((row) => JSON.stringify(row))
    .sort()
    .join();
const inAnyOrder = (rows) => ({ asymmetricMatch: (actual) => sorted(actual) === sorted(rows) });
const refusalOf = (text) =>
  readCode(text).then(
    () => null,
    (error) => error.message,
  );

test.each(cases.valid)('reads a code: $why', async ({ text, silhouetteId, panels, notice }) => {
  const result = await readCode(text);
  expect(result.fields).toMatchObject({ silhouetteId, panels: completePanels(silhouetteId, panels) });
  expect(Boolean(result.notice)).toBe(notice);
});

test.each(cases.invalid)('refuses a code: $why', async ({ text }) => {
  expect(await refusalOf(text)).toBe(INVALID);
});

test.each([
  ['quoted in a mail', GOOD.replace(/.{70}/g, '$&\r\n> ')],
  ['with invisible characters', `\uFEFF${GOOD.replace(/.{9}/g, '$&\u200B\u00AD')}\u200E`],
  ['followed by words that look like its end', `${GOOD} face-decade and more`],
  ['after a mention of the prefix', `CW1- codes are easy: ${GOOD}.`],
])('reads a code %s', async (_how, text) => {
  expect(await readCode(text)).toEqual(await readCode(GOOD));
});

describe('through a chat', () => {
  // Codes that the first release wrote may have any pair of - and _.
  const older = Array.from({ length: 1000 }, (_, index) => {
    const rows = busyPanels('highTop', index + 1);
    return sign(deflateSync(JSON.stringify({ s: 'highTop', p: rows.map(Object.values) })));
  });

  test('no daily code of a year has two of - and _ together', async () => {
    for (let day = 1; day <= 365; day++) {
      const daily = await dailyInspiration(localDate(new Date(2027, 0, day)));
      expect(await writeCode({ ...daily, panels: dailyPanels(daily) })).not.toMatch(/[-_]{2}/);
    }
  });

  test.each([
    ['an em dash for --', (code) => code.replaceAll('--', '—')],
    ['an en dash for --', (code) => code.replaceAll('--', '–')],
    ['an en dash for -', (code) => code.replaceAll('-', '–')],
    ['non-breaking hyphens', (code) => code.replaceAll('-', '\u2011')],
    ['full-width characters', (code) => code.replaceAll('-', '－').replaceAll('_', '＿')],
    ['Markdown’s escapes', (code) => code.replace(/[-_]/g, '\\$&')],
    ['stars for italics', (code) => code.replace(/_([^_]+)_/, '*$1*')],
    ['italics applied', (code) => code.replace(/-_([^_]+)_-/, '-$1-')],
  ])('a code is read with %s', async (_how, rewrite) => {
    const touched = older.filter((code) => rewrite(code) !== code).slice(0, 20);
    expect(touched.length).toBeGreaterThan(0);
    for (const code of touched) expect(await readCode(`Look: ${rewrite(code)}`)).toEqual(await readCode(code));
  });

  test('a code with a long dash from a real keyboard is read', async () => {
    expect(await refusalOf(new TextDecoder().decode(fixture('code-with-long-dash.txt')))).toBeNull();
  });
});

test('refuses text past the limit, and reads text at it', async () => {
  expect(await refusalOf(GOOD.padEnd(20_000))).toBeNull();
  expect(await refusalOf(GOOD.padEnd(20_001))).toMatch(/too long/);
});

describe('fades and lettering', () => {
  const FADE = { colors: ['#ff0000'], angle: 90 };
  const LETTERING = { text: '23', faceId: 'block', colorHex: '#000000' };
  const codeWith = (x) => sign(deflateSync(JSON.stringify({ s: 'runnerA', p: [], x })));

  test('leave no trace in the code of a design that has neither, or has had them taken off', async () => {
    const panels = completePanels('runnerA').map((style) => ({ ...style, ...takenOff('fade') }));
    const payload = (await writeCode({ silhouetteId: 'runnerA', panels })).slice(4, -7);
    expect(JSON.parse(inflateSync(Buffer.from(payload, 'base64url')))).toStrictEqual({
      s: 'runnerA',
      p: inAnyOrder(completePanels('runnerA').map(Object.values)),
    });
  });

  test('may be on a panel that has no row', async () => {
    const { fields } = await readCode(codeWith({ toe: { fade: FADE, lettering: null } }));
    expect(fields.panels[0]).toStrictEqual({ ...completePanels('runnerA')[0], fade: { ...FADE, colors: ['#FF0000'] } });
  });

  test.each([
    [{ quarter: { lettering: { ...LETTERING, faceId: 'gothic' } } }, /faces/],
    [{ toe: { lettering: LETTERING } }, /places/],
    [{ quarter: { lettering: { ...LETTERING, text: 'A桜' } } }, /“桜”/],
    [{ wing: { fade: FADE } }, /panels/],
  ])('%j is dropped with a notice', async (x, notice) => {
    expect(await readCode(codeWith(x))).toMatchObject({
      fields: { panels: expect.not.arrayContaining([expect.objectContaining({ lettering: expect.anything() })]) },
      notice: expect.stringMatching(notice),
    });
  });

  test.each([
    ...[{ angle: 360 }, { angle: 1.5 }, { colors: [] }, { colors: ['red'] }, { colors: Array(3).fill('#000000') }].map(
      (bad) => ({ fade: { ...FADE, ...bad } }),
    ),
    ...[{ text: '' }, { text: 'A'.repeat(13) }, { text: 'A\nB' }, { text: 23 }, { colorHex: null }].map((bad) => ({
      lettering: { ...LETTERING, ...bad },
    })),
  ])('%j is refused', async (quarter) => {
    expect(await refusalOf(codeWith({ quarter }))).toBe(INVALID);
  });
});

test('a code inflates to 64 KB and no further', async () => {
  const padded = (length) => sign(deflateSync('{"s":"runnerA","p":[]}'.padEnd(length)));
  expect([await refusalOf(padded(65_536)), await refusalOf(padded(65_537))]).toEqual([null, INVALID]);
});

test('a QR starts four modules in', () => {
  expect(qrOf('CW1-')).toEqual({ modules: 21 + 8, path: expect.stringMatching(/^M4 4h7/) });
});

test('any design survives, in the documented format', () =>
  fc.assert(
    fc.asyncProperty(anyDesign, async (design) => {
      const code = await writeCode(design);
      const payload = code.slice(4, -7);
      expect(code).toBe(`CW1-${payload}-${checksum(payload)}`);
      expect(JSON.parse(inflateSync(Buffer.from(payload, 'base64url')))).toEqual({
        s: design.silhouetteId,
        p: inAnyOrder(design.panels.map((style) => Object.values(style).slice(0, 6))),
        x: Object.fromEntries(
          design.panels
            .filter(({ fade, lettering }) => fade || lettering)
            .map(({ panelId, fade, lettering }) => [panelId, { fade, lettering }]),
        ),
      });
      expect(await readCode(code)).toEqual({
        fields: { silhouetteId: design.silhouetteId, panels: design.panels, strokes: [] },
        notice: null,
      });
    }),
  ));

test('a change of any one character is refused', () =>
  fc.assert(
    fc.asyncProperty(
      anyDesign,
      fc.string({ unit: 'binary-ascii', minLength: 1, maxLength: 1 }),
      async (design, other) => {
        const code = await writeCode(design);
        for (const [at, own] of [...code].entries()) {
          for (const altered of [other, own.toUpperCase(), own.toLowerCase()].filter(
            (character) => character !== own,
          )) {
            expect(await refusalOf(code.slice(0, at) + altered + code.slice(at + 1))).toBe(INVALID);
          }
        }
      },
    ),
    { numRuns: 4 },
  ));

test('mangled input is refused, never a crash, even with a right checksum', () => {
  const signedJson = fc.oneof(
    fc.jsonValue(),
    fc.record({ s: fc.constant('runnerA'), p: fc.array(fc.jsonValue(), { minLength: 1 }) }),
  );
  const mangled = fc.oneof(
    fc.string({ unit: 'binary' }).map((text) => `CW1-${text}`),
    fc.uint8Array().map((bytes) => sign(Buffer.from(bytes))),
    signedJson.map((value) => sign(deflateSync(JSON.stringify(value)))),
  );
  return fc.assert(
    fc.asyncProperty(mangled, (text) => expect(readCode(text)).rejects.toBeInstanceOf(ImportError)),
    { numRuns: 300 },
  );
});
