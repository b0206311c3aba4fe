// Each import resolves to `{ design }` once it is open, `{ added }` for many, `{ error }` with a message, or `{}` if the
// user backed out. Once its `signal` has aborted, it opens nothing.
import { readCode } from '../../design/formats/colorwayCode';
import { headingOf, readKicksFile } from '../../design/formats/designFiles';
import { causeOf, ImportError } from '../../design/formats/importRules';
import { startDesign } from './libraryThunks';
import { restoreFiles } from './restoreThunks';

// Enough to show across a phone, and to touch.
const PHOTO_SIDE = 640;

/** `read(services, dispatch)` resolves to `{ fields, notice }`, or else to the import's result. */
const importWith = (signal, read) => async (dispatch, _getState, services) => {
  let result;
  try {
    result = await read(services, dispatch);
  } catch (error) {
    return { error: causeOf(error) };
  }
  if (!result?.fields) return result ?? {};
  const design = await dispatch(startDesign(result.fields, signal));
  if (design && result.notice) services.notices.info(result.notice);
  return design ? { design } : {};
};

async function consume(picking, read) {
  const files = await picking;
  try {
    return files.length > 0 ? await read(files) : null;
  } finally {
    for (const file of files) file.release();
  }
}

const importFiles = (pick, signal) =>
  importWith(signal, ({ picker }, dispatch) =>
    consume(pick(picker), async (files) =>
      files.length > 1 || (await headingOf(files[0]))
        ? { added: await dispatch(restoreFiles(files)) }
        : readKicksFile(files[0]),
    ),
  );

export const importCode = (text, signal) => importWith(signal, () => readCode(text));

export const importPickedFiles = (signal) => importFiles((picker) => picker.pickFiles(), signal);

const scan = (picking, readQr, signal) => consume(picking, async ([file]) => readCode(await readQr(file, signal)));

export const importPickedPicture = (signal) =>
  importWith(signal, ({ picker, readQr }) => scan(picker.pickPicture(), readQr, signal));

/** It may also resolve to the `{ denial }` of the camera. */
export const importTakenPhoto = (signal) =>
  importWith(signal, async ({ picker, readQr }) => {
    const denial = await picker.askForCamera();
    const cantOpen = (cause) => Promise.reject(new ImportError('The camera couldn’t be opened', { cause }));
    return denial ? { denial } : scan(picker.takePhoto().catch(cantOpen), readQr, signal);
  });

/** Resolves to the pixels of a picture to take colours from. Null if the user backs out, or after a notice. */
export const pickPhoto =
  () =>
  async (_dispatch, _getState, { picker, readPicture, notices }) => {
    try {
      return await consume(picker.pickPicture(), ([file]) => readPicture(file, (pixelsAt) => pixelsAt(PHOTO_SIDE)));
    } catch (error) {
      notices.error(causeOf(error));
      return null;
    }
  };

/** No screen is waiting to show an error, so it becomes a notice. Resolves to the design, if any. */
export const importOpenedFile =
  (uri) =>
  async (dispatch, _getState, { notices }) => {
    const { design, error } = await dispatch(importFiles((picker) => picker.open(uri)));
    if (error) notices.error(error);
    return design;
  };

/** Imports each file that another app opens in this one, and then calls `onImported`, until `signal` aborts. */
export const watchOpenedFiles =
  (onImported, signal) =>
  (dispatch, _getState, { openedFiles }) =>
    openedFiles.watch(async (uri) => (await dispatch(importOpenedFile(uri))) && onImported(), signal);
