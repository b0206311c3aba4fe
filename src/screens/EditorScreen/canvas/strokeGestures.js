import { findPanel } from '../../../catalog/silhouettes';
import { removeStrokes } from '../../../design/edits';
import { widthInUnits } from '../../../design/strokeGeometry';
import { createStroke } from '../../../design/strokes';
import { createTrail } from '../../../design/trail';
import { marksPanel, panelAt, strokesAt } from '../../../rendering/editor/hitTest';
import { selectDesign } from '../../../store/openDesign/designSlice';
import { checkpointStroke, commitStroke, edit, preview } from '../../../store/openDesign/editThunks';
import { explain, outlineOnly } from '../../../store/openDesign/toolThunks';
import { between, distance } from '../../../utils/points';

const ERASER_RADIUS = 9;
const CHECKPOINT_INTERVAL = 1000;

function whyNoMark({ silhouetteId }, panelId) {
  if (!panelId) return 'Draw on the shoe to leave a mark';
  return `Paint stays inside the outlined ${findPanel(silhouetteId, panelId).name.toLowerCase()}`;
}

export function draw({ canvas, store }, start) {
  const { art, viewpoint } = canvas;
  const { tool, colorHex, widths, outlined } = store.getState().tools;
  const [selected = null] = outlined;
  const touched = canvas.panelNear(start);
  const pen = { tool, colorHex, width: widths[tool], panelId: selected ?? touched };
  const trail = createTrail(viewpoint.toArtboard(start));

  const onlySelects = (isTap) => isTap && (touched !== selected || !touched);
  let hasMarked = false;
  const leavesMark = () =>
    (hasMarked ||= pen.panelId && marksPanel(art, pen.panelId, trail.points(), widthInUnits(pen) / 2));

  let hasGrown = false;
  const checkpoints = setInterval(() => {
    if (hasGrown && leavesMark()) store.dispatch(checkpointStroke(createStroke(pen, trail.thinned())));
    hasGrown = false;
  }, CHECKPOINT_INTERVAL);

  function showLive(isTap) {
    hasGrown = pen.panelId && !onlySelects(isTap);
    if (hasGrown) canvas.showLive({ ...pen, ...trail.growing() });
  }

  function cancel() {
    clearInterval(checkpoints);
    store.dispatch(checkpointStroke(null));
    canvas.showLive(null);
  }

  showLive(true);
  return {
    isWork: true,
    cancel,
    move(point, isTap) {
      trail.extend(viewpoint.toArtboard(point));
      pen.panelId ??= panelAt(art, viewpoint.toArtboard(point));
      showLive(isTap);
    },
    finish(isTap) {
      cancel();
      if (onlySelects(isTap)) return store.dispatch(outlineOnly(touched));
      if (!leavesMark()) {
        return store.dispatch(explain(whyNoMark(selectDesign(store.getState()), selected)));
      }
      if (pen.panelId !== selected) store.dispatch(outlineOnly(pen.panelId));
      store.dispatch(commitStroke(createStroke(pen, trail.thinned())));
    },
  };
}

/** A tap takes the top stroke, and a drag every stroke that it crosses. */
export function erase({ canvas, store }, start) {
  const { art, viewpoint } = canvas;
  const reach = viewpoint.toUnits(ERASER_RADIUS);
  const erased = new Set();
  const withoutErased = removeStrokes((stroke) => erased.has(stroke));
  let last = viewpoint.toArtboard(start);
  let swept = [last];
  let finger = null;

  // Android sends many moves for each frame, and each search reads every stroke.
  function search() {
    if (!finger) return;
    const found = strokesAt(art, canvas.strokes(), [...swept, finger], reach);
    [swept, finger] = [[], null];
    for (const stroke of found) erased.add(stroke);
    if (found.length > 0) store.dispatch(preview(withoutErased));
  }

  return {
    isWork: true,
    cancel() {
      finger = null;
      store.dispatch(preview(null));
    },
    move(point, isTap) {
      if (isTap) return;
      finger = viewpoint.toArtboard(point);
      while (distance(last, finger) > reach) {
        last = between(last, finger, reach / distance(last, finger));
        swept.push(last);
      }
      canvas.beforeNextFrame(search);
    },
    finish(isTap) {
      search();
      const tapped = isTap && strokesAt(art, canvas.strokes(), swept, reach).pop();
      if (tapped) erased.add(tapped);
      if (erased.size > 0) store.dispatch(edit(withoutErased));
      else if (isTap) store.dispatch(outlineOnly(canvas.panelNear(start)));
    },
  };
}
