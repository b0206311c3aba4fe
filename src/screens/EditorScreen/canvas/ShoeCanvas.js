import { useLayoutEffect, useMemo, useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'react-redux';
import { colors, space } from '../../../constants/theme';
import { useWithoutFling } from '../../../hooks/useWithoutFling';
import { Display } from './Display';
import { FitChip } from './FitChip';
import { TOOL_GESTURES } from './toolGestures';
import { createTouchTracker } from './touchTracker';
import { useBrowserControls } from './useBrowserControls';
import { useScene } from './useScene';
import { createViewpoint } from './viewpoint';

/** `selectPicture(state)` gives the `{ panels, strokes, outlined }` to show. */
export function ShoeCanvas({ art, size, topInset, bottomInset, label, selectPicture, gestureName }) {
  const store = useStore();
  const element = useRef(null);
  const viewpoint = useMemo(() => createViewpoint(art), [art]);
  useLayoutEffect(
    () => viewpoint.setStage({ x: 0, y: topInset, width: size.width, height: size.height - topInset - bottomInset }),
    [viewpoint, size, topInset, bottomInset],
  );
  const { display, canvas, isSlow } = useScene({ art, size, viewpoint, selectPicture });
  useBrowserControls(element, viewpoint);
  useWithoutFling(element);

  const gesture = useMemo(() => {
    const tracker = createTouchTracker({
      startGesture: (point) => TOOL_GESTURES[gestureName]({ canvas, store }, point),
      moveCamera: canvas.viewpoint.move,
    });
    // One recogniser reports every finger, since a separate pinch loses its start and can't cancel a stroke on iOS.
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onTouchesDown(({ changedTouches }) => tracker.down(changedTouches))
      .onTouchesMove(({ changedTouches }) => tracker.move(changedTouches))
      .onTouchesUp(({ changedTouches }) => tracker.up(changedTouches))
      .onTouchesCancelled(() => tracker.reset(false))
      .onFinalize((_event, succeeded) => tracker.reset(succeeded));
  }, [canvas, store, gestureName]);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          ref={element}
          collapsable={false}
          accessible
          role="img"
          aria-label={label}
          testID="editor-canvas"
          style={StyleSheet.absoluteFill}
        >
          <Display ref={display} size={size} />
        </View>
      </GestureDetector>
      {isSlow && (
        <ActivityIndicator aria-label="Painting" color={colors.muted} style={[styles.busy, { top: topInset }]} />
      )}
      <FitChip viewpoint={viewpoint} style={[styles.fit, { top: topInset }]} />
    </>
  );
}

const styles = StyleSheet.create({
  busy: { position: 'absolute', left: space.lg, marginTop: space.md },
  fit: { position: 'absolute', right: space.sm },
});
