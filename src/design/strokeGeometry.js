import { ARTBOARD, UNITS_PER_STROKE_PIXEL } from '../constants/artboard';
import { clamp } from '../utils/numbers';
import { overlaps, rectAround, rectBetween } from '../utils/rects';

export const widthInUnits = (stroke) => stroke.width * UNITS_PER_STROKE_PIXEL;

const toUnits = ([x, y]) => ({ x: x * ARTBOARD.width, y: y * ARTBOARD.height });

// Skia's time for one path grows with the square of its points.
const POINTS_PER_PIECE = 64;

const knownPieces = new WeakMap();

/** A stroke as short ones that join end to end. Paint is opaque and round-ended, so they make the same mark. */
export function piecesOf(stroke) {
  const { points } = stroke;
  if (points.length <= POINTS_PER_PIECE) return [stroke];
  if (!knownPieces.has(stroke)) {
    const pieces = [];
    for (let start = 0; start < points.length - 1; start += POINTS_PER_PIECE - 1) {
      pieces.push({ ...stroke, points: points.slice(start, start + POINTS_PER_PIECE) });
    }
    knownPieces.set(stroke, pieces);
  }
  return knownPieces.get(stroke);
}

const knownBounds = new WeakMap();

/** In artboard units, with the stroke's width. */
export function strokeBounds(stroke) {
  let bounds = knownBounds.get(stroke);
  if (!bounds) {
    let [left, top, right, bottom] = [1, 1, 0, 0];
    for (const point of stroke.points) {
      left = Math.min(left, point[0]);
      right = Math.max(right, point[0]);
      top = Math.min(top, point[1]);
      bottom = Math.max(bottom, point[1]);
    }
    const [low, high, pad] = [toUnits([left, top]), toUnits([right, bottom]), widthInUnits(stroke) / 2];
    bounds = rectBetween(low.x - pad, low.y - pad, high.x + pad, high.y + pad);
    knownBounds.set(stroke, bounds);
  }
  return bounds;
}

// In plain numbers, since an eraser runs this for thousands of points a frame, with no JIT.
function passesWithin({ points }, { x, y }, limit) {
  let fromX = points[0][0] * ARTBOARD.width - x;
  let fromY = points[0][1] * ARTBOARD.height - y;
  for (const point of points) {
    const across = point[0] * ARTBOARD.width - x - fromX;
    const down = point[1] * ARTBOARD.height - y - fromY;
    const share = clamp(-(fromX * across + fromY * down) / (across * across + down * down || 1), 0, 1);
    if (Math.hypot(fromX + across * share, fromY + down * share) <= limit) return true;
    fromX += across;
    fromY += down;
  }
  return false;
}

/** Whether any of the stroke's paint lies within `reach` of `point`. */
export function strokeReaches(stroke, point, reach) {
  const around = rectAround(point, reach);
  const limit = reach + widthInUnits(stroke) / 2;
  return piecesOf(stroke).some((piece) => overlaps(strokeBounds(piece), around) && passesWithin(piece, point, limit));
}
