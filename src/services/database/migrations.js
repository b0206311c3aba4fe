import { searchKey, sortKey } from '../../design/names';

const SCHEMA_1 = `CREATE TABLE designs (
     id TEXT PRIMARY KEY,
     name TEXT NOT NULL,
     search_key TEXT NOT NULL,
     sort_key TEXT NOT NULL,
     silhouette_id TEXT NOT NULL,
     created_at TEXT NOT NULL,
     updated_at TEXT NOT NULL,
     revision INTEGER NOT NULL DEFAULT 0,
     thumbnail_path TEXT,
     format_version INTEGER NOT NULL
   );
   CREATE INDEX designs_by_date ON designs (updated_at);
   CREATE INDEX designs_by_name ON designs (sort_key);
   CREATE TABLE panels (
     design_id TEXT NOT NULL REFERENCES designs ON DELETE CASCADE,
     panel_id TEXT NOT NULL,
     color_hex TEXT NOT NULL,
     material_id TEXT,
     pattern_id TEXT,
     pattern_tint_hex TEXT,
     pattern_scale INTEGER NOT NULL,
     PRIMARY KEY (design_id, panel_id)
   ) WITHOUT ROWID;
   CREATE TABLE strokes (
     design_id TEXT NOT NULL REFERENCES designs ON DELETE CASCADE,
     position INTEGER NOT NULL,
     id TEXT NOT NULL,
     panel_id TEXT NOT NULL,
     tool TEXT NOT NULL,
     color_hex TEXT NOT NULL,
     width REAL NOT NULL,
     points TEXT NOT NULL,
     PRIMARY KEY (design_id, position)
   );
   CREATE TABLE daily_quota (
     date TEXT PRIMARY KEY,
     free_exports_used INTEGER NOT NULL DEFAULT 0,
     rewards_used INTEGER NOT NULL DEFAULT 0,
     has_reward_export INTEGER NOT NULL DEFAULT 0
   );
   CREATE TABLE trial_unlocks (
     design_id TEXT NOT NULL,
     item_id TEXT NOT NULL,
     granted_at TEXT NOT NULL,
     PRIMARY KEY (design_id, item_id)
   );
   CREATE TABLE entitlement (
     only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
     is_pro INTEGER NOT NULL,
     plan TEXT NOT NULL,
     expires_at TEXT,
     last_checked_at TEXT NOT NULL
   );
   CREATE TABLE recent_colors (hex TEXT PRIMARY KEY, used_at TEXT NOT NULL);
   CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL);`;

const SCHEMA_2 = `ALTER TABLE panels ADD COLUMN fade TEXT;
   ALTER TABLE panels ADD COLUMN lettering TEXT;
   ALTER TABLE trial_unlocks ADD COLUMN is_usable INTEGER NOT NULL DEFAULT 1;
   DELETE FROM trial_unlocks WHERE granted_at < (SELECT last_checked_at FROM entitlement);`;

async function renewNameKeys(db) {
  for (const { id, name, key } of await db.getAllAsync('SELECT id, name, search_key AS key FROM designs')) {
    if (key === searchKey(name)) continue;
    await db.runAsync('UPDATE designs SET search_key = ?, sort_key = ? WHERE id = ?', [
      searchKey(name),
      sortKey(name),
      id,
    ]);
  }
}

/** Entry N takes the schema from version N to N + 1. Released entries never change: add one. */
export const MIGRATIONS = [
  (db) => db.execAsync(SCHEMA_1),
  (db) => db.execAsync(SCHEMA_2).then(() => renewNameKeys(db)),
];

export async function migrate(db, version = 0) {
  for (const migration of MIGRATIONS.slice(version)) await migration(db);
  await db.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
