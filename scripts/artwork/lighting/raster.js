// Drawing into pixels. A frame is a whole-number box of the artboard, at one pixel a unit.
import {
  AlphaType,
  BlendMode,
  BlurStyle,
  ClipOp,
  ColorType,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';

/** The light map keeps one kind of light in each channel, so painting in these colours composes it. */
const INKS = { shade: '#FF0000', sheen: '#00FF00', glint: '#0000FF', none: '#000000' };

export function frameAround({ x, y, width, height }, margin) {
  const [left, top] = [Math.floor(x - margin), Math.floor(y - margin)];
  return { x: left, y: top, width: Math.ceil(x + width + margin) - left, height: Math.ceil(y + height + margin) - top };
}

export function spray(canvas, path, ink, opacity, { blur, width, dx = 0, dy = 0, blend = BlendMode.SrcATop } = {}) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(INKS[ink]));
  paint.setAlphaf(Math.min(1, opacity));
  paint.setBlendMode(blend);
  if (blur) paint.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, blur, true));
  if (width) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(width);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  canvas.save();
  canvas.translate(dx, dy);
  canvas.drawPath(path, paint);
  canvas.restore();
  paint.dispose();
}

export const OVER = { blend: BlendMode.SrcOver };

export function clipped(canvas, path, draw) {
  canvas.save();
  canvas.clipPath(path, ClipOp.Intersect, true);
  draw();
  canvas.restore();
}

export function imageOf(frame, draw) {
  const surface = Skia.Surface.Make(frame.width, frame.height);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.translate(-frame.x, -frame.y);
  draw(canvas);
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

export const rgbaLayout = ({ width, height }) => ({
  width,
  height,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Unpremul,
});

export function pixelsOf(frame, draw) {
  const image = imageOf(frame, draw);
  const pixels = image.readPixels(0, 0, rgbaLayout(frame));
  image.dispose();
  return pixels;
}

/** How much of each pixel a path covers, from 0 to 1. */
export function coverageOf(frame, path, options) {
  const pixels = pixelsOf(frame, (canvas) => spray(canvas, path, 'none', 1, { ...OVER, ...options }));
  const coverage = new Float32Array(frame.width * frame.height);
  for (let index = 0; index < coverage.length; index++) coverage[index] = pixels[index * 4 + 3] / 255;
  return coverage;
}

/** Makes a map opaque and carries its rim outwards, so that filtering and mipmaps pull in nothing foreign. */
export function bleed(pixels, { width }, reach) {
  const neighbours = [-4, 4, -4 * width, 4 * width];
  for (let pass = 0; pass < reach; pass++) {
    const before = pixels.slice();
    for (let at = 0; at < pixels.length; at += 4) {
      if (before[at + 3] > 127) continue;
      const step = neighbours.find((offset) => before[at + offset + 3] > 127);
      if (step) pixels.set(before.subarray(at + step, at + step + 4), at);
    }
  }
  for (let at = 3; at < pixels.length; at += 4) pixels[at] = 255;
  return pixels;
}
