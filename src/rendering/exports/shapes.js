import { Skia } from '@shopify/react-native-skia';

export function paintBox(canvas, box, color, radius = 0) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  canvas.drawRRect({ rect: box, rx: radius, ry: radius }, paint);
  paint.dispose();
}
