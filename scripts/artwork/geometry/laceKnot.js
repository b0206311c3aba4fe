// The knot at the top of the lacing with its two ends, and the way that it sits in a side view.
import { glow, shade } from './airbrush';
import { taper } from './figures';
import { laceRun, rungsAlong } from './laceRun';
import { knot, stationsAlong } from './spline';

const AGLET = { length: 44, width: 9 };

/** Each stop is [percent of the way from the knot to the tip, share of the lace's width, tone, isTwist]. */
const HANGS = {
  flat: [
    [0, 0.5, -0.6],
    [14, 0.74, -0.1],
    [32, 0.86, 0.5],
    [52, 0.9, -0.16],
    [72, 0.9, 0.35],
    [86, 0.82, 0],
    [95, 0.52, -0.12],
    [100, 0.33, -0.3],
  ],
  twisted: [
    [0, 0.56, -0.6],
    [12, 0.78, -0.1],
    [25, 0.76, 0.5],
    [45, 0.48, 0, true],
    [66, 0.78, -0.05],
    [85, 0.8, 0.4],
    [95, 0.52, -0.12],
    [100, 0.33, -0.3],
  ],
};

function aglet({ at }) {
  const streak = (aside, width) => taper(`${knot(at(-8, aside))} ${knot(at(AGLET.length + 8, aside))}`, width);
  const stops = [-3, AGLET.length / 2, AGLET.length].map((ahead) => [at(ahead, 0), AGLET.width]);
  return laceRun(rungsAlong(stops), {
    corners: [1, 3, 3, 1],
    grooves: [],
    airbrush: [shade(streak(3, 6), 0.55, 1.2), glow(streak(-1.4, 3), 1, 0.6)],
  });
}

function looseEnd({ course, hang }, width) {
  const stations = stationsAlong(course, 101);
  const stops = HANGS[hang].map(([percent, share, ...rest]) => [stations[percent].at(0, 0), share * width, ...rest]);
  return [laceRun(rungsAlong(stops), { corners: [3, 1, 1, 3], lift: 2 }), aglet(stations.at(-1))];
}

function turn(stops) {
  const pleat = stops.map(([[x, y]], index) => knot([x + 2 * index - 2, y + index - 1])).join(' ');
  return laceRun(rungsAlong(stops), {
    corners: [7, 7, 7, 7],
    padding: 4,
    airbrush: [shade(taper(pleat, 4), 0.36, 1.2)],
  });
}

/** Each end's `course` starts between the two `turns`, which are stops for `rungsAlong`. */
export const tiedEnds = ({ turns: [under, over], ends, width }) => [
  turn(under),
  ...ends.flatMap((end) => looseEnd(end, width)),
  turn(over),
];

/** Two turns that lie along the ridge, and the one that wraps them. Points are [ahead, up, width, tone]. */
const TURNS = [
  [
    [-24, -7, 13, -0.4],
    [-15, 1, 24, 0.3],
    [0, 3, 26, -0.4],
    [15, 2, 23, 0.1],
    [24, -6, 13, -0.5],
  ],
  [
    [-5, -19, 16, -0.55],
    [-4, -10, 23, -0.05],
    [-1, 3, 25, 0.6],
    [3, 14, 23, 0.15],
    [6, 20, 17, -0.3],
  ],
];

/** `seat` is a short line along the ridge with the knot at its middle. */
export function laceKnot({ seat, ends, width }) {
  const { at } = stationsAlong(seat, 3)[1];
  const turns = TURNS.map((stops) => stops.map(([ahead, up, ...rest]) => [at(ahead, up), ...rest]));
  return tiedEnds({ turns, ends, width });
}
