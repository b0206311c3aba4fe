import { diffDesigns, isEmptyDiff } from '../../design/diff';
import { searchKey, sortKey } from '../../design/names';
import { PANEL_COLUMNS, rowOfStyle } from './panelRows';
import { inBatches, insertRows, marks } from './statements';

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
    // A restored design has its old id, so its revisions mustn't name a thumbnail that is still cached.
    await db.runAsync(
      `INSERT INTO designs (name, search_key, sort_key, updated_at, id, silhouette_id, created_at, format_version, revision)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [...label, id, silhouetteId, createdAt, formatVersion, Date.now()],
    );
  }

  await insertRows(
    db,
    `REPLACE INTO panels (design_id, ${PANEL_COLUMNS})`,
    diff.newPanels.map((style) => [id, ...rowOfStyle(style)]),
  );
  await inBatches(
    diff.removed.map((stroke) => stroke.position),
    (batch) => db.runAsync(`DELETE FROM strokes WHERE design_id = ? AND position IN ${marks(batch)}`, [id, ...batch]),
  );
  await insertRows(
    db,
    'REPLACE INTO strokes (design_id, position, id, panel_id, tool, color_hex, width, points)',
    diff.added.map((s) => [id, s.position, s.id, s.panelId, s.tool, s.colorHex, s.width, JSON.stringify(s.points)]),
  );
}
