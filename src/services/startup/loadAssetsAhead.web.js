import { Asset } from 'expo-asset';
import { SAMPLES } from '../../catalog/baked/samples';
import { SILHOUETTES } from '../../catalog/silhouettes';
import { findView } from '../../catalog/views';
import { VIEW_NAMES } from '../../constants/views';
import { loadAsset } from '../../rendering/assets';
import { loadTypesetter } from '../../rendering/text';
import { loadGrains } from '../../rendering/tiles';
import { once } from '../../utils/once';

// A page keeps a picture for as long as something holds it.
const holdSamples = once(() =>
  Object.values(SAMPLES).map((sample) => Object.assign(new Image(), { src: Asset.fromModule(sample).uri })),
);

/** A browser fetches assets as they are needed, so without this the app would stop working when the network does. */
export async function loadAssetsAhead() {
  holdSamples();
  const maps = Object.keys(VIEW_NAMES)
    .flatMap((view) => SILHOUETTES.map(({ id }) => findView(id, view)))
    .flatMap(({ lightAsset, glossAsset, shadowAsset }) => [lightAsset, glossAsset, shadowAsset]);
  // Whatever fails is tried again by the screen that needs it.
  await Promise.allSettled([loadGrains(), loadTypesetter(), ...maps.map(loadAsset)]);
}
