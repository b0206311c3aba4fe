import { Skia } from '@shopify/react-native-skia';
import { colors } from '../../constants/theme';
import { enclosing, overlap, scaleRect } from '../../utils/rects';
import { isGpuBusy } from '../surfaces/gpu';
import { drawOutline } from './outline';
import { createShoeLayer } from './shoeLayer';

// Milliseconds of stillness before a new view is sharpened, and before an edit goes into the kept pixels.
const CAMERA_REST = 100;
const DESIGN_REST = 250;
// Shrunk further than this, a close-up's grain would shimmer.
const MOST_SHRINKAGE = 2;

/**
 * What the Editor's canvas shows: the whole shoe, and over it a sharp close-up of what is in view whenever the camera
 * rests at another scale. A moving camera only stretches them. `size` and every scale are in screen points.
 */
export function createScene(art, { size, pixelRatio, wholeScale }) {
  const extent = art.panels.map(({ reach }) => reach).reduce(enclosing, art.shadowFrame);
  const whole = createShoeLayer(art, extent, wholeScale * pixelRatio);
  let closeUp = null;
  let nextCloseUp = null;
  let outline = null;
  let hasChanged = false;
  let isSharp = false;
  let shown = {};
  let movedAt = 0;
  let editedAt = 0;

  // From the bottom up.
  const inSight = () =>
    [
      !(isSharp && closeUp) && whole,
      closeUp?.scale < MOST_SHRINKAGE * shown.transform.scale * pixelRatio && closeUp,
    ].filter(Boolean);

  function regionInView() {
    const { x, y, scale } = shown.transform;
    return scaleRect({ x: -x, y: -y, ...size }, 1 / scale);
  }

  function redrawOutline() {
    const panels = art.panels.filter(({ panelId }) => shown.outlined?.includes(panelId));
    outline?.dispose();
    outline = drawOutline(panels, regionInView(), shown.transform.scale, pixelRatio);
    hasChanged = true;
  }

  function takeIn(next, now) {
    const last = shown;
    shown = next;
    if (next.panels !== last.panels || next.strokes !== last.strokes || next.strokeChanges !== last.strokeChanges)
      editedAt = now;
    if (next.outlined !== last.outlined) redrawOutline();
    if (next.transform === last.transform) return;
    nextCloseUp?.dispose();
    [nextCloseUp, isSharp, movedAt, hasChanged] = [null, false, now, true];
  }

  /** Null where the whole shoe is sharp already. */
  function closeUpOfView() {
    const { scale } = shown.transform;
    const region = overlap(regionInView(), extent);
    return region && scale !== wholeScale ? createShoeLayer(art, region, scale * pixelRatio) : null;
  }

  function showNextCloseUp() {
    if (closeUp !== nextCloseUp) redrawOutline();
    closeUp?.dispose();
    [closeUp, nextCloseUp, isSharp] = [nextCloseUp, null, true];
  }

  return {
    /**
     * Works towards `{ panels, strokes, isPreview, liveStroke, transform, outlined }` until the `deadline`. Says whether
     * the picture `hasChanged`, whether what shows `isBehind` the design, and whether it `isAtRest`, with all done.
     */
    advance(next, now, deadline) {
      hasChanged = false;
      takeIn(next, now);
      const shouldSharpen = !isSharp && now - movedAt >= CAMERA_REST;
      if (shouldSharpen) nextCloseUp ??= closeUpOfView();

      // A preview is about to change again, so it is worth keeping only for a camera that moves over it.
      const isStill = now - editedAt >= DESIGN_REST;
      const isSettled = isStill && !(next.isPreview && movedAt < editedAt);
      const wasGpuIdle = !isGpuBusy();
      const wantsKeeping = (layer) => !layer.isKept() && (isSettled || !layer.isReady());
      // One step at a time, so that a touch never waits behind a queue. Nothing comes before the first picture.
      const hasRoom = () =>
        performance.now() < deadline && (!whole.isReady() || (isStill && wasGpuIdle && !isGpuBusy()));

      // Those in sight have first call on the frame's time. The hidden one waits until the user pauses.
      const visible = inSight().reverse();
      let isBehind = false;
      let isAtRest = isStill;
      for (const layer of new Set([...visible, nextCloseUp, isSettled && !next.liveStroke && whole].filter(Boolean))) {
        const progress = layer.follow(next, deadline);
        const wasKept = layer.isKept();
        while (!progress.isBehind && wantsKeeping(layer) && hasRoom()) layer.keepMore();
        isAtRest &&= !progress.isBehind && !wantsKeeping(layer);
        if (!visible.includes(layer)) continue;
        hasChanged ||= progress.hasChanged || layer.isKept() !== wasKept;
        isBehind ||= progress.isBehind;
      }

      if (shouldSharpen && (!nextCloseUp || nextCloseUp.isReady())) showNextCloseUp();
      return { hasChanged, isBehind, isAtRest: isAtRest && isSharp };
    },

    paint(canvas) {
      const { x, y, scale } = shown.transform;
      // On whole pixels, the tiles are copied rather than resampled.
      const snap = (offset) => Math.round(offset * pixelRatio) / pixelRatio;
      canvas.clear(Skia.Color(colors.stage));
      if (!whole.isReady()) return;
      canvas.save();
      canvas.translate(snap(x), snap(y));
      canvas.scale(scale, scale);
      for (const layer of inSight()) layer.paint(canvas, scale * pixelRatio);
      outline?.paint(canvas);
      canvas.restore();
    },

    dispose: () => [whole, closeUp, nextCloseUp, outline].forEach((part) => part?.dispose()),
  };
}
