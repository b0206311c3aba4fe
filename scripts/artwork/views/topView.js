// What the Top views share. A point is "x,offset": x as in the Side view, and the offset from the centre line.
import { crease, glow, shade } from '../geometry/airbrush';
import { circle, taper } from '../geometry/figures';
import { shape } from '../geometry/spline';
import { mirrorOf } from './mirror';

const CENTRE_Y = 500;

const bump = (x, peak, spread) => Math.exp(-(((x - peak) / spread) ** 2));

/** Bends a symmetric drawing into a right foot: the arch hollows, the ball swells and the toe leans inwards. */
export function onFoot([x, offset]) {
  const lean = -30 * Math.max(0, (x - 950) / 540) ** 2;
  const swell = offset < 0 ? 24 * bump(x, 660, 230) - 10 * bump(x, 1230, 200) : 10 * bump(x, 900, 260);
  return [x, CENTRE_Y + offset + lean + swell * (offset / 220) ** 2];
}

export const { placed, paired, whole, spanning } = mirrorOf({ reflect: ([x, offset]) => [x, -offset], place: onFoot });

export const pairedTapers = (spine, width) =>
  paired(spine)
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

/** The padded rim of the ankle opening and, sunk inside it, the footbed. */
export function ankleOpening({ rim, footbed }) {
  const bed = shape(whole(footbed));
  const lining = { panelId: 'lining', group: 'opening' };
  return [
    { ...lining, shape: shape(whole(rim)), thickness: 0.4, padding: 7, airbrush: [shade(bed, 0.9, 9)] },
    {
      ...lining,
      shape: bed,
      thickness: 0,
      airbrush: [
        shade(bed, 0.3, 1),
        shade(taper(placed('300,110 250,10 290,-60 420,-78 700,-56'), 76), 0.96, 17),
        shade(taper(placed('244,-30 268,54 400,84 680,58'), 36), 0.9, 11),
        shade(taper(placed('570,-150 540,0 570,150'), 150), 0.96, 30),
      ],
    },
  ];
}

/** The shade on a tongue where it sinks under the eyestay. */
export const tongueShade = (from) => [shade(pairedTapers(`${from},62 840,56 1120,44`, 40), 0.6, 9)];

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
