import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

/** Bayer's order, which spreads the pixels that round up as evenly as they can be. */
const DITHER = [
  [0, 8, 2, 10],
  [12, 4, 14, 6],
  [3, 11, 1, 9],
  [15, 7, 13, 5],
].map((row) => row.map((rank) => (rank + 0.5) / 16));

const STRIP_WIDTH = 128;
const ROW_BYTES = STRIP_WIDTH * 4;

function stripOf(height, colorAt) {
  const pixels = new Uint8Array(height * ROW_BYTES).fill(255);
  for (let y = 0; y < height; y++) {
    const [start, color, thresholds] = [y * ROW_BYTES, colorAt(y), DITHER[y % DITHER.length]];
    thresholds.forEach((threshold, x) => {
      for (let channel = 0; channel < 3; channel++) pixels[start + x * 4 + channel] = 255 * color[channel] + threshold;
    });
    for (let filled = thresholds.length * 4; filled < ROW_BYTES; filled *= 2) {
      pixels.copyWithin(start + filled, start, start + filled);
    }
  }
  return pixels;
}

/**
 * A studio sweep: darker above, brightest at the height `glowAt`, and falling away across the floor. It spans so few
 * levels that it must be dithered. One strip is copied across, which on the CPU is many times quicker than a shader.
 */
export function paintBackdrop(canvas, { width, height }, { glow, edge }, glowAt) {
  const [from, to] = [Skia.Color(glow), Skia.Color(edge)];
  const pixels = stripOf(height, (y) => {
    const away = Math.abs(y - glowAt) / Math.max(glowAt, height - glowAt);
    const share = away * away * (3 - 2 * away);
    return from.map((channel, index) => channel + (to[index] - channel) * share);
  });
  const data = Skia.Data.fromBytes(pixels);
  const layout = { width: STRIP_WIDTH, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  const strip = Skia.Image.MakeImage(layout, data, ROW_BYTES);
  if (!strip) throw new Error('No memory for the backdrop');
  for (let x = 0; x < width; x += STRIP_WIDTH) canvas.drawImage(strip, x, 0);
  strip.dispose();
  data.dispose();
}
