import { del, get, set } from 'idb-keyval';
import { pngUri } from '../utils/pngUri';

export const thumbnailFiles = {
  locate: async (path) => (await get(path)) ?? null,
  write: (path, bytes) => set(path, pngUri(bytes)),
  remove: (path) => del(path),
};
