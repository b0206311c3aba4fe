// Where a callout's line meets each panel, so that it crosses as little of the shoe as it can.
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { ARTBOARD } from '../../constants/artboard';
import { lowest } from '../../utils/lists';
import { ringAround } from '../../utils/points';
import { withImage } from '../surfaces/offscreen';

// In artboard units.
const MAP_PIXEL = 2;
const STEP = 6;
const PIN_INSET = 5;
const LINES_APART = 26;
const COLUMNS = 15;

/** Resolves to `panelAt(x, y)`. Thousands of points are asked about, and pixels answer far sooner than paths. */
async function mapPanels({ panels }) {
  const size = { width: ARTBOARD.width / MAP_PIXEL, height: ARTBOARD.height / MAP_PIXEL };
  function paintNumbers(canvas) {
    const paint = Skia.Paint();
    paint.setAntiAlias(false);
    canvas.scale(1 / MAP_PIXEL, 1 / MAP_PIXEL);
    panels.forEach(({ path }, index) => {
      paint.setColor(Skia.Color(`rgb(${index + 1}, 0, 0)`));
      canvas.drawPath(path, paint);
    });
    paint.dispose();
  }
  const layout = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  const numbers = await withImage(size, paintNumbers, (image) => image.readPixels(0, 0, layout));
  return (x, y) => panels[numbers[4 * (Math.floor(y / MAP_PIXEL) * size.width + Math.floor(x / MAP_PIXEL))] - 1];
}

/** The first point inside a panel on the way down, or up, at `x`, and how much of the shoe was `crossed` to reach it. */
function approach(panelAt, panel, x, isLow) {
  const { bounds } = panel;
  const isInside = (point) => panelAt(point.x, point.y) === panel;
  const [start, step] = isLow ? [bounds.y + bounds.height, -STEP] : [bounds.y, STEP];
  for (let y = start; Math.abs(y - start) < bounds.height; y += step) {
    if (!isInside({ x, y }) || !ringAround({ x, y }, PIN_INSET, 4).every(isInside)) continue;
    let edge = y;
    while (panelAt(x, edge)) edge -= 2 * step;
    return { x, y, isLow, crossed: Math.abs(edge - y) };
  }
  return null;
}

function pinFor(panelAt, panel, placed) {
  const [x, y] = panel.anchor;
  const columns = Array.from(
    { length: COLUMNS },
    (_, index) => panel.bounds.x + (panel.bounds.width * (index + 0.5)) / COLUMNS,
  );
  const ways = [x, ...columns].flatMap((column) =>
    [false, true].map((isLow) => approach(panelAt, panel, column, isLow)),
  );
  const isCrowded = (way) =>
    placed.some((other) => other.isLow === way.isLow && Math.abs(other.x - way.x) < LINES_APART);
  const costOf = (way) => way.crossed + 0.1 * Math.abs(way.x - x) + (isCrowded(way) ? 500 : 0);
  return lowest(ways.filter(Boolean), costOf) ?? { x, y, isLow: false };
}

/** Resolves to `{ x, y, isLow }` for each of these styles' panels. A line comes from below to one that `isLow`. */
export async function pinsOn(art, styles) {
  const panelAt = await mapPanels(art);
  return styles.reduce((placed, { panelId }) => [...placed, pinFor(panelAt, art.panelsById[panelId], placed)], []);
}
