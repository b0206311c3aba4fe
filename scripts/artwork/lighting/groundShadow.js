// The shadow on the floor: black, with all its shape in the alpha.
import { ARTBOARD } from '../../../src/constants/artboard';
import { enclosing, overlap } from '../../../src/utils/rects';
import { pathOf } from '../geometry/paths';
import { seeded } from '../tiles/noise';
import { blurred, smoothstep } from './fields';
import { coverageOf, frameAround } from './raster';

const WHOLE_ARTBOARD = { x: 0, y: 0, width: ARTBOARD.width, height: ARTBOARD.height };
const BORDER_FADE = 24;
const FLOOR = { beside: 96, behind: 100, before: 80 };
const TOUCHING = 2;
const TUNNEL_OPENNESS = 0.2;

/**
 * From the line of contact to the faint pool of the whole shoe. A layer halves where the sole is `clearance` off the
 * floor, and spreads along the floor, towards the viewer and away.
 */
const OCCLUSION = [
  { opacity: 0.9, clearance: 4, along: 4, before: 3, behind: 20 },
  { opacity: 0.6, clearance: 20, along: 12, before: 8, behind: 36 },
  { opacity: 0.25, clearance: 90, along: 24, before: 20, behind: 24 },
  { opacity: 0.1, clearance: 220, along: 34, before: 33, behind: 44 },
];

/** How far the shoe is off the floor, for each column of a frame. */
function clearancesOf(outline, { x, width }, floorY) {
  const coverage = coverageOf({ x, y: 0, width, height: floorY }, outline);
  return Float32Array.from({ length: width }, (_, column) => {
    for (let row = floorY - 1; row >= 0; row--) if (coverage[row * width + column] > 0.5) return floorY - 1 - row;
    return Infinity;
  });
}

/** Light gets under an arch or between lugs only from the sides, so it counts as a smaller gap than a raised toe. */
function closeTunnels(clearances) {
  const touches = (gap) => gap <= TOUCHING;
  const [heel, ball] = [clearances.findIndex(touches), clearances.findLastIndex(touches)];
  return clearances.map((gap, column) => (column > heel && column < ball ? TUNNEL_OPENNESS * gap : gap));
}

function shadowOfSole(outline, floorY) {
  const { x, width } = frameAround(outline.computeTightBounds(), FLOOR.beside);
  const frame = overlap({ x, y: floorY - FLOOR.behind, width, height: FLOOR.behind + FLOOR.before }, WHOLE_ARTBOARD);
  const clearances = closeTunnels(clearancesOf(outline, frame, floorY));
  const layers = OCCLUSION.map(({ opacity, clearance, along, before, behind }) => {
    const nearness = clearances.map((gap) => 1 / (1 + (gap / clearance) ** 2.4));
    const strengths = blurred(nearness, { width: frame.width, height: 1 }, along);
    return Float32Array.from({ length: frame.width * frame.height }, (_, at) => {
      const towardsViewer = frame.y + Math.floor(at / frame.width) + 0.5 - floorY;
      const remoteness = towardsViewer > 0 ? (towardsViewer / before) ** 1.7 : (towardsViewer / behind) ** 2;
      return opacity * strengths[at % frame.width] * Math.exp(-remoteness);
    });
  });
  return { frame, layers };
}

function shadowOfMarks(marks) {
  const reaches = marks.map(({ area, blur, drop }) => {
    const { x, y, width, height } = pathOf(area).computeTightBounds();
    return frameAround({ x, y: y + drop, width, height }, 3 * blur);
  });
  const frame = overlap(reaches.reduce(enclosing), WHOLE_ARTBOARD);
  const layers = marks.map(({ area, opacity, blur, drop }) =>
    blurred(coverageOf(frame, pathOf(area), { dy: drop }), frame, blur).map((covered) => covered * opacity),
  );
  return { frame, layers };
}

/** A view either stands on the line `floorY`, or airbrushes its own `groundShadow`. */
export function bakeGroundShadow({ floorY, groundShadow }, outline) {
  const { frame, layers } = groundShadow ? shadowOfMarks(groundShadow) : shadowOfSole(outline, floorY);
  const { width, height } = frame;
  const fade = (index, count) => smoothstep(1, BORDER_FADE, Math.min(index, count - 1 - index));
  const dither = seeded('ground shadow');
  const pixels = new Uint8Array(width * height * 4);
  for (let at = 0; at < width * height; at++) {
    const darkness = 1 - layers.reduce((light, layer) => light * (1 - layer[at]), 1);
    const level = 255 * darkness * fade(at % width, width) * fade(Math.floor(at / width), height);
    pixels[at * 4 + 3] = Math.max(0, Math.floor(level + dither()));
  }
  return { frame, pixels };
}
