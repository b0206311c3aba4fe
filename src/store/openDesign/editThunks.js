import { MESSAGES } from '../../constants/messages';
import { diffDesigns, isEmptyDiff } from '../../design/diff';
import { addStroke, recolor } from '../../design/edits';
import { fitsInKicks } from '../../design/formats/kicks';
import { bytesAddedBy } from '../../design/strokes';
import { timestamp } from '../../utils/dates';
import { changed, checkpointed, previewed, redone, selectDesign, selectShown, undone } from './designSlice';
import { colorRemembered, selectSheet } from './toolsSlice';
import { revealPanels, showSheet } from './viewThunks';

const revealDiff = ({ newPanels }) => revealPanels(newPanels.map(({ panelId }) => panelId));

/**
 * Applies an edit from design/edits.js to the open design, as one undo entry if it changes anything. Edits of one panel
 * that follow each other with the same `run`, such as keystrokes, share an entry.
 */
export const edit =
  (change, run) =>
  (dispatch, getState, { notices }) => {
    const { design, strokeBytes } = getState().openDesign;
    const edited = change(design);
    const diff = diffDesigns(design, edited);
    if (isEmptyDiff(diff)) return void dispatch(previewed(null));
    if (!fitsInKicks(edited.panels, strokeBytes + bytesAddedBy(diff))) {
      dispatch(previewed(null));
      return notices.error(MESSAGES.designFull);
    }
    dispatch(revealDiff(diff));
    dispatch(changed({ ...diff, run }));
  };

/** Shows what an edit would do, without making it. Null ends the preview, and so does any edit. */
export const preview = (change) => (dispatch, getState) => {
  const design = selectDesign(getState());
  const shown = design && change?.(design);
  dispatch(previewed(shown && !isEmptyDiff(diffDesigns(design, shown)) ? shown : null));
};

/**
 * Previews `recolor(changes)` of a version of the design at a cost that doesn't grow with its strokes, which the canvas
 * shows through `strokeChanges`. `changes` must list every colour, most used first.
 */
export const previewRecoloring = (version, changes) =>
  previewed({ ...recolor(changes)({ ...version, strokes: [] }), strokes: version.strokes, strokeChanges: changes });

/** Makes the design what the shoe shows, and closes a sheet that would go on to show something else. */
export const keepWhatIsShown = () => (dispatch, getState) => {
  const { panels, strokes, strokeChanges } = selectShown(getState());
  dispatch(
    edit(() => ({
      panels,
      strokes: strokeChanges ? recolor(strokeChanges)({ panels: [], strokes }).strokes : strokes,
    })),
  );
  const sheet = () => selectSheet(getState());
  while (sheet()?.previews) dispatch(showSheet(sheet().returnTo ?? null));
};

const stepThrough = (stack, step) => () => (dispatch, getState) => {
  dispatch(keepWhatIsShown());
  const [diff] = getState().openDesign[stack];
  if (!diff) return;
  dispatch(revealDiff(diff));
  dispatch(step());
};

/** A preview is the first thing to be undone, and can be redone. */
export const undo = stepThrough('past', undone);
export const redo = stepThrough('future', redone);

export const rememberColor =
  (hex) =>
  (dispatch, getState, { database }) => {
    if (getState().tools.recentColors[0] === hex) return;
    dispatch(colorRemembered(hex));
    // A full disk is reported by the design's own save.
    database.recentColors.add(hex, timestamp()).catch(() => {});
  };

/** Saves a stroke that is still being drawn, in case the app ends before the finger lifts. Null takes it back. */
export const checkpointStroke = (stroke) => (dispatch, getState) => {
  const { design, checkpoint, strokeBytes } = getState().openDesign;
  if (!stroke) return void (checkpoint && dispatch(checkpointed(null)));
  if (design && fitsInKicks(design.panels, strokeBytes + bytesAddedBy({ added: [stroke], removed: [] }))) {
    dispatch(checkpointed(addStroke(stroke)(design)));
  }
};

export const commitStroke = (stroke) => (dispatch) => {
  dispatch(edit(addStroke(stroke)));
  dispatch(rememberColor(stroke.colorHex));
};
