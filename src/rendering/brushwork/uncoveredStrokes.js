// Strokes are opaque, so on a heavily painted panel most lie buried under later ones and needn't be painted at all.
import { AlphaType, ColorType, PaintStyle, Skia } from '@shopify/react-native-skia';
import { ARTBOARD } from '../../constants/artboard';
import { strokeBounds, widthInUnits } from '../../design/strokeGeometry';
import { roundOut, scaleRect } from '../../utils/rects';
import { makeCpuSurface } from '../surfaces/cpu';

/** In artboard units. Every other length here is in cells. */
const CELL = 3;
const BARE = 1;

const knownGrids = new WeakMap();

/** Rows of cells over a panel's box, bare wherever the panel comes within a cell or so. */
function gridOver(panel) {
  if (!knownGrids.has(panel)) {
    const { x, y, width, height } = roundOut(scaleRect(panel.bounds, 1 / CELL));
    const surface = makeCpuSurface(width, height);
    const canvas = surface.getCanvas();
    const paint = Skia.Paint();
    canvas.translate(-x, -y);
    canvas.scale(1 / CELL, 1 / CELL);
    canvas.drawPath(panel.path, paint);
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(CELL);
    canvas.drawPath(panel.path, paint);
    const image = surface.makeImageSnapshot();
    const pixels = image.readPixels(0, 0, {
      width,
      height,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Premul,
    });
    [image, paint, surface].forEach((made) => made.dispose());
    const rows = Array.from({ length: height }, (_, row) =>
      new Uint8Array(width).map((_cell, column) => (pixels[4 * (row * width + column) + 3] > 0 ? BARE : 0)),
    );
    knownGrids.set(panel, { x, y, rows });
  }
  return knownGrids.get(panel);
}

/** Calls `visit(cells, from, to)` with each row's cells that lie wholly inside a disc, until it returns true. */
function someRowOfDisc(rows, x, y, radius, visit) {
  const end = Math.min(rows.length, Math.floor(y + radius));
  for (let row = Math.max(0, Math.ceil(y - radius)); row < end; row++) {
    const away = Math.max(y - row, row + 1 - y);
    const half = Math.sqrt(radius * radius - away * away);
    const from = Math.max(0, Math.ceil(x - half));
    const to = Math.floor(x + half);
    if (from < to && visit(rows[row], from, to)) return true;
  }
  return false;
}

/** Does that for discs along a stroke, `spacing` apart and on both its ends. */
function someRowAlong(grid, { points }, spacing, radius, visit) {
  let x = (points[0][0] * ARTBOARD.width) / CELL - grid.x;
  let y = (points[0][1] * ARTBOARD.height) / CELL - grid.y;
  let ahead = 0;
  for (const point of points) {
    const across = (point[0] * ARTBOARD.width) / CELL - grid.x - x;
    const down = (point[1] * ARTBOARD.height) / CELL - grid.y - y;
    const length = Math.sqrt(across * across + down * down);
    for (; ahead < length; ahead += spacing) {
      const share = ahead / length;
      if (someRowOfDisc(grid.rows, x + across * share, y + down * share, radius, visit)) return true;
    }
    ahead -= length;
    x += across;
    y += down;
  }
  return someRowOfDisc(grid.rows, x, y, radius, visit);
}

function hasBareCell(cells, from, to) {
  const first = cells.indexOf(BARE, from);
  return first >= 0 && first < to;
}

function cover(cells, from, to) {
  cells.fill(0, from, to);
}

function boxHasBareCell(grid, { x, y, width, height }) {
  const from = Math.max(0, Math.floor(x / CELL) - grid.x);
  const to = (x + width) / CELL - grid.x;
  const end = Math.min(grid.rows.length, (y + height) / CELL - grid.y);
  for (let row = Math.max(0, Math.floor(y / CELL) - grid.y); row < end; row++) {
    if (hasBareCell(grid.rows[row], from, to)) return true;
  }
  return false;
}

/**
 * Returns those of one panel's strokes that may show, yielding after each. It works down from the top, crossing off
 * the cells that each covers.
 */
export function* uncoveredStrokes(panel, strokes) {
  const bare = gridOver(panel);
  const grid = { ...bare, rows: bare.rows.map((cells) => cells.slice()) };

  function mayShow(stroke) {
    if (!boxHasBareCell(grid, strokeBounds(stroke))) return false;
    const radius = widthInUnits(stroke) / 2 / CELL;
    // It can cover no cell, and painting it is quicker than following it.
    if (radius <= 1) return true;
    const spacing = Math.max(1, radius / 2);
    // Wide enough to hold every cell that the stroke touches between one disc and the next.
    if (!someRowAlong(grid, stroke, spacing, radius + spacing / 2 + Math.SQRT2, hasBareCell)) return false;
    someRowAlong(grid, stroke, spacing, radius, cover);
    return true;
  }

  const shown = [];
  for (let index = strokes.length - 1; index >= 0; index--) {
    if (mayShow(strokes[index])) shown.push(strokes[index]);
    yield;
  }
  return shown.reverse();
}
