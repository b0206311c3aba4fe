// A relief is a square height field in pixels, with a brightness for each pixel. It wraps at its edges.
import { TURN, wrap } from './noise';

/** `ground(u, v)` gives `[height, brightness]` for `u` and `v` in 0–1. */
export function makeRelief(size, ground) {
  const heights = new Float32Array(size * size);
  const brightness = new Float32Array(size * size);
  for (let index = 0; index < size * size; index++) {
    [heights[index], brightness[index]] = ground((index % size) / size, Math.floor(index / size) / size);
  }
  return { size, heights, brightness };
}

export const indexAt = (size, x, y) => wrap(y, size) * size + wrap(x, size);

function pressBead({ size, heights, brightness }, [x, y, z], radius, shade) {
  for (let row = Math.ceil(y - radius); row <= y + radius; row++) {
    for (let column = Math.ceil(x - radius); column <= x + radius; column++) {
      const top = z + Math.sqrt(radius ** 2 - (column - x) ** 2 - (row - y) ** 2);
      const index = indexAt(size, column, row);
      if (top > heights[index]) [heights[index], brightness[index]] = [top, shade];
    }
  }
}

/** Lays a round fibre along `course(t)`, which gives `[x, y, z]` for `t` in 0–1. What lies higher hides it. */
export function layFibre(relief, course, { length, radius, shade }) {
  const steps = Math.ceil(length * 2);
  for (let step = 0; step <= steps; step++) pressBead(relief, course(step / steps), radius, shade);
}

/** Lays fibres wound `twists` times around `course`. `radius(t)` lets the yarn swell and thin. */
export function layYarn(relief, random, course, { length, radius, fibres, twists, shade }) {
  const start = random();
  for (let fibre = 0; fibre < fibres; fibre++) {
    const wound = (t) => {
      const [x, y, z] = course(t);
      const [nextX, nextY] = course(t + 1e-4);
      const heading = Math.atan2(nextY - y, nextX - x);
      const phase = TURN * (start + fibre / fibres + twists * t);
      const sideways = 0.7 * radius(t) * Math.cos(phase);
      return [
        x - sideways * Math.sin(heading),
        y + sideways * Math.cos(heading),
        z + 0.55 * radius(t) * Math.sin(phase),
      ];
    };
    layFibre(relief, wound, { length, radius: (radius(0.5) * 3.2) / (fibres + 1), shade: shade + random.spread(0.05) });
  }
}
