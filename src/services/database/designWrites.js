import { diffDesigns, isEmptyDiff } from '../../design/diff';
import { searchKey, sortKey } from '../../design/names';
import { PANEL_COLUMNS, rowOfStyle } from './panelRows';

// Far below SQLite's limit on bound values, and few enough statements for a large import.
const ROWS_PER_STATEMENT = 250;

const marks = (values) => `(${values.map(() => '?').join(',')})`;

async function inBatches(rows, run) {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await run(rows.slice(start, start + ROWS_PER_STATEMENT));
  }
}

const replaceRows = (db, table, rows) =>
  inBatches(rows, (batch) => db.runAsync(`REPLACE INTO ${table} VALUES ${batch.map(marks).join(',')}`, batch.flat()));

/** Writes what differs between `design` and `stored`, the version in the database (null for a new design). */
export async function writeDesign(db, design, stored) {
  const { id, name, silhouetteId, createdAt, updatedAt, formatVersion } = design;
  const diff = stored ? diffDesigns(stored, design) : { newPanels: design.panels, removed: [], added: design.strokes };
  const label = [name, searchKey(name), sortKey(name), updatedAt];

  if (stored) {
    await db.runAsync(
      'UPDATE designs SET name = ?, search_key = ?, sort_key = ?, updated_at = ?, revision = revision + ? WHERE id = ?',
      [...label, isEmptyDiff(diff) ? 0 : 1, id],
    );
  } else {
    await db.runAsync(
      `INSERT INTO designs (name, search_key, sort_key, updated_at, id, silhouette_id, created_at, format_version)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [...label, id, silhouetteId, createdAt, formatVersion],
    );
  }

  await replaceRows(
    db,
    `panels (design_id, ${PANEL_COLUMNS})`,
    diff.newPanels.map((style) => [id, ...rowOfStyle(style)]),
  );
  await inBatches(
    diff.removed.map((stroke) => stroke.position),
    (batch) => db.runAsync(`DELETE FROM strokes WHERE design_id = ? AND position IN ${marks(batch)}`, [id, ...batch]),
  );
  await replaceRows(
    db,
    'strokes (design_id, position, id, panel_id, tool, color_hex, width, points)',
    diff.added.map((s) => [id, s.position, s.id, s.panelId, s.tool, s.colorHex, s.width, JSON.stringify(s.points)]),
  );
}
