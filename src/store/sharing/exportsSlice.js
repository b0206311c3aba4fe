import { createSlice } from '@reduxjs/toolkit';

/** `unpaid` is what each file will cost when it is first delivered, by its URI. `lastCounted` can be sent again. */
const slice = createSlice({
  name: 'exports',
  initialState: { unpaid: {}, lastCounted: null },
  reducers: {
    exportMade(state, { payload: { uri, cost } }) {
      state.unpaid[uri] = cost;
    },
    exportCounted(state, { payload: file }) {
      delete state.unpaid[file.uri];
      state.lastCounted = file;
    },
  },
});

export const exportsReducer = slice.reducer;
export const { exportMade, exportCounted } = slice.actions;
