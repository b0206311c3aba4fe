import { completePanels } from '../../design/design';
import { searchKey } from '../../design/names';
import { writeDesign } from './designWrites';
import { PANEL_COLUMNS, styleOfRow } from './panelRows';

const ORDERS = { date: 'updated_at DESC, rowid DESC', name: 'sort_key, rowid' };

async function readDesign(db, id) {
  const design = await db.getFirstAsync(
    `SELECT id, name, silhouette_id AS silhouetteId, created_at AS createdAt, updated_at AS updatedAt,
       format_version AS formatVersion FROM designs WHERE id = ?`,
    [id],
  );
  if (!design) return null;
  const panels = await db.getAllAsync(`SELECT ${PANEL_COLUMNS} FROM panels WHERE design_id = ?`, [id]);
  const strokes = await db.getAllAsync(
    `SELECT id, panel_id AS panelId, tool, color_hex AS colorHex, width, points, position
     FROM strokes WHERE design_id = ? ORDER BY position`,
    [id],
  );
  for (const stroke of strokes) stroke.points = JSON.parse(stroke.points);
  return { ...design, panels: completePanels(design.silhouetteId, panels.map(styleOfRow)), strokes };
}

export const designRecords = ({ read, write }) => ({
  load: (id) => read((db) => readDesign(db, id)),

  save: (design, stored) => write((db) => writeDesign(db, design, stored)),

  /** Summaries only: no panels and no strokes. `revision` rises whenever the picture changes. */
  list: ({ sort = 'date', search = '', limit }) =>
    read((db) =>
      db.getAllAsync(
        `SELECT id, name, silhouette_id AS silhouetteId, updated_at AS updatedAt, revision,
           thumbnail_path AS thumbnailPath
         FROM designs WHERE instr(search_key, ?) ORDER BY ${ORDERS[sort]} LIMIT ?`,
        [searchKey(search.trim()), limit],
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
