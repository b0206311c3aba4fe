import { FilterMode, MipmapMode } from '@shopify/react-native-skia';
import { overlap } from '../../utils/rects';
import { repeatsOver } from '../repeats';

const TILE = { x: 0, y: 0, width: 256, height: 256 };

/** What the screen is shown of a pixel layer. It is cut into tiles so that the GPU is sent only those that change. */
export function createTiles(layer, scale) {
  const tiles = new Map();

  return {
    isEmpty: () => tiles.size === 0,

    refresh(box) {
      for (const { x, y } of repeatsOver(box, TILE, TILE)) {
        const key = `${x},${y}`;
        const spot = overlap({ ...TILE, x, y }, layer.frame);
        tiles.get(key)?.image.dispose();
        tiles.set(key, { spot, image: layer.copy(spot) });
      }
    },

    /** On a canvas that takes artboard units, at `targetScale` pixels to the unit. */
    paint(target, targetScale) {
      const filter = targetScale === scale ? FilterMode.Nearest : FilterMode.Linear;
      target.save();
      target.scale(1 / scale, 1 / scale);
      tiles.forEach(({ image, spot }) => target.drawImageOptions(image, spot.x, spot.y, filter, MipmapMode.None));
      target.restore();
    },

    dispose: () => tiles.forEach(({ image }) => image.dispose()),
  };
}
