import { opened, selectDesignToSave } from '../openDesign/designSlice';
import { drafted, saveFailed } from './draftsSlice';
import { saveNow } from './saveThunks';

// The net under the save that each change starts at once.
const QUIET_DELAY = 2000;
const RETRY_DELAY = 5000;

/** Middleware that turns each change to the open design into a draft, and saves it. */
export function autosave({ dispatch, getState }) {
  const save = () => dispatch(saveNow());
  let timer = null;

  function saveAfter(delay) {
    clearTimeout(timer);
    timer = setTimeout(save, delay);
  }

  return (next) => (action) => {
    const before = selectDesignToSave(getState());
    const result = next(action);
    const design = selectDesignToSave(getState());
    if (design && design !== before && !opened.match(action)) {
      dispatch(drafted({ design, stored: before }));
      save();
      saveAfter(QUIET_DELAY);
    } else if (saveFailed.match(action)) {
      saveAfter(RETRY_DELAY);
    } else if (Object.keys(getState().drafts).length === 0) {
      clearTimeout(timer);
    }
    return result;
  };
}
