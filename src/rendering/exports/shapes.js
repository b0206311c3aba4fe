import { Skia } from '@shopify/react-native-skia';

export function paintBox(canvas, box, color, radius = 0) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  canvas.drawRRect({ rect: box, rx: radius, ry: radius }, paint);
  paint.dispose();
}

/** A QR from `qrOf`, on its white margin. Each module is a whole number of pixels, `module`. */
export function paintQr(canvas, qr, { x, y }, module) {
  const side = qr.modules * module;
  paintBox(canvas, { x, y, width: side, height: side }, '#FFFFFF', 3 * module);
  const path = Skia.Path.MakeFromSVGString(qr.path);
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  canvas.save();
  canvas.translate(x, y);
  canvas.scale(module, module);
  canvas.drawPath(path, paint);
  canvas.restore();
  paint.dispose();
  path.dispose();
}
