import { SILHOUETTES } from '../catalog/silhouettes';
import { VIEW_NAMES } from '../constants/views';
import { loadArtwork } from '../rendering/artwork';
import { loadTypesetter } from '../rendering/text';

/** A browser fetches assets as they are needed, so without this the app would stop working when the network does. */
export async function loadAssetsAhead() {
  const views = Object.keys(VIEW_NAMES).flatMap((view) => SILHOUETTES.map(({ id }) => loadArtwork(id, view)));
  // Whatever fails is tried again by the screen that needs it.
  await Promise.allSettled([...views, loadTypesetter()]);
}
