import simplify from 'simplify-js';
import { ARTBOARD } from '../constants/artboard';
import { clamp } from '../utils/numbers';
import { between, distance } from '../utils/points';

// In artboard units: close enough that a curve shows no corners.
const SPACING = 6;
// About one device pixel at the closest zoom.
const THINNING = 0.25;
// Points are thinned a stretch at a time, so that a long stroke costs no more to save or to finish.
const STRETCH = 200;

const thin = (points) => simplify(points, THINNING, true);

/** Turns a finger's samples into a smooth line: a curve through their midpoints, which bends towards each sample. */
export function createTrail(start) {
  const points = [start];
  const stored = toStoredPoints(points);
  const kept = [];
  let stretchStart = 0;
  let finger = start;
  const lineFrom = (index) => points.slice(index).concat(finger === start ? [] : finger);
  return {
    /** The line so far, ending under the finger. */
    points: () => lineFrom(0),

    /** The same, without the points that its shape can spare. */
    thinned: () => kept.concat(thin(lineFrom(stretchStart))),

    /** The same as stored: the `points` that are settled, in one list that only grows, and the `tip`. */
    growing: () => ({ points: stored, tip: toStoredPoints([finger])[0] }),

    extend(sample) {
      const from = points[points.length - 1];
      const to = between(finger, sample);
      const steps = Math.ceil((distance(from, finger) + distance(finger, to)) / SPACING);
      for (let step = 1; step <= steps; step++) {
        const share = step / steps;
        points.push(between(between(from, finger, share), between(finger, to, share), share));
      }
      stored.push(...toStoredPoints(points.slice(stored.length)));
      finger = sample;
      if (points.length - stretchStart < STRETCH) return;
      kept.push(...thin(points.slice(stretchStart)).slice(0, -1));
      stretchStart = points.length - 1;
    },
  };
}

const fraction = (value, whole) => Math.round(clamp(value / whole, 0, 1) * 1e4) / 1e4;

/** A finger's trail of artboard points, as stored: fractions of the artboard, to four decimals. */
export const toStoredPoints = (trail) =>
  trail.map(({ x, y }) => [fraction(x, ARTBOARD.width), fraction(y, ARTBOARD.height)]);
