import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { restylePatterns } from '../../../design/edits';
import { tintOf } from '../../../design/panelStyle';
import { edit, preview } from '../../../store/openDesign/editThunks';
import { Mixer } from '../mixer/Mixer';
import { useSelection } from './useSelection';

export function TintMixer({ onClose }) {
  const dispatch = useDispatch();
  const { name, panelIds, styles } = useSelection();
  const show = useCallback(
    (patternTintHex) => dispatch(preview(restylePatterns(panelIds, { patternTintHex }))),
    [dispatch, panelIds],
  );
  return (
    <Mixer
      title={`Pattern tint for ${name}`}
      initialHex={tintOf(styles.find(({ patternId }) => patternId))}
      onChange={show}
      onApply={(patternTintHex) => dispatch(edit(restylePatterns(panelIds, { patternTintHex })))}
      onClose={onClose}
    />
  );
}
