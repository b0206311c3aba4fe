import { createSlice } from '@reduxjs/toolkit';
import { STAPLES } from '../../catalog/swatches';
import { findTool, PENS, TOOLS } from '../../catalog/tools';
import { RECENT_COLORS } from '../../constants/limits';
import { opened } from './designSlice';

const forNewDesign = {
  tool: TOOLS[0].id,
  toolBeforeEyedropper: TOOLS[0].id,
  panelId: null,
  lastPanelId: null,
  // With no panel selected, a loaded bucket fills whatever is tapped.
  isBucketLoaded: false,
};

const slice = createSlice({
  name: 'tools',
  initialState: {
    ...forNewDesign,
    colorHex: STAPLES[0].hex,
    widths: Object.fromEntries(PENS.map(({ id, widths }) => [id, widths.initial])),
    recentColors: [],
  },
  reducers: {
    toolChosen(state, { payload: tool }) {
      if (state.tool !== 'eyedropper') state.toolBeforeEyedropper = state.tool;
      state.tool = tool;
      if (tool === 'fill') state.isBucketLoaded = true;
    },
    panelSelected(state, { payload: panelId }) {
      state.panelId = panelId;
      state.lastPanelId = panelId ?? state.lastPanelId;
      state.isBucketLoaded = false;
    },
    panelFilled(state, { payload: panelId }) {
      state.lastPanelId = panelId;
    },
    colorChosen(state, { payload: colorHex }) {
      state.colorHex = colorHex;
      state.isBucketLoaded = true;
    },
    colorRemembered(state, { payload: hex }) {
      state.recentColors = [hex, ...state.recentColors.filter((other) => other !== hex)].slice(0, RECENT_COLORS);
    },
    recentColorsLoaded(state, { payload }) {
      state.recentColors = payload;
    },
    widthChosen(state, { payload: width }) {
      state.widths[state.tool] = width;
    },
  },
  extraReducers: (builder) => builder.addCase(opened, (state) => ({ ...state, ...forNewDesign })),
});

export const toolsReducer = slice.reducer;
export const { toolChosen, panelSelected, panelFilled, colorChosen, colorRemembered, recentColorsLoaded, widthChosen } =
  slice.actions;

export const selectTool = (state) => findTool(state.tools.tool);
