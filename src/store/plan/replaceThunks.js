import { removeItems } from '../../design/edits';
import { itemNames } from '../../design/plan';
import { continueInCopy, openDesign } from '../library/libraryThunks';
import { edit } from '../openDesign/editThunks';

/** Takes the Pro items that block an export off the open design, or off a copy, which is then the open one. */
export const replaceItems =
  ({ itemIds, onCopy }) =>
  async (dispatch, _getState, { notices }) => {
    const copy = onCopy && (await dispatch(continueInCopy()));
    if (onCopy && !copy) return;
    dispatch(edit(removeItems(itemIds)));
    const where = copy ? ` in “${copy.name}”` : '. Undo works until you leave the Editor.';
    notices.info(`Replaced ${itemNames(itemIds)}${where}`);
  };

/** The replacement is made in the Editor, where it can be undone. */
export const openWithoutItems =
  ({ id, ...replacement }, signal) =>
  async (dispatch) => {
    const design = await dispatch(openDesign(id, signal));
    if (design) await dispatch(replaceItems(replacement));
    return design;
  };
