// What the Heel views share. A point is "offset,y": the offset from the centre line, and y as in the Side view.
// The eye is a little above the sole, so level lines dip towards the middle.
import { crease, glow, shade } from '../geometry/airbrush';
import { taper } from '../geometry/figures';
import { line, shape } from '../geometry/spline';
import { mirrorOf } from './mirror';

const CENTRE_X = 800;

export const { placed, paired, whole, spanning } = mirrorOf({
  reflect: ([offset, y]) => [-offset, y],
  place: ([offset, y]) => [CENTRE_X + offset, y],
});

const depthsBelow = (y) => taper(spanning(`0,${y} 190,${y + 30}`), 110);

/**
 * The tongue from inside the shoe: an `outline` that is bound over its padded `face`, which is cupped round the
 * instep and sewn along `seams`. These are points on the artboard, because no tongue stands quite straight.
 */
export function tongueFromBehind({ outline, face, seams, shadeY }) {
  const channels = seams.split('|');
  return [
    {
      panelId: 'tongue',
      group: 'tongue',
      padding: 6,
      stitchRows: [9],
      shape: shape(outline),
      airbrush: [shade(shape(face), 0.6, 3), shade(depthsBelow(shadeY + 20), 0.6, 16)],
    },
    {
      panelId: 'lining',
      group: 'tongue',
      within: 'tongue',
      thickness: 0,
      padding: 12,
      shape: shape(face),
      folds: channels.map((seam) => crease(seam, 12, 7)),
      airbrush: [
        glow(taper(placed(`44,${shadeY - 130} 36,${shadeY}`), 44), 0.36, 12),
        shade(taper(placed(`-84,${shadeY - 170} -62,${shadeY + 60}`), 70), 0.44, 16),
        ...channels.map((seam) => shade(taper(seam, 6), 0.34, 2.4)),
        shade(shape(`${outline} | ${face}`), 0.6, 2.5, 2),
        shade(depthsBelow(shadeY), 0.86, 20),
      ],
    },
  ];
}

/** The far ends of the collar, which curl in over the tongue's edges, and their lining. */
export const collarWings = ({ collar, lining, shadeY }) => [
  { panelId: 'collar', group: 'back', thickness: 1.4, padding: 8, shape: shape(paired(collar)) },
  {
    panelId: 'lining',
    group: 'back',
    thickness: 0.6,
    padding: 9,
    shape: shape(paired(lining)),
    airbrush: [shade(taper(spanning(`0,${shadeY} 130,${shadeY + 30}`), 110), 0.7, 14)],
  },
];

/** The lining where it rolls over the top of the heel. */
export const liningRoll = (half) => ({
  panelId: 'lining',
  group: 'back',
  thickness: 0.4,
  shape: shape(whole(half)),
  airbrush: [shade(shape(whole(half)), 0.16, 1)],
});

/** A piece's closed seam down the back of the heel. */
export const backSeam = (top, bottom) => ({
  grooves: [{ along: line(placed(`0,${top} 0,${bottom}`)), width: 2 }],
  stitchLines: line(paired(`9,${top + 20} 9,${bottom}`)),
});

/** Notches in a tread at [offset, y] positions on its lower edge. */
export const treadNotches = (positions) => ({
  along: line(positions.map(([offset, y]) => paired(`${offset},${y - 9} ${offset},${y + 4}`)).join('|')),
  width: 5,
  strength: 1.2,
});

export const heelGroundShadow = (halfWidth) => [
  shade(taper(spanning(`0,796 ${halfWidth + 110},780`), 70), 0.24, 18),
  shade(taper(spanning(`0,799 ${halfWidth + 26},780`), 30), 0.45, 7),
  shade(taper(spanning(`0,801 ${halfWidth - 24},788`), 12), 0.8, 2.5),
];

export const heelLight = ({ top, bulgeY, soleHalfWidth }) => ({
  upper: [
    shade(taper(placed(`-126,${top} -170,520 -166,760`), 90), 0.32, 22),
    shade(taper(placed(`118,${top} 162,520 158,760`), 130), 0.46, 26),
    glow(taper(placed(`-20,${top + 10} -36,440 -44,620`), 70), 0.22, 20),
    glow(taper(placed(`-130,${bulgeY + 30} -50,${bulgeY} 70,${bulgeY + 20}`), 80), 0.3, 22),
  ],
  sole: [
    shade(taper(placed(`${20 - soleHalfWidth},460 ${-soleHalfWidth},700 ${-soleHalfWidth},920`), 100), 0.28, 22),
    shade(taper(placed(`${soleHalfWidth - 20},460 ${soleHalfWidth},700 ${soleHalfWidth},920`), 150), 0.38, 28),
    glow(taper(placed('-46,540 -54,700 -54,840'), 90), 0.25, 22),
  ],
});
