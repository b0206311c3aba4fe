// Lettering as a map for the panel's shader: red is thread, green the shadow that it casts and blue the light on it.
import { BlendMode, PaintStyle, Skia } from '@shopify/react-native-skia';
import { areaOf, enclosing, rectAround } from '../../utils/rects';
import { drawShader, gridOver } from '../surfaces/pixelLayer';
import { keptTile } from '../tiles';
import { typeset } from './typeset';

// In artboard units.
const RELIEF = 1.5;
const THREAD_PITCH = 2.6;

function paintLetters(canvas, { font, size, letters }, color, drop) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  const relief = drop * RELIEF * Math.min(1, size);
  for (const { character, x, y, degrees, origin } of letters) {
    canvas.save();
    canvas.translate(x + relief / 2, y + relief);
    canvas.rotate(degrees, 0, 0);
    canvas.scale(size, size);
    canvas.drawText(character, origin.x, origin.y, paint, font);
    canvas.restore();
  }
  paint.dispose();
}

/** Satin stitch. The shader lights only where there is thread, so these may run right across. */
function paintThreads(canvas, { x, y, width, height }) {
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(THREAD_PITCH / 2);
  paint.setBlendMode(BlendMode.Plus);
  paint.setColor(Skia.Color('#000058'));
  for (let left = x; left < x + width + height / 2; left += THREAD_PITCH)
    canvas.drawLine(left, y, left - height / 2, y + height, paint);
  paint.dispose();
}

function drawMap(faces, lettering, place, scale) {
  const region = place.points.map(([x, y]) => rectAround({ x, y }, place.height / 2 + 4 * RELIEF)).reduce(enclosing);
  const line = typeset(faces, lettering, place);
  const grid = gridOver(region, scale);
  const shader = drawShader(grid, (canvas) => {
    canvas.clear(Skia.Color('black'));
    paintLetters(canvas, line, '#00FF00', 1);
    paintLetters(canvas, line, '#FF00FF', -0.5);
    paintLetters(canvas, line, '#FF0054', 0);
    paintThreads(canvas, region);
  });
  return { shader, pixels: areaOf(grid.frame) };
}

export const letteringMap = (faces, lettering, place, scale) =>
  keptTile([lettering.text, lettering.faceId, place.points, scale].join('\n'), () =>
    drawMap(faces, lettering, place, scale),
  );
