// Criss-cross lacing from the side. Each eyelet sends a flat strand over the tongue's ridge,
// and the strand from the far side comes down beneath it and goes under the eyestay.
import { glow, shade } from './airbrush';
import { circle, taper } from './figures';
import { between, distance } from './hobby';
import { knot, line, shape, stationsAlong } from './spline';

const HOLE_RADIUS = 9;
const RING_RADIUS = 15;

/** No two strands are pulled alike: a repeatable number from -1 to 1. */
const slack = (index, salt) => Math.sin(index * 2.4 + salt * 1.7);

const spine = (points) => points.map((point) => knot(point)).join(' ');

function crestOf(ridge, eyelet, reach) {
  const miss = ({ x, y }) => Math.abs((x - eyelet.x) * eyelet.dx + (y - eyelet.y) * eyelet.dy - reach);
  const crest = ridge.reduce((best, candidate) => (miss(candidate) < miss(best) ? candidate : best));
  return { crest, rise: (crest.x - eyelet.x) * eyelet.dy - (crest.y - eyelet.y) * eyelet.dx };
}

/** Bunched in its eyelet, the strand opens out flat and is seen edge-on where it crosses the ridge. */
function overStrand(eyelet, ridge, { reach, width, proud }) {
  const { crest, rise } = crestOf(ridge, eyelet, reach);
  const half = (width / 2) * Math.hypot(1, reach / rise);
  const across = (progress, side) => eyelet.at(reach * progress ** 1.25 + side * half, rise * progress);
  const back = [eyelet.at(-8, 1), across(0.32, -0.95), across(0.72, -1.02), crest.at(-0.95 * half, proud)];
  const front = [eyelet.at(6, -6), across(0.2, 0.8), across(0.62, 1.04), crest.at(1.15 * half, proud - 2)];
  const lengthways = (share) => back.map((point, index) => between(point, front[index], share));
  const outline = [
    knot(back[0], '!5'),
    spine(back.slice(1, 3)),
    knot(back[3], '!13'),
    knot(crest.at(0.15 * half, proud + 1)),
    knot(front[3], '!6'),
    spine([front[2], front[1]]),
    knot(front[0], '!5'),
    knot(eyelet.at(-3, -6.5)),
  ];
  return {
    panelId: 'laces',
    group: 'lace',
    shape: shape(outline.join(' ')),
    thickness: 0.8,
    grooves: [{ along: line(`${spine(lengthways(0.17))}|${spine(lengthways(0.83))}`), width: 1, strength: 0.22 }],
    airbrush: [
      glow(circle(...across(0.66, -0.2), 11), 0.55, 7),
      shade(circle(...eyelet.at(-3, -4), 8), 0.75, 4),
      shade(taper(spine([eyelet.at(-3, -6), across(0.2, 0.05), across(0.5, 0.15)]), 5), 0.3, 1.6),
      shade(taper(spine([crest.at(-2 * half, proud + 2), crest.at(2.6 * half, proud - 1)]), 12), 0.3, 3.5),
    ],
  };
}

function underStrand(eyelet, ridge, { reach, width }) {
  const { crest, rise } = crestOf(ridge, eyelet, reach);
  const half = 0.52 * width;
  const across = (progress, side) => eyelet.at(reach * progress + side * half, rise * progress);
  const outline = [
    knot(across(0.2, -0.8), '!'),
    knot(across(0.65, -1.1)),
    knot(crest.at(-1.2 * half, 2), '!6'),
    knot(crest.at(0.8 * half, 2), '!9'),
    knot(across(0.65, 1)),
    knot(across(0.2, 0.8), '!'),
  ];
  return {
    panelId: 'laces',
    group: 'lace',
    shape: shape(outline.join(' ')),
    thickness: 0.8,
    airbrush: [shade(circle(...across(0.35, 0), 22), 0.55, 10)],
  };
}

/** `under` goes before the eyestay in a view's pieces and `over` after it. */
export function sideLacing({ eyeletLine, ridgeLine, count, width }) {
  const eyelets = stationsAlong(eyeletLine, count);
  const ridge = stationsAlong(ridgeLine, 400);
  const pitch = distance(eyelets[0].at(0, 0), eyelets[1].at(0, 0));
  const over = eyelets.map((eyelet, index) =>
    overStrand(eyelet, ridge, {
      reach: index === count - 1 ? 5 : 0.44 * pitch + 3 * slack(index, 0),
      width: width + 1.2 * slack(index, 1),
      proud: 5 + 1.5 * slack(index, 2),
    }),
  );
  const under = eyelets
    .slice(1)
    .map((eyelet, index) => underStrand(eyelet, ridge, { reach: -0.4 * pitch + 2 * slack(index, 3), width }));
  const circles = (radius) => eyelets.map(({ x, y }) => circle(x, y, radius)).join('');
  return { over, under, holes: circles(HOLE_RADIUS), rings: circles(RING_RADIUS) };
}
