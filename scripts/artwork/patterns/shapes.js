// Outlines as SVG path data. Shapes in one layer may overlap as long as they all wind clockwise.
import { times, TURN } from '../tiles/noise';

const pair = (point) => point.map((value) => Number(value.toFixed(1))).join(' ');
const halfway = (from, to) => [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];

export const polygon = (points) => `M${points.map(pair).join('L')}Z`;

export const rectangle = (x, y, width, height) =>
  polygon([
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  ]);

export const circle = (x, y, radius) =>
  `M${pair([x - radius, y])}${[radius, -radius].map((side) => `A${pair([radius, radius])} 0 0 1 ${pair([x + side, y])}`).join('')}Z`;

/** A closed curve that rounds every corner of `points`. */
export function blob(points) {
  const bends = points.map(
    (point, index) => `Q${pair(point)} ${pair(halfway(point, points[(index + 1) % points.length]))}`,
  );
  return `M${pair(halfway(points.at(-1), points[0]))}${bends.join('')}Z`;
}

/** An open curve from the first point to the last. `lead` is 'L' to carry on from an earlier curve. */
export function curve(points, lead = 'M') {
  const bends = points.slice(1, -1).map((point, index) => `Q${pair(point)} ${pair(halfway(point, points[index + 2]))}`);
  return `${lead}${pair(points[0])}${bends.join('')}L${pair(points.at(-1))}`;
}

/** An uneven round spot, `stretch` times as long as it is wide along `heading`. */
export function spot(random, [x, y], radius, { corners = 7, roughness = 0.25, stretch = 1, heading = 0 }) {
  const rim = times(corners, (corner) => {
    const [angle, reach] = [(TURN * corner) / corners, radius * (1 + random.spread(roughness))];
    return turn([stretch * reach * Math.cos(angle), reach * Math.sin(angle)], heading, [x, y]);
  });
  return blob(rim);
}

/** Turns a point about the origin, then moves it by `offset`. */
export const turn = ([x, y], angle, offset) => [
  offset[0] + x * Math.cos(angle) - y * Math.sin(angle),
  offset[1] + x * Math.sin(angle) + y * Math.cos(angle),
];

/** Places one mark for each radius in the roomiest of `tries` random places on a repeating tile. */
export function scatter(random, { width, height }, radii, tries, earlier = []) {
  const marks = [];
  const gap = (distance, period) => Math.min(Math.abs(distance), period - Math.abs(distance));
  const room = ([x, y]) =>
    Math.min(
      ...[...earlier, ...marks].map(
        ({ at, radius }) => Math.hypot(gap(at[0] - x, width), gap(at[1] - y, height)) - radius,
      ),
    );
  for (const radius of radii) {
    const places = times(tries, () => [random() * width, random() * height]).map((at) => ({
      at,
      radius,
      room: room(at),
    }));
    marks.push(places.reduce((best, place) => (place.room > best.room ? place : best)));
  }
  return marks;
}
