// Top and Heel views are drawn as one half, in the notation of geometry/spline.js, and mirrored about the centre line.
import { knot } from '../geometry/spline';

const POINT = /(-?[\d.]+),(-?[\d.]+)/g;

export const moved = (points, move) => points.replace(POINT, (_, first, second) => knot(move([+first, +second])));

const wordsOf = (points) => points.trim().split(/\s+/);

/**
 * `reflect` takes a point to the other half, and `place` takes it to the artboard.
 * Each function returned takes the points of a half and gives points on the artboard.
 */
export function mirrorOf({ reflect, place }) {
  const placed = (points) => moved(points, place);
  const returnTrip = (half) =>
    wordsOf(moved(half, reflect))
      .filter((word, index) => word !== wordsOf(half)[index])
      .reverse()
      .join(' ');
  return {
    /** Not mirrored. */
    placed,
    /** One contour on each side. */
    paired: (half) => placed(`${half} | ${moved(half, reflect)}`),
    /** One contour that goes round both sides. */
    whole: (half) => placed(`${half} ${returnTrip(half)}`),
    /** An open line from side to side; the half starts on the centre line. */
    spanning: (half) => placed(`${returnTrip(half)} ${half}`),
  };
}
