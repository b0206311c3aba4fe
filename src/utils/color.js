import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import lab from 'colord/plugins/lab';

extend([a11y, lab]);

const upperHex = (color) => color.toHex().toUpperCase();

export const HEX_COLOR = /^#[0-9a-f]{6}$/i;

/** Whole-number hue 0–360, saturation and lightness 0–100. */
export function hslOf(hex) {
  const { h, s, l } = colord(hex).toHsl();
  return { h, s, l };
}

export const hexOf = ({ h, s, l }) => upperHex(colord({ h, s, l }));

export const isDark = (hex) => colord(hex).contrast('#FFFFFF') > colord(hex).contrast('#000000');

/** A shade of the same hue that is far enough in lightness to read on `hex`. */
export function standoutTint(hex) {
  const { h, s } = hslOf(hex);
  return hexOf({ h, s: Math.min(s, 45), l: isDark(hex) ? 93 : 15 });
}

/** A pale ground of the same hue, on which dark text stays readable. */
export function washOf(hex) {
  const { h, s } = hslOf(hex);
  return hexOf({ h, s: Math.min(s, 55), l: 89 });
}

/** Black or white, whichever has more contrast on `hex`. */
export const inkOn = (hex) => (isDark(hex) ? '#FFFFFF' : '#000000');

/** How far from grey, 0–255. Unlike saturation, it stays low for off-whites and near-blacks. */
export function chromaOf(hex) {
  const { r, g, b } = colord(hex).toRgb();
  return Math.max(r, g, b) - Math.min(r, g, b);
}

/** As the eye sees it, 0–100. */
export const lightnessOf = (hex) => colord(hex).toLab().l;

/** ΔE2000: about 1 can just be seen, and 100 is black beside white. */
export const differenceOf = (hex, other) => 100 * colord(hex).delta(other);

export const turnedBy = (hex, degrees) => upperHex(colord(hex).rotate(degrees));

export const hexOfRgb = (r, g, b) => upperHex(colord({ r, g, b }));
