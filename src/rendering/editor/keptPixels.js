import { FilterMode, MipmapMode } from '@shopify/react-native-skia';
import { overlap } from '../../utils/rects';
import { repeatsOver } from '../repeats';
import { copyForScreen, makeGpuSurface, submit } from '../surfaces/gpu';
import { createPixelLayer } from '../surfaces/pixelLayer';

const TILE = { x: 0, y: 0, width: 256, height: 256 };
// What a GPU that is only emulated paints in a frame.
const STEP = { ...TILE, width: 2 * TILE.width };

/** The cells of this size, counted from the corner of `frame`, that reach `box`. */
const cellsOver = (box, cell, frame) =>
  repeatsOver({ ...box, x: box.x - frame.x, y: box.y - frame.y }, cell, cell).map(({ x, y }) => ({
    ...cell,
    x: x + frame.x,
    y: y + frame.y,
  }));

/** A grid of finished pixels, painted on the GPU. The screen is given them in tiles, and only those that change. */
export function createKeptPixels(grid) {
  const { frame, scale } = grid;
  const layer = createPixelLayer(grid, makeGpuSurface);
  const tiles = new Map();

  return {
    stepsOver: (box) => cellsOver(box, STEP, frame).map((cell) => overlap(cell, box)),

    repaint(box, paint) {
      layer.paintIn(box, paint);
      for (const cell of cellsOver(box, TILE, frame)) {
        const [key, spot] = [`${cell.x},${cell.y}`, overlap(cell, frame)];
        const image = copyForScreen(layer.surface, layer.onSurface(spot));
        if (!image) return;
        tiles.get(key)?.image.dispose();
        tiles.set(key, { spot, image });
      }
      submit(layer.surface);
    },

    /** On a canvas that takes artboard units, at `targetScale` pixels to the unit. */
    paint(target, targetScale) {
      const filter = targetScale === scale ? FilterMode.Nearest : FilterMode.Linear;
      target.save();
      target.scale(1 / scale, 1 / scale);
      tiles.forEach(({ image, spot }) => target.drawImageOptions(image, spot.x, spot.y, filter, MipmapMode.None));
      target.restore();
    },

    dispose() {
      tiles.forEach(({ image }) => image.dispose());
      layer.dispose();
    },
  };
}
