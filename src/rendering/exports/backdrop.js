import { Skia } from '@shopify/react-native-skia';

/**
 * A studio sweep: darker above, brightest at the height `glowAt`, and falling away across the floor.
 * Drawn as flat rows, which on the CPU is many times quicker than a gradient shader.
 */
export function paintBackdrop(canvas, { width, height }, { glow, edge }, glowAt) {
  const [from, to] = [Skia.Color(glow), Skia.Color(edge)];
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  for (let y = 0; y < height; y += 2) {
    const away = Math.abs(y - glowAt) / Math.max(glowAt, height - glowAt);
    const share = away * away * (3 - 2 * away);
    paint.setColor(from.map((channel, index) => channel + (to[index] - channel) * share));
    canvas.drawRect({ x: 0, y, width, height: 2 }, paint);
  }
  paint.dispose();
}
