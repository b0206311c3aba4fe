import { useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useWithoutFling } from './useWithoutFling';

const SLOP = 6;

/** Follows the first finger down, and no other. */
function createFollower(isSideways) {
  let finger = null;
  let request = null;
  const own = ({ changedTouches }) => changedTouches.find(({ id }) => id === finger?.start.id);

  function letGo(onEnd, isTap) {
    cancelAnimationFrame(request);
    if (finger?.isDragging || isTap) onEnd(finger.last, finger.start);
    finger = null;
  }

  return {
    isDragging: () => Boolean(finger?.isDragging),

    attach: (pan, { onMove, onEnd }) =>
      pan
        .onTouchesDown(({ changedTouches: [start], allTouches }) => {
          if (allTouches.length === 1) finger = { start, last: start, isDragging: false };
        })
        .onTouchesMove((event) => {
          const touch = own(event);
          if (!touch) return;
          const [across, down] = ['x', 'y'].map((axis) => Math.abs(touch[axis] - finger.start[axis]));
          if (!finger.isDragging && Math.max(across, down) < SLOP) return;
          if (!finger.isDragging && isSideways && down > across) return letGo(onEnd);
          Object.assign(finger, { last: touch, isDragging: true });
          // Android sends many moves for each frame.
          const { start } = finger;
          cancelAnimationFrame(request);
          request = requestAnimationFrame(() => onMove(touch, start));
        })
        .onTouchesUp((event) => {
          const touch = own(event);
          if (!touch) return;
          if (finger.isDragging) finger.last = touch;
          letGo(onEnd, true);
        })
        .onTouchesCancelled(() => letGo(onEnd))
        .onFinalize(() => finger?.isDragging && letGo(onEnd)),
  };
}

/**
 * One finger's drag or tap, for a GestureDetector round `element`. `onMove` and `onEnd` get the finger's place and its
 * start, which are one object for a tap. A drag that `isSideways` leaves an upright one to the list around it.
 */
export function useDrag({ isSideways, ...listeners }) {
  const element = useRef(null);
  const [follower] = useState(() => createFollower(isSideways));
  useWithoutFling(element, follower.isDragging);

  const pan = Gesture.Pan().runOnJS(true);
  const gesture = follower.attach(isSideways ? pan.activeOffsetX([-SLOP, SLOP]) : pan.minDistance(0), listeners);
  return { element, detector: { gesture, touchAction: isSideways ? 'pan-y' : 'none' } };
}
