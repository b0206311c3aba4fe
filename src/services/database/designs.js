import { searchKey, sortKey } from '../../design/names';
import { readDesign } from './designReads';
import { writeDesign } from './designWrites';
import { blockItems } from './plan';

const ORDERS = { date: 'updated_at DESC, rowid DESC', name: 'sort_key, rowid' };

const idsOf = (rows) => rows.map(({ id }) => id);

export const designRecords = ({ read, write }) => ({
  /** Resolves to `{ design, isWhole }`. */
  inspect: (id) => read((db) => readDesign(db, id)),

  load: (id) => read(async (db) => (await readDesign(db, id)).design),

  /** A copy, or a design from a backup, comes with the `trialItemIds` that block its exports. */
  save: (design, stored, trialItemIds = []) =>
    write(async (db) => {
      await writeDesign(db, design, stored);
      await blockItems(db, design, trialItemIds);
    }),

  /** Summaries only: no panels and no strokes. `revision` rises whenever the picture changes. */
  list: ({ sort = 'date', search = '', limit }) =>
    read((db) =>
      db.getAllAsync(
        `SELECT id, name, silhouette_id AS silhouetteId, updated_at AS updatedAt, revision,
           thumbnail_path AS thumbnailPath
         FROM designs WHERE instr(search_key, ?) ORDER BY ${ORDERS[sort]} LIMIT ?`,
        [searchKey(search), limit],
      ),
    ),

  ids: () => read(async (db) => idsOf(await db.getAllAsync('SELECT id FROM designs ORDER BY rowid'))),

  has: (id) => read(async (db) => Boolean(await db.getFirstAsync('SELECT 1 FROM designs WHERE id = ?', [id]))),

  /** The ids of the designs that have this one's name and birth, its own first. */
  namesakes: ({ id, name, createdAt }) =>
    read(async (db) =>
      idsOf(
        await db.getAllAsync(
          'SELECT id FROM designs WHERE sort_key = ? AND name = ? AND created_at = ? ORDER BY id != ?',
          [sortKey(name), name, createdAt, id],
        ),
      ),
    ),

  names: () => read(async (db) => (await db.getAllAsync('SELECT name FROM designs')).map(({ name }) => name)),

  /** Resolves to the file that nothing refers to now: the former one, or `path` if the design is gone. */
  swapThumbnail: (id, path) =>
    write(async (db) => {
      const row = await db.getFirstAsync('SELECT thumbnail_path AS former FROM designs WHERE id = ?', [id]);
      if (!row) return path;
      await db.runAsync('UPDATE designs SET thumbnail_path = ? WHERE id = ?', [path, id]);
      return row.former === path ? null : row.former;
    }),

  /** Resolves to the thumbnail's path, for the caller to remove. */
  remove: (id) =>
    write(async (db) => {
      const row = await db.getFirstAsync('SELECT thumbnail_path AS path FROM designs WHERE id = ?', [id]);
      // No foreign key: a trial can be earned for a design whose first save has yet to succeed.
      await db.runAsync('DELETE FROM trial_unlocks WHERE design_id = ?', [id]);
      await db.runAsync('DELETE FROM designs WHERE id = ?', [id]);
      return row?.path ?? null;
    }),
});
