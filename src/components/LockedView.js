import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../constants/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Txt } from './Txt';

/** Covers a view that the plan doesn't allow. */
export function LockedView() {
  const navigation = useNavigation();
  return (
    <View testID="locked-view" style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Icon name="lock" size={28} />
      <Txt variant="strong" center>
        Top and Heel views come with Pro
      </Txt>
      <Button title="Upgrade to Pro" onPress={() => navigation.navigate('Upgrade')} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
    backgroundColor: colors.veil,
  },
});
