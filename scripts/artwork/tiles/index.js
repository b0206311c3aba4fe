import { AlphaType, ColorType, ImageFormat, Skia } from '@shopify/react-native-skia';

import { leather, metallic, suede } from './hides';
import { centreOnGrey, lightRelief } from './light';
import { seeded } from './noise';
import { carbon, foam, rubber } from './synthetics';
import { canvas, knit, lace, mesh } from './textiles';

export const TILE_RECIPES = { leather, canvas, mesh, suede, knit, metallic, carbon, foam, rubber, lace };

const WEBP_QUALITY = 88;

/** WebP, because it decodes to RGBA: Skia's fast bilinear sampler does not take the grey of a small PNG. */
export function bakeTile(id) {
  const { relief, ...look } = TILE_RECIPES[id](seeded(id));
  const greys = centreOnGrey(lightRelief(relief, look), look);
  const data = Skia.Data.fromBytes(greys);
  const format = { width: relief.size, height: relief.size, colorType: ColorType.Gray_8, alphaType: AlphaType.Opaque };
  const image = Skia.Image.MakeImage(format, data, relief.size);
  const bytes = image.encodeToBytes(ImageFormat.WEBP, WEBP_QUALITY);
  image.dispose();
  return bytes;
}
