import { File, Paths } from 'expo-file-system';

/** The pickers, and iOS when it opens a file in the app, hand over a copy that is ours to remove. */
const isOurCopy = (uri) => uri.startsWith(Paths.cache.uri) || uri.includes('/Documents/Inbox/');

export function openAsset({ uri }) {
  const file = new File(uri);
  return {
    size: file.size ?? 0,
    read: () => file.bytes(),
    release: () => isOurCopy(uri) && file.exists && file.delete(),
  };
}
