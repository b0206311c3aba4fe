import { createSlice } from '@reduxjs/toolkit';

/**
 * What the dialog over the whole app shows, or null: long work as `{ title, progress, canStop, isStopped }`, its outcome
 * as `{ title, lines }`, or `{ offersRescue }`.
 */
const slice = createSlice({
  name: 'libraryTask',
  initialState: null,
  reducers: {
    taskStarted: (_task, { payload }) => ({ ...payload, progress: { done: 0, total: 0 } }),
    taskAdvanced: (task, { payload }) => ({ ...task, progress: payload }),
    taskStopped: (task) => ({ ...task, isStopped: true }),
    taskEnded: (_task, { payload = null }) => payload,
    damageFound: (task) => task ?? { offersRescue: true },
  },
});

export const libraryTaskReducer = slice.reducer;
export const { taskStarted, taskAdvanced, taskStopped, taskEnded, damageFound } = slice.actions;

export const selectLibraryTask = (state) => state.libraryTask;
