import { BlendMode, Skia } from '@shopify/react-native-skia';
import { HISTORY_LENGTH } from '../../constants/limits';
import { diffStrokes } from '../../design/diff';
import { strokeBounds } from '../../design/strokeGeometry';
import { enclosing, overlap } from '../../utils/rects';
import { paintPanelStrokes, paintStrokesInSteps } from '../paintStrokes';
import { createPixelLayer } from './pixelLayer';

const PATCH_PIXELS = 6_000_000;
// More new strokes than this at once come from opening or zooming, not from a finger.
const FRESH_STROKES = 8;

/** The part of the artboard that these strokes can mark, within their panels, or null. */
export const markedBy = (art, strokes) =>
  strokes.map((stroke) => overlap(strokeBounds(stroke), art.panelsById[stroke.panelId].bounds)).reduce(enclosing, null);

/**
 * The brushwork within `region` of the artboard, kept as pixels at `scale`, so that it costs one image however many
 * strokes there are. A new stroke is painted on top, and the pixels that it covers are kept as a patch for undo.
 * Any other change repaints only the box that it touched.
 */
export function createStrokeLayer(art, region, scale) {
  const { canvas, boxOver, regionUnder, enter, copy, dispose } = createPixelLayer(region, scale);
  const patches = [];
  let painted = [];

  function dropOldestPatches(isTooMany) {
    while (patches.length > 0 && isTooMany()) patches.shift().pixels?.dispose();
  }

  function paintWithPatch(stroke) {
    const box = boxOver(markedBy(art, [stroke]));
    patches.push({ stroke, box, pixels: box && copy(box) });
    const area = () => patches.reduce((sum, patch) => sum + (patch.box ? patch.box.width * patch.box.height : 0), 0);
    dropOldestPatches(() => patches.length > HISTORY_LENGTH || area() > PATCH_PIXELS);
    if (!box) return;
    enter(box);
    paintPanelStrokes(canvas, art, [stroke], scale);
    canvas.restore();
  }

  function restoreNewestPatch() {
    const { box, pixels } = patches.pop();
    if (!pixels) return;
    const paint = Skia.Paint();
    paint.setBlendMode(BlendMode.Src);
    canvas.drawImage(pixels, box.x, box.y, paint);
    paint.dispose();
    pixels.dispose();
  }

  function* repaint(strokes, box) {
    dropOldestPatches(() => true);
    if (!box) return;
    enter(box);
    canvas.clear(Skia.Color('transparent'));
    yield* paintStrokesInSteps(canvas, art, strokes, scale, regionUnder(box));
    canvas.restore();
  }

  return {
    /** Brings the pixels up to `strokes`, a step at a time. Returns the box that changed, or null. */
    *catchUp(strokes) {
      const { removed, added } = diffStrokes(painted, strokes);
      const box = boxOver(markedBy(art, removed.concat(added)));
      const firstPatch = patches.length - removed.length;
      const isUndoable = removed.every((stroke, index) => patches[firstPatch + index]?.stroke === stroke);
      const isOnTop = added.length === 0 || strokes[strokes.length - added.length] === added[0];
      if (isUndoable && isOnTop && added.length <= FRESH_STROKES) {
        removed.forEach(restoreNewestPatch);
        added.forEach(paintWithPatch);
      } else {
        yield* repaint(strokes, box);
      }
      painted = strokes;
      return box;
    },

    /** Lays `box` on a canvas that takes artboard units at the same scale. */
    paint(target, box) {
      const pixels = copy(box);
      target.save();
      target.scale(1 / scale, 1 / scale);
      target.drawImage(pixels, box.x, box.y);
      target.restore();
      pixels.dispose();
    },

    dispose() {
      dropOldestPatches(() => true);
      dispose();
    },
  };
}
