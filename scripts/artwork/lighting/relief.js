// The shoe as a height field: each group is inflated like a balloon, and each piece is a pillow sewn onto it.
import { pathOf } from '../geometry/paths';
import { blurred } from './fields';
import { coverageOf, frameAround } from './raster';

const CELL = 4;
const SOLVER_PASSES = 500;
const OVER_RELAXATION = 1.92;
const PIECE_MARGIN = 40;

/** 1 makes a form as deep as it is wide. */
const ROUNDNESS = { upper: 0.9, sole: 0.55, lace: 0.15 };
const DEFAULT_ROUNDNESS = 0.7;

/** Solves Poisson's equation on a coarse grid. The root of its solution is round in every cross-section. */
export function inflate(frame, path, roundness) {
  const coverage = coverageOf(frame, path);
  const [columns, rows] = [Math.ceil(frame.width / CELL), Math.ceil(frame.height / CELL)];
  const pressure = new Float32Array(columns * rows);
  const inside = [];
  for (let row = 1; row < rows - 1; row++) {
    for (let column = 1; column < columns - 1; column++) {
      if (coverage[(row * CELL + CELL / 2) * frame.width + column * CELL + CELL / 2])
        inside.push(row * columns + column);
    }
  }
  for (let pass = 0; pass < SOLVER_PASSES; pass++) {
    for (const at of inside) {
      const around = pressure[at - 1] + pressure[at + 1] + pressure[at - columns] + pressure[at + columns];
      pressure[at] += OVER_RELAXATION * ((around + 2 * CELL ** 2) / 4 - pressure[at]);
    }
  }
  const heights = coverage.map((_, at) => {
    const cell = Math.floor(at / frame.width / CELL) * columns + Math.floor((at % frame.width) / CELL);
    return roundness * Math.sqrt(Math.max(0, pressure[cell]));
  });
  return blurred(heights, frame, 1.25 * CELL);
}

/** What a piece adds to its form, as [coverage, blur, height]. */
function featuresOf(piece, box) {
  const { pattern, path, padding, thickness, furrows, holes, scoops, grooves, folds, group } = piece;
  const cover = (svg, options) => coverageOf(box, pathOf(svg), options);
  const body = coverageOf(box, pattern);
  return [
    [body, 2, 1.6 * thickness],
    group !== 'lace' && [body, 10, 7],
    padding && [coverageOf(box, path), 0.7 * padding, 1.3 * padding],
    furrows && [cover(furrows, { width: 4 }), 3, -1.1],
    holes && [cover(holes), 3, -2],
    ...scoops.map(({ area, depth, strength = 1 }) => [cover(area), 0.4 * depth, -0.7 * depth * strength]),
    ...grooves.map(({ along, width, strength = 1 }) => [cover(along, { width }), 0.6 * width, -width * strength]),
    ...folds.map(({ area, blur, height }) => [cover(area), blur, height]),
  ].filter(Boolean);
}

/** No lasted hide is perfectly even, and the waver in a reflection is what tells patent from plastic. */
const waver = (x, y) =>
  0.7 * Math.sin(x / 31 + 1.7 * Math.sin(y / 47)) + 0.5 * Math.sin((x + y) / 53 + 2 * Math.sin(x / 89));

/** The surface's slope at each pixel, to the right and downwards. */
export function slopesOf(frame, { pieces, forms }) {
  const bodies = Object.fromEntries(
    Object.entries(forms).map(([group, path]) => [group, inflate(frame, path, ROUNDNESS[group] ?? DEFAULT_ROUNDNESS)]),
  );
  const [across, down] = [0, 1].map(() => new Float32Array(frame.width * frame.height));
  for (const piece of pieces) {
    const box = frameAround(piece.path.computeTightBounds(), PIECE_MARGIN);
    const inFrame = (at) =>
      (box.y - frame.y + Math.floor(at / box.width)) * frame.width + box.x - frame.x + (at % box.width);
    const coverage = coverageOf(box, piece.path);
    const heights = coverage.map((_, at) => {
      const unevenness =
        piece.group === 'upper' ? waver(box.x + (at % box.width), box.y + Math.floor(at / box.width)) : 0;
      return (bodies[piece.group][inFrame(at)] ?? 0) + unevenness;
    });
    for (const [mask, sigma, height] of featuresOf(piece, box)) {
      blurred(mask, box, sigma).forEach((value, at) => (heights[at] += value * height));
    }
    coverage.forEach((covered, at) => {
      if (covered < 0.4) return;
      across[inFrame(at)] = (heights[at + 1] - heights[at - 1]) / 2;
      down[inFrame(at)] = (heights[at + box.width] - heights[at - box.width]) / 2;
    });
  }
  return { across, down };
}
