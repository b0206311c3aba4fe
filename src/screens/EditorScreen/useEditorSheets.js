import { useCallback, useState } from 'react';
import { useStore } from 'react-redux';
import { findPanel } from '../../catalog/silhouettes';
import { styleOf } from '../../design/design';
import { replaceColor, restylePanel } from '../../design/edits';
import { selectDesign } from '../../store/openDesign/designSlice';
import { chooseColor, edit } from '../../store/openDesign/editThunks';
import { panelSelected } from '../../store/openDesign/toolsSlice';

/**
 * Which sheet is open. The mixer has a `job`: the colour it starts from, its button's title, the edit that it
 * previews (`editFor`), the action that applies a colour, and any sheet to go back to.
 */
export function useEditorSheets() {
  const store = useStore();
  const [sheet, setSheet] = useState(null);
  const mix = (job, returnTo = null) =>
    setSheet({ name: 'mixer', returnTo, job: { apply: (hex) => edit(job.editFor(hex)), ...job } });

  return {
    sheet,
    close: useCallback(() => setSheet(null), []),
    finish: () => setSheet(sheet.returnTo ?? null),

    mixActiveColor() {
      const { tool, panelId, colorHex } = store.getState().tools;
      if (tool !== 'fill' || !panelId) return mix({ colorHex, apply: chooseColor });
      const design = selectDesign(store.getState());
      const blank = findPanel(design.silhouetteId, panelId);
      const worn = styleOf(design, panelId).colorHex;
      mix({
        // A panel that already has a colour is most likely being adjusted.
        colorHex: worn === blank.colorHex ? colorHex : worn,
        label: `Apply to ${blank.name}`,
        editFor: (hex) => restylePanel(panelId, { colorHex: hex }),
        apply: chooseColor,
      });
    },

    mixReplacement: (colorHex) => mix({ colorHex, title: 'Replace', editFor: (hex) => replaceColor(colorHex, hex) }),

    mixTint: (panelId, colorHex) =>
      mix({ colorHex, editFor: (hex) => restylePanel(panelId, { patternTintHex: hex }) }, sheet),

    openPicker() {
      const { lastPanelId } = store.getState().tools;
      store.dispatch(panelSelected(lastPanelId ?? selectDesign(store.getState()).panels[0].panelId));
      setSheet({ name: 'picker' });
    },
  };
}
