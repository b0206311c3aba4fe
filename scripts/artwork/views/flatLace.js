// A run of lace from above, where it is seen face on all the way. Distances are along its spine, in artboard units.
import { shade } from '../geometry/airbrush';
import { circle } from '../geometry/figures';
import { distance } from '../geometry/hobby';
import { laceRun, rungsAlong } from '../geometry/laceRun';
import { stationsAlong } from '../geometry/spline';

const STEPS = 200;
const TWIST_REACH = 24;

/** Out of the dark, over the rim, and flat again: [distance, share of the lace's width, tone]. */
const PASSAGE = [
  [-6, 0.5, -0.7],
  [5, 0.68, -0.1],
  [22, 0.94, 0.45],
];

const halfTurnAt = (along) => [
  [along, 0.46, 0, true],
  [along + TWIST_REACH, 0.92, 0.25],
];

/**
 * A piece whose `spine` starts where the lace leaves an eyelet or a knot. `twistAt` and `crestAt` are shares of its
 * length: where it turns over, or else stands highest.
 */
export function flatLace(spine, width, { endsInEyelet, twistAt, crestAt = 0.5 }) {
  const stations = stationsAlong(spine, STEPS + 1);
  const step = distance(stations[0].at(0, 0), stations[1].at(0, 0));
  const length = step * STEPS;
  const on = (along) => {
    const index = Math.max(0, Math.min(STEPS, Math.round(along / step)));
    return stations[index].at(along - index * step, 0);
  };
  const middle = twistAt ? halfTurnAt(twistAt * length) : [[crestAt * length, 1, 0.25]];
  const end = endsInEyelet
    ? PASSAGE.map(([along, ...rest]) => [length - along, ...rest]).reverse()
    : [0.78, 1].map((share) => [share * length, 1]);
  const stops = [...PASSAGE, ...middle, ...end].map(([along, share, ...rest]) => [on(along), share * width, ...rest]);
  const holes = endsInEyelet ? [-11, length + 11] : [-11];
  return laceRun(rungsAlong(stops), {
    corners: [6, 6, 6, 6],
    thickness: 0.6,
    airbrush: holes.map((along) => shade(circle(...on(along), 14), 1, 2.6)),
  });
}
