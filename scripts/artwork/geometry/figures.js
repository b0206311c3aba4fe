// Small figures that the views are built from. All return SVG data unless they say otherwise.
import { knot, line, shape, stationsAlong } from './spline';

export const circle = (x, y, radius) =>
  shape(
    [
      [x - radius, y],
      [x, y - radius],
      [x + radius, y],
      [x, y + radius],
    ]
      .map((point) => knot(point))
      .join(' '),
  );

function banksOf(spine, widthAt, count, endCorner) {
  const stations = stationsAlong(spine, count);
  const bank = (side) =>
    stations.map(({ at, progress }) =>
      knot(at(0, (side * widthAt(progress)) / 2), progress % 1 === 0 ? endCorner : ''),
    );
  return [bank(1), bank(-1).reverse()];
}

/** A stroke that swells to `width` and comes to a point at both ends. */
export function taper(spine, width) {
  const [left, right] = banksOf(spine, (progress) => width * Math.sin(Math.PI * progress) ** 0.75, 13, '!');
  return shape([...left, ...right.slice(1, -1)].join(' '));
}

/** A band whose width is `widthAt(progress)`, with progress from 0 to 1. */
export const ribbon = (spine, widthAt, count = 13) => shape(banksOf(spine, widthAt, count, '!7').flat().join(' '));

export const dots = (spine, count, radius) =>
  stationsAlong(spine, count)
    .map(({ x, y }) => circle(x, y, radius))
    .join('');

/** Short lines across a spine, from `from` to `to` on its left, leaning ahead by `lean`. */
export const ticks = (spine, count, from, to, lean = 0) =>
  line(
    stationsAlong(spine, count)
      .map(({ at }) => `${knot(at(0, from))} ${knot(at(lean, to))}`)
      .join('|'),
  );

/** Points, not SVG data: `profile`, a list of [ahead, left], repeated along a spine. For treads. */
export const teeth = (spine, count, profile, corner = '!') =>
  stationsAlong(spine, count)
    .flatMap(({ at }) => profile.map((offset) => knot(at(...offset), corner)))
    .join(' ');
