import { AlphaType, ColorType } from '@shopify/react-native-skia';
import { styleOf } from '../../design/design';
import { runKeyOf, stopsOf } from '../../design/fade';
import { tintOf } from '../../design/panelStyle';
import { paintPanels } from '../paintShoe';
import { createPixelLayer } from '../surfaces/pixelLayer';
import { strokesAt } from './hitTest';

const PIXEL = { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };

const [RED, GREEN, BLUE] = ['#FF0000', '#00FF00', '#0000FF'];

/** Which of red, green and blue leads at a point. Asking the painter saves knowing how anything lies on a panel. */
function leadingChannel(art, panelId, styles, { x, y }) {
  const frame = { x: Math.floor(x), y: Math.floor(y), width: 1, height: 1 };
  const layer = createPixelLayer({ frame, scale: 1 });
  layer.paintIn(frame, (canvas) => paintPanels(canvas, art, [art.panelsById[panelId]], styles, { scale: 1 }));
  const image = layer.copy(frame);
  const channels = [...image.readPixels(0, 0, PIXEL)].slice(0, 3);
  image.dispose();
  layer.dispose();
  return channels.indexOf(Math.max(...channels));
}

/** The stored colour, not the shaded one, that shows at a point of a panel or within `reach` of it. */
export function colorAt(art, { panels, strokes }, panelId, point, reach) {
  const stroke = strokesAt(art, strokes, [point], reach).pop();
  if (stroke) return stroke.colorHex;

  const style = styleOf({ panels }, panelId);
  const { lettering, fade } = style;
  const marked = {
    ...style,
    materialId: null,
    fade: null,
    colorHex: RED,
    lettering: lettering && { ...lettering, colorHex: GREEN },
    patternTintHex: BLUE,
  };
  const over = [null, lettering?.colorHex, tintOf(style)][leadingChannel(art, panelId, [marked], point)];
  if (over || !fade) return over ?? style.colorHex;

  const markedFade = { ...fade, colors: [GREEN, BLUE].slice(0, fade.colors.length) };
  const run = panels
    .filter((other) => runKeyOf(other) === runKeyOf(style))
    .map((other) => ({ panelId: other.panelId, colorHex: RED, fade: markedFade }));
  return stopsOf(style)[leadingChannel(art, panelId, run, point)];
}
