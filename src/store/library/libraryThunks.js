import { findSilhouette } from '../../catalog/silhouettes';
import { MESSAGES } from '../../constants/messages';
import { createDesign } from '../../design/design';
import { copyName, distinctName, searchKey } from '../../design/names';
import { itemsOnTrial } from '../../design/plan';
import { timestamp } from '../../utils/dates';
import { closed, opened, selectDesign } from '../openDesign/designSlice';
import { designDeleted, drafted, selectDraftDesigns } from './draftsSlice';
import { saveNow } from './saveThunks';
import { damageFound } from './taskSlice';
import { reportStorageFailure } from './taskThunks';

const takenNames =
  () =>
  async (_dispatch, getState, { database }) => {
    // A name that repeats is better than no new design.
    const stored = await database.designs.names().catch(() => []);
    return new Set([...stored, ...selectDraftDesigns(getState()).map(({ name }) => name)]);
  };

const keep = (design, origin) => (dispatch) => {
  dispatch(drafted({ design, stored: null, ...origin }));
  return dispatch(saveNow());
};

/** The newest version of a design, saved or not. Null, after a notice, if it can't be read. */
export const loadDesign =
  (id) =>
  async (dispatch, getState, { database, notices }) => {
    const draft = getState().drafts[id];
    if (draft) return draft.design;
    const { design, isWhole, error } = await database.designs.inspect(id).catch((error) => ({ design: null, error }));
    if (!design) dispatch(reportStorageFailure(error, MESSAGES.openFailed));
    else if (!isWhole) notices.info('Part of this design couldn’t be read, and is left out');
    return design;
  };

/** Like `startDesign`, it does nothing and resolves to null once `signal` has aborted. */
export const openDesign = (id, signal) => async (dispatch) => {
  const design = await dispatch(loadDesign(id));
  if (!design || signal?.aborted) return null;
  dispatch(opened(design));
  return design;
};

/**
 * Makes a new design from `{ silhouetteId, name?, panels?, strokes?, createdAt? }` and opens it.
 * Without a `name`, it gets a distinct one from `baseName` or the shoe's.
 */
export const startDesign =
  ({ name, baseName, ...fields }, signal) =>
  async (dispatch) => {
    const base = baseName ?? findSilhouette(fields.silhouetteId).name;
    const design = createDesign({ ...fields, name: name || distinctName(base, await dispatch(takenNames())) });
    if (signal?.aborted) return null;
    dispatch(keep(design));
    dispatch(opened(design));
    return design;
  };

export const closeDesign = () => (dispatch) => {
  dispatch(closed());
  return dispatch(saveNow());
};

export const duplicateDesign = (id) => async (dispatch, getState) => {
  const original = await dispatch(loadDesign(id));
  if (!original) return null;
  const { silhouetteId, panels, strokes } = original;
  const copy = createDesign({
    silhouetteId,
    panels,
    strokes,
    name: copyName(original.name, await dispatch(takenNames())),
  });
  const { drafts, plan } = getState();
  await dispatch(keep(copy, { trialItemIds: [...itemsOnTrial(plan, original), ...(drafts[id]?.trialItemIds ?? [])] }));
  return copy;
};

export const duplicateInGallery =
  (id) =>
  async (dispatch, getState, { notices }) => {
    const copy = await dispatch(duplicateDesign(id));
    if (copy && !getState().drafts[copy.id]) notices.success(`Made “${copy.name}”`);
    return copy;
  };

/** Leaves the open design as it stands, and goes on in a copy, to which it resolves. */
export const continueInCopy =
  () =>
  async (dispatch, getState, { notices }) => {
    const original = selectDesign(getState());
    const copy = await dispatch(duplicateDesign(original.id));
    if (!copy || selectDesign(getState())?.id !== original.id) return null;
    dispatch(opened(copy));
    if (!getState().drafts[copy.id]) notices.success(`Now editing “${copy.name}”`);
    return copy;
  };

/** For a design that isn't open. */
export const renameDesign = (id, name) => async (dispatch) => {
  const design = await dispatch(loadDesign(id));
  if (design && design.name !== name)
    await dispatch(keep({ ...design, name, updatedAt: timestamp() }, { stored: design }));
};

export const deleteDesign =
  (id) =>
  (dispatch, _getState, { database, thumbnails, inLibraryTurn }) =>
    inLibraryTurn(async () => {
      const thumbnailPath = await database.designs.remove(id);
      dispatch(designDeleted(id));
      await thumbnails.remove(thumbnailPath);
      // There may be room now for what couldn't be saved.
      dispatch(saveNow());
    }).catch((error) => dispatch(reportStorageFailure(error, "Couldn't delete this design. Try again.")));

/** Summaries for a list. Designs that couldn't be saved come first, whole, as `unsaved`. */
export const listDesigns =
  (query) =>
  async (dispatch, getState, { database, inLibraryTurn }) => {
    const rows = await inLibraryTurn(() => database.designs.list(query)).catch((error) => {
      if (error.problem === 'damaged') dispatch(damageFound());
      throw error;
    });
    const wanted = searchKey(query.search ?? '');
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
