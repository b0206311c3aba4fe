/** Entry N takes the schema from version N to N + 1. Released entries never change: add one. */
export const MIGRATIONS = [
  `CREATE TABLE designs (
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
   CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL);`,

  `ALTER TABLE panels ADD COLUMN fade TEXT;
   ALTER TABLE panels ADD COLUMN lettering TEXT;`,
];
