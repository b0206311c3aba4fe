import { DYE_BANDS } from '../../catalog/dailyDyes';
import { hexOf } from '../../utils/color';

const HUE_OFFSETS = [0, 30, 180, 210, 330];

/** `weight` is how much of the shoe a role covers, and so how much its dye's appeal counts. */
export const ROLES = [
  { label: 'Base', tone: 'pale', weight: 3 },
  { label: 'Overlay', tone: 'mid', weight: 2.5 },
  { label: 'Anchor', tone: 'dark', weight: 3 },
  { label: 'Accent', tone: 'bright', weight: 2 },
  { label: 'Detail', tone: 'bright', weight: 0.5 },
];

export const bandOf = (hue) => DYE_BANDS.findLast(({ from }) => from <= hue);

const orderings = (items) =>
  items.length === 1
    ? [items]
    : items.flatMap((first) => orderings(items.filter((item) => item !== first)).map((rest) => [first, ...rest]));

const apart = (a, b) => 180 - Math.abs(Math.abs(a - b) - 180);

function merit(hues) {
  const [base, overlay, anchor, accent] = hues;
  const appeal = ROLES.reduce((sum, { tone, weight }, role) => sum + weight * bandOf(hues[role])[tone].appeal, 0);
  const spread = apart(base, overlay) + apart(overlay, anchor) + apart(anchor, base);
  return appeal - spread / 20 + apart(accent, anchor) / 40;
}

export function paletteFor(baseHue, bytes) {
  const hues = HUE_OFFSETS.map((offset) => (baseHue + offset) % 360);
  const cast = orderings(hues).reduce((best, next) => (merit(next) > merit(best) ? next : best));
  return hues.map((hue, index) => {
    const { label, tone } = ROLES[cast.indexOf(hue)];
    const { s, l } = bandOf(hue)[tone];
    return { hex: hexOf({ h: hue, s: s + (bytes[index] % 3), l }), role: label, hue };
  });
}
