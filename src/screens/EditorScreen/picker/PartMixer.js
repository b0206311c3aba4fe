import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import { restylePanels, restylePatterns, setFade } from '../../../design/edits';
import { tintOf } from '../../../design/panelStyle';
import { edit, preview } from '../../../store/openDesign/editThunks';
import { replaceAt } from '../../../utils/lists';
import { Mixer } from '../mixer/Mixer';
import { useSelection } from './useSelection';

/** Each gives its `title`, the colour to start from, and the edit that a new one makes. */
const PARTS = {
  tint: ({ panelIds, styles }) => ({
    title: 'Pattern tint',
    initialHex: tintOf(styles.find(({ patternId }) => patternId)),
    editFor: (patternTintHex) => restylePatterns(panelIds, { patternTintHex }),
  }),
  fade: ({ panelIds }, { stops, stop, angle }) => ({
    title: 'Fade colour',
    initialHex: stops[stop],
    editFor: (hex) => setFade(panelIds, replaceAt(stops, stop, hex), angle),
  }),
  lettering: ({ panelIds, styles: [{ lettering }] }) => ({
    title: 'Lettering colour',
    initialHex: lettering.colorHex,
    editFor: (colorHex) => restylePanels(panelIds, { lettering: { ...lettering, colorHex } }),
  }),
};

/** Mixes a colour for one of the picker's tabs. */
export function PartMixer({ sheet, onClose }) {
  const dispatch = useDispatch();
  const selection = useSelection();
  const [{ title, initialHex, editFor }] = useState(() => PARTS[sheet.part](selection, sheet));
  const show = useCallback((hex) => dispatch(preview(editFor(hex))), [dispatch, editFor]);
  return (
    <Mixer
      title={`${title} for ${selection.name}`}
      initialHex={initialHex}
      onChange={show}
      onApply={(hex) => dispatch(edit(editFor(hex)))}
      onClose={onClose}
    />
  );
}
