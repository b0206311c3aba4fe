import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLoaded } from '../../hooks/useLoaded';
import { useSize } from '../../hooks/useSize';
import { Pixels } from './Pixels';

/** Fills its parent with the pixels from the memoised `draw(size, signal)`. The last stay until the next are ready. */
export function Drawing({ draw }) {
  const [size, measure] = useSize();
  const load = useCallback((signal) => draw(size, signal).catch(console.error), [draw, size]);
  const pixels = useLoaded(size && load).value;
  return (
    <View aria-hidden onLayout={measure} style={styles.drawing}>
      {pixels && <Pixels pixels={pixels} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
