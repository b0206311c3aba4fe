// Criss-cross lacing from above. A run leaves each eyelet, crosses the tongue and goes under the other eyestay.
// A bar joins the last pair, and the first pair is tied off.
import { shade } from '../geometry/airbrush';
import { circle, ribbon } from '../geometry/figures';
import { overlap, pathOf } from '../geometry/paths';
import { knot, shape } from '../geometry/spline';
import { flatLace } from './flatLace';
import { topKnot } from './topKnot';
import { onFoot } from './topView';

/** Half the gap between the eyestays. Their inner edges run at this offset, and runs of lace are cut off on them. */
export const THROAT = 56;

const HOLE_RADIUS = 10;
const RING_RADIUS = 15.5;

/** No two runs are pulled alike: a repeatable number from -1 to 1. */
const slack = (index, salt) => Math.sin(index * 2.4 + salt * 1.7);

const pointsOf = (points, place, corner) => points.map((point) => knot(place(point), corner)).join(' ');

/** A run lies over one eyestay and under the other, which no order of pieces can give, so it is cut at the edge. */
function tucked(run, x, side, place) {
  const edge = (offset) => [-70, -35, 0, 35, 70].map((ahead) => [x + ahead, side * offset]);
  const kept = [...edge(THROAT + 0.5), [x + 150, -side * 150], [x - 150, -side * 150]];
  const underEyestay = ribbon(pointsOf(edge(THROAT + 4), place), () => 22);
  return {
    ...run,
    shape: overlap(pathOf(run.shape), pathOf(shape(pointsOf(kept, place, '!')))).toSVGString(),
    airbrush: [...run.airbrush, shade(underEyestay, 0.5, 14), shade(underEyestay, 0.6, 3.5)],
  };
}

function crossing({ eyelets, widthAt, twisted, place }, index, side) {
  const [[x, offset], [nextX, nextOffset]] = eyelets.slice(index);
  const sag = 0.12 * (nextX - x) * slack(index, side) - 3;
  const spine = [
    [x, side * offset],
    [x + 0.2 * (nextX - x) + 0.7 * sag, side * 0.55 * offset],
    [(x + nextX) / 2 + sag, 0],
    [nextX, -side * nextOffset],
  ];
  const run = flatLace(pointsOf(spine, place), widthAt(x) + 1.2 * slack(index, 3 * side), {
    twistAt: twisted.some(([row, from]) => row === index && from === side) && 0.36,
    crestAt: 0.46 + 0.1 * slack(index, 2 * side),
  });
  return tucked(run, nextX - 10, -side, place);
}

function bottomBar({ eyelets, widthAt, place }) {
  const [x, offset] = eyelets.at(-1);
  const spine = [
    [x, -offset],
    [x + 9, 8],
    [x, offset],
  ];
  return flatLace(pointsOf(spine, place), widthAt(x), { endsInEyelet: true, crestAt: 0.4 });
}

/** The run from the knot to the underside of a top eyelet. */
function tie({ eyelets: [[x, offset]], widthAt, place }, side) {
  const spine = [
    [x - 10, side * 8],
    [x - 5, side * THROAT],
    [x, side * offset],
  ];
  return tucked(flatLace(pointsOf(spine, place), widthAt(x), {}), x, side, place);
}

/**
 * `eyelets` are [x, offset] from ankle to toe, and `widthAt(x)` is the lace's width. `twisted` lists the runs that turn
 * over, as [row, side]. `ends` are the loose ends' spines, measured from the knot.
 */
export function topLacing({ eyelets, widthAt, twisted, ends, place = onFoot }) {
  const lacing = { eyelets, widthAt, twisted, place };
  const [topX] = eyelets[0];
  const crossings = eyelets.slice(1).map((_, index) => {
    const uppermost = twisted.find(([row]) => row === index)?.[1] ?? -1;
    return [-uppermost, uppermost].map((side) => crossing(lacing, index, side));
  });
  const circles = (radius) =>
    eyelets.flatMap(([x, offset]) => [1, -1].map((side) => circle(...place([x, side * offset]), radius))).join('');
  return {
    strands: [
      ...[1, -1].map((side) => tie(lacing, side)),
      ...crossings.flat(),
      bottomBar(lacing),
      ...topKnot(place([topX - 10, 0]), widthAt(topX), ends),
    ],
    holes: circles(HOLE_RADIUS),
    rings: circles(RING_RADIUS),
  };
}

/** Points of an eyestay's inner edge, from `from` to the tip of the throat. */
export function throatEdge(from, tip) {
  const straight = [0.2, 0.4, 0.6, 0.8].map((share) => knot([from + share * (tip - 56 - from), THROAT])).join(' ');
  return `${from},${THROAT}!18 ${straight} ${tip - 56},${THROAT}! ${tip - 16},${0.7 * THROAT} ${tip},0`;
}
