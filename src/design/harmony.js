import { hexOf, hslOf } from '../utils/color';

const turned =
  (...angles) =>
  (hsl) =>
    angles.map((angle) => ({ ...hsl, h: (hsl.h + angle) % 360 }));

const towards = (lightness) => (hsl) =>
  [0.2, 0.4, 0.6, 0.8].map((share) => ({ ...hsl, l: hsl.l + (lightness - hsl.l) * share }));

const RULES = {
  Complementary: turned(180, 150, 210),
  Analogous: turned(320, 340, 20, 40),
  Triadic: turned(120, 240),
  Tetradic: turned(90, 180, 270),
  Shades: towards(0),
  Tints: towards(100),
};

export const HARMONIES = Object.keys(RULES);

/** The colour itself, then those that go with it. */
export const harmonize = (hex, harmony) => [...new Set([hex, ...RULES[harmony](hslOf(hex)).map(hexOf)])];
