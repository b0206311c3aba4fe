// One run of flat lace, drawn as a ladder. A rung is `{ left, right, tone, isTwist }`: the lace's two edges there,
// how far it is in light (1) or shade (-1), and whether it turns over at that rung.
import { glow, shade } from './airbrush';
import { taper } from './figures';
import { between, distance } from './hobby';
import { knot, line, shape } from './spline';

const SELVEDGES = [0.13, 0.87];
const PINCHED = 0.55;

const knotsOf = (points) => points.map((point) => knot(point)).join(' ');

const across = ({ left, right }, share) => between(left, right, share);

const widthOf = ({ left, right }) => distance(left, right);

/** Rungs square to a course of `[point, width, tone, isTwist]`. */
export const rungsAlong = (stops) =>
  stops.map(([[x, y], width, tone = 0, isTwist = false], index) => {
    const towards = (stop) => (stop ? between([x, y], stop[0], 1 / distance([x, y], stop[0])) : [x, y]);
    const [from, to] = [towards(stops[index - 1]), towards(stops[index + 1])];
    const [dx, dy] = [0, 1].map((axis) => ((to[axis] - from[axis]) * width) / (2 * distance(from, to)));
    return { left: [x + dy, y - dx], right: [x - dy, y + dx], tone, isTwist };
  });

/** A thread that starts `share` of the way across. It changes sides at each twist. */
function threadAlong(rungs, share) {
  let side = share;
  return rungs.map((rung) => {
    if (rung.isTwist) side = 1 - side;
    return across(rung, rung.isTwist ? 0.5 : side);
  });
}

function toneMarks(rung, index, rungs) {
  if (!rung.tone) return [];
  const halfway = (step, share) => {
    const [neighbour, reach] = rungs[index + step] ? [rungs[index + step], 0.5] : [rungs[index - step], -0.9];
    return between(across(rung, share), across(neighbour, share), reach);
  };
  const corners = [halfway(-1, -0.5), halfway(1, -0.5), halfway(1, 1.5), halfway(-1, 1.5)];
  const area = shape(corners.map((corner) => knot(corner, '!')).join(' '));
  const blur = 0.26 * distance(halfway(-1, 0.5), halfway(1, 0.5));
  return [(rung.tone > 0 ? glow : shade)(area, Math.abs(rung.tone), blur)];
}

/** Where a lace is squeezed, it folds along its length. */
function pleatsOf(rungs) {
  const widest = Math.max(...rungs.map(widthOf));
  const pleat = (end, share) => taper(knotsOf(end.map((rung, index) => across(rung, share + 0.04 * index))), 4);
  return [rungs.slice(0, 3), rungs.slice(-3).reverse()]
    .filter(([tip]) => widthOf(tip) < PINCHED * widest)
    .flatMap((end) => [shade(pleat(end, 0.48), 0.42, 1.1), glow(pleat(end, 0.26), 0.5, 1.2)]);
}

/** At a twist the near edge crosses the lace, and shades the face that comes out from under it. */
function twistMarks(rung, index, rungs) {
  if (!rung.isTwist) return [];
  const [before, after] = [rungs[index - 1], rungs[index + 1]];
  const edge = `${knot(before.left, '!')} ${knot(across(rung, 0.5))} ${knot(after.right, '!')}`;
  const beneath = shape(`${edge} ${knot(between(rung.left, after.left, 0.9), '!')} ${knot(across(rung, -0.6))}`);
  const crease = taper(knotsOf([before.left, across(rung, 0.36), after.right]), 4);
  return [shade(beneath, 0.26, 2), shade(crease, 0.5, 0.7)];
}

/** A piece of the laces panel. Its `spine` is its centre line, as the points that `line` and `stationsAlong` take. */
export function laceRun(rungs, { corners = [4, 4, 4, 4], airbrush = [], ...keys } = {}) {
  const bank = (points, [first, last]) =>
    points.map((point, index) => knot(point, { 0: `!${first}`, [points.length - 1]: `!${last}` }[index]));
  const outline = [
    ...bank(
      rungs.map(({ left }) => left),
      corners.slice(0, 2),
    ),
    ...bank(rungs.map(({ right }) => right).reverse(), corners.slice(2)),
  ];
  const selvedges = SELVEDGES.map((share) => knotsOf(threadAlong(rungs, share)));
  return {
    panelId: 'laces',
    group: 'lace',
    shape: shape(outline.join(' ')),
    spine: knotsOf(threadAlong(rungs, 0.5)),
    thickness: 0.4,
    grooves: [{ along: line(selvedges.join('|')), width: 1, strength: 0.2 }],
    airbrush: [...pleatsOf(rungs), ...rungs.flatMap(toneMarks), ...rungs.flatMap(twistMarks), ...airbrush],
    ...keys,
  };
}
