import { Skia, TileMode } from '@shopify/react-native-skia';
import { remembered } from '../utils/async';
import { hexOf } from '../utils/color';
import { drawPixels } from './surfaces/offscreen';

const SIDE = 480;
const RADIUS = SIDE / 2;

function paintWheel(canvas) {
  const hues = Array.from({ length: 13 }, (_, step) => Skia.Color(hexOf({ h: 30 * step, s: 85, l: 56 })));
  const paling = [1, 0].map((opacity) => Float32Array.of(0.95, 0.95, 0.95, opacity));
  const paint = Skia.Paint();
  for (const shader of [
    Skia.Shader.MakeSweepGradient(RADIUS, RADIUS, hues, null, TileMode.Clamp),
    Skia.Shader.MakeRadialGradient({ x: RADIUS, y: RADIUS }, RADIUS, paling, null, TileMode.Clamp),
  ]) {
    paint.setShader(shader);
    canvas.drawCircle(RADIUS, RADIUS, RADIUS, paint);
    shader.dispose();
  }
  paint.dispose();
}

const load = remembered(() => drawPixels({ width: SIDE, height: SIDE }, paintWheel));

/** The pixels of a hue and saturation wheel, drawn once. */
export const drawColorWheel = () => load();
