import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../../components/controls/Button';
import { PlanBadge } from './PlanBadge';

export function HomeActions() {
  const navigation = useNavigation();
  return (
    <>
      <IconButton
        testID="open-import"
        icon="qrcode-scan"
        size={22}
        label="Import"
        onPress={() => navigation.navigate('Import')}
      />
      <PlanBadge />
    </>
  );
}
