import { between, distance } from '../../../utils/points';

const TAP_SLOP = 8;

/**
 * Sorts touches into gestures. One finger drives what `startGesture(point)` returns. A second cancels that, and from
 * then until all have lifted the fingers only move the camera.
 */
export function createTouchTracker({ startGesture, moveCamera }) {
  const fingers = new Map();
  let single = null;

  const remember = (touches) => touches.forEach(({ id, x, y }) => fingers.set(id, { x, y }));

  function end(isComplete) {
    if (isComplete) single?.gesture.finish(single.isTap);
    else single?.gesture.cancel();
    single = null;
  }

  return {
    down(touches) {
      const isFirst = fingers.size === 0;
      remember(touches);
      if (fingers.size > 1) return end(false);
      const [start] = fingers.values();
      if (isFirst) single = { start, isTap: true, gesture: startGesture(start) };
    },

    move(touches) {
      const before = [...fingers.values()];
      remember(touches.filter(({ id }) => fingers.has(id)));
      const [a, b] = fingers.values();
      if (b) {
        const factor = distance(a, b) / distance(before[0], before[1]);
        moveCamera({
          from: between(before[0], before[1]),
          to: between(a, b),
          factor: Number.isFinite(factor) ? factor : 1,
        });
      } else if (single) {
        single.isTap &&= distance(single.start, a) <= TAP_SLOP;
        single.gesture.move(a, single.isTap);
      }
    },

    up(touches) {
      for (const { id } of touches) fingers.delete(id);
      if (fingers.size === 0) end(true);
    },

    /** The recogniser is done. Whether it or the last finger reports first depends on the platform. */
    reset(isComplete) {
      fingers.clear();
      end(isComplete);
    },
  };
}
