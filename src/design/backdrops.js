import { chromaOf, hexOf, hslOf } from '../utils/color';

// Of the panels that cover the most of a shoe, the most colourful one sets the tint.
const LEADING_PANELS = ['quarter', 'vamp', 'sideOverlay', 'heelCounter', 'toe', 'eyestay', 'mudguard'];

function tintOf({ panels }) {
  const lead = panels
    .filter(({ panelId }) => LEADING_PANELS.includes(panelId))
    .map(({ colorHex }) => colorHex)
    .reduce((best, hex) => (chromaOf(hex) > chromaOf(best) ? hex : best));
  const { h, s } = hslOf(lead);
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
