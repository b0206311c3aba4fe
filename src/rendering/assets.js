import { loadData, Skia } from '@shopify/react-native-skia';
import { remembered } from '../utils/async';
import { once } from '../utils/once';

/** A bundled file's bytes, still encoded. */
export const loadAsset = remembered((asset) => loadData(asset, (data) => data));

/** Resolves to a function that gives the image. Decoding waits for that call, since a design uses only a few of them. */
export async function loadImage(asset) {
  const data = await loadAsset(asset);
  return once(() => {
    const image = Skia.Image.MakeImageFromEncoded(data);
    if (!image) throw new Error('A bundled picture could not be decoded');
    return image;
  });
}
