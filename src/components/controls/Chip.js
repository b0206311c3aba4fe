import { StyleSheet, View } from 'react-native';
import { BAR_FONT_SCALE, colors, radius, space } from '../../constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

/** A pill, optionally led by an icon or a dot of colour. Its target is taller than it looks. */
export function Chip({ title, icon, dot, selected, ...props }) {
  const tone = selected ? 'selected' : 'text';
  return (
    <Touchable selected={selected} {...props} style={styles.target}>
      <View style={[styles.pill, selected && styles.selected]}>
        {dot && <View style={[styles.dot, { backgroundColor: dot }]} />}
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Txt variant="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={BAR_FONT_SCALE}>
          {title}
        </Txt>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.selected, backgroundColor: colors.actionWash },
  dot: { width: 14, height: 14, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.hairline },
});
