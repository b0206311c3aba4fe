import { AlphaType, ColorType } from '@shopify/react-native-skia';
import { tintOf } from '../../design/panelStyle';
import { paintPanels } from '../paintShoe';
import { createPixelLayer } from '../surfaces/pixelLayer';
import { strokesAt } from './hitTest';

const PIXEL = { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };

/** Asks the painter, with a red panel and a blue tint, so that nothing else need know how a pattern lies. */
function isOnPattern(art, style, { x, y }) {
  const frame = { x: Math.floor(x), y: Math.floor(y), width: 1, height: 1 };
  const layer = createPixelLayer({ frame, scale: 1 });
  const marked = { ...style, colorHex: '#FF0000', patternTintHex: '#0000FF', materialId: null };
  layer.paintIn(frame, (canvas) => paintPanels(canvas, art, [art.panelsById[style.panelId]], [marked], { scale: 1 }));
  const image = layer.copy(frame);
  const [red, , blue] = image.readPixels(0, 0, PIXEL);
  image.dispose();
  layer.dispose();
  return blue > red;
}

/** The stored colour, not the shaded one, that shows at a point of a panel or within `reach` of it. */
export function colorAt(art, style, strokes, point, reach) {
  const stroke = strokesAt(art, strokes, [point], reach).pop();
  if (stroke) return stroke.colorHex;
  return style.patternId && isOnPattern(art, style, point) ? tintOf(style) : style.colorHex;
}
