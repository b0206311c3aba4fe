import { openDatabaseAsync } from 'expo-sqlite';
import { searchKey, sortKey } from '../../../design/names';
import { writeDesign } from '../designWrites';
import { migrate } from '../migrations';
import { DATABASE_NAME, latestGeneration, nameOf, setUp, whileOpen } from '../opening';
import { insertRows, inTransaction } from '../statements';
import { readDatabaseFile } from './databaseFile';
import { openReadableCopy } from './readableCopy';
import { readPastDamage } from './readPastDamage';

const OTHER_TABLES =
  "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT IN ('designs', 'panels', 'strokes')";

const addRows = (db, table, rows) => insertRows(db, `INSERT OR IGNORE INTO ${table}`, rows.map(Object.values));

const withKeys = (row) => ({ ...row, search_key: searchKey(`${row.name}`), sort_key: sortKey(`${row.name}`) });

/** Resolves to whether nothing was missed. */
async function copyDesigns(from, to, skippedIds) {
  const copy = (table, choose) => readPastDamage(from, table, (rows) => addRows(to, table, choose(rows)));
  let isWhole = await copy('designs', (rows) => rows.filter(({ id }) => !skippedIds.includes(id)).map(withKeys));
  const ids = new Set((await to.getAllAsync('SELECT id FROM designs')).map(({ id }) => id));
  for (const id of ids) {
    const panels = await from.getAllAsync('SELECT * FROM panels WHERE design_id = ?', [id]).catch(() => []);
    isWhole &&= panels.length > 0;
    await addRows(to, 'panels', panels);
  }
  return (await copy('strokes', (rows) => rows.filter((row) => ids.has(row.design_id)))) && isWhole;
}

/**
 * Copies all that can be read of a damaged database into its successor, in one transaction. `heldDesigns` are in
 * memory, and take the place of their stored versions. Resolves to the `count` of designs, and whether all `isWhole`.
 */
export async function rescueDatabase(firstName = DATABASE_NAME, heldDesigns = []) {
  const generation = await latestGeneration(firstName);

  async function copyAll(from, to) {
    await migrate(to);
    const isWhole = await copyDesigns(
      from,
      to,
      heldDesigns.map(({ id }) => id),
    );
    for (const design of heldDesigns) await writeDesign(to, design, null);
    for (const { name } of await to.getAllAsync(OTHER_TABLES)) {
      await readPastDamage(from, name, (rows) => addRows(to, name, rows));
    }
    return { isWhole, ...(await to.getFirstAsync('SELECT count(*) AS count FROM designs')) };
  }

  return whileOpen(readDatabaseFile(nameOf(firstName, generation)).then(openReadableCopy), (from) =>
    whileOpen(openDatabaseAsync(nameOf(firstName, generation + 1)), async (to) => {
      await setUp(to);
      return inTransaction(to, () => copyAll(from, to));
    }),
  );
}
