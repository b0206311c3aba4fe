import { ClipOp, PaintStyle, Skia, StrokeJoin } from '@shopify/react-native-skia';
import { ARTBOARD } from '../constants/artboard';
import { colors } from '../constants/theme';
import { strokeBounds } from '../design/strokeGeometry';
import { overlap, roundOut, scaleRect } from '../utils/rects';
import { createBrushwork } from './brushwork';
import { paintBase, paintFinish } from './paintShoe';
import { paintPanelStrokes } from './paintStrokes';

// White beneath blue shows on any colour. Widths are in screen points.
const OUTLINE = [
  [colors.card, 3.5],
  [colors.action, 1.75],
];

export function recordPicture({ width, height }, paint) {
  const recorder = Skia.PictureRecorder();
  paint(recorder.beginRecording({ x: 0, y: 0, width, height }));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

function paintOutline(canvas, path, unitsPerPoint) {
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeJoin(StrokeJoin.Round);
  for (const [color, width] of OUTLINE) {
    paint.setColor(Skia.Color(color));
    paint.setStrokeWidth(width * unitsPerPoint);
    canvas.drawPath(path, paint);
  }
  paint.dispose();
}

/** What the Editor's canvas shows, with all that it can reuse from one frame to the next. Scales are in screen points. */
export function createScene(art, fitScale, pixelRatio) {
  const brushwork = createBrushwork(art, fitScale * pixelRatio);
  let shoe = null;

  function dropShoe() {
    shoe?.base.dispose();
    shoe?.finish.dispose();
    shoe = null;
  }

  function shoeIn(panels) {
    if (shoe?.panels !== panels) {
      dropShoe();
      const record = (painter) => recordPicture(ARTBOARD, (canvas) => painter(canvas, art, panels, { isForGpu: true }));
      shoe = { panels, base: record(paintBase), finish: record(paintFinish) };
    }
    return shoe;
  }

  // On whole pixels, the stroke layers are copied rather than resampled.
  const snap = (offset) => Math.round(offset * pixelRatio) / pixelRatio;

  function paint(canvas, { transform: { x, y, scale }, panels, liveStroke, selectedPanelId }) {
    const { base, finish } = shoeIn(panels);
    canvas.save();
    canvas.translate(snap(x), snap(y));
    canvas.scale(scale, scale);
    canvas.drawPicture(base);
    brushwork.paint(canvas, scale * pixelRatio);
    if (liveStroke) paintPanelStrokes(canvas, art, [liveStroke], scale * pixelRatio);
    canvas.drawPicture(finish);
    // Top and Heel don't show every panel.
    const selected = art.panelsById[selectedPanelId];
    if (selected) paintOutline(canvas, selected.path, 1 / scale);
    canvas.restore();
  }

  return {
    paint,
    advance: brushwork.advance,
    focusOn: (region, scale) => brushwork.focusOn(region, scale * pixelRatio),

    /** Only the box that the live stroke marks, opaque, to lie over the last whole frame. */
    paintAround(canvas, view) {
      const { transform, liveStroke } = view;
      const marked = overlap(strokeBounds(liveStroke), art.panelsById[liveStroke.panelId].bounds);
      if (!marked) return;
      const box = scaleRect(marked, transform.scale);
      canvas.save();
      canvas.clipRect(roundOut({ ...box, x: box.x + transform.x, y: box.y + transform.y }), ClipOp.Intersect, false);
      canvas.drawColor(Skia.Color(colors.stage));
      paint(canvas, view);
      canvas.restore();
    },

    dispose() {
      dropShoe();
      brushwork.dispose();
    },
  };
}
