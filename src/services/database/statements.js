// Far below SQLite's limit on bound values, and few enough statements for a large import.
const ROWS_PER_STATEMENT = 250;

export const marks = (values) => `(${values.map(() => '?').join(',')})`;

export async function inBatches(rows, run) {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await run(rows.slice(start, start + ROWS_PER_STATEMENT));
  }
}

/** `insert` is the statement up to its values. */
export const insertRows = (db, insert, rows) =>
  inBatches(rows, (batch) => db.runAsync(`${insert} VALUES ${batch.map(marks).join(',')}`, batch.flat()));

export async function inTransaction(db, work) {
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
