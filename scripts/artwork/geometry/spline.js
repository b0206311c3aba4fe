// Outlines are written as points: "x,y" is smooth, "x,y!" a corner, "x,y!12" a corner rounded by 12.
// "|" starts another contour.
import { between, cubicsThrough, distance, splitCubic } from './hobby';

const FILLET_TENSION = 0.62;
const STEPS_PER_CUBIC = 60;

const parseKnots = (points) =>
  points
    .trim()
    .split(/\s+/)
    .map((word) => {
      const [position, rounding] = word.split('!');
      const point = position.split(',').map(Number);
      if (point.length !== 2 || point.some(Number.isNaN)) throw new Error(`"${word}" is not a point.`);
      return { point, isCorner: rounding !== undefined, radius: Number(rounding ?? 0) };
    });

function runsBetweenCorners(knots) {
  const runs = [];
  let points = [knots[0].point];
  knots.slice(1).forEach(({ point, isCorner, radius }, index) => {
    points.push(point);
    if (!isCorner && index < knots.length - 2) return;
    runs.push({ cubics: cubicsThrough(points, false), radius });
    points = [point];
  });
  return runs;
}

/** Shortens both runs and returns the curve that joins them. */
function roundCorner({ cubics: incoming, radius }, { cubics: outgoing }) {
  const share = (cubic) => Math.min(0.48, radius / distance(cubic[0], cubic[3]));
  const corner = outgoing[0][0];
  const last = incoming.pop();
  incoming.push(splitCubic(last, 1 - share(last))[0]);
  outgoing[0] = splitCubic(outgoing[0], share(outgoing[0]))[1];
  const [from, to] = [incoming.at(-1)[3], outgoing[0][0]];
  return [from, between(from, corner, FILLET_TENSION), between(to, corner, FILLET_TENSION), to];
}

function cubicsOf(points, isClosed) {
  const knots = parseKnots(points);
  const firstCorner = knots.findIndex((knot) => knot.isCorner);
  if (isClosed && firstCorner < 0)
    return cubicsThrough(
      knots.map((knot) => knot.point),
      true,
    );
  const runs = runsBetweenCorners(isClosed ? [...knots.slice(firstCorner), ...knots.slice(0, firstCorner + 1)] : knots);
  const fillets = runs.map((run, index) => {
    const following = runs[isClosed ? (index + 1) % runs.length : index + 1];
    return run.radius && following ? [roundCorner(run, following)] : [];
  });
  return runs.flatMap((run, index) => [...run.cubics, ...fillets[index]]);
}

/** A point in the notation above; `corner` is '', '!' or '!12'. */
export const knot = ([x, y], corner = '') => `${+x.toFixed(2)},${+y.toFixed(2)}${corner}`;

const svgOf = (contours, isClosed) =>
  contours
    .split('|')
    .map((points) => {
      const cubics = cubicsOf(points, isClosed);
      const curves = cubics.map(([, ...rest]) => `C${rest.map((point) => knot(point)).join(' ')}`);
      return `M${knot(cubics[0][0])}${curves.join('')}${isClosed ? 'Z' : ''}`;
    })
    .join('');

/** SVG data of a closed shape. A contour inside another is a window. */
export const shape = (contours) => svgOf(contours, true);

/** SVG data of an open line. */
export const line = (contours) => svgOf(contours, false);

/**
 * `count` evenly spaced stations on an open line, ends included.
 * `at(ahead, left)` is a point measured from the station; left is up on a line that runs to the right.
 */
export function stationsAlong(points, count) {
  const steps = cubicsOf(points, false).flatMap((cubic, index) =>
    Array.from({ length: STEPS_PER_CUBIC + 1 }, (_, step) => splitCubic(cubic, step / STEPS_PER_CUBIC)[0][3]).slice(
      index ? 1 : 0,
    ),
  );
  const travelled = [0];
  steps.slice(1).forEach((step, index) => travelled.push(travelled[index] + distance(steps[index], step)));

  return Array.from({ length: count }, (_, index) => {
    const progress = index / (count - 1);
    const goal = progress * travelled.at(-1);
    const after = Math.max(
      1,
      travelled.findIndex((length) => length >= goal - 1e-6),
    );
    const [from, to] = [steps[after - 1], steps[after]];
    const length = distance(from, to);
    const [x, y] = between(from, to, (goal - travelled[after - 1]) / length);
    const [dx, dy] = [(to[0] - from[0]) / length, (to[1] - from[1]) / length];
    const at = (ahead, left) => [x + dx * ahead + dy * left, y + dy * ahead - dx * left];
    return { x, y, dx, dy, progress, at };
  });
}
