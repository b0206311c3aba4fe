// Paths are bare file names: the app's folder moves when iOS updates it.
import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.cache, 'thumbnails');

export const thumbnailFiles = {
  /** A URI that an Image can show, or null when the file is missing. */
  async locate(path) {
    const file = new File(folder(), path);
    return file.exists ? file.uri : null;
  },

  async write(path, dataUri) {
    folder().create({ idempotent: true });
    new File(folder(), path).write(dataUri.split(',')[1], { encoding: 'base64' });
  },

  async remove(path) {
    const file = new File(folder(), path);
    if (file.exists) file.delete();
  },
};
