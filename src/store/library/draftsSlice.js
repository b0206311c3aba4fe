import { createAction } from '@reduxjs/toolkit';

/** A new version of a `design`, the one `stored` in the database (or null), and a copy's `trialItemIds`. */
export const drafted = createAction('drafts/drafted');
export const saveSucceeded = createAction('drafts/saveSucceeded');
export const saveFailed = createAction('drafts/saveFailed');
export const designDeleted = createAction('drafts/designDeleted');
export const libraryChanged = createAction('drafts/libraryChanged');

function without(drafts, id) {
  const { [id]: dropped, ...rest } = drafts;
  return rest;
}

/** Designs that the database has yet to catch up with, by id. They outlive the Editor, so a failed save loses nothing. */
export function draftsReducer(drafts = {}, { type, payload }) {
  switch (type) {
    case drafted.type: {
      const { design } = payload;
      return { ...drafts, [design.id]: { ...payload, hasFailed: false, ...drafts[design.id], design } };
    }
    case saveSucceeded.type: {
      const { design } = drafts[payload.id];
      if (design === payload) return without(drafts, design.id);
      return { ...drafts, [design.id]: { design, stored: payload, hasFailed: false } };
    }
    case saveFailed.type:
      return { ...drafts, [payload]: { ...drafts[payload], hasFailed: true } };
    case designDeleted.type:
      return without(drafts, payload);
    default:
      return drafts;
  }
}

export const selectDraftDesigns = (state) => Object.values(state.drafts).map(({ design }) => design);

/** Rises whenever a list of designs may have changed. */
export const libraryVersionReducer = (version = 0, { type }) =>
  [saveSucceeded.type, saveFailed.type, designDeleted.type, libraryChanged.type].includes(type) ? version + 1 : version;

/** 'saved', 'saving' or 'failed' for the open design, or 'previewing' while the shoe shows something else. */
export function selectSaveStatus({ drafts, openDesign }) {
  const draft = drafts[openDesign.design?.id];
  if (draft?.hasFailed) return 'failed';
  if (openDesign.preview || openDesign.checkpoint) return 'previewing';
  return draft ? 'saving' : 'saved';
}
