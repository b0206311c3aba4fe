import { delay } from '../../utils/async';
import { damageFound, selectLibraryTask, taskAdvanced, taskEnded, taskStarted } from './taskSlice';

const PROGRESS_INTERVAL = 80;

/**
 * Runs `work(goOn)` under the progress dialog, and then shows the report that it resolves to, if any.
 * `goOn(done, total)` lets the screen catch up, and resolves to false once the user has cancelled.
 */
export const runTask =
  (task, work) =>
  (dispatch, getState, { inTaskTurn }) =>
    inTaskTurn(async () => {
      let shownAt = -Infinity;
      async function goOn(done, total) {
        if (performance.now() - shownAt > PROGRESS_INTERVAL) {
          dispatch(taskAdvanced({ done, total }));
          await delay(0);
          shownAt = performance.now();
        }
        return !selectLibraryTask(getState()).isStopped;
      }

      let report;
      dispatch(taskStarted(task));
      try {
        report = await work(goOn);
      } finally {
        dispatch(taskEnded(report));
      }
    });

/** Offers a rescue if the database is damaged, and otherwise says `message`. */
export const reportStorageFailure =
  (error, message) =>
  (dispatch, _getState, { notices }) =>
    void (error?.problem === 'damaged' ? dispatch(damageFound()) : notices.error(message));
