import { SILHOUETTES } from '../../catalog/silhouettes';
import { findView } from '../../catalog/views';
import { VIEW_NAMES } from '../../constants/views';
import { loadAsset } from '../../rendering/assets';
import { loadSurfaces } from '../../rendering/surfaces';
import { loadTypesetter } from '../../rendering/text';

/** A browser fetches assets as they are needed, so without this the app would stop working when the network does. */
export async function loadAssetsAhead() {
  const maps = Object.keys(VIEW_NAMES)
    .flatMap((view) => SILHOUETTES.map(({ id }) => findView(id, view)))
    .flatMap(({ lightAsset, glossAsset, shadowAsset }) => [lightAsset, glossAsset, shadowAsset]);
  // Whatever fails is tried again by the screen that needs it.
  await Promise.allSettled([loadSurfaces(), loadTypesetter(), ...maps.map(loadAsset)]);
}
