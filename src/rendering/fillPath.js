import { Skia } from '@shopify/react-native-skia';

export function fillPath(canvas, path, color) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  canvas.drawPath(path, paint);
  paint.dispose();
}
