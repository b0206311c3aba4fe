import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radius, space, TOUCH_TARGET, type } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Txt } from './Txt';

/** A bare text input. `as` swaps in another input component, such as a bottom sheet's. */
export function Input({ as: Component = TextInput, label, invalid, style, ...props }) {
  return (
    <Component
      aria-label={label}
      aria-invalid={invalid}
      autoCorrect={false}
      spellCheck={false}
      autoComplete="off"
      placeholderTextColor={colors.muted}
      {...props}
      style={[styles.input, invalid && styles.invalid, style]}
    />
  );
}

export function ErrorText({ children }) {
  useAnnouncement(children);
  return children ? (
    <Txt role="alert" variant="small" tone="danger">
      {children}
    </Txt>
  ) : null;
}

/** An input with its label above and its error below. */
export function Field({ label, error, ...props }) {
  return (
    <View style={styles.field}>
      <Txt variant="label" tone="muted">
        {label}
      </Txt>
      <Input label={label} invalid={Boolean(error)} {...props} />
      <ErrorText>{error}</ErrorText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    color: colors.text,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.swatch,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
});
