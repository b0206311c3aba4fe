import { dropEmptyPool } from '../database/filePool.web';

// Long enough for the page that is being reloaded to let go.
const PATIENCE = 1200;

let claim;

/** Resolves once this tab alone has the database. Calls `onWaiting` while another tab holds it. */
export function claimStorage(onWaiting) {
  claim ??= new Promise((resolve) => {
    const timer = setTimeout(onWaiting, PATIENCE);
    navigator.locks.request('sneaker-design-database', () => {
      clearTimeout(timer);
      navigator.storage.persist();
      resolve();
      return new Promise(() => {});
    });
  }).then(dropEmptyPool);
  return claim;
}

/** The database's worker doesn't recover from a failed start. */
export const startAgain = (_start) => location.reload();
