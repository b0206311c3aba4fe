// Keeps whatever is being changed where the user can see it.
import { findView } from '../../catalog/views';
import { decide } from '../../design/plan';
import { selectPlan } from '../plan/planSlice';
import { previewed, selectDesign } from './designSlice';
import { panelsOutlined, selectSheet, selectView, sheetShown, viewChosen } from './toolsSlice';

export const selectIsViewLocked = (state) => !decide(selectPlan(state), { view: selectView(state) }).allowed;

/** Returns to the side view, unless this one shows one of the panels. */
export const revealPanels = (panelIds) => (dispatch, getState) => {
  const view = selectView(getState());
  if (view === 'side') return;
  const { panels } = findView(selectDesign(getState()).silhouetteId, view);
  if (selectIsViewLocked(getState()) || !panels.some(({ panelId }) => panelIds.includes(panelId)))
    dispatch(viewChosen('side'));
};

/** Null closes the sheet. One that goes takes its preview with it. */
export const showSheet = (sheet) => (dispatch, getState) => {
  if (sheet?.name !== selectSheet(getState())?.name) dispatch(previewed(null));
  dispatch(sheetShown(sheet));
};

export const chooseView = (view) => (dispatch, getState) => {
  dispatch(viewChosen(view));
  if (!selectIsViewLocked(getState())) return;
  dispatch(showSheet(null));
  dispatch(panelsOutlined([]));
};
