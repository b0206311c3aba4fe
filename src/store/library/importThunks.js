// Each import resolves to `{ design }` once it is open, `{ error }` with a message, or `{}` if the user backed out.
import { readCode } from '../../design/formats/colorwayCode';
import { ImportError } from '../../design/formats/importRules';
import { checkKicksSize, readKicks } from '../../design/formats/kicks';
import { startDesign } from './libraryThunks';

// Enough to show across a phone, and to touch.
const PHOTO_SIDE = 640;

const causeOf = (error) => (error instanceof ImportError ? error.message : "This file couldn't be read");

const importWith = (read) => async (dispatch, _getState, services) => {
  let result;
  try {
    result = await read(services);
  } catch (error) {
    return { error: causeOf(error) };
  }
  if (!result) return {};
  const design = await dispatch(startDesign(result.fields));
  if (result.notice) services.notices.info(result.notice);
  return { design };
};

async function consume(file, read) {
  try {
    return file && (await read(file));
  } finally {
    file?.release();
  }
}

async function readKicksFile(file) {
  checkKicksSize(file.size);
  return readKicks(await file.read());
}

export const importCode = (text) => importWith(() => readCode(text));

export const importPickedFile = () => importWith(async ({ picker }) => consume(await picker.pickFile(), readKicksFile));

export const importPickedPicture = () =>
  importWith(async ({ picker, readQr }) =>
    consume(await picker.pickPicture(), async (file) => readCode(await readQr(await file.read()))),
  );

/** Resolves to the pixels of a picture to take colours from. Null if the user backs out, or after a notice. */
export const pickPhoto =
  () =>
  async (_dispatch, _getState, { picker, readPicture, notices }) => {
    try {
      return await consume(await picker.pickPicture(), async (file) =>
        readPicture(await file.read(), (pixelsAt) => pixelsAt(PHOTO_SIDE)),
      );
    } catch (error) {
      notices.error(causeOf(error));
      return null;
    }
  };

/** No screen is waiting to show an error, so it becomes a notice. Resolves to the design, if any. */
export const importOpenedFile =
  (uri) =>
  async (dispatch, _getState, { notices }) => {
    const { design, error } = await dispatch(importWith(({ picker }) => consume(picker.open(uri), readKicksFile)));
    if (error) notices.error(error);
    return design;
  };

/** Imports each file that another app opens in this one, and then calls `onImported`, until `signal` aborts. */
export const watchOpenedFiles =
  (onImported, signal) =>
  (dispatch, _getState, { openedFiles }) =>
    openedFiles.watch(async (uri) => (await dispatch(importOpenedFile(uri))) && onImported(), signal);
