import { StyleSheet } from 'react-native';
import { colors, radius } from '../../constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

/** An icon over a word. */
export function BarButton({ title, icon, selected, ink = selected ? colors.selected : colors.muted, style, ...props }) {
  return (
    <Touchable selected={selected} {...props} style={[styles.button, selected && styles.selected, style]}>
      <Icon name={icon} size={22} color={ink} />
      <Txt variant="tag" numberOfLines={1} maxFontSizeMultiplier={1} style={{ color: ink }}>
        {title}
      </Txt>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1, borderRadius: radius.tile },
  selected: { backgroundColor: colors.actionWash },
});
