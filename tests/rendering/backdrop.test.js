import { AlphaType, ColorType } from '@shopify/react-native-skia';

import { paintBackdrop } from '../../src/rendering/exports/backdrop';
import { withImage } from '../../src/rendering/surfaces/offscreen';

const SIZE = { width: 200, height: 1080 };
const GLOW_AT = 670;

async function meanGreenOfRows(tones) {
  const layout = { ...SIZE, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const pixels = await withImage(
    SIZE,
    (canvas) => paintBackdrop(canvas, SIZE, tones, GLOW_AT),
    (image) => image.readPixels(0, 0, layout),
  );
  const greens = pixels.filter((_, at) => at % 4 === 1);
  return Array.from(
    { length: SIZE.height },
    (_, y) => greens.subarray(y * SIZE.width, (y + 1) * SIZE.width).reduce((sum, green) => sum + green) / SIZE.width,
  );
}

test('the backdrop runs from its edge colour to its glow, with no step that would show as a band', async () => {
  const rows = await meanGreenOfRows({ glow: '#4A4E57', edge: '#15171B' });
  expect(rows[0]).toBe(0x17);
  expect(rows[GLOW_AT]).toBe(0x4e);
  expect(Math.max(...rows.slice(1).map((row, y) => Math.abs(row - rows[y])))).toBeLessThanOrEqual(0.5);
});
