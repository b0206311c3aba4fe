// What the Top views share. A point is "x,offset": x as in the Side view, and the offset from the centre line.
import { crease, glow, shade } from '../geometry/airbrush';
import { circle, taper } from '../geometry/figures';
import { mirrorOf } from './mirror';

const CENTRE_Y = 500;

const bump = (x, peak, spread) => Math.exp(-(((x - peak) / spread) ** 2));

/** Bends a symmetric drawing into a right foot: the arch hollows, the ball swells and the toe leans inwards. */
export function onFoot([x, offset]) {
  const lean = -30 * Math.max(0, (x - 950) / 540) ** 2;
  const swell = offset < 0 ? 24 * bump(x, 660, 230) - 10 * bump(x, 1230, 200) : 10 * bump(x, 900, 260);
  return [x, CENTRE_Y + offset + lean + swell * (offset / 220) ** 2];
}

export const mirroredOn = (place) => mirrorOf({ reflect: ([x, offset]) => [x, -offset], place });

export const { placed, paired, whole, spanning } = mirroredOn(onFoot);

export const pairedTapers = (spine, width, pair = paired) =>
  pair(spine)
    .split('|')
    .map((side) => taper(side, width))
    .join('');

/** Round holes at [x, offset] positions, on both sides. */
export const pairedHoles = (positions, radius) =>
  positions
    .flatMap(([x, offset]) =>
      offset
        ? [
            [x, offset],
            [x, -offset],
          ]
        : [[x, 0]],
    )
    .map((position) => circle(...onFoot(position), radius))
    .join('');

/** The shade on a tongue under the laces, and where it sinks under the eyestay. */
export const tongueShade = (from, pair) => [
  shade(pairedTapers(`${from},62 840,56 1120,44`, 40, pair), 0.6, 9),
  shade(pairedTapers(`${from},28 840,28 1160,28`, 54, pair), 0.26, 12),
];

/** The folds where the vamp bends, starting at `x`. */
export const flexCreases = (x) => [
  crease(placed(`${x - 26},-150 ${x},-20 ${x - 12},110`), 15, 2.6),
  crease(placed(`${x + 34},-70 ${x + 38},40 ${x + 12},150`), 12, 1.6),
];

export const topGroundShadow = (sole) => [shade(sole, 0.3, 20, 22), shade(sole, 0.4, 4, 4)];

export const TOP_LIGHT = {
  upper: [
    shade(taper(placed('120,150 700,196 1100,246 1480,120'), 130), 0.34, 26),
    shade(taper(placed('120,-150 700,-196 1100,-246 1480,-120'), 90), 0.26, 22),
    shade(taper(spanning('116,0 150,130'), 60), 0.2, 18),
    shade(taper(spanning('1484,0 1440,130'), 70), 0.2, 20),
    glow(taper(placed('1110,-40 1260,-56 1430,-30'), 150), 0.36, 34),
    glow(taper(placed('580,-108 820,-112 1080,-96'), 50), 0.26, 14),
    glow(taper(placed('580,96 820,100 1080,86'), 36), 0.16, 14),
    glow(taper(placed('180,-50 280,-120 520,-128'), 36), 0.3, 10),
    glow(taper(placed('1060,130 1220,120 1360,60'), 40), 0.14, 18),
  ],
  base: [shade(taper(placed('100,150 700,230 1100,270 1500,110'), 70), 0.16, 20)],
};
