import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { colors, radius, shadows, TOUCH_TARGET } from '../../constants/theme';
import { useDrag } from '../../hooks/useDrag';
import { clamp } from '../../utils/numbers';
import { adjustable } from './adjustable';

const THUMB = 28;

/** Whole numbers. `onChange` follows the finger; `onCommit` comes once, when it lifts. */
export function Slider({ label, value, min, max, gradient, thumbColor = colors.action, testID, onChange, onCommit }) {
  const [travel, setTravel] = useState(1);
  const valueAt = ({ x }) => clamp(Math.round(min + ((x - THUMB / 2) / travel) * (max - min)), min, max);
  const settle = (next) => (onCommit ?? onChange)(next);

  const { element, detector } = useDrag({
    isSideways: true,
    onMove: (touch) => onChange(valueAt(touch)),
    onEnd: (touch) => settle(valueAt(touch)),
  });

  const nudge = (steps) => settle(clamp(value + steps, min, max));

  return (
    <GestureDetector {...detector}>
      <View
        ref={element}
        testID={testID}
        {...adjustable({ label, value, min, max }, nudge)}
        onLayout={({ nativeEvent }) => setTravel(Math.max(1, nativeEvent.layout.width - THUMB))}
        style={styles.slider}
      >
        {gradient ? (
          <LinearGradient colors={gradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 0 }} style={styles.gradient} />
        ) : (
          <View style={styles.track} />
        )}
        <View style={[styles.thumb, { left: ((value - min) / (max - min)) * travel, backgroundColor: thumbColor }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center' },
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.outline },
  gradient: { height: 18, borderRadius: 9, boxShadow: `0 0 0 1px ${colors.hairline}` },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.card,
    ...shadows.handle,
    pointerEvents: 'none',
  },
});
