import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/controls/Icon';
import { layout } from '../../../components/controls/layout';
import { Touchable } from '../../../components/controls/Touchable';
import { Txt } from '../../../components/controls/Txt';
import { radius, space } from '../../../constants/theme';

export function PaletteColor({ hex, name, onCopy }) {
  return (
    <Touchable label={`${name}, ${hex}. Copy`} onPress={() => onCopy(hex)} style={[layout.row, styles.row]}>
      <View style={[styles.color, { backgroundColor: hex }]} />
      <Txt variant="label" style={layout.fill}>
        {name}
      </Txt>
      <Txt variant="mono">{hex}</Txt>
      <Icon name="content-copy" size={18} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.md },
  color: { width: 64, height: 36, borderRadius: radius.swatch },
});
