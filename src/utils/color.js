import { colord } from 'colord';

const upperHex = (color) => color.toHex().toUpperCase();

export const HEX_COLOR = /^#[0-9a-f]{6}$/i;

/** Whole-number hue 0–360, saturation and lightness 0–100. */
export function hslOf(hex) {
  const { h, s, l } = colord(hex).toHsl();
  return { h, s, l };
}

export const hexOf = ({ h, s, l }) => upperHex(colord({ h, s, l }));

export const isDark = (hex) => colord(hex).brightness() < 0.55;

/** A shade of the same hue that is far enough in lightness to read on `hex`. */
export function standoutTint(hex) {
  const { h, s } = hslOf(hex);
  return hexOf({ h, s: Math.min(s, 45), l: isDark(hex) ? 93 : 15 });
}
