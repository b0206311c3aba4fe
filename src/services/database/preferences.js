import { RECENT_COLORS } from '../../constants/limits';

// By row, not by time, so that a changed clock can't reorder them.
const NEWEST_COLORS = `SELECT hex FROM recent_colors ORDER BY rowid DESC LIMIT ${RECENT_COLORS}`;

export const recentColorRecords = ({ read, write }) => ({
  load: () => read(async (db) => (await db.getAllAsync(NEWEST_COLORS)).map(({ hex }) => hex)),

  add: (hex, usedAt) =>
    write(async (db) => {
      await db.runAsync('REPLACE INTO recent_colors VALUES (?, ?)', [hex, usedAt]);
      await db.runAsync(`DELETE FROM recent_colors WHERE hex NOT IN (${NEWEST_COLORS})`);
    }),
});

export const settingRecords = ({ read, write }) => ({
  get: (key) =>
    read(async (db) => {
      const row = await db.getFirstAsync('SELECT value FROM settings WHERE key = ?', [key]);
      return row && JSON.parse(row.value);
    }),

  set: (key, value) => write((db) => db.runAsync('REPLACE INTO settings VALUES (?, ?)', [key, JSON.stringify(value)])),
});
