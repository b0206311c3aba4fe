import { memo, useImperativeHandle, useLayoutEffect, useRef, useSyncExternalStore } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { gpuLosses, makeScreen } from '../../../rendering/surfaces/gpu.web';

/** Borrows the canvas of the app's one WebGL context, and draws on it at once. */
export const Display = memo(function Display({ ref, size }) {
  const holder = useRef(null);
  const screen = useRef(null);
  const losses = useSyncExternalStore(gpuLosses.subscribe, gpuLosses.count);

  useLayoutEffect(() => {
    const { element, surface } = makeScreen(...[size.width, size.height].map(PixelRatio.getPixelSizeForLayoutSize));
    surface?.getCanvas().scale(PixelRatio.get(), PixelRatio.get());
    element.style.cssText = 'width: 100%; height: 100%';
    holder.current.append(element);
    screen.current = surface;
    return () => {
      surface?.dispose();
      element.remove();
    };
  }, [size, losses]);

  useImperativeHandle(ref, () => ({
    show(paint) {
      if (!screen.current) return;
      paint(screen.current.getCanvas());
      screen.current.flush();
    },
  }));

  return <View ref={holder} style={styles.holder} />;
});

const styles = StyleSheet.create({ holder: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
