import { BlendMode, ClipOp, FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import { HISTORY_LENGTH } from '../constants/limits';
import { diffStrokes } from '../design/diff';
import { strokeBounds } from '../design/strokeGeometry';
import { enclosing, overlap, overlaps, roundOut, scaleRect } from '../utils/rects';
import { makeLayerSurface } from './layerSurface';
import { paintPanelStrokes, paintStrokesInSteps } from './paintStrokes';

const PATCH_PIXELS = 6_000_000;
// More new strokes than this at once come from opening or zooming, not from a finger.
const FRESH_STROKES = 8;

/**
 * The brushwork within `region` of the artboard, kept as pixels at `scale`, so that a frame costs one image however
 * many strokes there are. A new stroke is painted on top, and the pixels that it covers are kept as a patch for undo.
 * Any other change repaints only the box that it touched.
 */
export function createStrokeLayer(art, region, scale) {
  const frame = roundOut(scaleRect(region, scale));
  const surface = makeLayerSurface(frame.width, frame.height);
  const canvas = surface.getCanvas();
  const patches = [];
  let painted = [];
  let image = null;
  let job = null;

  const pixelBox = (bounds) => overlap(roundOut(scaleRect(bounds, scale)), frame);

  /** Until the matching `restore`, the canvas takes artboard units and marks nothing outside `box`. */
  function enter(box) {
    canvas.save();
    canvas.translate(-frame.x, -frame.y);
    canvas.clipRect(box, ClipOp.Intersect, false);
    canvas.scale(scale, scale);
  }

  function dropOldestPatches(isTooMany) {
    while (patches.length > 0 && isTooMany()) patches.shift().pixels?.dispose();
  }

  function paintWithPatch(stroke) {
    const box = pixelBox(strokeBounds(stroke));
    const spot = box && { ...box, x: box.x - frame.x, y: box.y - frame.y };
    patches.push({ stroke, spot, pixels: spot && surface.makeImageSnapshot(spot) });
    const area = () => patches.reduce((sum, patch) => sum + (patch.spot ? patch.spot.width * patch.spot.height : 0), 0);
    dropOldestPatches(() => patches.length > HISTORY_LENGTH || area() > PATCH_PIXELS);
    if (!box) return;
    enter(box);
    paintPanelStrokes(canvas, art, [stroke], scale);
    canvas.restore();
  }

  function restoreNewestPatch() {
    const { spot, pixels } = patches.pop();
    if (!pixels) return;
    const paint = Skia.Paint();
    paint.setBlendMode(BlendMode.Src);
    canvas.drawImage(pixels, spot.x, spot.y, paint);
    paint.dispose();
    pixels.dispose();
  }

  function* repaint(strokes, changed) {
    dropOldestPatches(() => true);
    const box = pixelBox(changed.map(strokeBounds).reduce(enclosing));
    if (!box) return;
    const damaged = scaleRect(roundOut(box), 1 / scale);
    const touching = strokes.filter((stroke) => overlaps(strokeBounds(stroke), damaged));
    enter(box);
    canvas.clear(Skia.Color('transparent'));
    yield* paintStrokesInSteps(canvas, art, touching, scale);
    canvas.restore();
  }

  function* catchUp(strokes) {
    const { removed, added } = diffStrokes(painted, strokes);
    const firstPatch = patches.length - removed.length;
    const isUndoable = removed.every((stroke, index) => patches[firstPatch + index]?.stroke === stroke);
    const isOnTop = added.length === 0 || strokes[strokes.length - added.length] === added[0];
    if (isUndoable && isOnTop && added.length <= FRESH_STROKES) {
      removed.forEach(restoreNewestPatch);
      added.forEach(paintWithPatch);
    } else {
      yield* repaint(strokes, removed.concat(added));
    }
    painted = strokes;
    image?.dispose();
    image = surface.makeImageSnapshot();
  }

  return {
    /** In artboard units. */
    bounds: scaleRect(frame, 1 / scale),

    isReady: () => image !== null,

    /** Works towards showing `strokes` until the `deadline` in `performance.now()` time, and says if it got there. */
    advance(strokes, deadline) {
      while (job || painted !== strokes) {
        job ??= catchUp(strokes);
        if (job.next().done) job = null;
        else if (performance.now() > deadline) return false;
      }
      return true;
    },

    /** Draws the last finished picture on a canvas that takes artboard units, at `targetScale` pixels to the unit. */
    paint(target, targetScale) {
      if (!image) return;
      target.save();
      target.scale(1 / scale, 1 / scale);
      const filter = Math.abs(targetScale / scale - 1) < 1e-6 ? FilterMode.Nearest : FilterMode.Linear;
      target.drawImageOptions(image, frame.x, frame.y, filter, MipmapMode.None);
      target.restore();
    },

    dispose() {
      dropOldestPatches(() => true);
      image?.dispose();
      surface.dispose();
    },
  };
}
