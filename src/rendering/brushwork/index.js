import { areaOf, overlap } from '../../utils/rects';
import { createPixelLayer, shaderOf } from '../surfaces/pixelLayer';
import { createDryStrokes } from './dryStrokes';
import { redye } from './redye';
import { createWetStrokes } from './wetStrokes';

/** The changing strokes on a grid, ready for the painter. `onChange(box, panelIds)` hears what has changed. */
export function createBrushwork(art, grid, onChange) {
  const panelIds = new Set();
  let dry = null;
  let wet = null;
  let job = null;
  let aimedAt = null;
  let latest = null;
  let redyed = null;
  // The colour changes of a drag in progress, and of one that has ended but isn't painted yet.
  let dragged = null;
  let owed = null;

  function forgetLatest() {
    latest?.shader.dispose();
    latest = null;
  }

  function touch(box, touchedIds) {
    if (!box) return;
    touchedIds.forEach((panelId) => panelIds.add(panelId));
    forgetLatest();
    onChange(box, touchedIds);
  }

  const changesShown = () =>
    owed ? Object.fromEntries(Object.entries(owed).map(([from, to]) => [from, dragged?.[to] ?? to])) : dragged;

  function imageOf(box) {
    if (dry && (!wet || wet.isEmpty())) return dry.copy(box);
    const both = createPixelLayer({ ...grid, frame: box });
    if (dry) both.paste(dry.copy(box), box);
    wet.pasteOn(both, box);
    const image = both.copy(box);
    both.dispose();
    return image;
  }

  return {
    /** Works towards `strokes` until the `deadline`, in `performance.now()` time. True once it is there. */
    advance({ strokes, liveStroke = null, strokeChanges = null }, deadline) {
      if (dragged && !strokeChanges && strokes !== aimedAt) owed = changesShown();
      if (dry && dragged !== strokeChanges) onChange(grid.frame, panelIds);
      dragged = strokeChanges;
      if (strokes.length > 0) dry ??= createDryStrokes(art, grid);
      if (liveStroke) wet ??= createWetStrokes(art, grid, touch);
      wet?.follow(liveStroke);
      while (dry && (job || strokes !== aimedAt)) {
        if (performance.now() >= deadline) return false;
        if (!job) [job, aimedAt] = [dry.catchUp(strokes), strokes];
        const { done, value } = job.next();
        if (!done) continue;
        job = null;
        if (aimedAt === strokes) owed = null;
        touch(value.box, value.panelIds);
      }
      wet?.wipeLifted();
      return true;
    },

    /** The painter's `brushwork` for a box. Asking for any of it again sends nothing new to the GPU. */
    over(box) {
      if (panelIds.size === 0) return null;
      if (!latest || areaOf(overlap(latest.box, box)) < areaOf(box)) {
        forgetLatest();
        latest = { box, shader: shaderOf(imageOf(box), { ...grid, frame: box }) };
      }
      const changes = changesShown();
      redyed?.dispose();
      redyed = changes && redye(latest.shader, changes);
      return { panelIds, shader: redyed ?? latest.shader };
    },

    dispose() {
      job?.return();
      redyed?.dispose();
      forgetLatest();
      dry?.dispose();
      wet?.dispose();
    },
  };
}
