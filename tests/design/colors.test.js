import { colord } from 'colord';
import * as fc from 'fast-check';
import { colors } from '../../src/constants/theme';
import { BACKDROP_NAMES, backdropFor } from '../../src/design/backdrops';
import { harmonize } from '../../src/design/harmony';
import { readColorText, readNumberText } from '../../src/design/typedColor';
import { standoutTint, washOf } from '../../src/utils/color';
import { anyDesign, anyHex } from '../support/arbitraries';

const contrast = (a, b) => colord(a).contrast(b);

test('hex is read however it is typed or pasted', () =>
  fc.assert(
    fc.property(anyHex, fc.constantFrom('', '#', ' #', '##', '\u200B'), (hex, lead) => {
      expect(readColorText(`${lead}${hex.slice(1).toLowerCase()} \n`)).toEqual({ hex });
    }),
  ));

test.each([
  'rgb(46, 134, 171)',
  'RGB (46 134 171)',
  'rgba(46,134,171,1)',
  '46, 134, 171',
  '46 134 171',
  '#2E86AB;',
  'color: #2e86ab;',
  '“#2E86AB”,',
  '0x2E86AB',
  '0xFF2E86AB',
  '#2E86ABFF',
  '2E 86 AB',
  '＃２Ｅ８６ＡＢ',
  '٢E٨٦AB',
  'hsl(197.8, 57.6%, 42.5%)',
])('%s is #2E86AB', (text) => {
  expect(readColorText(text)).toEqual({ hex: '#2E86AB' });
});

test.each(['120', '١٢٠', '۱۲۰', '１２０', '१२०', ' 120° ', '120deg', '119,6', '120.4%'])('%s is 120', (text) => {
  expect(readNumberText(text, 'Hue', 360)).toEqual({ value: 120 });
});

test('a bad number says what is wanted', () => {
  const error = 'Hue is a number from 0 to 360';
  expect(['12x', '400', '-5', ''].map((text) => readNumberText(text, 'Hue', 360))).toEqual([
    { error },
    { value: 360, error },
    { value: 0, error },
    {},
  ]);
});

test('any text gives a colour or a reason', () =>
  fc.assert(
    fc.property(fc.constantFrom('', 'rgb(', '#', 'hsl('), fc.string({ unit: 'binary' }), (lead, rest) => {
      const { hex, error } = readColorText(lead + rest);
      return hex ? /^#[0-9A-F]{6}$/.test(hex) : error.length > 0;
    }),
  ));

test.each([
  ['rgb(300, 0, 0)', /0 to 255/],
  ['rgba(0, 0, 0, 0.5)', /see-through/],
  ['12G456', /0–9 and A–F/],
  ['#ABC', /6 digits, not 3/],
  ['#11223344', /see-through/],
])('bad hex %s says what is wrong', (text, error) => {
  expect(readColorText(text).error).toMatch(error);
});

test('harmonies turn the hue', () => {
  expect(harmonize('#FF0000', 'Triadic')).toEqual(['#FF0000', '#00FF00', '#0000FF']);
});

test('a first tint stands out from any colour', () =>
  fc.assert(
    fc.property(anyHex, (hex) => contrast(standoutTint(hex), hex) >= 2.5),
    { numRuns: 5000 },
  ));

test('text is legible on the theme, any daily wash and any backdrop', () => {
  for (const tone of ['text', 'muted', 'brand', 'action', 'danger']) {
    for (const ground of ['page', 'card', 'stage'])
      expect(contrast(colors[tone], colors[ground])).toBeGreaterThanOrEqual(4.5);
  }
  fc.assert(fc.property(anyHex, (hex) => contrast(colors.text, washOf(hex)) >= 4.5));
  fc.assert(
    fc.property(anyDesign, fc.constantFrom(...Object.keys(BACKDROP_NAMES)), (design, id) => {
      const { glow, edge, ink } = backdropFor(id, design);
      return Math.min(contrast(ink, glow), contrast(ink, edge)) >= 4.5;
    }),
  );
});
