import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { colors, radius, TOUCH_TARGET } from '../../constants/theme';
import { useDrag } from '../../hooks/useDrag';
import { clamp } from '../../utils/numbers';

const THUMB = 28;
const KEY_STEPS = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1, PageDown: -10, PageUp: 10 };
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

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
  // A screen reader crosses any range in about twenty swipes.
  const swipe = Math.ceil((max - min) / 20);

  return (
    <GestureDetector {...detector}>
      <View
        ref={element}
        accessible
        focusable
        // iOS makes only this name adjustable; a browser reads it as a slider.
        accessibilityRole="adjustable"
        testID={testID}
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName === 'increment' ? swipe : -swipe)}
        onKeyDown={({ key }) => key in KEY_STEPS && nudge(KEY_STEPS[key])}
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
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.45)',
    pointerEvents: 'none',
  },
});
