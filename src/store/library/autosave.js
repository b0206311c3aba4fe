import { createAction } from '@reduxjs/toolkit';
import { MESSAGES } from '../../constants/messages';
import { createQueue } from '../../utils/async';
import { drafted, saveFailed, saveSucceeded } from './draftsSlice';
import { opened, selectDesign } from '../openDesign/designSlice';

const QUIET_DELAY = 2000;
// Leaves time for the write itself, so that no edit is more than 3 s from the disk.
const LONGEST_DELAY = 2400;
const RETRY_DELAY = 5000;

/** Saves every draft. Dispatching it resolves to whether all were saved. */
export const saveNow = createAction('autosave/saveNow');

/** Runs an async function while no save is under way. Dispatching it settles as the function does. */
export const betweenSaves = createAction('autosave/betweenSaves');

/** Middleware that turns each change to the open design into a draft, and gets drafts to the database. */
export const createAutosave =
  ({ database, notices }) =>
  ({ dispatch, getState }) => {
    const inTurn = createQueue();
    let quietTimer = null;
    let deadlineTimer = null;

    async function saveDraft({ design, stored, hasFailed }) {
      try {
        await database.designs.save(design, stored);
      } catch {
        dispatch(saveFailed(design.id));
        if (!hasFailed) notices.error(MESSAGES.saveFailed);
        return false;
      }
      dispatch(saveSucceeded(design));
      return true;
    }

    function saveAll() {
      clearTimeout(quietTimer);
      clearTimeout(deadlineTimer);
      deadlineTimer = null;
      return inTurn(async () => {
        let allSaved = true;
        for (const draft of Object.values(getState().drafts)) allSaved = (await saveDraft(draft)) && allSaved;
        if (!allSaved) saveAfter(RETRY_DELAY);
        return allSaved;
      });
    }

    function saveAfter(delay) {
      clearTimeout(quietTimer);
      quietTimer = setTimeout(saveAll, delay);
    }

    return (next) => (action) => {
      if (saveNow.match(action)) return saveAll();
      if (betweenSaves.match(action)) return inTurn(action.payload);

      const before = selectDesign(getState());
      const result = next(action);
      const design = selectDesign(getState());
      if (design && design !== before && !opened.match(action)) {
        dispatch(drafted({ design, stored: before }));
        saveAfter(QUIET_DELAY);
        deadlineTimer ??= setTimeout(saveAll, LONGEST_DELAY);
      }
      return result;
    };
  };
