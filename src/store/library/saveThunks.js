import { MESSAGES } from '../../constants/messages';
import { refreshPlan } from '../plan/planThunks';
import { saveFailed, saveSucceeded } from './draftsSlice';
import { reportStorageFailure } from './taskThunks';

const saveDraft =
  ({ design, stored, trialItemIds, hasFailed }, isAsked) =>
  async (dispatch, _getState, { database }) => {
    try {
      await database.designs.save(design, stored, trialItemIds);
    } catch (error) {
      dispatch(saveFailed(design.id));
      if (isAsked || !hasFailed) dispatch(reportStorageFailure(error, MESSAGES.saveFailed));
      return false;
    }
    if (trialItemIds?.length > 0) await dispatch(refreshPlan()).catch(console.error);
    dispatch(saveSucceeded(design));
    return true;
  };

/** Saves every draft, and resolves to whether all were saved. Unless it `isAsked` for, only a first failure is told. */
export const saveNow =
  ({ isAsked } = {}) =>
  (dispatch, getState, { inLibraryTurn }) =>
    inLibraryTurn(async () => {
      let allSaved = true;
      for (const draft of Object.values(getState().drafts)) {
        allSaved = (await dispatch(saveDraft(draft, isAsked))) && allSaved;
      }
      return allSaved;
    });

/** The Save button. */
export const saveAndReport =
  () =>
  async (dispatch, _getState, { notices }) => {
    if (await dispatch(saveNow({ isAsked: true }))) notices.success('Saved to your gallery');
  };
