import { createAction } from '@reduxjs/toolkit';
import { HISTORY_LENGTH } from '../../constants/limits';
import { applyDiff, changedPanels, reverseDiff } from '../../design/diff';
import { bytesAddedBy, strokeBytes } from '../../design/strokes';
import { timestamp } from '../../utils/dates';

const stamped = (payload) => ({ payload, meta: { at: timestamp() } });

export const opened = createAction('openDesign/opened');
export const closed = createAction('openDesign/closed');
export const changed = createAction('openDesign/changed', stamped);
export const undone = createAction('openDesign/undone', () => stamped());
export const redone = createAction('openDesign/redone', () => stamped());
export const renamed = createAction('openDesign/renamed', stamped);

/** `{ panels, strokes }` to show in place of the design's while a finger or a sheet is deciding, or null. */
export const previewed = createAction('openDesign/previewed');

/** The design with a stroke that is still being drawn, to save in its place, or null. It is no part of the history. */
export const checkpointed = createAction('openDesign/checkpointed', stamped);

const initialState = { design: null, preview: null, checkpoint: null, past: [], future: [], strokeBytes: 0 };

const step = (state, diff, { at }, history) => ({
  design: { ...applyDiff(state.design, diff), updatedAt: at },
  preview: null,
  checkpoint: null,
  strokeBytes: state.strokeBytes + bytesAddedBy(diff),
  ...history,
});

function withEntry([last, ...older], diff) {
  if (!last) return [diff];
  if (!diff.run || diff.run !== last.run) return [diff, last, ...older].slice(0, HISTORY_LENGTH);
  return changedPanels(last.oldPanels, diff.newPanels).length > 0
    ? [{ ...diff, oldPanels: last.oldPanels }, ...older]
    : older;
}

/** The open design and its history of diffs. Written without Immer, which would walk every stroke on every edit. */
export function designReducer(state = initialState, { type, payload, meta }) {
  const { design, past, future } = state;
  switch (type) {
    case opened.type:
      return { ...initialState, design: payload, strokeBytes: strokeBytes(payload.strokes) };
    case closed.type:
      return initialState;
    case changed.type:
      return step(state, payload, meta, { past: withEntry(past, payload), future: [] });
    case undone.type:
      if (past.length === 0) return state;
      return step(state, reverseDiff(past[0]), meta, { past: past.slice(1), future: [past[0], ...future] });
    case redone.type:
      if (future.length === 0) return state;
      return step(state, future[0], meta, { past: [future[0], ...past], future: future.slice(1) });
    case previewed.type:
      return payload === state.preview ? state : { ...state, preview: payload };
    case checkpointed.type:
      return { ...state, checkpoint: payload && { ...payload, updatedAt: meta.at } };
    case renamed.type:
      if (payload === design.name) return state;
      return { ...state, checkpoint: null, design: { ...design, name: payload, updatedAt: meta.at } };
    default:
      return state;
  }
}

export const selectDesign = (state) => state.openDesign.design;

export const selectDesignToSave = ({ openDesign }) => openDesign.checkpoint ?? openDesign.design;

/** The `{ panels, strokes }` that the canvas shows. */
export const selectShown = ({ openDesign }) => openDesign.preview ?? openDesign.design;
