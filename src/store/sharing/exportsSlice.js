import { createSlice } from '@reduxjs/toolkit';

/** What each exported file will cost when it is first delivered, by its URI. */
const slice = createSlice({
  name: 'unpaidExports',
  initialState: {},
  reducers: {
    exportMade(state, { payload: { uri, cost } }) {
      state[uri] = cost;
    },
    exportDelivered(state, { payload: uri }) {
      delete state[uri];
    },
  },
});

export const unpaidExportsReducer = slice.reducer;
export const { exportMade, exportDelivered } = slice.actions;
