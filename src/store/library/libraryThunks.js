import { findSilhouette } from '../../catalog/silhouettes';
import { MESSAGES } from '../../constants/messages';
import { createDesign } from '../../design/design';
import { copyName, distinctName, searchKey } from '../../design/names';
import { timestamp } from '../../utils/dates';
import { closed, opened, selectDesign } from '../openDesign/designSlice';
import { designDeleted, drafted } from './draftsSlice';
import { saveNow } from './saveThunks';

const draftDesigns = (state) => Object.values(state.drafts).map(({ design }) => design);

const takenNames =
  () =>
  async (_dispatch, getState, { database }) => {
    // A name that repeats is better than no new design.
    const stored = await database.designs.names().catch(() => []);
    return new Set([...stored, ...draftDesigns(getState()).map(({ name }) => name)]);
  };

const keep =
  (design, stored = null) =>
  (dispatch) => {
    dispatch(drafted({ design, stored }));
    return dispatch(saveNow());
  };

/** The newest version of a design, saved or not. Null, after a notice, if it can't be read. */
export const loadDesign =
  (id) =>
  async (_dispatch, getState, { database, notices }) => {
    const design = getState().drafts[id]?.design ?? (await database.designs.load(id).catch(console.error));
    if (!design) notices.error(MESSAGES.openFailed);
    return design ?? null;
  };

export const openDesign = (id) => async (dispatch) => {
  const design = await dispatch(loadDesign(id));
  if (design) dispatch(opened(design));
  return design;
};

/**
 * Makes a new design from `{ silhouetteId, name?, panels?, strokes?, createdAt? }` and opens it.
 * Without a `name`, it gets a distinct one from `baseName` or the shoe's.
 */
export const startDesign =
  ({ name, baseName, ...fields }) =>
  async (dispatch) => {
    const base = baseName ?? findSilhouette(fields.silhouetteId).name;
    const design = createDesign({ ...fields, name: name || distinctName(base, await dispatch(takenNames())) });
    dispatch(keep(design));
    dispatch(opened(design));
    return design;
  };

export const closeDesign = () => (dispatch) => {
  dispatch(closed());
  return dispatch(saveNow());
};

export const duplicateDesign = (id) => async (dispatch) => {
  const original = await dispatch(loadDesign(id));
  if (!original) return null;
  const { silhouetteId, panels, strokes } = original;
  const copy = createDesign({
    silhouetteId,
    panels,
    strokes,
    name: copyName(original.name, await dispatch(takenNames())),
  });
  await dispatch(keep(copy));
  return copy;
};

/** Leaves the open design as it stands, and goes on in a copy. */
export const continueInCopy =
  () =>
  async (dispatch, getState, { notices }) => {
    const copy = await dispatch(duplicateDesign(selectDesign(getState()).id));
    if (!copy || !selectDesign(getState())) return;
    dispatch(opened(copy));
    if (!getState().drafts[copy.id]) notices.success(`Now editing “${copy.name}”`);
  };

/** For a design that isn't open. */
export const renameDesign = (id, name) => async (dispatch) => {
  const design = await dispatch(loadDesign(id));
  if (design && design.name !== name) await dispatch(keep({ ...design, name, updatedAt: timestamp() }, design));
};

export const deleteDesign =
  (id) =>
  (dispatch, _getState, { database, thumbnails, notices, inLibraryTurn }) =>
    inLibraryTurn(async () => {
      const thumbnailPath = await database.designs.remove(id);
      dispatch(designDeleted(id));
      await thumbnails.remove(thumbnailPath);
    }).catch(() => notices.error("Couldn't delete this design. Try again."));

/** Summaries for a list. Designs that couldn't be saved come first, whole, as `unsaved`. */
export const listDesigns =
  (query) =>
  async (dispatch, getState, { database, inLibraryTurn }) => {
    const rows = await inLibraryTurn(() => database.designs.list(query));
    const wanted = searchKey(query.search?.trim() ?? '');
    const failed = Object.values(getState().drafts).filter(({ hasFailed }) => hasFailed);
    const unsaved = failed
      .filter(({ design }) => searchKey(design.name).includes(wanted))
      .map(({ design }) => ({ id: design.id, name: design.name, updatedAt: design.updatedAt, unsaved: design }));
    const saved = rows.filter((row) => !failed.some(({ design }) => design.id === row.id));
    return [...unsaved, ...saved].slice(0, query.limit);
  };

export const findThumbnail =
  (summary, signal) =>
  (_dispatch, _getState, { thumbnails }) =>
    thumbnails.uriFor(summary, signal);
