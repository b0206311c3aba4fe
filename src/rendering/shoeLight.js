// How a colour and a material answer the baked light. Colours here are [red, green, blue], from 0 to 1.
import { colord } from 'colord';

import { findTexture } from '../catalog/materials';

const COOL_SHADOW = [0.2, 0.2, 0.24];

const hueOf = (color) => color.map((value) => value / Math.max(...color));

/** Real black and white still show shade and light, so both are pulled in from the ends of the range. */
export function dyeOf(hex) {
  const { r, g, b } = colord(hex).toRgb();
  const lift = 0.125 * (1 - Math.max(r, g, b) / 255) ** 4;
  return [r, g, b].map((value) => 0.012 + (0.975 * value) / 255 + lift);
}

/** Each response gives one colour channel's weights for a map's red, green and blue, then a constant. */
const MIRRORS = {
  patent: ({ shadow, value, brightest }) => {
    // A clear coat scatters no light, so its blacks are deeper than any matte black.
    const depth = 0.36 * (1 - brightest) ** 6;
    return [-shadow * (1 - depth), 1.05 - 0.7 * value ** 3 + 1.3 * depth, 0, -0.09 * shadow - depth];
  },
  metallic: ({ shadow, hue, value }) => {
    const unlit = shadow * (0.16 + 0.46 * Math.sqrt(value));
    return [-0.7 * shadow, 0, unlit + 0.26 + 0.5 * hue - 0.6 * value ** 4, -unlit];
  },
};

const matte =
  (sheen) =>
  ({ shadow, hue, value }) => {
    const headroom = 1 - 0.7 * value ** 3;
    // A finish mirrors the lamp's white; fibres return it in their own colour.
    const highlight = 1.15 * hue + 0.55 * sheen * (1 - hue);
    return [-shadow, headroom * sheen * highlight, headroom * (0.6 + 0.35 * hue), 0];
  };

/**
 * The map to draw over a panel in hard light, and the colour matrix that turns its channels into that panel's light.
 * Shadows spare the colour's strongest channel, so they deepen its hue and don't turn it grey.
 */
export function lightFor(textureId, dye, fillLight) {
  const brightest = Math.max(...dye);
  // Fill light would only grey a black and flatten a white.
  const fill = fillLight * Math.min(1, 4 * brightest ** 2) * (1 - 0.8 * Math.min(...dye) ** 3);
  const respond = MIRRORS[textureId] ?? matte(findTexture(textureId).sheen);
  const rows = hueOf(dye).flatMap((hue, channel) => {
    const value = dye[channel];
    const shadow = 1 - COOL_SHADOW[channel] * hue ** 5 + 0.3 * (1 - value);
    const [red, green, blue, constant] = respond({ shadow, hue, value, brightest });
    return [red / 2, green / 2, blue / 2, 0, (1 + constant + fill * shadow * (0.6 + 0.4 * hue)) / 2];
  });
  return { map: MIRRORS[textureId] ? 'gloss' : 'light', matrix: [...rows, 0, 0, 0, 1, 0] };
}

/** Such a matrix as a shader takes it: four columns, of which the last is the constant. */
export const lightUniforms = (matrix) =>
  [0, 1, 2, 4].flatMap((column) => [matrix[column], matrix[5 + column], matrix[10 + column], 0]);
