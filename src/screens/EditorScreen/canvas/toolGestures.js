// What one finger does with each tool. A gesture is `{ move(point, isTap), finish(isTap), cancel() }` in screen points,
// and touches the store only when it finishes.
import { styleOf } from '../../../design/design';
import { removeStrokes } from '../../../design/edits';
import { widthInUnits } from '../../../design/strokeGeometry';
import { createStroke } from '../../../design/strokes';
import { createTrail, toStoredPoints } from '../../../design/trail';
import { marksPanel, panelAt, strokesAt } from '../../../rendering/editor/hitTest';
import { selectDesign } from '../../../store/openDesign/designSlice';
import { commitStroke, edit, takeColor, tapWithBucket } from '../../../store/openDesign/editThunks';
import { panelSelected } from '../../../store/openDesign/toolsSlice';
import { between, distance } from '../../../utils/points';

const NEAR_MISS = 24;
const ERASER_RADIUS = 9;

const panelNear = (viewport, point) => panelAt(viewport.art, viewport.toArtboard(point), viewport.toUnits(NEAR_MISS));

/** For tools that only tap: a drag pans. */
function tapOrPan(viewport, start, onTap) {
  let last = start;
  return {
    move(point, isTap) {
      if (isTap) return;
      viewport.move({ from: last, to: point });
      last = point;
    },
    finish: (isTap) => isTap && onTap(),
    cancel() {},
  };
}

const fill = ({ viewport, store }, start) =>
  tapOrPan(viewport, start, () => store.dispatch(tapWithBucket(panelNear(viewport, start))));

const pick = ({ viewport, store }, start) =>
  tapOrPan(viewport, start, () => {
    const panelId = panelNear(viewport, start);
    if (!panelId) return;
    const stroke = strokesAt(viewport.art, viewport.strokes(), viewport.toArtboard(start), viewport.toUnits(2)).pop();
    store.dispatch(takeColor((stroke ?? styleOf(selectDesign(store.getState()), panelId)).colorHex));
  });

function draw({ viewport, store }, start) {
  const { tool, colorHex, widths, panelId: selected } = store.getState().tools;
  const touched = panelNear(viewport, start);
  const pen = { tool, colorHex, width: widths[tool], panelId: selected ?? touched };
  const trail = createTrail(viewport.toArtboard(start));

  const onlySelects = (isTap) => isTap && touched !== selected;
  const cancel = () => viewport.showLive(null);
  function showLive(isTap) {
    if (pen.panelId && !onlySelects(isTap)) viewport.showLive({ ...pen, points: toStoredPoints(trail.points()) });
  }

  showLive(true);
  return {
    cancel,
    move(point, isTap) {
      trail.extend(viewport.toArtboard(point));
      pen.panelId ??= panelAt(viewport.art, viewport.toArtboard(point));
      showLive(isTap);
    },
    finish(isTap) {
      cancel();
      const panelId = onlySelects(isTap) ? touched : pen.panelId;
      if (panelId !== selected) store.dispatch(panelSelected(panelId));
      if (!panelId || onlySelects(isTap)) return;
      if (marksPanel(viewport.art, panelId, trail.points(), widthInUnits(pen) / 2)) {
        store.dispatch(commitStroke(createStroke(pen, trail.points())));
      }
    },
  };
}

/** A tap takes the top stroke, and a drag every stroke that it crosses. */
function erase({ viewport, store }, start) {
  const reach = viewport.toUnits(ERASER_RADIUS);
  const erased = new Set();
  let left = viewport.strokes();
  let last = viewport.toArtboard(start);

  function take(found) {
    if (found.length === 0) return;
    for (const stroke of found) erased.add(stroke);
    left = left.filter((stroke) => !erased.has(stroke));
    viewport.show({ strokes: left });
  }

  return {
    cancel: () => viewport.show({ strokes: selectDesign(store.getState()).strokes }),
    move(point, isTap) {
      if (isTap) return;
      const next = viewport.toArtboard(point);
      const steps = Math.max(1, Math.ceil(distance(last, next) / reach));
      for (let step = 0; step <= steps; step++)
        take(strokesAt(viewport.art, left, between(last, next, step / steps), reach));
      last = next;
    },
    finish(isTap) {
      if (isTap) take(strokesAt(viewport.art, left, last, reach).slice(-1));
      if (erased.size > 0) store.dispatch(edit(removeStrokes((stroke) => erased.has(stroke))));
      else if (isTap) store.dispatch(panelSelected(panelNear(viewport, start)));
    },
  };
}

const select = ({ viewport, store }, start) =>
  tapOrPan(viewport, start, () => {
    const panelId = panelNear(viewport, start);
    if (panelId) store.dispatch(panelSelected(panelId));
  });

const look = ({ viewport }, start) => tapOrPan(viewport, start, () => {});

/** By a tool's `gesture`. The last two stand in when a sheet is open or a tool doesn't apply to the view. */
export const TOOL_GESTURES = { fill, draw, erase, pick, select, look };
