import { useEffect, useLayoutEffect, useMemo, useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import { colors, space } from '../../../constants/theme';
import { useWithoutFling } from '../../../hooks/useWithoutFling';
import { Display } from './Display';
import { FitChip } from './FitChip';
import { useBrowserControls } from './useBrowserControls';
import { useCanvasGesture } from './useCanvasGesture';
import { useScene } from './useScene';
import { createViewpoint } from './viewpoint';

export function ShoeCanvas({ art, size, topInset, bottomInset, label, fingerWatch }) {
  const element = useRef(null);
  const viewpoint = useMemo(() => createViewpoint(art), [art]);
  useLayoutEffect(
    () => viewpoint.setStage({ x: 0, y: topInset, width: size.width, height: size.height - topInset - bottomInset }),
    [viewpoint, size, topInset, bottomInset],
  );
  const { display, canvas, isSlow } = useScene({ art, size, viewpoint });
  useBrowserControls(element, viewpoint);
  useWithoutFling(element);

  const gesture = useCanvasGesture(canvas, fingerWatch);

  const sought = useSelector((state) => state.tools.sought);
  useEffect(() => viewpoint.reveal(sought), [viewpoint, sought]);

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
      <FitChip viewpoint={viewpoint} style={[styles.fit, { bottom: bottomInset }]} />
    </>
  );
}

const styles = StyleSheet.create({
  busy: { position: 'absolute', left: space.lg, marginTop: space.md },
  fit: { position: 'absolute', right: space.sm },
});
