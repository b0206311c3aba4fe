import { findExportKind, FIRST_LOOK } from '../../design/exportKinds';
import { checkPlan, payForExport } from '../plan/planThunks';
import { exportCounted, exportMade } from './exportsSlice';

/** Resolves to `{ file }`, or `{ refusal }` from the plan, or `{}` after a notice of failure. It costs nothing yet. */
export const prepareExport =
  (exportKind, design, look = FIRST_LOOK) =>
  async (dispatch, _getState, { makeExportFile, notices }) => {
    try {
      const { allowed, watermark, cost, ...refusal } = await dispatch(
        checkPlan({ exportKind, design, view: look.view }),
      );
      if (!allowed) return { refusal: { ...refusal, exportKind } };
      const file = await makeExportFile(findExportKind(exportKind), design, { ...look, watermark });
      if (cost) dispatch(exportMade({ uri: file.uri, cost }));
      return { file };
    } catch {
      notices.error("Couldn't export — free up space and try again");
      return {};
    }
  };

/**
 * Hands a prepared file to 'share' or 'photos', and takes its cost the first time that works.
 * Resolves to 'delivered' or 'failed', or for a denied permission to 'retry' or 'settings'.
 */
export const deliverExport =
  (file, destination) =>
  async (dispatch, getState, { sender, notices }) => {
    try {
      if (destination === 'share') {
        await sender.share(file);
      } else {
        const outcome = await sender.saveToPhotos(file);
        if (outcome !== 'saved') return outcome;
        notices.success('Picture saved');
      }
    } catch {
      notices.error("Couldn't send the file. Try again.");
      return 'failed';
    }
    const cost = getState().exports.unpaid[file.uri];
    if (!cost) return 'delivered';
    // A phone doesn't tell whether a share was cancelled.
    sender.keep(file.uri);
    dispatch(exportCounted(file));
    // The user has the file, so a count that can't be stored is our loss.
    await dispatch(payForExport(cost)).catch(() => {});
    return 'delivered';
  };

/** Straight to the share sheet. Resolves to the plan's refusal, if there is one. */
export const sendKicks = (design, signal) => async (dispatch) => {
  const { refusal, file } = await dispatch(prepareExport('kicks', design));
  if (signal?.aborted) return null;
  if (file) await dispatch(deliverExport(file, 'share'));
  return refusal;
};

export const sendQr = (design, destination, signal) => async (dispatch) => {
  const { file } = await dispatch(prepareExport('qr', design));
  return file && !signal?.aborted ? dispatch(deliverExport(file, destination)) : 'failed';
};

export const openPhoneSettings =
  () =>
  (_dispatch, _getState, { sender }) =>
    sender.openSettings();
