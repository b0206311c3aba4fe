import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { MESSAGES } from '../../constants/messages';
import { colors, space } from '../../constants/theme';
import { Button } from '../controls/Button';
import { Icon } from '../controls/Icon';
import { Card } from '../controls/layout';
import { Txt } from '../controls/Txt';

/** Covers a view that the plan doesn't allow. */
export function LockedView() {
  const navigation = useNavigation();
  return (
    <View testID="locked-view" style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Card style={styles.offer}>
        <Icon name="lock" />
        <Txt variant="strong" center>
          {MESSAGES.lockedViews}
        </Txt>
        <Button title="Upgrade to Pro" onPress={() => navigation.navigate('Upgrade')} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'flex-end', padding: space.md, backgroundColor: colors.veil },
  offer: { alignItems: 'center', gap: space.sm },
});
