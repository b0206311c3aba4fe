// What a tap on a panel or a colour means with each tool.
import { LETTERED_PANELS } from '../../catalog/lettering';
import { restylePanels } from '../../design/edits';
import { selectDesign } from './designSlice';
import { edit, rememberColor } from './editThunks';
import { colorChosen, panelsFilled, panelsOutlined, panelsSought, selectTool, toolChosen } from './toolsSlice';
import { revealPanels, showSheet } from './viewThunks';

export const explain =
  (message) =>
  (_dispatch, _getState, { notices }) =>
    notices.info(message);

export const outlineOnly = (panelId) => panelsOutlined(panelId ? [panelId] : []);

export const fillPanels =
  (panelIds) =>
  (dispatch, getState, { haptics }) => {
    const { colorHex } = getState().tools;
    dispatch(edit(restylePanels(panelIds, { colorHex })));
    dispatch(panelsFilled(panelIds));
    dispatch(rememberColor(colorHex));
    haptics.tick();
  };

const putDownEyedropper = () => (dispatch, getState) => {
  const { tool, toolBeforeEyedropper } = getState().tools;
  if (tool === 'eyedropper') dispatch(toolChosen(toolBeforeEyedropper));
};

/** Makes `hex` the active colour. With Select it fills what is outlined, or moves on to Fill if nothing is. */
export const chooseColor = (hex) => (dispatch, getState) => {
  dispatch(putDownEyedropper());
  dispatch(colorChosen(hex));
  const { tool, outlined } = getState().tools;
  if (tool === 'select') dispatch(outlined.length > 0 ? fillPanels(outlined) : toolChosen('fill'));
};

/** Takes a colour with the eyedropper, ready to put it somewhere else. It never changes the shoe. */
export const takeColor =
  (hex) =>
  (dispatch, getState, { haptics }) => {
    if (getState().tools.toolBeforeEyedropper === 'select') dispatch(panelsOutlined([]));
    dispatch(chooseColor(hex));
    haptics.tick();
  };

const seekPanels = (panelIds) => (dispatch) => {
  dispatch(revealPanels(panelIds));
  dispatch(panelsSought(panelIds));
};

/** A tap on the chip of a panel or a group. */
export const choosePanels = (panelIds) => (dispatch, getState) => {
  dispatch(putDownEyedropper());
  dispatch(seekPanels(panelIds));
  const { tool, sheet } = getState().tools;
  dispatch(tool === 'fill' && !sheet ? fillPanels(panelIds) : panelsOutlined(panelIds));
};

/** A long press adds a panel to those outlined, or takes it out. With a tool that takes one panel, it is a tap. */
export const togglePanel =
  (panelId) =>
  (dispatch, getState, { haptics }) => {
    const { outlined, sheet } = getState().tools;
    if (!sheet && selectTool(getState()).mostOutlined <= 1) return dispatch(choosePanels([panelId]));
    dispatch(revealPanels([...outlined, panelId]));
    const others = outlined.filter((id) => id !== panelId);
    // The picker needs a panel to act on.
    const isKept = others.length === outlined.length || (sheet && others.length === 0);
    dispatch(panelsOutlined(isKept ? [...others, panelId] : others));
    haptics.tick();
  };

/** Lettering goes on one of a few panels, so its tab outlines one of those. */
export const showPickerTab = (tab) => (dispatch, getState) => {
  dispatch(showSheet({ name: 'picker', tab }));
  if (tab !== 'lettering') return;
  dispatch(choosePanels([LETTERED_PANELS.find((id) => getState().tools.outlined.includes(id)) ?? LETTERED_PANELS[0]]));
};

/** It acts on what is outlined, or else on the panels last outlined or filled. */
export const openPicker = () => (dispatch, getState) => {
  const { lastPanelIds } = getState().tools;
  const panelIds = lastPanelIds.length > 0 ? lastPanelIds : [selectDesign(getState()).panels[0].panelId];
  dispatch(putDownEyedropper());
  dispatch(panelsOutlined(panelIds));
  dispatch(seekPanels(panelIds));
  dispatch(showPickerTab('material'));
};

export const openMixer = () => (dispatch, getState) => {
  dispatch(putDownEyedropper());
  const { outlined } = getState().tools;
  if (outlined.length > 0) dispatch(revealPanels(outlined));
  dispatch(showSheet({ name: 'mixer', previews: true }));
};

export const openPalette = () => (dispatch, getState) => {
  dispatch(putDownEyedropper());
  dispatch(revealPanels(selectDesign(getState()).panels.map(({ panelId }) => panelId)));
  dispatch(panelsOutlined([]));
  dispatch(showSheet({ name: 'palette', previews: true }));
};
