import { HISTORY_LENGTH } from '../../constants/limits';
import { diffStrokes } from '../../design/diff';
import { areaOf, enclosing, overlaps } from '../../utils/rects';
import { boxOver, createPixelLayer } from '../surfaces/pixelLayer';
import { drawStrokes, markedBy } from './paintStrokes';

const PATCH_PIXELS = 3_000_000;

/**
 * A design's strokes as the pixels of a grid, so that they cost one image however many there are. The top ones keep
 * the pixels that they cover as a patch, for undo. Any other change repaints only the box that it touched.
 */
export function createDryStrokes(art, grid) {
  const layer = createPixelLayer(grid);
  const boxOf = (stroke) => boxOver(grid, markedBy(art, stroke));
  const draw = (strokes, frame) => drawStrokes(art, strokes, { ...grid, frame });
  // By stroke, oldest first.
  const patches = new Map();
  let painted = [];

  function dropPatches(isUnwanted) {
    for (const [stroke, pixels] of patches) {
      if (!isUnwanted(stroke)) continue;
      pixels.dispose();
      patches.delete(stroke);
    }
  }

  /** As many of the top strokes as there is room to keep patches for. */
  function topOf(strokes) {
    let room = PATCH_PIXELS;
    return strokes
      .slice(-HISTORY_LENGTH)
      .reverse()
      .filter((stroke) => (room -= areaOf(boxOf(stroke))) >= 0)
      .reverse();
  }

  function peelOff(stroke) {
    if (!patches.has(stroke)) return;
    layer.clear(boxOf(stroke));
    layer.paste(patches.get(stroke), boxOf(stroke));
    patches.delete(stroke);
  }

  /** Paints `top` over a copy of `box`, aside, so that the layer changes all at once. */
  function* paintOver(beneath, box, top) {
    const aside = createPixelLayer({ ...grid, frame: box });
    try {
      aside.paste(beneath, box);
      for (const stroke of top) {
        const own = boxOf(stroke);
        if (!own) continue;
        patches.set(stroke, aside.copy(own));
        aside.paste(yield* draw([stroke], own), own);
      }
      layer.clear(box);
      layer.paste(aside.copy(box), box);
    } finally {
      aside.dispose();
    }
  }

  function* repaint(strokes, { removed, added }, box) {
    const isTopOf = (all, some) => some.length === 0 || all[all.length - some.length] === some[0];
    const canPeel = isTopOf(painted, removed) && removed.every((stroke) => patches.has(stroke) || !boxOf(stroke));
    const top = isTopOf(strokes, added) ? topOf(added) : [];
    if (canPeel && added.length === 0) return removed.reverse().forEach(peelOff);
    if (removed.length === 0 && top.length === added.length) return yield* paintOver(layer.copy(box), box, top);
    dropPatches((stroke) => overlaps(boxOf(stroke), box));
    yield* paintOver(yield* draw(strokes.slice(0, strokes.length - top.length), box), box, top);
  }

  return {
    copy: layer.copy,

    /** Brings the pixels up to `strokes`, a step at a time. Returns the `box` that changed and its `panelIds`. */
    *catchUp(strokes) {
      const diff = diffStrokes(painted, strokes);
      const panelIds = new Set();
      let box = null;
      for (const stroke of diff.removed.concat(diff.added)) {
        box = enclosing(box, boxOf(stroke));
        panelIds.add(stroke.panelId);
        yield;
      }
      if (box) yield* repaint(strokes, diff, box);
      painted = strokes;
      const undoable = new Set(topOf(strokes));
      dropPatches((stroke) => !undoable.has(stroke));
      return { box, panelIds };
    },

    dispose() {
      dropPatches(() => true);
      layer.dispose();
    },
  };
}
