// expo-sqlite's native module on sql.js, so that its real JavaScript layer runs on real SQLite.

/** Database contents by path. They outlive a connection, as files do. */
export const disk = new Map();

// sql.js can't export a damaged file, so its bytes are kept until a transaction or a setting is run on it.
const untouched = new WeakMap();

export function putFile(path, bytes) {
  disk.set(path, new globalThis.SQL.Database(bytes.slice()));
  untouched.set(disk.get(path), bytes.slice());
}

export const bytesOfFile = (path) => untouched.get(disk.get(path))?.slice() ?? disk.get(path)?.export();

/** `beforeStatement(sql)` sees every statement first, and fails it by throwing. */
export const faults = { beforeStatement: null };

const handles = new Set();

/** On Android, opening a file again shares one native connection, and collecting the older wrapper closes it. */
export function collectOlderHandles() {
  for (const handle of handles)
    handle.isClosed = [...handles].some((other) => other !== handle && other.file === handle.file);
}

/** A process that ends takes its connections with it. */
export const dropHandles = () => handles.clear();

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
  constructor(path, _options, bytes) {
    this.file = disk.get(path) ?? new globalThis.SQL.Database(bytes);
    if (path !== ':memory:') disk.set(path, this.file);
    handles.add(this);
  }

  get engine() {
    if (this.isClosed) throw new Error('Access to closed resource');
    return this.file;
  }

  async initAsync() {}

  async closeAsync() {
    handles.delete(this);
  }

  async execAsync(source) {
    faults.beforeStatement?.(source);
    untouched.delete(this.file);
    this.engine.exec(source);
  }

  async serializeAsync() {
    return this.engine.export();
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
