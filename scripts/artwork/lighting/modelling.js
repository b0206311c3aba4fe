// Work on the light map's pixels, after it has been airbrushed.
import { blurred, smoothstep } from './fields';
import { coverageOf } from './raster';

const normalised = (vector) => vector.map((part) => part / Math.hypot(...vector));

/** Towards the key light, which is above, a little behind the heel and on the viewer's side. */
const KEY = normalised([-0.28, -0.62, 0.73]);
const HALFWAY = normalised([KEY[0], KEY[1], KEY[2] + 1]);

const MEDIAN_SHADE = 0.16;
const MEDIAN_SHEEN = 0.1;
const UNNOTICED_SHADE = 0.045;

const screen = (level, amount) => level + (255 - level) * amount;

/** Adds the key light as it falls on the height field: pillows, folds and the swell of the last. */
export function addRelief(light, { across, down }) {
  across.forEach((slope, index) => {
    const at = index * 4;
    const length = Math.hypot(slope, down[index], 1);
    const facing = ([x, y, z]) => (z - x * slope - y * down[index]) / length;
    const turn = facing(KEY) - KEY[2];
    const satin = Math.max(0, facing(HALFWAY)) ** 36;
    light[at + 1] = screen(0.75 * light[at + 1], 0.22 * satin * (1 - light[at] / 255) ** 2);
    light[at] = screen(0.9 * light[at], Math.max(0, 0.05 - 0.32 * turn));
  });
}

/** Reads how much light reaches the neighbourhood of a point, from 0 to 1. */
export function lightMeter(light, frame) {
  const shades = Float32Array.from({ length: light.length / 4 }, (_, index) => light[index * 4] / 255);
  const around = blurred(shades, frame, 2);
  return ({ x, y }) => smoothstep(0.54, 0.14, around[Math.floor(y - frame.y) * frame.width + Math.floor(x - frame.x)]);
}

const quantile = (share, levels) => Float32Array.from(levels).sort()[Math.floor(share * levels.length)] / 255;

/** Bends a channel so that its median is at most `limit`, while its strongest values stay. */
function limitMedian(light, offsets, limit) {
  const median = quantile(
    0.5,
    offsets.map((at) => light[at]),
  );
  if (median <= limit) return;
  for (const at of offsets) {
    const level = light[at] / 255;
    const eased = level < median ? (limit * level) / median : level - ((median - limit) * (1 - level)) / (1 - median);
    light[at] = Math.round(255 * eased);
  }
}

/**
 * Keeps a lit panel the colour that was chosen for it. Extremes are eased in the map;
 * the result is the fill light that the painter must add to make up for the rest of the shade.
 */
export function exposePanel(light, frame, path) {
  const offsets = [];
  const coverage = coverageOf(frame, path);
  coverage.forEach((covered, index) => covered >= 0.5 && offsets.push(index * 4));
  limitMedian(light, offsets, MEDIAN_SHADE);
  limitMedian(
    light,
    offsets.map((at) => at + 1),
    MEDIAN_SHEEN,
  );
  const clearOfRim = offsets.filter((at) =>
    [-1, 1, -frame.width, frame.width].every((step) => coverage[at / 4 + step] > 0.5),
  );
  // Past the middle, because a grain lowers the median of a panel whose shade is deep on one side.
  const darkening = quantile(
    0.57,
    clearOfRim.map((at) => light[at] - 0.4 * light[at + 1] - 0.3 * light[at + 2]),
  );
  return +Math.max(0, darkening - UNNOTICED_SHADE).toFixed(3);
}
