import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, TOUCH_TARGET } from '../../constants/theme';
import { inkOn } from '../../utils/color';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const Swatch = memo(function Swatch({ hex, name, selected, repeats = true, onPick }) {
  return (
    <Touchable
      label={name ? `${name}, ${hex}` : hex}
      repeats={repeats}
      selected={selected}
      onPress={() => onPick(hex)}
      style={[styles.target, selected && styles.selected]}
    >
      <View style={[styles.color, { backgroundColor: hex }]}>
        {selected && <Icon name="check" size={18} color={inkOn(hex)} />}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: 1.5,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.tile,
  },
  selected: { borderColor: colors.selected },
  color: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.swatch,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
});
