import { MESSAGES } from '../../constants/messages';
import { saveFailed, saveSucceeded } from './draftsSlice';

const saveDraft =
  ({ design, stored, hasFailed }) =>
  async (dispatch, _getState, { database, notices }) => {
    try {
      await database.designs.save(design, stored);
    } catch {
      dispatch(saveFailed(design.id));
      if (!hasFailed) notices.error(MESSAGES.saveFailed);
      return false;
    }
    dispatch(saveSucceeded(design));
    return true;
  };

/** Saves every draft, and resolves to whether all were saved. */
export const saveNow =
  () =>
  (dispatch, getState, { inLibraryTurn }) =>
    inLibraryTurn(async () => {
      let allSaved = true;
      for (const draft of Object.values(getState().drafts)) allSaved = (await dispatch(saveDraft(draft))) && allSaved;
      return allSaved;
    });

/** The Save button, which answers every time. Autosave speaks only of its first failure. */
export const saveAndReport =
  () =>
  async (dispatch, _getState, { notices }) => {
    if (await dispatch(saveNow())) notices.success('Saved to your gallery');
    else notices.error(MESSAGES.saveFailed);
  };
