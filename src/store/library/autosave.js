import { opened, selectDesign } from '../openDesign/designSlice';
import { drafted, saveFailed, saveRequested } from './draftsSlice';
import { saveNow } from './saveThunks';

const QUIET_DELAY = 2000;
// Leaves time for the write itself, so that no edit is more than 3 s from the disk.
const LONGEST_DELAY = 2400;
const RETRY_DELAY = 5000;

/** Middleware that turns each change to the open design into a draft, and decides when drafts are saved. */
export function autosave({ dispatch, getState }) {
  const save = () => dispatch(saveNow());
  let quietTimer = null;
  let deadlineTimer = null;

  function saveAfter(delay) {
    clearTimeout(quietTimer);
    quietTimer = setTimeout(save, delay);
  }

  function stopWaiting() {
    clearTimeout(quietTimer);
    clearTimeout(deadlineTimer);
    deadlineTimer = null;
  }

  return (next) => (action) => {
    if (saveRequested.match(action)) stopWaiting();
    if (saveFailed.match(action)) saveAfter(RETRY_DELAY);

    const before = selectDesign(getState());
    const result = next(action);
    const design = selectDesign(getState());
    if (design && design !== before && !opened.match(action)) {
      dispatch(drafted({ design, stored: before }));
      saveAfter(QUIET_DELAY);
      deadlineTimer ??= setTimeout(save, LONGEST_DELAY);
    }
    return result;
  };
}
