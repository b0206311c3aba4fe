import { Skia } from '@shopify/react-native-skia';

import { paintPattern, paintTexture } from './surfaces';

const SPAN = 150;

export function paintSample(canvas, surfaces, style, finish, size) {
  const swatch = Skia.Path.MakeFromSVGString(`M0 0H${SPAN}V${SPAN}H0Z`);
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(style.colorHex));
  canvas.save();
  canvas.scale(size / SPAN, size / SPAN);
  canvas.drawPath(swatch, paint);
  paintPattern(canvas, surfaces, swatch, style);
  paintTexture(canvas, surfaces, swatch, style.materialId ?? finish, style.colorHex);
  canvas.restore();
  paint.dispose();
  swatch.dispose();
}
