import { MESSAGES } from '../../constants/messages';
import { counted } from '../../utils/text';
import { selectDesignToSave } from '../openDesign/designSlice';
import { libraryChanged, saveSucceeded, selectDraftDesigns } from './draftsSlice';
import { runTask } from './taskThunks';

export const rescueReport = ({ count, isWhole }) => ({
  title: `${counted(count, 'design')} rescued`,
  lines: [
    isWhole ? 'No design was harmed.' : 'Some work couldn’t be read. If you have a backup, import it.',
    'The damaged file has been set aside, not deleted.',
  ],
});

/** For damage that shows while the app is running. What is only in memory is kept too. */
export const rescueLibrary =
  () =>
  (dispatch, getState, { database, inLibraryTurn }) => {
    async function rescue() {
      const drafts = selectDraftDesigns(getState());
      const held = new Set([...drafts, selectDesignToSave(getState())].filter(Boolean));
      const outcome = await database.rescue([...held]);
      for (const design of drafts) dispatch(saveSucceeded(design));
      dispatch(libraryChanged());
      return rescueReport(outcome);
    }
    const failure = { title: MESSAGES.rescueFailed.title, lines: [MESSAGES.rescueFailed.hint] };
    return dispatch(runTask({ title: 'Rescuing your designs…' }, () => inLibraryTurn(rescue).catch(() => failure)));
  };
