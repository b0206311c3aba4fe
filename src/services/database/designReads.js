// Stored values are checked as a file's are, so that one bad row costs only itself, and every design can be exported.
import { FORMAT_VERSION } from '../../design/design';
import { keepKnown } from '../../design/formats/importRules';
import { STYLE_SCHEMAS } from '../../design/panelStyle';
import { dateSchema, strokeSchema, validOrNothing } from '../../design/schemas';
import { parseOrNothing } from '../../utils/text';
import { PANEL_COLUMNS, styleOfRow } from './panelRows';

// Other work gets a turn between reads.
const STROKES_PER_READ = 1000;

const UNKNOWN_DATE = new Date(0).toISOString();

/** Resolves to the `design`, which is null if there is none, and whether it `isWhole`. */
export async function readDesign(db, id) {
  const row = await db.getFirstAsync('SELECT * FROM designs WHERE id = ?', [id]);
  if (!row) return { design: null };
  const silhouetteId = row.silhouette_id;

  let isWhole = true;
  function checked(schema, stored) {
    const value = validOrNothing(schema, stored);
    isWhole &&= value !== undefined;
    return value;
  }

  const validPartsOf = (style) =>
    Object.fromEntries(
      Object.entries(style)
        .map(([key, value]) => [key, checked(STYLE_SCHEMAS[key], value)])
        .filter(([, value]) => value !== undefined),
    );
  const styles = await db.getAllAsync(`SELECT ${PANEL_COLUMNS} FROM panels WHERE design_id = ?`, [id]);
  const panels = styles.map(styleOfRow).map(validPartsOf);

  const strokes = [];
  for (let rows = [{ position: -1 }], isLast = false; !isLast; isLast = rows.length < STROKES_PER_READ) {
    rows = await db.getAllAsync(
      `SELECT id, panel_id AS panelId, tool, color_hex AS colorHex, width, points, position
       FROM strokes WHERE design_id = ? AND position > ? ORDER BY position LIMIT ${STROKES_PER_READ}`,
      [id, rows.at(-1).position],
    );
    for (const stored of rows) {
      stored.points = parseOrNothing(stored.points);
      const stroke = checked(strokeSchema, stored);
      if (stroke) strokes.push(Object.assign(stroke, { position: stored.position }));
    }
  }

  const { fields, notice } = keepKnown({ silhouetteId, panels, strokes });
  const [createdAt, updatedAt] = [row.created_at, row.updated_at].map((date) => checked(dateSchema, date));
  const design = {
    id,
    name: String(row.name),
    ...fields,
    createdAt: createdAt ?? updatedAt ?? UNKNOWN_DATE,
    updatedAt: updatedAt ?? createdAt ?? UNKNOWN_DATE,
    formatVersion: FORMAT_VERSION,
  };
  return { design, isWhole: isWhole && !notice };
}
