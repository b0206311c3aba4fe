import { randomUUID } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';

/** The pickers, and iOS when it opens a file in the app, hand over a copy that is ours to remove. */
const isOurCopy = ({ uri }) => uri.startsWith(Paths.cache.uri) || uri.includes('/Documents/Inbox/');

export function openAsset({ uri, name }) {
  let file = new File(uri);
  return {
    name: name ?? file.name,
    get size() {
      return file.size ?? 0;
    },

    async read(length, start = 0) {
      // What another Android app provides can't be read in parts.
      if (file.uri.startsWith('content:')) {
        const provided = file;
        file = new File(Paths.cache, randomUUID());
        await provided.copy(file);
      }
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },

    release: () => isOurCopy(file) && file.exists && file.delete(),
  };
}
