import { Canvas, Picture } from '@shopify/react-native-skia';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'react-redux';
import { Chip } from '../../../components/controls/Chip';
import { colors, space } from '../../../constants/theme';
import { useWithoutFling } from '../../../hooks/useWithoutFling';
import { TOOL_GESTURES } from './toolGestures';
import { createTouchTracker } from './touchTracker';
import { useBrowserControls } from './useBrowserControls';
import { useViewport } from './useViewport';

export function ShoeCanvas({ art, size, topInset, bottomInset, label, panels, strokes, selectedPanelId, gestureName }) {
  const store = useStore();
  const element = useRef(null);
  const { viewport, picture, zoom, isBusy } = useViewport(art, size);
  useBrowserControls(element, viewport);
  useWithoutFling(element);

  // Before the next frame, so that a committed stroke takes over from the live one with no flicker.
  useLayoutEffect(() => viewport.show({ panels, strokes }), [viewport, panels, strokes]);
  useLayoutEffect(() => viewport.outline(selectedPanelId), [viewport, selectedPanelId]);
  useLayoutEffect(() => viewport.setInsets(topInset, bottomInset), [viewport, topInset, bottomInset]);

  const gesture = useMemo(() => {
    const tracker = createTouchTracker({
      startGesture: (point) => TOOL_GESTURES[gestureName]({ viewport, store }, point),
      moveCamera: viewport.move,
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
  }, [viewport, store, gestureName]);

  // A canvas draws again whenever its children are new.
  const frames = useMemo(() => <Picture picture={picture} />, [picture]);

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
          <Canvas colorSpace="srgb" style={styles.canvas}>
            {frames}
          </Canvas>
        </View>
      </GestureDetector>
      {isBusy && (
        <ActivityIndicator aria-label="Painting" color={colors.muted} style={[styles.busy, { top: topInset }]} />
      )}
      {zoom > 1.01 && (
        <View style={[styles.fit, { top: topInset }]}>
          <Chip testID="fit" icon="fit-to-screen-outline" title={`${zoom.toFixed(1)}× · Fit`} onPress={viewport.fit} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  busy: { position: 'absolute', left: space.lg, marginTop: space.md },
  fit: { position: 'absolute', right: space.sm },
});
