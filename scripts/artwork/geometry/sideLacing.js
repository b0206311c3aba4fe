// Criss-cross lacing from the side. Each eyelet sends a flat strand over the tongue's ridge,
// and the strand from the far side comes down beneath it and goes under the eyestay.
import { shade } from './airbrush';
import { circle } from './figures';
import { between, distance } from './hobby';
import { laceRun, rungsAlong } from './laceRun';
import { stationsAlong } from './spline';

const HOLE_RADIUS = 10.5;
const RING_RADIUS = 16;

/** The point of the ridge that is `reach` ahead of an eyelet. */
function crestOf(ridge, eyelet, reach) {
  const miss = ({ x, y }) => Math.abs((x - eyelet.x) * eyelet.dx + (y - eyelet.y) * eyelet.dy - reach);
  return ridge.reduce((best, candidate) => (miss(candidate) < miss(best) ? candidate : best));
}

/** Gives the point `travel` units from `from` towards `to`, and `aside` to the right of that course. */
function courseOf(from, to) {
  const [dx, dy] = [0, 1].map((axis) => (to[axis] - from[axis]) / distance(from, to));
  return (travel, aside = 0) => [from[0] + dx * travel - dy * aside, from[1] + dy * travel + dx * aside];
}

/** The last rung of a strand lies along the ridge, where the lace is seen edge-on. */
const ridgeRung = (crest, width, [backSlack, frontSlack]) => ({
  left: crest.at(-width / 2, backSlack),
  right: crest.at(width / 2, frontSlack),
  tone: -0.2,
});

function overStrand(eyelet, ridge, { reach, width, slack, belly, isTwisted }) {
  const crest = crestOf(ridge, eyelet, reach);
  const [hole, top] = [eyelet.at(0, 0), crest.at(0, slack)];
  const [along, length] = [courseOf(hole, top), distance(hole, top)];
  const middle = isTwisted
    ? [
        [along(16, 0.4 * belly), 0.68 * width, 0.5],
        [along(0.47 * length, belly), 0.6 * width, 0, true],
        [along(0.76 * length, 0.6 * belly), 0.9 * width, 0.25],
      ]
    : [
        [along(18, 0.4 * belly), 0.86 * width, 0.5],
        [along(0.52 * length, belly), width, -0.09],
        [along(0.78 * length, 0.7 * belly - 2), width, 0.45],
      ];
  const rungs = rungsAlong([[along(-8), 12, -0.7], [along(2), 19, -0.1], ...middle, [top, width]]).slice(0, -1);
  const last = ridgeRung(crest, width * (1.05 + 0.35 * (reach / length) ** 2), [slack, slack - 2]);
  // The rung before it turns part of the way, or the shorter edge would double back.
  const shoulder = rungs.at(-1);
  for (const side of ['left', 'right']) {
    shoulder[side] = between(shoulder[side], between(rungs.at(-2)[side], last[side], 0.56), 0.55);
  }
  return laceRun([...rungs, last], { corners: [6, 12, 10, 6], airbrush: [shade(circle(...along(-12), 14), 1, 2.6)] });
}

function underStrand(eyelet, ridge, { reach, width, slack, belly }) {
  const crest = crestOf(ridge, eyelet, reach);
  const [hole, top] = [eyelet.at(-4, 8), crest.at(0, slack)];
  const [along, length] = [courseOf(hole, top), distance(hole, top)];
  const rungs = rungsAlong([
    [along(12), 0.74 * width, -0.7],
    [along(0.42 * length, belly), 0.8 * width, -0.5],
    [along(0.68 * length, belly), 0.78 * width, -0.16],
    [top, width],
  ]).slice(0, -1);
  return laceRun([...rungs, ridgeRung(crest, 1.2 * width, [slack, 1])], { corners: [2, 4, 12, 2] });
}

/**
 * `pulls` has one entry for each eyelet, from the ankle down: how far its strand leans towards the next eyelet (0–1),
 * how far it lifts off the tongue and bellies forwards, and whether it is twisted.
 * `under` goes before the eyestay in a view's pieces; `eyelets`, given a panel, and `over` go after it.
 */
export function sideLacing({ eyeletLine, ridgeLine, width, pulls }) {
  const eyelets = stationsAlong(eyeletLine, pulls.length);
  const ridge = stationsAlong(ridgeLine, 400);
  const pitch = distance(eyelets[0].at(0, 0), eyelets[1].at(0, 0));
  const over = pulls.map(({ lean, ...pull }, index) =>
    overStrand(eyelets[index], ridge, { ...pull, reach: lean * pitch, width }),
  );
  const under = pulls.slice(0, -1).map(({ lean, slack, belly }, index) =>
    underStrand(eyelets[index + 1], ridge, {
      reach: (lean - 0.84) * pitch,
      width,
      slack: slack - 2,
      belly: 5 - 0.4 * belly,
    }),
  );
  const circles = (radius) => eyelets.map(({ x, y }) => circle(x, y, radius)).join('');
  const rims = circles(RING_RADIUS - 1) + circles(HOLE_RADIUS + 1);
  return {
    under,
    over,
    eyelets: {
      shape: circles(RING_RADIUS),
      holes: circles(HOLE_RADIUS),
      thickness: 0.4,
      isHardware: true,
      folds: [{ area: rims, blur: 2, height: 5 }],
    },
  };
}
