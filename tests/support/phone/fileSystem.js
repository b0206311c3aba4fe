// expo-file-system in memory, refusing what the real module refuses.
import { bytesOfFile } from '../../../scripts/headless/sqlite';

export const FileMode = { ReadOnly: 'r', Append: 'wa' };

export const storage = { files: new Map(), folders: new Set(), isFull: false };

const join = (parts) => parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');
const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));
const CACHE = 'file:///cache';
const folderExists = (uri) => uri === CACHE || storage.folders.has(uri);

class Entry {
  constructor(...parts) {
    this.uri = join(parts);
    if (!/^(file|content):\/\//.test(this.uri)) throw new Error('URI is not absolute');
  }

  get name() {
    return this.uri.slice(parentOf(this.uri).length + 1);
  }
}

export class File extends Entry {
  get exists() {
    return storage.files.has(this.uri);
  }

  // Many content providers don't tell.
  get size() {
    return this.uri.startsWith('content:') ? null : (storage.files.get(this.uri)?.length ?? 0);
  }

  create({ overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error('The file exists');
    this.write('');
  }

  write(content, { encoding, append } = {}) {
    if (typeof content !== 'string' && !ArrayBuffer.isView(content)) throw new TypeError('Not a string or bytes');
    if (!folderExists(parentOf(this.uri))) throw new Error('The folder does not exist');
    if (append) throw new Error('On a full disk, iOS would raise an exception that nothing can catch');
    if (storage.isFull && content.length > 0) throw new Error('Unable to write');
    storage.files.set(this.uri, Buffer.from(content, encoding));
  }

  open(mode) {
    if (!this.exists || this.uri.startsWith('content:')) throw new Error('Unable to open');
    let openFor = mode;
    const contentFor = (use) => {
      if (use !== openFor) throw new Error('The handle is closed, or has another mode');
      return storage.files.get(this.uri);
    };
    return {
      offset: 0,
      readBytes(length) {
        return new Uint8Array(contentFor(FileMode.ReadOnly).subarray(this.offset, this.offset + length));
      },
      writeBytes: (bytes) => this.write(Buffer.concat([contentFor(FileMode.Append), bytes])),
      close: () => void (openFor = null),
    };
  }

  async bytes() {
    const database = bytesOfFile(this.uri.replace('file://', ''));
    if (database) return database;
    if (!this.exists) throw new Error('The file does not exist');
    return new Uint8Array(storage.files.get(this.uri));
  }

  delete() {
    if (!storage.files.delete(this.uri)) throw new Error('The file does not exist');
  }

  async copy(target) {
    const bytes = await this.bytes();
    if (target.exists) throw new Error('The destination exists');
    target.write(bytes);
  }

  async move(target) {
    await this.copy(target);
    this.delete();
  }
}

export class Directory extends Entry {
  create({ idempotent } = {}) {
    if (!folderExists(parentOf(this.uri))) throw new Error('The parent does not exist');
    if (folderExists(this.uri) && !idempotent) throw new Error('The folder exists');
    storage.folders.add(this.uri);
  }

  list() {
    if (!folderExists(this.uri)) throw new Error('The folder does not exist');
    return [...storage.folders].filter((uri) => parentOf(uri) === this.uri).map((uri) => new Directory(uri));
  }

  delete() {
    if (!storage.folders.delete(this.uri)) throw new Error('The folder does not exist');
    for (const uri of storage.files.keys()) if (uri.startsWith(`${this.uri}/`)) storage.files.delete(uri);
  }
}

export const Paths = { cache: { uri: `${CACHE}/` } };
