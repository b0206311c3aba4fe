// SQLite reads nothing of a file whose first page is damaged, or that is shorter than that page says.
import { deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { migrate } from '../migrations';
import { PAGE_SIZE, whileOpen } from '../opening';

// From https://www.sqlite.org/fileformat.html
const DEFAULT_PAGE_SIZE = 4096;
const PAGE_COUNT_BYTES = [28, 32];
const TREE_PAGE_TYPES = [2, 5, 10, 13];

/** The pages after the first are the roots of tables and indexes. */
function pageSizeOf(bytes) {
  const roots = [1, 2, 3, 5, 6, 7].filter((page) => TREE_PAGE_TYPES.includes(bytes[page * DEFAULT_PAGE_SIZE]));
  return roots.length > 3 ? DEFAULT_PAGE_SIZE : PAGE_SIZE;
}

/** The same migrations put each table's root on the same page, so an empty database's first page fits any. */
const freshFirstPage = (pageSize) =>
  whileOpen(openDatabaseAsync(':memory:', { useNewConnection: true }), async (db) => {
    await db.execAsync(`PRAGMA page_size = ${pageSize}`);
    await migrate(db);
    // With no count of pages, SQLite goes by the file's size.
    return (await db.serializeAsync()).slice(0, pageSize).fill(0, ...PAGE_COUNT_BYTES);
  });

/** Opens a damaged file's `bytes` in memory. */
export async function openReadableCopy(bytes) {
  const pageSize = pageSizeOf(bytes);
  const copy = new Uint8Array(Math.max(1, Math.ceil(bytes.length / pageSize)) * pageSize);
  copy.set(bytes);
  copy.set(await freshFirstPage(pageSize));
  const db = await deserializeDatabaseAsync(copy, { useNewConnection: true });
  // Or a root that was cut off would spoil the whole schema.
  await db.execAsync('PRAGMA writable_schema = ON');
  return db;
}
