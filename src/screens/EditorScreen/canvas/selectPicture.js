import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { completePanels } from '../../../design/design';
import { selectDesign, selectShown } from '../../../store/openDesign/designSlice';
import { selectOutlined, selectView } from '../../../store/openDesign/toolsSlice';
import { selectIsViewLocked } from '../../../store/openDesign/viewThunks';

const NO_STROKES = [];

/** What the scene is to show, or null once the design has closed. A locked view has only the blank shoe. */
export const selectPicture = createSelector(
  [selectDesign, selectShown, selectView, selectIsViewLocked, selectOutlined],
  (design, shown, view, isLocked, outlined) =>
    design && {
      panels: isLocked ? completePanels(design.silhouetteId) : shown.panels,
      strokes: view === 'side' ? shown.strokes : NO_STROKES,
      strokeChanges: shown.strokeChanges,
      isPreview: shown !== design,
      outlined,
    },
  { memoize: lruMemoize },
);
