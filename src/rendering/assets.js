import { loadData, Skia } from '@shopify/react-native-skia';
import { remembered } from '../utils/async';

/** A bundled file's bytes, still encoded. */
export const loadAsset = remembered((asset) => loadData(asset, (data) => data));

export async function loadImage(asset) {
  const image = Skia.Image.MakeImageFromEncoded(await loadAsset(asset));
  if (!image) throw new Error('A bundled picture could not be decoded');
  return image;
}
