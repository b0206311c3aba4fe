import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Chip } from '../../../components/controls/Chip';
import { Strip } from '../../../components/controls/layout';
import { space } from '../../../constants/theme';
import { styleOf } from '../../../design/design';
import { groupsOf, isSameSelection, panelsColored } from '../../../design/selection';
import { selectDesign } from '../../../store/openDesign/designSlice';
import { selectOutlined } from '../../../store/openDesign/toolsSlice';
import { choosePanels } from '../../../store/openDesign/toolThunks';

export function GroupChips() {
  const dispatch = useDispatch();
  const design = useSelector(selectDesign);
  const outlined = useSelector(selectOutlined);
  const last = useSelector((state) => state.tools.lastPanelIds.at(-1));
  const sameColor = {
    id: 'same',
    name: 'Same colour',
    panelIds: last ? panelsColored(design, styleOf(design, last).colorHex) : [],
  };

  return (
    <Strip contentStyle={styles.chips}>
      {[...groupsOf(design.silhouetteId), sameColor].map(({ id, name, panelIds }) => (
        <Chip
          key={id}
          testID={`group-${id}`}
          repeats
          title={name}
          disabled={panelIds.length === 0}
          selected={outlined.length > 1 && isSameSelection(panelIds, outlined)}
          onPress={() => dispatch(choosePanels(panelIds))}
        />
      ))}
    </Strip>
  );
}

const styles = StyleSheet.create({ chips: { gap: 6, paddingHorizontal: space.md } });
