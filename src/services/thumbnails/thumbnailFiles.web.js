import { del, get, set } from 'idb-keyval';

export const thumbnailFiles = {
  locate: async (path) => (await get(path)) ?? null,
  write: (path, dataUri) => set(path, dataUri),
  remove: (path) => del(path),
};
