/** A seeded generator of numbers in [0, 1), so that a rerun draws the same artwork. */
export function seeded(name) {
  let state = [...name].reduce((hash, letter) => Math.imul(hash ^ letter.charCodeAt(0), 16777619), 2166136261);
  const random = () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
  random.between = (low, high) => low + (high - low) * random();
  random.spread = (reach) => random.between(-reach, reach);
  return random;
}

export const TURN = 2 * Math.PI;
export const wrap = (value, period) => ((value % period) + period) % period;
export const lerp = (from, to, t) => from + (to - from) * t;
export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

export function smoothstep(low, high, value) {
  const t = Math.min(1, Math.max(0, (value - low) / (high - low)));
  return t * t * (3 - 2 * t);
}

/** Gradient noise of about ±1 that repeats every 1 in `u` and `v`. */
export function noise(random, columns, rows = columns) {
  const slopes = times(columns * rows, () => random() * TURN).map((angle) => [Math.cos(angle), Math.sin(angle)]);
  const ease = (t) => t * t * t * (t * (6 * t - 15) + 10);
  return (u, v) => {
    const [x, y] = [u * columns, v * rows];
    const [left, top] = [Math.floor(x), Math.floor(y)];
    const corner = (column, row) => {
      const slope = slopes[wrap(row, rows) * columns + wrap(column, columns)];
      return slope[0] * (x - column) + slope[1] * (y - row);
    };
    const along = (row) => lerp(corner(left, row), corner(left + 1, row), ease(x - left));
    return 1.6 * lerp(along(top), along(top + 1), ease(y - top));
  };
}

/** Repeating Voronoi cells: how far a point is from its cell's `edge` and `centre`, and that cell's own `luck`. */
export function cells(random, columns, rows = columns) {
  // Seeds stray from staggered rows, which keeps cells plump. `rows` must be even.
  const seeds = times(columns * rows, (index) => ({
    x: 0.25 + 0.5 * (Math.floor(index / columns) % 2) + random.spread(0.42),
    y: 0.5 + random.spread(0.42),
    luck: random(),
  }));
  return (u, v) => {
    const [x, y] = [u * columns, v * rows];
    let [centre, next, luck] = [Infinity, Infinity, 0];
    for (let row = Math.floor(y) - 2; row <= y + 2; row++) {
      for (let column = Math.floor(x) - 2; column <= x + 2; column++) {
        const seed = seeds[wrap(row, rows) * columns + wrap(column, columns)];
        const distance = Math.sqrt((column + seed.x - x) ** 2 + (row + seed.y - y) ** 2);
        if (distance < centre) [centre, next, luck] = [distance, centre, seed.luck];
        else next = Math.min(next, distance);
      }
    }
    return { edge: next - centre, centre, luck };
  };
}
