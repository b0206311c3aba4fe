import { useSelector } from 'react-redux';
import { styleOf } from '../../../design/design';
import { nameOfSelection } from '../../../design/selection';
import { selectDesign } from '../../../store/openDesign/designSlice';
import { selectOutlined } from '../../../store/openDesign/toolsSlice';

/** The panels that the picker acts on. There is always at least one. */
export function useSelection() {
  const design = useSelector(selectDesign);
  const panelIds = useSelector(selectOutlined);
  return {
    design,
    panelIds,
    name: nameOfSelection(design.silhouetteId, panelIds),
    styles: panelIds.map((panelId) => styleOf(design, panelId)),
  };
}
