import { SWATCHES } from '../catalog/swatches';
import { chromaOf, hslOf, lightnessOf } from '../utils/color';

// From each hue on: its dark, middle and light names.
const FAMILIES = [
  [0, 'burgundy', 'red', 'pink'],
  [12, 'brown', 'orange', 'peach'],
  [38, 'olive brown', 'ochre', 'yellow'],
  [62, 'olive', 'moss green', 'lime'],
  [92, 'forest green', 'green', 'mint'],
  [165, 'teal', 'teal', 'aqua'],
  [192, 'navy', 'blue', 'sky blue'],
  [248, 'indigo', 'purple', 'lilac'],
  [290, 'plum', 'magenta', 'pink'],
  [340, 'burgundy', 'red', 'pink'],
];
// From each lightness on.
const GREYS = [
  [0, 'black'],
  [16, 'charcoal'],
  [38, 'grey'],
  [72, 'light grey'],
  [90, 'off-white'],
  [98, 'white'],
];

const bandOf = (bands, value) => bands.findLast(([from]) => from <= value).slice(1);

function describe(hex) {
  const [lightness, chroma, { h, l }] = [lightnessOf(hex), chromaOf(hex), hslOf(hex)];
  if (chroma < 14) return bandOf(GREYS, lightness)[0];
  if (h >= 20 && h < 62 && chroma < 75 && lightness > 55) return lightness > 86 ? 'cream' : 'tan';
  const [dark, middle, light] = bandOf(FAMILIES, h);
  // A pure blue is dark to the eye and a pure orange light, but nobody calls them navy or peach.
  if (chroma < 140 && lightness < (chroma < 110 ? 42 : 30)) return lightness < 20 ? `deep ${dark}` : dark;
  if (l > 66 || lightness > 77) return lightness > 85 && chroma < 90 ? `pale ${light}` : light;
  if (middle === 'orange' && chroma < 125) return lightness > 58 ? 'tan' : dark;
  return chroma < (l > 50 ? 100 : 60) ? `dusty ${middle}` : middle;
}

/** A swatch's own name, or else plain words for the colour. */
export const colorName = (hex) =>
  SWATCHES.find((swatch) => swatch.hex === hex)?.name ?? describe(hex).replace(/^./, (first) => first.toUpperCase());
