import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useStore } from 'react-redux';
import { startToolGesture } from './toolGestures';
import { createTouchTracker } from './touchTracker';

/** One recogniser reports every finger, since a separate pinch loses its start and can't cancel a stroke on iOS. */
export function useCanvasGesture(canvas, fingerWatch) {
  const store = useStore();
  const tracker = useMemo(
    () =>
      createTouchTracker({
        startGesture: (point) => startToolGesture({ canvas, store }, point),
        moveCamera: canvas.viewpoint.move,
      }),
    [canvas, store],
  );
  useEffect(() => fingerWatch.subscribe(tracker.crowd), [fingerWatch, tracker]);
  useEffect(() => tracker.abandon, [tracker]);

  return useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .simultaneousWithExternalGesture(fingerWatch.gesture)
        .onTouchesDown(({ changedTouches }) => {
          tracker.down(changedTouches);
          if (fingerWatch.isCrowded()) tracker.crowd();
        })
        .onTouchesMove(({ changedTouches }) => tracker.move(changedTouches))
        .onTouchesUp(({ changedTouches }) => tracker.up(changedTouches))
        .onTouchesCancelled(() => tracker.reset(false))
        .onFinalize((_event, succeeded) => tracker.reset(succeeded)),
    [tracker, fingerWatch],
  );
}
