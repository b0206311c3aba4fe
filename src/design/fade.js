import { findDye } from '../catalog/dyes';
import { chromaOf, hexOf, hslOf, isDark } from '../utils/color';

export const FADE_DIRECTIONS = [
  { angle: 0, name: 'Heel to toe', icon: 'arrow-right' },
  { angle: 90, name: 'Top to sole', icon: 'arrow-down' },
  { angle: 45, name: 'Down to the toe', icon: 'arrow-bottom-right' },
  { angle: 180, name: 'Toe to heel', icon: 'arrow-left' },
  { angle: 270, name: 'Sole to top', icon: 'arrow-up' },
];

const GREYEST = 30;
const SKY = 208;
// Hues from here round to yellow move on through red, as a sunset does. The others move back through blue and green.
const [VIOLET, YELLOW] = [255, 45];

/** The panel's colour, and then its fade's. */
export const stopsOf = ({ colorHex, fade }) => [colorHex, ...(fade?.colors ?? [])];

/** A colour to fade on to from `hex`: the next hue towards yellow, in a clear tone. */
export function suggestFade(hex) {
  const { h } = hslOf(hex);
  const dye = (hue, tone) => hexOf({ h: hue, ...findDye(hue, tone) });
  if (chromaOf(hex) <= GREYEST) return dye(isDark(hex) ? 226 : SKY, 'bright');
  if (h >= YELLOW - 10 && h < YELLOW + 25) return dye(16, 'bright');
  return dye((h > VIOLET || h < YELLOW ? h + 34 : h - 42) % 360, 'bright');
}

/** Panels with the same key share one continuous run. */
export const runKeyOf = (style) => (style.fade ? `${stopsOf(style)} ${style.fade.angle}` : null);
