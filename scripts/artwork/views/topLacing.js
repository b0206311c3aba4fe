import { shade } from '../geometry/airbrush';
import { circle } from '../geometry/figures';
import { knot, shape } from '../geometry/spline';
import { onFoot, pairedHoles, placed } from './topView';

/** Half the gap between the eyestays. Their inner edges run straight at this offset, and strands end on them. */
export const THROAT = 56;

/** How far towards the next eyelet a strand has come when it goes under the eyestay. */
const REACH = 0.8;

const dimple = (position, radius, opacity) => shade(circle(...onFoot(position), radius), opacity, 0.6 * radius);

/** `outline` is a list of [x, offset, corner], and `side` is 1 or -1. */
const strandOf = (outline, side, airbrush) => ({
  panelId: 'laces',
  group: 'lace',
  shape: shape(placed(outline.map(([x, offset, corner]) => knot([x, side * offset], corner)).join(' '))),
  airbrush,
});

function crossing([x, offset], nextX, side, width) {
  const pitch = nextX - x;
  const half = width * 0.54;
  // No one pulls every crossing equally tight.
  const slack = 2 * Math.sin(x + side);
  const [shoulder, middle, end] = [x + 0.12 * pitch, x + 0.45 * pitch + slack, x + REACH * pitch];
  const outline = [
    [x - 7, offset + 4, '!5'],
    [shoulder - 0.9 * half, 0.66 * offset],
    [middle - half, 0],
    [end - half, -THROAT - 0.6, '!'],
    [end + half, -THROAT - 0.6, '!'],
    [middle + half, 0],
    [shoulder + 0.95 * half, 0.72 * offset],
    [x + 6, offset + 5, '!5'],
  ];
  return strandOf(outline, side, [
    dimple([x, side * (offset + 3)], 8, 0.6),
    dimple([end, -side * (THROAT + 7)], 18, 0.75),
  ]);
}

function bottomBar([x, offset], width) {
  const bank = (side) => [
    [x + 6.5 * side, side * (offset + 5), '!5'],
    [x + 3 + 0.47 * width * side, side * 0.6 * offset],
    [x + 5 + 0.5 * width * side, 0],
    [x + 3 + 0.47 * width * side, -side * 0.6 * offset],
    [x + 6.5 * side, -side * (offset + 5), '!5'],
  ];
  return strandOf(
    [...bank(1), ...bank(-1)],
    1,
    [1, -1].map((side) => dimple([x, side * (offset + 3)], 8, 0.6)),
  );
}

/**
 * Criss-cross lacing from above. `eyelets` are [x, offset] from ankle to toe. A strand leaves each one, crosses the
 * tongue and goes under the other eyestay; a straight bar joins the last pair.
 */
export function topLacing(eyelets, width) {
  const crossings = eyelets
    .slice(0, -1)
    .flatMap((eyelet, index) => [1, -1].map((side) => crossing(eyelet, eyelets[index + 1][0], side, width)));
  return {
    strands: [...crossings, bottomBar(eyelets.at(-1), width)],
    holes: pairedHoles(eyelets, 8.5),
    rings: pairedHoles(eyelets, 14),
  };
}

/** Points of an eyestay's inner edge, from `from` to the tip of the throat. */
export const throatEdge = (from, tip) =>
  `${from},${THROAT}!26 ${tip - 56},${THROAT}! ${tip - 16},${0.7 * THROAT} ${tip},0`;
