import { useCallback, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { findPanel } from '../../../catalog/silhouettes';
import { styleOf } from '../../../design/design';
import { restylePanels } from '../../../design/edits';
import { paletteOf, wearPalette } from '../../../design/palette/edits';
import { isNeutral } from '../../../design/palette/layout';
import { nameOfSelection } from '../../../design/selection';
import { selectDesign } from '../../../store/openDesign/designSlice';
import { edit, preview } from '../../../store/openDesign/editThunks';
import { selectOutlined, selectTool } from '../../../store/openDesign/toolsSlice';
import { chooseColor } from '../../../store/openDesign/toolThunks';
import { Mixer } from './Mixer';

/** A panel that already has a colour is most likely being adjusted. */
function wornColor(design, panelId) {
  const { colorHex } = styleOf(design, panelId);
  return colorHex === findPanel(design.silhouetteId, panelId).colorHex ? null : colorHex;
}

/** Mixes the active colour, and shows it on whatever Select has outlined. */
export function PaintMixer({ onClose }) {
  const dispatch = useDispatch();
  const design = useSelector(selectDesign);
  const tool = useSelector(selectTool);
  const outlined = useSelector(selectOutlined);
  const active = useSelector((state) => state.tools.colorHex);
  const panelIds = useMemo(() => (tool.id === 'select' ? outlined : []), [tool, outlined]);
  const show = useCallback(
    (colorHex) => dispatch(preview(restylePanels(panelIds, { colorHex }))),
    [dispatch, panelIds],
  );

  function wear(daily) {
    dispatch(
      edit(wearPalette(daily.palette, { locked: paletteOf(design).filter(isNeutral), turn: daily.firstLayout })),
    );
    onClose();
  }

  return (
    <Mixer
      title={`Colour for ${nameOfSelection(design.silhouetteId, panelIds) ?? (tool.widths ? tool.title : 'Fill')}`}
      initialHex={(panelIds.length > 0 && wornColor(design, panelIds.at(-1))) || active}
      onChange={show}
      onApply={(hex) => dispatch(chooseColor(hex))}
      onWearDaily={wear}
      onClose={onClose}
    />
  );
}
