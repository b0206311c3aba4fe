import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { BarButton } from '../../../components/controls/BarButton';
import { colors, space } from '../../../constants/theme';
import { PlanBadge } from './PlanBadge';

export function HomeActions() {
  const navigation = useNavigation();
  return (
    <>
      <BarButton
        testID="open-import"
        icon="qrcode-scan"
        title="Import"
        ink={colors.text}
        style={styles.import}
        onPress={() => navigation.navigate('Import')}
      />
      <PlanBadge />
    </>
  );
}

const styles = StyleSheet.create({ import: { flexGrow: 0, marginRight: space.xs } });
