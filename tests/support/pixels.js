import jsQR from 'jsqr';
import { PNG } from 'pngjs';

export const decodePng = (bytes) => PNG.sync.read(Buffer.from(bytes));

export function pixelAt({ width, data }, { x, y }) {
  const offset = 4 * (Math.round(y) * width + Math.round(x));
  return [...data.subarray(offset, offset + 3)];
}

/** 'red', 'green' or 'blue' where one channel clearly leads, whatever the light on it, and otherwise 'neutral'. */
export function hueAt(png, point) {
  const channels = pixelAt(png, point);
  const [first, second] = [...channels].sort((a, b) => b - a);
  return first - second > 50 ? ['red', 'green', 'blue'][channels.indexOf(first)] : 'neutral';
}

/** The box round the pixels that differ by more than `tolerance`, and their count, or null if none does. */
export function differenceBetween(a, b, tolerance = 0) {
  const box = { left: Infinity, top: Infinity, right: 0, bottom: 0, count: 0 };
  const { max, min, abs } = Math;
  for (let pixel = 0, at = 0; at < a.data.length; pixel++, at += 4) {
    const gap = max(
      abs(a.data[at] - b.data[at]),
      abs(a.data[at + 1] - b.data[at + 1]),
      abs(a.data[at + 2] - b.data[at + 2]),
    );
    if (gap <= tolerance) continue;
    const x = pixel % a.width;
    const y = (pixel - x) / a.width;
    box.left = min(box.left, x);
    box.top = min(box.top, y);
    box.right = max(box.right, x + 1);
    box.bottom = max(box.bottom, y + 1);
    box.count++;
  }
  return box.count > 0 ? box : null;
}

/** By a decoder other than the app's. */
export const scanQr = ({ data, width, height }) => jsQR(new Uint8ClampedArray(data), width, height)?.data;
