// New palettes, mixed from the daily shoe's dyes.
import { findDye } from '../../catalog/dyes';
import { NEUTRALS } from '../../catalog/schemes';
import { differenceOf, hexOf, hslOf } from '../../utils/color';
import { lowest } from '../../utils/lists';
import { isNeutral } from './layout';

const PLAIN = { black: NEUTRALS.ink, grey: '#B9BCC0', stone: '#D2C9B6' };

/**
 * Each harmony has the leading `hues` that suit it, and `recipes` that give roles a tone and a turn from that hue.
 * Far hues go only on small parts.
 */
const HARMONIES = {
  Tonal: {
    hues: [350, 354, 4, 22, 32, 70, 150, 168, 196, 212, 222, 226, 262, 334],
    recipes: [
      'base pale 0, overlay mid 0, anchor dark 0',
      'base grey, anchor dark 0, accent bright 0',
      'base stone, overlay mid 0, anchor dark 0',
      'overlay black, anchor team 0',
      'base grey, overlay team 0, anchor black',
      'overlay bright 0, anchor dark 0',
    ],
  },
  Analogous: {
    hues: [346, 354, 8, 16, 160, 176, 190, 204, 216, 228, 246, 320],
    recipes: [
      'base pale -15, overlay mid -25, anchor dark 0, accent bright -15',
      'base pale 30, overlay mid 15, anchor dark 0, accent bright 35',
      'base stone, overlay mid 20, anchor dark 0, accent bright 35',
      'overlay team 20, anchor dark 0, accent bright -20',
    ],
  },
  Complementary: {
    hues: [20, 30, 172, 184, 194, 204, 212, 220, 228, 256],
    recipes: [
      'base pale 0, overlay mid 0, anchor dark 0, accent bright 180',
      'base stone, anchor dark 0, accent bright 185',
      'base grey, overlay mid 0, anchor dark 0, accent team 180',
      'overlay bright 180, anchor team 0',
    ],
  },
  Triadic: {
    hues: [160, 176, 196, 212, 222, 268],
    recipes: [
      'base stone, overlay mid 0, anchor dark 0, accent bright 220, detail team 135',
      'base pale 0, anchor dark 0, accent team 140, detail bright 210',
    ],
  },
};

export const PALETTE_HARMONIES = Object.keys(HARMONIES);

function mix(tone, h) {
  if (tone !== 'team') return PLAIN[tone] ?? hexOf({ h, ...findDye(h, tone) });
  // As on a club's shirt: fuller than any dye, and deep enough to carry white.
  const bright = findDye(h, 'bright');
  return hexOf({ h, s: bright.s + 10, l: Math.min(findDye(h, 'mid').l, bright.l - 10) });
}

/** Colours with roles, built round those that are `locked`. Any harmony will do if none is named. */
export function inventPalette(locked, harmony, random) {
  const any = (items) => items[Math.floor(random() * items.length)];
  const { hues, recipes } =
    HARMONIES[harmony ?? any(PALETTE_HARMONIES.flatMap((name) => HARMONIES[name].recipes.map(() => name)))];
  const kept = locked.filter((hex) => !isNeutral(hex));
  const lead = (kept.length > 0 ? hslOf(kept[0]).h : any(hues)) + Math.round(8 * random() - 4);

  const colors = any(recipes)
    .split(', ')
    .map((part) => {
      const [role, tone, turn = 0] = part.split(' ');
      return { role, hex: mix(tone, (lead + Number(turn) + 360) % 360) };
    });
  // Each locked colour plays the part that is most like it, and at least one new colour stays.
  for (const hex of kept.slice(0, colors.length - 1)) {
    lowest(
      colors.filter((color) => !kept.includes(color.hex)),
      (color) => differenceOf(color.hex, hex),
    ).hex = hex;
  }
  return colors;
}
