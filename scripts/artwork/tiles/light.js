import { smoothstep } from './noise';
import { indexAt } from './relief';

const unit = (vector) => vector.map((part) => part / Math.hypot(...vector));

// From above and a little to the left, as on the shoe.
const LIGHT = unit([-0.35, -0.7, 0.75]);
const HALFWAY = unit([LIGHT[0], LIGHT[1], LIGHT[2] + 1]);
const SHADOW_REACH = 28;
const CREVICE = 3;

// Hard light pales a dark or saturated colour far more than it darkens it, so highlights are held back.
const HIGHLIGHT_GAIN = 0.72;

function blur(values, size, radius) {
  const pass = (source, stepX, stepY) =>
    source.map((_, index) => {
      let sum = 0;
      for (let offset = -radius; offset <= radius; offset++) {
        sum += source[indexAt(size, (index % size) + offset * stepX, Math.floor(index / size) + offset * stepY)];
      }
      return sum / (2 * radius + 1);
    });
  return pass(pass(values, 1, 0), 0, 1);
}

function lightReaching({ size, heights }, x, y) {
  let blocked = 0;
  for (let reach = 2; reach <= SHADOW_REACH; reach += 2) {
    const ground = heights[indexAt(size, Math.round(x + LIGHT[0] * reach), Math.round(y + LIGHT[1] * reach))];
    blocked = Math.max(blocked, (ground - heights[y * size + x]) / reach - LIGHT[2]);
  }
  return 1 - smoothstep(0, 0.7, blocked);
}

/** One lamp with cast shadows, plus a sky that reaches less into hollows up to `hollow` pixels across. */
export function lightRelief(relief, { hollow, shine }) {
  const { size, heights, brightness } = relief;
  const horizons = [CREVICE, hollow].map((radius) => ({ radius, level: blur(heights, size, radius) }));
  return heights.map((height, index) => {
    const [x, y] = [index % size, Math.floor(index / size)];
    const at = (right, down) => heights[indexAt(size, x + right, y + down)];
    const normal = unit([at(-1, 0) - at(1, 0), at(0, -1) - at(0, 1), 2]);
    const facing = (direction) =>
      Math.max(
        0,
        normal.reduce((sum, part, axis) => sum + part * direction[axis], 0),
      );
    const [near, far] = horizons.map(({ radius, level }) => smoothstep(-1.2, 0.7, (height - level[index]) / radius));
    const sky = far * (0.5 + 0.65 * near);
    const lamp = lightReaching(relief, x, y) * (0.5 * facing(LIGHT) + shine * facing(HALFWAY) ** 24);
    return brightness[index] * (0.6 * sky + lamp);
  });
}

/**
 * Grey levels around the neutral 128 of a hard-light tile. `contrast` is their standard deviation, out of 1. Only
 * shade shows on a white panel, so `dim` lowers them by part of a deviation to keep the modelling of raised yarn.
 * A pile scatters light into its own shadows, so its darks can be eased towards a limit of `deepest` deviations.
 */
export function centreOnGrey(values, { contrast, dim = 0, deepest }) {
  const average = (list) => list.reduce((sum, value) => sum + value, 0) / list.length;
  const mean = average(values);
  const gain = contrast / Math.sqrt(average(values.map((value) => (value - mean) ** 2)));
  const eased = (dark) => (deepest ? deepest * contrast * Math.tanh(dark / (deepest * contrast)) : dark);
  return Uint8ClampedArray.from(values, (value) => {
    const offset = (value - mean) * gain - dim * contrast;
    return 127.5 + 255 * (offset > 0 ? offset * HIGHLIGHT_GAIN : eased(offset));
  });
}
