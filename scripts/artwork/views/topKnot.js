// The knot from above: two loose ends, and the turns of lace that bind them.
import { tiedEnds } from '../geometry/laceKnot';
import { moved } from './mirror';

/** The width of lace that the knot is drawn for. */
const DRAWN_WIDTH = 28;

/** The turn that lies across the shoe, and the one that wraps it. Points are [x, y, width, tone]. */
const TURNS = [
  [
    [6, -30, 26, -0.45],
    [4, -19, 39, 0.3],
    [0, 0, 44, -0.4],
    [-4, 19, 39, 0.15],
    [-6, 30, 26, -0.5],
  ],
  [
    [-24, -11, 25, -0.5],
    [-14, -6, 27, 0.1],
    [0, 0, 27, 0.6],
    [14, 6, 26, 0],
    [24, 11, 23, -0.5],
  ],
];

/** `ends` are spines measured from `centre`, in units that grow with the lace's `width`. */
export function topKnot(centre, width, ends) {
  const growth = width / DRAWN_WIDTH;
  const around = (point) => point.map((part, axis) => centre[axis] + part * growth);
  return tiedEnds({
    turns: TURNS.map((stops) => stops.map(([x, y, breadth, tone]) => [around([x, y]), breadth * growth, tone])),
    ends: ends.map((spine) => ({ course: moved(spine, around), hang: 'flat' })),
    width,
  });
}
