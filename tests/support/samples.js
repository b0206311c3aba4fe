// Inputs that the tests and the benchmarks share.
import { readFileSync } from 'node:fs';
import { SWATCHES } from '../../src/catalog/swatches';
import { toStoredPoints } from '../../src/design/trail';

export const fixture = (name) => new Uint8Array(readFileSync(`tests/fixtures/${name}`));

/** As the picker hands one over. */
export const asFile = (bytes) => ({ size: bytes.length, read: async () => new Uint8Array(bytes) });

export function seededRandom(seed) {
  let state = seed;
  const next = () => (state = (state * 48271) % 2147483647) / 2147483647;
  next();
  return Object.assign(next, { pick: (items) => items[Math.floor(next() * items.length)] });
}

/** Wandering strokes that start inside the boxes of `panels`, each `{ panelId, bounds }`. */
export function scribbles(panels, count, pointCount, seed = 1) {
  const random = seededRandom(seed);
  return Array.from({ length: count }, (_, index) => {
    const { panelId, bounds } = random.pick(panels);
    let [x, y, heading] = [bounds.x + random() * bounds.width, bounds.y + random() * bounds.height, random() * 7];
    const trail = Array.from({ length: pointCount }, () => {
      heading += (random() - 0.5) * 0.5;
      return { x: (x += 4 * Math.cos(heading)), y: (y += 4 * Math.sin(heading)) };
    });
    const isPencil = random() < 0.2;
    return {
      id: `${String(seed).padStart(8, '0')}-0000-4000-8000-${String(index).padStart(12, '0')}`,
      panelId,
      tool: isPencil ? 'pencil' : 'brush',
      colorHex: random.pick(SWATCHES).hex,
      width: isPencil ? 1 + Math.floor(random() * 3) : 4 + Math.floor(random() * 37),
      points: toStoredPoints(trail),
    };
  });
}

export const QUARTER = [{ panelId: 'quarter', bounds: { x: 300, y: 400, width: 600, height: 250 } }];
