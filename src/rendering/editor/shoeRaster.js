import { Skia } from '@shopify/react-native-skia';
import { colors } from '../../constants/theme';
import { changedPanels } from '../../design/diff';
import { bandsOf, enclosing } from '../../utils/rects';
import { paintBase, paintFinish } from '../paintShoe';
import { paintPanelStrokes } from '../paintStrokes';
import { createPixelLayer } from './pixelLayer';
import { createStrokeLayer, markedBy } from './strokeLayer';
import { createTiles } from './tiles';

const PIXELS_PER_STEP = 100_000;

/**
 * The finished shoe within `region` of the artboard, kept as pixels at `scale`. A change repaints only the box that
 * it touched, and shows all at once when that is done. `onShown` is called whenever there is something new to see.
 */
export function createShoeRaster(art, region, scale, onShown) {
  const layer = createPixelLayer(region, scale);
  const tiles = createTiles(layer, scale);
  let strokeLayer = null;
  let painted = { panels: null, strokes: null };
  let job = null;
  let liveStroke = null;
  let liveBox = null;
  // Finished strokes stay in the picture until the stroke layer has them, so that they never blink.
  const lifted = [];

  function repaint(box) {
    const { canvas } = layer;
    const damaged = layer.regionUnder(box);
    layer.enter(box);
    canvas.clear(Skia.Color(colors.stage));
    paintBase(canvas, art, painted.panels, damaged);
    strokeLayer?.paint(canvas, box);
    for (const stroke of lifted.concat(liveStroke ?? [])) paintPanelStrokes(canvas, art, [stroke], scale);
    paintFinish(canvas, art, painted.panels, damaged);
    canvas.restore();
  }

  function show(box) {
    tiles.refresh(box);
    onShown();
  }

  function boxesRestyledBy(panels) {
    if (!painted.panels) return [layer.frame];
    // Top and Heel don't show every panel.
    return changedPanels(painted.panels, panels).map(({ panelId }) => layer.boxOver(art.panelsById[panelId]?.reach));
  }

  function* catchUp({ panels, strokes }) {
    const settling = lifted.length;
    const boxes = boxesRestyledBy(panels);
    if (strokes.length > 0) strokeLayer ??= createStrokeLayer(art, region, scale);
    if (strokeLayer) boxes.push(yield* strokeLayer.catchUp(strokes));
    boxes.push(layer.boxOver(markedBy(art, lifted.splice(0, settling))));
    painted = { panels, strokes };

    const box = boxes.reduce(enclosing, null);
    if (!box) return;
    for (const band of bandsOf(box, PIXELS_PER_STEP)) {
      yield;
      repaint(band);
    }
    show(box);
  }

  const isBehind = ({ panels, strokes }) =>
    job !== null || lifted.length > 0 || panels !== painted.panels || strokes !== painted.strokes;

  return {
    scale,
    isReady: () => !tiles.isEmpty(),
    paint: tiles.paint,

    /** The stroke under the finger, of which only the last point ever moves. Null when the finger lifts. */
    showLive(stroke) {
      if (stroke) {
        const tail = stroke.points.slice(Math.max(0, (liveStroke?.points.length ?? 0) - 2));
        const points = tail.concat(liveStroke?.points.slice(-1) ?? []);
        liveBox = enclosing(liveBox, layer.boxOver(markedBy(art, [{ ...stroke, points }])));
      } else if (liveStroke) {
        lifted.push(liveStroke);
      }
      liveStroke = stroke;
    },

    /** Works towards `{ panels, strokes }` until the `deadline` in `performance.now()` time. True once it is there. */
    advance(design, deadline) {
      while (isBehind(design) && performance.now() < deadline) {
        job ??= catchUp(design);
        if (job.next().done) job = null;
      }
      if (liveBox && !tiles.isEmpty()) {
        repaint(liveBox);
        show(liveBox);
        liveBox = null;
      }
      return !isBehind(design);
    },

    dispose() {
      strokeLayer?.dispose();
      tiles.dispose();
      layer.dispose();
    },
  };
}
