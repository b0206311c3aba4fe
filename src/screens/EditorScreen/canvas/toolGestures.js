// What one finger does with each tool. A gesture is `{ move(point, isTap), finish(isTap), cancel() }` in screen points,
// and changes the design only when it finishes.
import { styleOf } from '../../../design/design';
import { removeStrokes } from '../../../design/edits';
import { widthInUnits } from '../../../design/strokeGeometry';
import { createStroke } from '../../../design/strokes';
import { createTrail } from '../../../design/trail';
import { marksPanel, panelAt, strokesAt } from '../../../rendering/editor/hitTest';
import { selectDesign } from '../../../store/openDesign/designSlice';
import { commitStroke, edit, preview, takeColor, tapWithBucket } from '../../../store/openDesign/editThunks';
import { panelSelected } from '../../../store/openDesign/toolsSlice';
import { between, distance } from '../../../utils/points';

const NEAR_MISS = 24;
const ERASER_RADIUS = 9;

const panelNear = (canvas, point) =>
  panelAt(canvas.art, canvas.viewpoint.toArtboard(point), canvas.viewpoint.toUnits(NEAR_MISS));

/** For tools that only tap: a drag pans. */
function tapOrPan(canvas, start, onTap) {
  let last = start;
  return {
    move(point, isTap) {
      if (isTap) return;
      canvas.viewpoint.move({ from: last, to: point });
      last = point;
    },
    finish: (isTap) => isTap && onTap(),
    cancel() {},
  };
}

const fill = ({ canvas, store }, start) =>
  tapOrPan(canvas, start, () => store.dispatch(tapWithBucket(panelNear(canvas, start))));

const pick = ({ canvas, store }, start) =>
  tapOrPan(canvas, start, () => {
    const panelId = panelNear(canvas, start);
    if (!panelId) return;
    const stroke = strokesAt(
      canvas.art,
      canvas.strokes(),
      [canvas.viewpoint.toArtboard(start)],
      canvas.viewpoint.toUnits(2),
    ).pop();
    store.dispatch(takeColor((stroke ?? styleOf(selectDesign(store.getState()), panelId)).colorHex));
  });

function draw({ canvas, store }, start) {
  const { tool, colorHex, widths, panelId: selected } = store.getState().tools;
  const touched = panelNear(canvas, start);
  const pen = { tool, colorHex, width: widths[tool], panelId: selected ?? touched };
  const trail = createTrail(canvas.viewpoint.toArtboard(start));

  const onlySelects = (isTap) => isTap && touched !== selected;
  const cancel = () => canvas.showLive(null);
  function showLive(isTap) {
    if (pen.panelId && !onlySelects(isTap)) canvas.showLive({ ...pen, ...trail.growing() });
  }

  showLive(true);
  return {
    cancel,
    move(point, isTap) {
      trail.extend(canvas.viewpoint.toArtboard(point));
      pen.panelId ??= panelAt(canvas.art, canvas.viewpoint.toArtboard(point));
      showLive(isTap);
    },
    finish(isTap) {
      cancel();
      const panelId = onlySelects(isTap) ? touched : pen.panelId;
      if (panelId !== selected) store.dispatch(panelSelected(panelId));
      if (!panelId || onlySelects(isTap)) return;
      if (marksPanel(canvas.art, panelId, trail.points(), widthInUnits(pen) / 2)) {
        store.dispatch(commitStroke(createStroke(pen, trail.points())));
      }
    },
  };
}

/** A tap takes the top stroke, and a drag every stroke that it crosses. */
function erase({ canvas, store }, start) {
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
      else if (isTap) store.dispatch(panelSelected(panelNear(canvas, start)));
    },
  };
}

const select = ({ canvas, store }, start) =>
  tapOrPan(canvas, start, () => {
    const panelId = panelNear(canvas, start);
    if (panelId) store.dispatch(panelSelected(panelId));
  });

const look = ({ canvas }, start) => tapOrPan(canvas, start, () => {});

/** By a tool's `gesture`. The last two stand in when a sheet is open or a tool doesn't apply to the view. */
export const TOOL_GESTURES = { fill, draw, erase, pick, select, look };
