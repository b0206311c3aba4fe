// What one finger does with each tool. A gesture is `{ move(point, isTap), finish(isTap), cancel() }` in screen points,
// and changes the design only when it finishes. It may take a long press in `hold()`, and say that it `isWork`, which a
// stray touch mustn't throw away.
import { SIDE_ONLY_BRUSHWORK } from '../../../constants/views';
import { colorAt } from '../../../rendering/editor/colorAt';
import { selectDesign } from '../../../store/openDesign/designSlice';
import { selectTool } from '../../../store/openDesign/toolsSlice';
import { explain, fillPanels, outlineOnly, takeColor, togglePanel } from '../../../store/openDesign/toolThunks';
import { draw, erase } from './strokeGestures';

/** For tools that only press: a drag pans. `tap`, `hold` and `miss` give the action for the panel under the finger. */
const pressing =
  ({ tap, hold, miss }) =>
  ({ canvas, store }, start) => {
    let last = start;
    function act(actionFor, otherwise) {
      const panelId = canvas.panelNear(start);
      const action = panelId ? actionFor?.(panelId) : otherwise?.();
      if (action) store.dispatch(action);
    }
    return {
      move(point, isTap) {
        if (isTap) return;
        canvas.viewpoint.move({ from: last, to: point });
        last = point;
      },
      finish: (isTap) => isTap && act(tap, miss),
      hold: hold && (() => act(hold)),
      cancel() {},
    };
  };

const select = pressing({ tap: outlineOnly, hold: togglePanel, miss: outlineOnly });
const reselect = pressing({ tap: outlineOnly, hold: togglePanel });
const fill = pressing({ tap: (panelId) => fillPanels([panelId]) });
const look = pressing({});

function pick(context, start) {
  const { art, viewpoint, strokes } = context.canvas;
  const design = selectDesign(context.store.getState());
  const tap = (panelId) =>
    takeColor(
      colorAt(art, { ...design, strokes: strokes() }, panelId, viewpoint.toArtboard(start), viewpoint.toUnits(2)),
    );
  return pressing({ tap })(context, start);
}

const refuse = (context, start) => ({
  ...look(context, start),
  finish: () => context.store.dispatch(explain(`${SIDE_ONLY_BRUSHWORK}. Tap Side to draw.`)),
});

const TOOL_GESTURES = { select, fill, draw, erase, pick };

function gestureFor(state) {
  const { sheet, view } = state.tools;
  if (sheet) return sheet.previews ? look : reselect;
  const { isForStrokes, gesture } = selectTool(state);
  return isForStrokes && view !== 'side' ? refuse : TOOL_GESTURES[gesture];
}

export const startToolGesture = (context, start) => gestureFor(context.store.getState())(context, start);
