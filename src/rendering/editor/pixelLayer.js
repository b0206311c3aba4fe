import { ClipOp } from '@shopify/react-native-skia';
import { overlap, roundOut, scaleRect } from '../../utils/rects';
import { makeLayerSurface } from './layerSurface';

/** A `region` of the artboard as pixels, `scale` to the unit. A box is a rectangle of those pixels. */
export function createPixelLayer(region, scale) {
  const frame = roundOut(scaleRect(region, scale));
  const surface = makeLayerSurface(frame.width, frame.height);
  const canvas = surface.getCanvas();
  canvas.translate(-frame.x, -frame.y);

  return {
    canvas,
    frame,

    /** Null when there are no `bounds`, or they lie outside the layer. */
    boxOver: (bounds) => (bounds ? overlap(roundOut(scaleRect(bounds, scale)), frame) : null),

    /** Whatever lies outside this part of the artboard can't mark `box`. */
    regionUnder: (box) => scaleRect(roundOut(box), 1 / scale),

    /** Until the matching `restore`, the canvas takes artboard units and marks nothing outside `box`. */
    enter(box) {
      canvas.save();
      canvas.clipRect(box, ClipOp.Intersect, false);
      canvas.scale(scale, scale);
    },

    /** An image for the caller to dispose. */
    copy: (box) => surface.makeImageSnapshot({ ...box, x: box.x - frame.x, y: box.y - frame.y }),

    dispose: () => surface.dispose(),
  };
}
