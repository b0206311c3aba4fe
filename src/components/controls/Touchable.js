import { Platform, Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../constants/theme';
import { shieldTap } from './TapShield';

function selectionState(role, selected) {
  if (selected === undefined) return null;
  if (role === 'radio') return { 'aria-checked': selected };
  // A browser allows aria-selected on tabs but not on buttons, and phones have no aria-pressed.
  return role === 'button' && Platform.OS === 'web' ? { 'aria-pressed': selected } : { 'aria-selected': selected };
}

/**
 * The base of every control: a full-size target that announces itself and shows a press. A double tap presses it
 * once, unless it `repeats`.
 */
export function Touchable({ role = 'button', label, selected, disabled, repeats, style, onPress, ...props }) {
  function press(event) {
    if (!repeats) shieldTap(event);
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      {...selectionState(role, selected)}
      {...props}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.38 },
});
