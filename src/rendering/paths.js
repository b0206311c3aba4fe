import { FillType, Skia } from '@shopify/react-native-skia';

/** Baked outlines have holes by the even-odd rule. */
export function bakedPath(svg) {
  const parsed = Skia.Path.MakeFromSVGString(svg);
  const builder = Skia.PathBuilder.MakeFromPath(parsed);
  const path = builder.setFillType(FillType.EvenOdd).build();
  parsed.dispose();
  builder.dispose();
  return path;
}

export function fillPath(canvas, path, color) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  canvas.drawPath(path, paint);
  paint.dispose();
}
