import { openDatabaseAsync } from 'expo-sqlite';
import { createQueue } from '../../utils/async';
import { MIGRATIONS } from './migrations';

export const DATABASE_NAME = 'sneaker-design.db';

/** `problem` is 'newer', 'damaged' or 'unavailable'. */
class DatabaseOpenError extends Error {
  constructor(problem, cause) {
    super(`The database is ${problem}`, { cause });
    this.problem = problem;
  }
}

async function inTransaction(db, work) {
  try {
    await db.execAsync('BEGIN IMMEDIATE');
    const result = await work(db);
    await db.execAsync('COMMIT');
    return result;
  } catch (error) {
    // A full disk ends the transaction itself, and the rollback's complaint would hide the cause.
    await db.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function migrate(db, migrations) {
  // These come before any write, so that a file that we can't use stays as it is.
  const { user_version: version } = await db.getFirstAsync('PRAGMA user_version');
  if (version > migrations.length) throw new DatabaseOpenError('newer');
  await db.getFirstAsync('SELECT count(*) FROM sqlite_master');

  // A browser pays for each page that it reads, and heavy brushwork fills many. Only a new database takes the size.
  await db.execAsync('PRAGMA page_size = 16384; PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  for (let from = version; from < migrations.length; from++) {
    await inTransaction(db, () => db.execAsync(`${migrations[from]}; PRAGMA user_version = ${from + 1}`));
  }
}

/** One connection, used by one task at a time: on it, overlapping transactions would undo each other. */
export async function connect(name = DATABASE_NAME, migrations = MIGRATIONS) {
  let db;
  try {
    db = await openDatabaseAsync(name);
    await migrate(db, migrations);
  } catch (error) {
    await db?.closeAsync().catch(() => {});
    if (error instanceof DatabaseOpenError) throw error;
    throw new DatabaseOpenError(/not a database|malformed/.test(error.message) ? 'damaged' : 'unavailable', error);
  }
  const inTurn = createQueue();
  return {
    read: (work) => inTurn(() => work(db)),
    write: (work) => inTurn(() => inTransaction(db, work)),
  };
}
