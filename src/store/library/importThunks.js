// Each import resolves to `{ design }` once it is open, `{ error }` with a message, or `{}` if the user backed out.
import { readCode } from '../../design/formats/colorwayCode';
import { ImportError } from '../../design/formats/importRules';
import { checkKicksSize, readKicks } from '../../design/formats/kicks';
import { startDesign } from './libraryThunks';

const importWith = (read) => async (dispatch, _getState, services) => {
  let result;
  try {
    result = await read(services);
  } catch (error) {
    return { error: error instanceof ImportError ? error.message : "This file couldn't be read" };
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
