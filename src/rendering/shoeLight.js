// How a colour and a material answer the baked light. Colours here are [red, green, blue], from 0 to 1.
import { colord } from 'colord';

import { sheenOf } from './surfaces';

const COOL_SHADOW = [0.2, 0.2, 0.24];

const towardsWhite = (color, amount) => color.map((value) => value + (1 - value) * amount);

const hueOf = (color) => color.map((value) => value / Math.max(...color));

/** Real black and white still show shade and light, so both are pulled in from the ends of the range. */
export function dyeOf(hex) {
  const { r, g, b } = colord(hex).toRgb();
  const lift = 0.125 * (1 - Math.max(r, g, b) / 255) ** 4;
  return [r, g, b].map((value) => 0.012 + (0.975 * value) / 255 + lift);
}

/** Tonal thread, a little lighter than the panel. */
export function threadOf(dye) {
  const highlight = towardsWhite(hueOf(dye), 0.55);
  return dye.map((value, channel) => value + (highlight[channel] - value) * 0.24);
}

/** Each response gives one colour channel's weights for a map's red, green and blue, then a constant. */
const MIRRORS = {
  patent: ({ shadow, value }) => [-1.1 * shadow, 0.95 + 0.2 * value, 0, -0.12 * shadow],
  metallic: ({ shadow, hue }) => [-0.7 * shadow, 0, 0.5 * shadow + 0.42 + 0.3 * hue, -0.5 * shadow],
};

const matte =
  (sheen) =>
  ({ shadow, hue }) => [-shadow, sheen * (0.6 + 0.3 * hue), 0.55 + 0.35 * hue, 0];

/**
 * The map to draw over a panel in hard light, and the colour matrix that turns its channels into that panel's light.
 * Shadows spare the colour's strongest channel, so they deepen its hue and don't turn it grey.
 */
export function lightFor(textureId, dye) {
  const respond = MIRRORS[textureId] ?? matte(sheenOf(textureId));
  const rows = hueOf(dye).flatMap((hue, channel) => {
    const value = dye[channel];
    const shadow = 1 - COOL_SHADOW[channel] * hue ** 5 + 0.3 * (1 - value);
    const [red, green, blue, constant] = respond({ shadow, hue, value });
    return [red / 2, green / 2, blue / 2, 0, (1 + constant) / 2];
  });
  return { map: MIRRORS[textureId] ? 'gloss' : 'light', matrix: [...rows, 0, 0, 0, 1, 0] };
}
