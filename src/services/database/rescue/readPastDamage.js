const ROWS_PER_READ = 256;
const LONGEST_LEAP = 2 ** 32;

/** Passes a table's rows to `onRows`, leaping over pages that can't be read. Resolves to whether there were none. */
export async function readPastDamage(db, table, onRows) {
  const rowsFrom = (rowid, count) =>
    db
      .getAllAsync(`SELECT rowid AS place, * FROM ${table} NOT INDEXED WHERE rowid >= ? LIMIT ?`, [rowid, count])
      .catch(() => null);

  async function firstReadableAfter(unreadable) {
    let leap = 1;
    while (!(await rowsFrom(unreadable + leap, 1))) {
      leap *= 2;
      if (leap > LONGEST_LEAP) return null;
    }
    return leap === 1 ? unreadable + 1 : firstReadableAfter(unreadable + leap / 2);
  }

  let isWhole = true;
  for (let next = 1, count = ROWS_PER_READ; next !== null;) {
    const rows = await rowsFrom(next, count);
    if (rows?.length === 0) break;
    if (rows) {
      await onRows(rows.map(({ place, ...row }) => row));
      next = Math.max(next, rows.at(-1).place) + 1;
      count = Math.min(count * 2, ROWS_PER_READ);
    } else if (count > 1) {
      count /= 2;
    } else {
      isWhole = false;
      next = await firstReadableAfter(next);
    }
  }
  return isWhole;
}
