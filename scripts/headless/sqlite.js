// expo-sqlite's native module on sql.js, so that its real JavaScript layer runs on real SQLite.

/** Database contents by path. They outlive a connection, as files do. */
export const disk = new Map();

/** `beforeStatement(sql)` sees every statement first, and fails it by throwing. */
export const faults = { beforeStatement: null };

class NativeStatement {
  async runAsync(database, params) {
    faults.beforeStatement?.(this.source);
    this.statement.bind(Object.values(params));
    const firstRowValues = this.statement.step() ? this.statement.get() : null;
    return { firstRowValues, changes: database.engine.getRowsModified(), lastInsertRowId: 0 };
  }

  async stepAsync() {
    return this.statement.step() ? this.statement.get() : null;
  }

  async getAllAsync() {
    const rows = [];
    while (this.statement.step()) rows.push(this.statement.get());
    return rows;
  }

  async getColumnNamesAsync() {
    return this.statement.getColumnNames();
  }

  async finalizeAsync() {
    this.statement.free();
  }
}

class NativeDatabase {
  constructor(path) {
    if (!disk.has(path)) disk.set(path, new globalThis.SQL.Database());
    this.engine = disk.get(path);
  }

  async initAsync() {}

  async closeAsync() {}

  async execAsync(source) {
    faults.beforeStatement?.(source);
    this.engine.exec(source);
  }

  async prepareAsync(target, source) {
    Object.assign(target, { source, statement: this.engine.prepare(source) });
  }
}

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/databases',
  ensureDatabasePathExistsAsync: async () => {},
};
