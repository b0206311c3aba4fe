// Files on their way out of the app.
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform, Share } from 'react-native';
import { denialOf } from '../permissions';

// Another app may read a shared file well after the share sheet has closed.
const KEEP_FOR = 60 * 60 * 1000;
// In points. iOS ignores the page's own margins, and Android these.
const MARGINS = { top: 37, right: 37, bottom: 37, left: 37 };

let keptUri = '';

const isStale = (folder) => Math.abs(Date.now() - Number(folder.name)) > KEEP_FOR && !keptUri.startsWith(folder.uri);

/** Each export has a folder named for its time, so that the file's own name can be the design's. */
function freshFile(name) {
  const root = new Directory(Paths.cache, 'exports');
  root.create({ idempotent: true });
  for (const old of root.list().filter(isStale)) old.delete();
  const folder = new Directory(root, String(Date.now()));
  folder.create({ idempotent: true });
  return new File(folder, name);
}

// From Android 11 on, any app may add a picture, though the library would still ask.
const needsPermission = () => Platform.OS === 'ios' || Platform.Version < 30;

export const sender = {
  async write(name, bytes) {
    const file = freshFile(name);
    file.write(bytes);
    return file.uri;
  },

  /** For a file too large to hold. `finish` gives its URI. */
  writeInParts(name) {
    const file = freshFile(name);
    file.create({ overwrite: true });
    // Not `file.write`, whose appending ends the app on iOS when the disk is full.
    const handle = file.open(FileMode.Append);
    return {
      append: (bytes) => handle.writeBytes(bytes),
      async finish() {
        handle.close();
        return file.uri;
      },
      discard() {
        handle.close();
        file.delete();
      },
    };
  },

  async print(name, html) {
    const { uri } = await printToFileAsync({ html, margins: MARGINS });
    const file = freshFile(name);
    await new File(uri).move(file);
    return file.uri;
  },

  /** This file stays until another is kept. */
  keep(uri) {
    keptUri = uri;
  },

  share: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),

  /** Resolves to 'saved', or to what would get the permission: 'retry' or 'settings'. */
  async saveToPhotos({ uri }) {
    const denial = needsPermission() && denialOf(await requestPermissionsAsync(true));
    if (denial) return denial;
    await Asset.create(uri);
    return 'saved';
  },

  openSettings: () => Linking.openSettings(),

  shareText: (message) => Share.share({ message }),
};
