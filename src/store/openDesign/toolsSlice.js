import { createSlice } from '@reduxjs/toolkit';
import { FIRST_COLOR } from '../../catalog/swatches';
import { findTool, PENS, TOOLS } from '../../catalog/tools';
import { RECENT_COLORS } from '../../constants/limits';
import { opened } from './designSlice';

const forNewDesign = {
  tool: TOOLS[0].id,
  toolBeforeEyedropper: TOOLS[0].id,
  view: 'side',
  // Its `name`, whether it `previews` until it is applied, and any sheet that it will `returnTo`.
  sheet: null,
  outlined: [],
  // Those last outlined or filled.
  lastPanelIds: [],
  // Those last asked for by name, which the camera brings into view.
  sought: [],
};

function fitOutlineToTool(state) {
  if (state.outlined.length > findTool(state.tool).mostOutlined) state.outlined = [];
}

const slice = createSlice({
  name: 'tools',
  initialState: {
    ...forNewDesign,
    colorHex: FIRST_COLOR,
    widths: Object.fromEntries(PENS.map(({ id, widths }) => [id, widths.initial])),
    recentColors: [],
  },
  reducers: {
    toolChosen(state, { payload: tool }) {
      if (state.tool !== 'eyedropper') state.toolBeforeEyedropper = state.tool;
      state.tool = tool;
      fitOutlineToTool(state);
    },
    panelsOutlined(state, { payload: panelIds }) {
      state.outlined = panelIds;
      if (panelIds.length > 0) state.lastPanelIds = panelIds;
    },
    panelsFilled(state, { payload: panelIds }) {
      state.lastPanelIds = panelIds;
    },
    panelsSought(state, { payload: panelIds }) {
      state.sought = [...panelIds];
    },
    viewChosen(state, { payload: view }) {
      state.view = view;
    },
    sheetShown(state, { payload: sheet }) {
      state.sheet = sheet;
      if (!sheet) fitOutlineToTool(state);
    },
    colorChosen(state, { payload: colorHex }) {
      state.colorHex = colorHex;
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
export const {
  toolChosen,
  panelsOutlined,
  panelsFilled,
  panelsSought,
  viewChosen,
  sheetShown,
  colorChosen,
  colorRemembered,
  recentColorsLoaded,
  widthChosen,
} = slice.actions;

export const selectTool = (state) => findTool(state.tools.tool);
export const selectView = (state) => state.tools.view;
export const selectSheet = (state) => state.tools.sheet;
export const selectOutlined = (state) => state.tools.outlined;
