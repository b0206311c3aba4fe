import { ClipOp, PaintStyle, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';
import { findTool } from '../catalog/tools';
import { ARTBOARD } from '../constants/artboard';
import { strokeBounds, widthInUnits } from '../design/strokeGeometry';
import { overlaps } from '../utils/rects';
import { uncoveredStrokes } from './uncoveredStrokes';

const STROKES_PER_STEP = 60;

function pathThrough(points) {
  const builder = Skia.PathBuilder.Make();
  builder.moveTo(points[0][0] * ARTBOARD.width, points[0][1] * ARTBOARD.height);
  // The first line has no length, which gives a lone point its round cap.
  for (const point of points) builder.lineTo(point[0] * ARTBOARD.width, point[1] * ARTBOARD.height);
  const path = builder.detach();
  builder.dispose();
  return path;
}

/** Strokes of one panel, clipped to it. `scale` is the canvas's pixels per artboard unit. */
export function paintPanelStrokes(canvas, art, strokes, scale) {
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  canvas.save();
  canvas.clipPath(art.panelsById[strokes[0].panelId].path, ClipOp.Intersect, true);
  for (const stroke of strokes) {
    const isHard = Boolean(findTool(stroke.tool).isHardEdged);
    const path = pathThrough(stroke.points);
    paint.setAntiAlias(!isHard);
    // A hard line that is thinner than a pixel breaks into dots.
    paint.setStrokeWidth(Math.max(widthInUnits(stroke), isHard ? 1 / scale : 0));
    paint.setColor(Skia.Color(stroke.colorHex));
    canvas.drawPath(path, paint);
    path.dispose();
  }
  canvas.restore();
  paint.dispose();
}

/**
 * Paints the strokes that reach `region` a few at a time, yielding in between so that the caller can let the app
 * breathe. Panels don't overlap, so going panel by panel keeps the picture and saves a clip for each stroke.
 */
export function* paintStrokesInSteps(canvas, art, strokes, scale, region = art.bounds) {
  const near = strokes.filter((stroke) => overlaps(strokeBounds(stroke), region));
  for (const panel of art.panels.filter(({ bounds }) => overlaps(bounds, region))) {
    const own = near.filter((stroke) => stroke.panelId === panel.panelId);
    const shown = own.length > STROKES_PER_STEP ? uncoveredStrokes(panel, own) : own;
    for (let start = 0; start < shown.length; start += STROKES_PER_STEP) {
      paintPanelStrokes(canvas, art, shown.slice(start, start + STROKES_PER_STEP), scale);
      yield;
    }
  }
}
