import { chromaOf, hexOf, hslOf, lightnessOf } from '../utils/color';

// Of the panels that cover the most of a shoe, the most colourful one sets the tint.
const LEADING_PANELS = ['quarter', 'vamp', 'sideOverlay', 'heelCounter', 'toe', 'eyestay', 'mudguard'];

const leadOf = ({ panels }) =>
  panels
    .filter(({ panelId }) => LEADING_PANELS.includes(panelId))
    .map(({ colorHex }) => colorHex)
    .reduce((best, hex) => (chromaOf(hex) > chromaOf(best) ? hex : best));

/** The disc behind the shoe on a story card: its leading hue, far enough from it in lightness to set it off. */
export function haloFor(design) {
  const lead = leadOf(design);
  const { h, s } = hslOf(lead);
  return hexOf({ h, s: Math.min(s, 50), l: lightnessOf(lead) > 60 ? 36 : 70 });
}

function tintOf(design) {
  const { h, s } = hslOf(leadOf(design));
  const shade = (l) => hexOf({ h, s: Math.min(s, 40), l });
  return { glow: shade(88), edge: shade(74), ink: shade(12) };
}

const BACKDROPS = {
  light: () => ({ glow: '#F6F5F2', edge: '#DDDBD6', ink: '#1D2229' }),
  dark: () => ({ glow: '#4A4E57', edge: '#15171B', ink: '#FFFFFF' }),
  tint: tintOf,
};

export const BACKDROP_NAMES = { light: 'Light', dark: 'Dark', tint: 'Tint' };

/** `glow` is behind the shoe, `edge` is at the corners, and `ink` reads on both. */
export const backdropFor = (id, design) => BACKDROPS[id](design);
