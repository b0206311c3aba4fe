import { StyleSheet, View } from 'react-native';
import { TOOLS } from '../../../catalog/tools';
import { Icon } from '../../../components/controls/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import { Txt } from '../../../components/controls/Txt';
import { colors, radius, space } from '../../../constants/theme';

function ToolButton({ title, icon, selected, ...props }) {
  const tone = selected ? 'selected' : 'muted';
  return (
    <Touchable selected={selected} {...props} style={[styles.tool, selected && styles.selected]}>
      <Icon name={icon} size={22} tone={tone} />
      <Txt variant="tag" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1}>
        {title}
      </Txt>
    </Touchable>
  );
}

export function ToolBar({ tool, onChoose, onOpenPicker }) {
  return (
    <View style={styles.bar}>
      {TOOLS.map(({ id, title, label, icon }) => (
        <ToolButton
          key={id}
          testID={`tool-${id}`}
          {...{ title, label, icon }}
          selected={id === tool}
          onPress={() => onChoose(id)}
        />
      ))}
      <ToolButton
        testID="open-picker"
        title="Material"
        label="Material and pattern"
        icon="texture-box"
        onPress={onOpenPicker}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', padding: space.xs, borderTopWidth: 1, borderTopColor: colors.divider },
  tool: { flex: 1, height: 48, alignItems: 'center', justifyContent: 'center', gap: 1, borderRadius: radius.tile },
  selected: { backgroundColor: colors.actionWash },
});
