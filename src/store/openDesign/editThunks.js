import { STROKE_BUDGET_BYTES } from '../../constants/limits';
import { MESSAGES } from '../../constants/messages';
import { dailyPanels } from '../../design/daily';
import { diffDesigns, isEmptyDiff } from '../../design/diff';
import { addStroke, restylePanel, restylePanels } from '../../design/edits';
import { strokeBytes } from '../../design/strokes';
import { timestamp } from '../../utils/dates';
import { changed, previewed, selectDesign } from './designSlice';
import { colorChosen, colorRemembered, panelFilled, panelSelected, toolChosen } from './toolsSlice';

/** Applies an edit from design/edits.js to the open design, as one undo entry if it changes anything. */
export const edit = (change) => (dispatch, getState) => {
  const design = selectDesign(getState());
  const diff = diffDesigns(design, change(design));
  if (!isEmptyDiff(diff)) dispatch(changed(diff));
};

/** Shows what an edit would do, without making it. Null ends the preview, and so does any change to the design. */
export const preview = (change) => (dispatch, getState) =>
  dispatch(previewed(change && change(selectDesign(getState()))));

export const rememberColor =
  (hex) =>
  (dispatch, getState, { database }) => {
    if (getState().tools.recentColors[0] === hex) return;
    dispatch(colorRemembered(hex));
    // A full disk is reported by the design's own save.
    database.recentColors.add(hex, timestamp()).catch(() => {});
  };

const fillPanel =
  (panelId) =>
  (dispatch, getState, { haptics }) => {
    const { colorHex } = getState().tools;
    dispatch(edit(restylePanel(panelId, { colorHex })));
    dispatch(panelFilled(panelId));
    dispatch(rememberColor(colorHex));
    haptics.tick();
  };

/** Makes `hex` the active colour. With the fill tool, the selected panel takes it too. */
export const chooseColor = (hex) => (dispatch, getState) => {
  const { tool, panelId } = getState().tools;
  dispatch(colorChosen(hex));
  if (tool === 'fill' && panelId) dispatch(fillPanel(panelId));
};

/** A tap with the fill tool, on a panel or (null) beside the shoe. */
export const tapWithBucket = (tapped) => (dispatch, getState) => {
  const { panelId, isBucketLoaded } = getState().tools;
  const fills = tapped && (panelId ? tapped === panelId : isBucketLoaded);
  dispatch(fills ? fillPanel(tapped) : panelSelected(tapped));
};

/** Takes a colour with the eyedropper and returns to the former tool, ready to put it somewhere else. */
export const takeColor =
  (hex) =>
  (dispatch, getState, { haptics }) => {
    const tool = getState().tools.toolBeforeEyedropper;
    if (tool === 'fill') dispatch(panelSelected(null));
    dispatch(colorChosen(hex));
    dispatch(toolChosen(tool));
    haptics.tick();
  };

export const commitStroke =
  (stroke) =>
  (dispatch, getState, { notices }) => {
    if (getState().openDesign.strokeBytes + strokeBytes([stroke]) > STROKE_BUDGET_BYTES) {
      notices.error(MESSAGES.designFull);
      return;
    }
    dispatch(edit(addStroke(stroke)));
    dispatch(rememberColor(stroke.colorHex));
  };

/** Colours only: the shoe keeps its materials, patterns and brushwork. */
export const wearDailyPalette = (daily) => (dispatch, getState) => {
  const panels = dailyPanels(daily, { silhouetteId: selectDesign(getState()).silhouetteId });
  dispatch(edit(restylePanels(panels.map(({ panelId, colorHex }) => ({ panelId, colorHex })))));
};
