import { enclosing } from '../../utils/rects';
import { boxOver, createPixelLayer } from '../surfaces/pixelLayer';
import { markedBy, paintStroke } from './paintStrokes';

/**
 * Paint that isn't among the dry strokes yet: the stroke under the finger, and any just lifted. Each point is painted
 * once, so a frame costs the same however long the stroke has grown. `touch(box, panelIds)` hears of each change.
 */
export function createWetStrokes(art, grid, touch) {
  const layer = createPixelLayer(grid);
  const panelIds = new Set();
  let marked = null;
  let live = null;
  let paintedPoints = 0;
  let tip = null;
  let hasLifted = false;

  function touchUnder(stroke) {
    const box = boxOver(grid, markedBy(art, stroke));
    touch(box, [stroke.panelId]);
    return box;
  }

  function lay(stroke) {
    const box = touchUnder(stroke);
    if (box) layer.paintIn(box, (canvas) => paintStroke(canvas, art, stroke, grid.scale));
    marked = enclosing(marked, box);
    panelIds.add(stroke.panelId);
  }

  function extend() {
    const { points } = live;
    if (points.length > paintedPoints) lay({ ...live, points: points.slice(Math.max(0, paintedPoints - 1)) });
    paintedPoints = points.length;
    if (tip) touchUnder(tip);
    tip = { ...live, points: [points[points.length - 1], live.tip] };
    touchUnder(tip);
  }

  return {
    isEmpty: () => !marked && !tip,

    /** `stroke.points` is one list that only grows, and `stroke.tip` is under the finger. Null when it lifts. */
    follow(stroke) {
      if (stroke === live) return;
      if (live && live.points !== stroke?.points) {
        extend();
        lay(tip);
        [tip, paintedPoints, hasLifted] = [null, 0, true];
      }
      live = stroke;
      if (live) extend();
    },

    /** Lifted strokes stay until the dry ones have caught up, so that they never blink. */
    wipeLifted() {
      if (!hasLifted) return;
      if (marked) layer.clear(marked);
      touch(marked, panelIds);
      panelIds.clear();
      [marked, paintedPoints, hasLifted] = [null, 0, false];
      if (live) extend();
    },

    pasteOn(target, box) {
      target.paste(layer.copy(box), box);
      if (tip) target.paintIn(box, (canvas) => paintStroke(canvas, art, tip, grid.scale));
    },

    dispose: layer.dispose,
  };
}
