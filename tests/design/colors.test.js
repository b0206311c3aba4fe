import { colord } from 'colord';
import * as fc from 'fast-check';
import { colors } from '../../src/constants/theme';
import { BACKDROP_NAMES, backdropFor } from '../../src/design/backdrops';
import { harmonize } from '../../src/design/harmony';
import { readHexText } from '../../src/design/hexText';
import { standoutTint, washOf } from '../../src/utils/color';
import { anyDesign, anyHex } from '../support/arbitraries';

const contrast = (a, b) => colord(a).contrast(b);

test('hex is read however it is typed or pasted', () =>
  fc.assert(
    fc.property(anyHex, fc.constantFrom('', '#', ' #', '##', '\u200B'), (hex, lead) => {
      expect(readHexText(`${lead}${hex.slice(1).toLowerCase()} \n`)).toEqual({ hex });
    }),
  ));

test.each([
  ['12G456', /0–9 and A–F/],
  ['#ABC', /6 digits, not 3/],
  ['#11223344', /6 digits, not 8/],
])('bad hex %s says what is wrong', (text, error) => {
  expect(readHexText(text).error).toMatch(error);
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
