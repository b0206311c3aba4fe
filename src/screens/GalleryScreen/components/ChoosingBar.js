import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/controls/Button';
import { HeaderBar } from '../../../components/shell/HeaderBar';
import { COMPARED_DESIGNS } from '../../../constants/limits';
import { useBackButton } from '../../../hooks/useBackButton';

const { min, max } = COMPARED_DESIGNS;

export function ChoosingBar({ ids, stop }) {
  const navigation = useNavigation();
  useBackButton(stop);
  return (
    <HeaderBar title={ids.length < min ? `Choose ${min} to ${max} designs` : `${ids.length} chosen`} onBack={stop}>
      <Button
        testID="export-chosen"
        kind="quiet"
        title="Export"
        disabled={ids.length < min}
        onPress={() => navigation.navigate('ExportLineup', { ids })}
      />
    </HeaderBar>
  );
}
