import { createQueue } from '../../utils/async';
import { isCausedByDamage } from './damage';
import { DatabaseError, JOURNAL, openLatest } from './opening';
import { rescueDatabase } from './rescue';
import { inTransaction } from './statements';

/**
 * On a full disk there is no room for a journal, so no design could be deleted, nor its pages used again. This keeps the
 * journal in memory, and forbids growth, so that a write that won't fit fails before it touches the file.
 */
async function withinFile(db, work) {
  const { max_page_count: most } = await db.getFirstAsync('PRAGMA max_page_count');
  await db.execAsync('PRAGMA journal_mode = MEMORY; PRAGMA temp_store = MEMORY; PRAGMA max_page_count = 1');
  return inTransaction(db, work).finally(() => db.execAsync(`${JOURNAL}; PRAGMA max_page_count = ${most}`));
}

/** One connection, used by one task at a time: on it, overlapping transactions would undo each other. */
export async function connect(name) {
  let db = await openLatest(name);
  const queue = createQueue();

  const inTurn = (work) =>
    queue(async () => {
      db ??= await openLatest(name);
      try {
        return await work();
      } catch (error) {
        throw (await isCausedByDamage(db, error)) ? new DatabaseError('damaged', error) : error;
      }
    });

  return {
    read: (work) => inTurn(() => work(db)),

    write: (work) => inTurn(() => inTransaction(db, work).catch(() => withinFile(db, work))),

    rescue: (heldDesigns) =>
      queue(async () => {
        await db?.closeAsync();
        db = null;
        return rescueDatabase(name, heldDesigns);
      }),
  };
}
