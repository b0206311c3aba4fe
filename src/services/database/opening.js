// A damaged database is never changed or deleted. Its successor has the next generation's name.
import { openDatabaseAsync } from 'expo-sqlite';
import { isSound, tellsOfDamage } from './damage';
import { migrate, MIGRATIONS } from './migrations';
import { inTransaction } from './statements';

export const DATABASE_NAME = 'sneaker-design.db';

// A browser pays for each page that it reads, and heavy brushwork fills many.
export const PAGE_SIZE = 16384;

// Any higher version is no release's, but a damaged header.
const HIGHEST_VERSION = 250;

// Panels and strokes are too many to check at each start, and show their damage when they are used.
const CHECKED_TABLES = "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT IN ('panels', 'strokes')";

/** `problem` is 'newer', 'damaged' or 'unavailable'. */
export class DatabaseError extends Error {
  constructor(problem, cause) {
    super(`The database is ${problem}`, { cause });
    this.problem = problem;
  }
}

export const nameOf = (firstName, generation) => (generation === 1 ? firstName : `${generation}-${firstName}`);

const versionOf = async (db) => (await db.getFirstAsync('PRAGMA user_version')).user_version;

export async function whileOpen(opening, work) {
  const db = await opening;
  return work(db).finally(() => db.closeAsync());
}

async function isInUse(db) {
  try {
    return Boolean(await db.getFirstAsync('SELECT 1 FROM sqlite_master'));
  } catch (error) {
    if (tellsOfDamage(error)) return true;
    throw error;
  }
}

export async function latestGeneration(firstName) {
  let generation = 1;
  while (await whileOpen(openDatabaseAsync(nameOf(firstName, generation + 1)), isInUse)) generation++;
  return generation;
}

// Not a write-ahead log, which would keep the newest work from a rescue.
export const JOURNAL = 'PRAGMA journal_mode = DELETE';

/** Only a new database takes the page size. */
export const setUp = (db) => db.execAsync(`PRAGMA page_size = ${PAGE_SIZE}; PRAGMA foreign_keys = ON; ${JOURNAL}`);

async function makeReady(db) {
  // These come before any write, so that a file that we can't use stays as it is.
  const tables = await db.getAllAsync(CHECKED_TABLES);
  const version = await versionOf(db);
  if (version < 0 || version > HIGHEST_VERSION) throw new DatabaseError('damaged');
  if (version > MIGRATIONS.length) throw new DatabaseError('newer');
  for (const { name } of tables) if (!(await isSound(db, name))) throw new DatabaseError('damaged');

  await setUp(db);
  if (version < MIGRATIONS.length) await inTransaction(db, () => migrate(db, version));
}

export async function openLatest(firstName) {
  let db;
  try {
    db = await openDatabaseAsync(nameOf(firstName, await latestGeneration(firstName)));
    await makeReady(db);
    return db;
  } catch (error) {
    await db?.closeAsync().catch(() => {});
    if (error instanceof DatabaseError) throw error;
    throw new DatabaseError(tellsOfDamage(error) ? 'damaged' : 'unavailable', error);
  }
}
