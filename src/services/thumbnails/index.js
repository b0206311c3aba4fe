import { drawShoePicture } from '../../rendering/shoePicture';
import { createQueue } from '../../utils/async';

const THUMBNAIL_WIDTH = 480;

/** Thumbnails are drawn when a list asks for one, never as part of a save, so they can't hold up drawing. */
export function createThumbnails(designs, files) {
  const inTurn = createQueue();

  async function remove(path) {
    if (path) await files.remove(path).catch(console.error);
  }

  async function redraw(id, path, signal) {
    const design = signal.aborted ? null : await designs.load(id);
    const dataUri = design && (await drawShoePicture(design, { width: THUMBNAIL_WIDTH, signal }));
    if (!dataUri) return null;
    try {
      await files.write(path, dataUri);
      await remove(await designs.swapThumbnail(id, path));
      return await files.locate(path);
    } catch {
      // A full disk costs only the stored copy.
      await remove(path);
      return dataUri;
    }
  }

  return {
    remove,

    /** The picture for a design's summary, drawn anew if it is stale or missing. Null once `signal` aborts. */
    async uriFor({ id, revision, thumbnailPath }, signal) {
      const path = `${id}-${revision}.png`;
      const stored = thumbnailPath === path && (await files.locate(path));
      return stored || inTurn(() => redraw(id, path, signal));
    },
  };
}
