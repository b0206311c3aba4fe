import { ClipOp } from '@shopify/react-native-skia';
import { overlap } from '../utils/rects';
import { createStrokeLayer } from './strokeLayer';

/**
 * The Editor's strokes: one layer of the whole shoe at `fitScale`, and while zoomed in, a sharp one of what is in view.
 * Neither takes memory until there is a stroke.
 */
export function createBrushwork(art, fitScale) {
  let whole = null;
  let closeUp = null;
  let focus = null;

  return {
    /** Says which `region` is in view at what `scale`, once the camera has come to rest. */
    focusOn(region, scale) {
      const visible = scale > fitScale * 1.02 && overlap(region, art.bounds);
      closeUp?.dispose();
      closeUp = null;
      focus = visible ? { visible, scale } : null;
    },

    advance(strokes, deadline) {
      if (!whole && strokes.length === 0) return true;
      whole ??= createStrokeLayer(art, art.bounds, fitScale);
      closeUp ??= focus && createStrokeLayer(art, focus.visible, focus.scale);
      return [closeUp, whole].map((layer) => layer?.advance(strokes, deadline) ?? true).every(Boolean);
    },

    paint(canvas, scale) {
      canvas.save();
      if (closeUp?.isReady()) {
        closeUp.paint(canvas, scale);
        canvas.clipRect(closeUp.bounds, ClipOp.Difference, false);
      }
      whole?.paint(canvas, scale);
      canvas.restore();
    },

    dispose() {
      whole?.dispose();
      closeUp?.dispose();
      whole = null;
      closeUp = null;
    },
  };
}
