// The inside of a shoe from above. All of it is the lining panel, so only light tells its parts apart.
import { glow, shade } from '../geometry/airbrush';
import { ribbon, taper } from '../geometry/figures';
import { line, shape } from '../geometry/spline';
import { moved } from './mirror';

const ARTBOARD = '0,0! 1600,0! 1600,1000! 0,1000!';

// In the sole's group, because a group of their own would be inflated into a dome.
const SUNK = { panelId: 'lining', group: 'base', thickness: 0 };

const allBut = (points) => shape(`${ARTBOARD} | ${points}`);

const shifted = (points, right, down) => moved(points, ([x, y]) => [x + right, y + down]);

const collarShadow = (mouth, opacity, reach) =>
  shade(allBut(shifted(mouth, 0.7 * reach, reach)), opacity, 3 + 0.1 * reach);

const darkBeyond = (x) =>
  shade(
    ribbon(`${x + 10},250 ${x + 36},500 ${x + 10},750`, () => 170),
    1,
    28,
  );

const innerWall = ({ seam, mouth, depth, tongueX, wallSeams, footbed }) => ({
  ...SUNK,
  // Off the roll's edge, since Skia cannot combine edges that coincide.
  shape: shape(shifted(seam, 1, 1)),
  grooves: [{ along: line(wallSeams.join('|')), width: 1.6, strength: 0.6 }],
  airbrush: [
    shade(shape(ARTBOARD), 0.3, 0),
    ...wallSeams.flatMap((spine) => [
      glow(taper(shifted(spine, 8, 10), 12), 0.3, 4),
      shade(taper(spine, 12), 0.4, 4, -3),
    ]),
    shade(shape(footbed.outline), 1, 0.36 * depth),
    shade(shape(footbed.outline), 1, 9),
    shade(shape(footbed.outline), 1, 3),
    collarShadow(mouth, 0.46, 16),
    darkBeyond(tongueX),
  ],
});

const footbedOf = ({ mouth, depth, tongueX, footbed: { outline, channel, heelCup } }) => ({
  ...SUNK,
  within: 'lining',
  shape: shape(outline),
  grooves: [{ along: line(channel), width: 1.6, strength: 0.6 }],
  scoops: heelCup ? [{ area: shape(heelCup), depth: 9, strength: 0.4 }] : [],
  airbrush: [
    glow(shape(ARTBOARD), 0.34, 0),
    shade(shape(ARTBOARD), 0.17 + depth / 1000, 0),
    collarShadow(mouth, 0.48, depth),
    shade(allBut(mouth), 0.7, 8),
    darkBeyond(tongueX),
  ],
});

const liningRoll = ({ seam, mouth }) => ({
  panelId: 'lining',
  group: 'roll',
  shape: shape(`${seam} | ${mouth}`),
  thickness: 0.6,
  padding: 6,
});

/**
 * The inner wall, the footbed, and the lining's padded roll, which lies between `seam` and `mouth`. Outlines are points
 * on the artboard. `depth` is how far the collar's shadow falls across the footbed, and the tongue starts at `tongueX`.
 * The collar goes after these pieces, as a ring that covers `seam`.
 */
export const ankleOpening = (opening) => [innerWall(opening), footbedOf(opening), liningRoll(opening)];

/** The tongue's lining, where it swells out from under the tongue's top `edge`. */
export const tongueLining = (edge, width) => ({
  panelId: 'lining',
  group: 'tongueRoll',
  shape: taper(edge, 2 * width),
  padding: 5,
});
