import { BlendMode, PaintStyle, Skia, StrokeJoin } from '@shopify/react-native-skia';
import { colors } from '../../constants/theme';
import { enclosing, grown, overlap } from '../../utils/rects';
import { drawShader, gridOver } from '../surfaces/pixelLayer';

// A white ring inside a blue one shows between any two colours. Widths are in screen points.
const OUTLINE = [
  [colors.action, 5.5],
  [colors.card, 2],
];

/** Only its outer half, or it would hide the colour of eyelets and laces. Neighbours share one outline. */
function paintRings(canvas, panels, unitsPerPoint) {
  const paint = Skia.Paint();
  const paintAll = () => panels.forEach(({ path }) => canvas.drawPath(path, paint));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeJoin(StrokeJoin.Round);
  for (const [color, width] of OUTLINE) {
    paint.setColor(Skia.Color(color));
    paint.setStrokeWidth(width * unitsPerPoint);
    paintAll();
  }
  paint.setStyle(PaintStyle.Fill);
  paint.setBlendMode(BlendMode.Clear);
  paintAll();
  // Two smoothed edges that meet would leave a faint line between them.
  paint.setAntiAlias(false);
  if (panels.length > 1) paintAll();
  paint.dispose();
}

/** The ring round `panels` within `region`, as pixels, since it costs more to draw than the rest of a frame. Or null. */
export function drawOutline(panels, region, scale, pixelRatio) {
  const around = panels.map(({ bounds }) => grown(bounds, OUTLINE[0][1] / scale)).reduce(enclosing, null);
  const inView = around && overlap(around, region);
  if (!inView) return null;
  const grid = gridOver(inView, scale * pixelRatio);
  const shader = drawShader(grid, (canvas) => paintRings(canvas, panels, 1 / scale));
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  paint.setShader(shader);
  shader.dispose();
  return { paint: (canvas) => canvas.drawRect(inView, paint), dispose: () => paint.dispose() };
}
