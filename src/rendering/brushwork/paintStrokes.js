import { ClipOp, PaintStyle, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';
import { findTool } from '../../catalog/tools';
import { ARTBOARD } from '../../constants/artboard';
import { piecesOf, strokeBounds, widthInUnits } from '../../design/strokeGeometry';
import { overlap, overlaps } from '../../utils/rects';
import { createPixelLayer, regionUnder } from '../surfaces/pixelLayer';
import { uncoveredStrokes } from './uncoveredStrokes';

// Fewer than this on a panel are quicker to paint than to sift.
const WORTH_SIFTING = 60;
const POINTS_PER_STEP = 500;

function pathThrough(points) {
  const builder = Skia.PathBuilder.Make();
  builder.moveTo(points[0][0] * ARTBOARD.width, points[0][1] * ARTBOARD.height);
  // The first line has no length, which gives a lone point its round cap.
  for (const point of points) builder.lineTo(point[0] * ARTBOARD.width, point[1] * ARTBOARD.height);
  const path = builder.detach();
  builder.dispose();
  return path;
}

/** The part of the artboard that a stroke can mark, within its panel, or null. */
export const markedBy = (art, stroke) => overlap(strokeBounds(stroke), art.panelsById[stroke.panelId].bounds);

function paintLine(canvas, stroke, scale) {
  const { isHardEdged } = findTool(stroke.tool);
  const path = pathThrough(stroke.points);
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setAntiAlias(!isHardEdged);
  // A hard line that is thinner than a pixel breaks into dots.
  paint.setStrokeWidth(Math.max(widthInUnits(stroke), isHardEdged ? 1 / scale : 0));
  paint.setColor(Skia.Color(stroke.colorHex));
  canvas.drawPath(path, paint);
  paint.dispose();
  path.dispose();
}

/** One short stroke, clipped to its panel. `scale` is the canvas's pixels per artboard unit. */
export function paintStroke(canvas, art, stroke, scale) {
  canvas.save();
  canvas.clipPath(art.panelsById[stroke.panelId].path, ClipOp.Intersect, true);
  for (const piece of piecesOf(stroke)) paintLine(canvas, piece, scale);
  canvas.restore();
}

function* piecesByPanel(art, strokes, region) {
  const found = new Map(
    art.panels.filter(({ bounds }) => overlaps(bounds, region)).map(({ panelId }) => [panelId, []]),
  );
  let points = 0;
  for (const stroke of strokes.filter(({ panelId }) => found.has(panelId))) {
    for (const piece of piecesOf(stroke)) {
      if (overlaps(strokeBounds(piece), region)) found.get(piece.panelId).push(piece);
      points += piece.points.length;
      if (points > POINTS_PER_STEP) {
        points = 0;
        yield;
      }
    }
  }
  return found;
}

/**
 * Returns an image of the strokes on a grid, for the caller to dispose. It yields every few dozen points, so that the
 * caller can let the app breathe. Panels don't overlap, so going panel by panel saves a clip for each stroke.
 */
export function* drawStrokes(art, strokes, grid) {
  const layer = createPixelLayer(grid);
  try {
    for (const [panelId, pieces] of yield* piecesByPanel(art, strokes, regionUnder(grid, grid.frame))) {
      if (pieces.length === 0) continue;
      const panel = art.panelsById[panelId];
      const canvas = layer.enter(grid.frame);
      canvas.clipPath(panel.path, ClipOp.Intersect, true);
      for (const piece of pieces.length > WORTH_SIFTING ? yield* uncoveredStrokes(panel, pieces) : pieces) {
        paintLine(canvas, piece, grid.scale);
        yield;
      }
      canvas.restore();
    }
    return layer.copy(grid.frame);
  } finally {
    layer.dispose();
  }
}
