// Hot-rod flames. A row of licks is laid out straight, inset for its paler cores, then swayed by one wind.
import { lerp, smoothstep, times, TURN } from '../tiles/noise';
import { respace, traceContours } from './contours';
import { curve } from './shapes';

const WIDTH = 300;
const ROW_HEIGHT = 196;
const SCALE = 0.75;

// Left to right: a round hollow [x, y, radius], then the tip [x, y] of the lick that follows it.
const LICKS = [
  { hollow: [0, 168, 11], tip: [22, 78] },
  { hollow: [31, 128, 6], tip: [56, 0] },
  { hollow: [69, 104, 6.5], tip: [82, 48] },
  { hollow: [100, 176, 12], tip: [130, 40] },
  { hollow: [144, 132, 6], tip: [156, 88] },
  { hollow: [174, 160, 10], tip: [192, 56] },
  { hollow: [204, 108, 6.5], tip: [226, -12] },
  { hollow: [245, 146, 9], tip: [272, 52] },
];

const BANDS = [
  { strength: 0.28, inset: 26 },
  { strength: 0.6, inset: 15 },
  { strength: 1, inset: 6 },
];

/** A lick's side, from the rim of a hollow up to the tip. It bellies out before it thins. */
const flank = (rim, tip) =>
  times(24, (step) => {
    const t = step / 23;
    const belly = Math.sign(rim[0] - tip[0]) * 2.4 * Math.sin(Math.PI * t) ** 2;
    return [lerp(rim[0], tip[0], lerp(t * t, smoothstep(0, 1, t), 0.55)) + belly, lerp(rim[1], tip[1], t)];
  });

const quarter = ([x, y, radius], side) =>
  times(6, (step) => [
    x + side * radius * Math.sin((TURN * step) / 24),
    y + 1.2 * radius * Math.cos((TURN * step) / 24),
  ]);

function outerEdge() {
  const hollows = [...LICKS.map((lick) => lick.hollow), [WIDTH, ...LICKS[0].hollow.slice(1)]];
  const climb = (hollow, side, tip) => [
    ...quarter(hollow, side),
    ...flank([hollow[0] + side * hollow[2], hollow[1]], tip),
  ];
  return LICKS.flatMap(({ tip }, index) => [
    ...climb(hollows[index], 1, tip),
    ...climb(hollows[index + 1], -1, tip)
      .reverse()
      .slice(1),
  ]);
}

/** The edge moved into the fire: `inset` sideways, and twice that downwards. */
function innerEdge(edge, inset) {
  const dense = respace({ points: edge, isClosed: false }, 2);
  const depth = (x, y) =>
    Math.sqrt(dense.reduce((least, at) => Math.min(least, (at[0] - x) ** 2 + ((at[1] - y) / 2) ** 2), Infinity));
  const lines = traceContours(depth, inset, { x: 0, y: 0, width: WIDTH, height: 260 }, 1);
  // Of the lines that cross the whole row, the one that runs left to right has the fire beneath it.
  return lines.find(({ points }) => points[0][0] === 0 && points.at(-1)[0] === WIDTH).points;
}

function splitAtTips(edge) {
  const isTip = (index) => edge[index][1] < edge[index - 1]?.[1] && edge[index][1] <= edge[index + 1]?.[1];
  const cuts = [0, ...times(edge.length, (index) => index).filter(isTip), edge.length - 1];
  return cuts.slice(1).map((end, index) => respace({ points: edge.slice(cuts[index], end + 1), isClosed: false }, 9));
}

function sway([x, y]) {
  const phase = TURN * (y / 125 + 0.14 * Math.sin((TURN * 2 * x) / WIDTH));
  return [x + lerp(12, 3, smoothstep(40, 220, y)) * Math.sin(phase), y];
}

export function flames() {
  const outer = outerEdge();
  const layers = BANDS.map(({ strength, inset }) => {
    const sides = [...splitAtTips(outer), ...splitAtTips(innerEdge(outer, inset).reverse())];
    const row = (right, down) =>
      sides
        .map((side, index) =>
          curve(
            side.map(sway).map(([x, y]) => [SCALE * (x + right), SCALE * (y + down)]),
            index ? 'L' : 'M',
          ),
        )
        .join('');
    return { strength, d: `${row(0, 0)}Z${row(0.42 * WIDTH, ROW_HEIGHT)}Z` };
  });
  // Turned so that they stream back from the toe.
  return { width: SCALE * WIDTH, height: SCALE * 2 * ROW_HEIGHT, angle: -62, layers };
}
