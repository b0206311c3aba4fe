import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

const OUTLINED = { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline };

const KINDS = {
  primary: { tone: 'onAccent', box: { backgroundColor: colors.brand } },
  secondary: { tone: 'text', box: OUTLINED },
  compact: {
    tone: 'text',
    variant: 'label',
    box: { ...OUTLINED, paddingHorizontal: space.sm, paddingVertical: space.xs },
  },
  quiet: { tone: 'action', variant: 'label', box: { paddingHorizontal: space.sm } },
  danger: { tone: 'onAccent', box: { backgroundColor: colors.danger } },
};

export function Button({ title, icon, kind = 'primary', busy, style, ...props }) {
  const { tone, variant = 'strong', box } = KINDS[kind];
  return (
    <Touchable aria-busy={busy} {...props} style={[styles.button, box, style]}>
      {busy ? (
        <ActivityIndicator aria-label="Working" color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Txt variant={variant} tone={tone} center style={styles.title}>
        {title}
      </Txt>
    </Touchable>
  );
}

export function IconButton({ icon, size, tone, style, ...props }) {
  return (
    <Touchable {...props} style={[styles.iconButton, style]}>
      <Icon name={icon} size={size} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md - 1,
    borderRadius: radius.button,
  },
  title: { flexShrink: 1 },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
