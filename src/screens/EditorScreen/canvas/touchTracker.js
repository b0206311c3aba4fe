import { between, distance } from '../../../utils/points';

const TAP_SLOP = 8;
const LONG_PRESS = 450;
// The fingers of a pinch land close together in time. Past either of these, a line is meant, and a second touch stray.
const UNDER_WAY = [
  { milliseconds: 600, points: 12 },
  { milliseconds: 250, points: 80 },
];

/**
 * Sorts the canvas's touches into gestures. One finger drives what `startGesture(point)` returns. A second cancels
 * that, and from then until all have lifted the fingers only move the camera; but work that is under way goes on.
 */
export function createTouchTracker({ startGesture, moveCamera }) {
  const fingers = new Map();
  let single = null;

  const remember = (touches) => touches.forEach(({ id, x, y }) => fingers.set(id, { x, y }));

  function end(isComplete) {
    const ended = single;
    single = null;
    clearTimeout(ended?.holdTimer);
    if (isComplete) ended?.gesture.finish(ended.isTap);
    else ended?.gesture.cancel();
  }

  function begin([[id, start]]) {
    const gesture = startGesture(start);
    const hold = () => {
      if (!single.isTap) return;
      end(false);
      gesture.hold();
    };
    single = {
      id,
      start,
      gesture,
      isTap: true,
      travelled: 0,
      startedAt: performance.now(),
      holdTimer: gesture.hold && setTimeout(hold, LONG_PRESS),
    };
  }

  /** Another finger is down, on the canvas or off it. */
  function crowd() {
    const isPast = ({ milliseconds, points }) =>
      performance.now() - single.startedAt > milliseconds && single.travelled > points;
    if (!(single?.gesture.isWork && UNDER_WAY.some(isPast))) end(false);
  }

  return {
    crowd,

    down(touches) {
      remember(touches);
      if (fingers.size > 1) crowd();
      else if (!single) begin(fingers);
    },

    move(touches) {
      const before = [...fingers.values()];
      remember(touches.filter(({ id }) => fingers.has(id)));
      const [a, b] = fingers.values();
      if (single) {
        if (distance(a, before[0]) === 0) return;
        single.travelled += distance(a, before[0]);
        single.isTap &&= distance(single.start, a) <= TAP_SLOP;
        single.gesture.move(a, single.isTap);
      } else if (b) {
        const factor = distance(a, b) / distance(before[0], before[1]);
        moveCamera({
          from: between(before[0], before[1]),
          to: between(a, b),
          factor: Number.isFinite(factor) ? factor : 1,
        });
      }
    },

    up(touches) {
      for (const { id } of touches) fingers.delete(id);
      if (!fingers.has(single?.id)) end(true);
    },

    /** The recogniser is done, before or after the last finger reports. The system may cancel it for a palm. */
    reset(isComplete) {
      fingers.clear();
      if (!isComplete) crowd();
      end(true);
    },

    abandon: () => end(false),
  };
}
