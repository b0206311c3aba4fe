import { StyleSheet, View } from 'react-native';
import { layout } from '../../../components/controls/layout';
import { Touchable } from '../../../components/controls/Touchable';
import { radius } from '../../../constants/theme';

export function PaletteBand({ palette, onPress }) {
  return (
    <Touchable label="Today’s palette" onPress={onPress} style={styles.band}>
      {palette.map(({ hex, role }) => (
        <View key={role + hex} style={[layout.fill, { backgroundColor: hex }]} />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  band: {
    flexGrow: 1,
    minWidth: 110,
    alignSelf: 'stretch',
    flexDirection: 'row',
    borderRadius: radius.button,
    overflow: 'hidden',
  },
});
