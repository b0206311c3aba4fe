import { createQueue } from '../../utils/async';
import { isCausedByDamage } from './damage';
import { DatabaseError, JOURNAL, openLatest } from './opening';
import { rescueDatabase } from './rescue';
import { inTransaction } from './statements';

async function withJournalInMemory(db, work) {
  await db.execAsync('PRAGMA journal_mode = MEMORY; PRAGMA temp_store = MEMORY');
  return inTransaction(db, work).finally(() => db.execAsync(JOURNAL));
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

  const write = (work) => inTurn(() => inTransaction(db, work));

  return {
    read: (work) => inTurn(() => work(db)),
    write,

    /** A write that must succeed on a full disk, where there is no room for its journal. */
    writeToFreeRoom: (work) =>
      write(work).catch((error) =>
        error.problem ? Promise.reject(error) : inTurn(() => withJournalInMemory(db, work)),
      ),

    rescue: (heldDesigns) =>
      queue(async () => {
        await db?.closeAsync();
        db = null;
        return rescueDatabase(name, heldDesigns);
      }),
  };
}
