import { ARTBOARD, UNITS_PER_STROKE_PIXEL } from '../constants/artboard';
import { distanceToSegment } from '../utils/points';
import { overlaps, rectBetween } from '../utils/rects';

export const widthInUnits = (stroke) => stroke.width * UNITS_PER_STROKE_PIXEL;

const toUnits = ([x, y]) => ({ x: x * ARTBOARD.width, y: y * ARTBOARD.height });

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

/** Whether any of the stroke's paint lies within `reach` of `point`. */
export function strokeReaches(stroke, point, reach) {
  const around = rectBetween(point.x - reach, point.y - reach, point.x + reach, point.y + reach);
  if (!overlaps(strokeBounds(stroke), around)) return false;
  const limit = reach + widthInUnits(stroke) / 2;
  return stroke.points.some(
    (end, index) => distanceToSegment(point, toUnits(stroke.points[Math.max(0, index - 1)]), toUnits(end)) <= limit,
  );
}
