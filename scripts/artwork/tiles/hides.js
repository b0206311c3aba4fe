import { cells, noise, smoothstep, times, TURN } from './noise';
import { layFibre, makeRelief } from './relief';

/** Tumbled leather: soft pebbles, with creases that deepen and fade, and fine pores. */
export function leather(random) {
  const [pebbles, wrinkles] = [cells(random, 27, 36), cells(random, 62, 74)];
  const [bendX, bendY, depth, pores] = [26, 26, 22, 170].map((count) => noise(random, count));
  const relief = makeRelief(640, (u, v) => {
    const [x, y] = [u + 0.007 * bendX(u, v), v + 0.006 * bendY(u, v)];
    const { edge, centre } = pebbles(x, y);
    const pebble = 0.6 * smoothstep(-0.12, 0.5, edge) - 1.2 * centre ** 2;
    const wrinkle = smoothstep(0, 0.4, wrinkles(x, y).edge);
    return [(2.4 + 0.9 * depth(u, v)) * pebble + 0.22 * wrinkle + 0.08 * pores(u, v), 1];
  });
  return { relief, hollow: 9, shine: 0.28, contrast: 0.052 };
}

/** Suede: fibres that clump into tufts, with pale and dark tracks where fingers have turned the nap. */
export function suede(random) {
  const size = 768;
  const [sweeps, tracks, flecks, clumps, tufts, frayX, frayY] = [
    [3, 5],
    [6, 17],
    [20, 56],
    [70, 110],
    [130, 180],
    [70],
    [70],
  ].map((counts) => noise(random, ...counts));
  const brushed = (u, v) => {
    const [x, y] = [u + 0.012 * frayX(u, v), v + 0.012 * frayY(u, v) + 0.02 * sweeps(v, u)];
    return smoothstep(-0.45, 0.7, 0.6 * sweeps(x, y) + 0.7 * tracks(x, y) + 0.42 * flecks(x, y));
  };
  const relief = makeRelief(size, (u, v) => [0.6, 0.89 + 0.09 * brushed(u, v)]);
  times(150_000, () => {
    const [u, v] = [random(), random()];
    const [nap, tuft] = [brushed(u, v), 0.7 * tufts(u, v) + 0.55 * clumps(u, v)];
    const heading = TURN * (0.15 + 0.07 * frayX(u, v) + random.spread(0.06));
    const [length, z] = [random.between(5, 12), 0.2 * tuft + random.spread(0.1)];
    const course = (t) => [
      u * size + length * t * Math.cos(heading),
      v * size + length * t * Math.sin(heading),
      z + 0.22 * t,
    ];
    layFibre(relief, course, { length, radius: 0.7, shade: 0.85 + 0.1 * nap + 0.05 * tuft + 0.14 * random() ** 1.5 });
  });
  return { relief, hollow: 5, shine: 0, contrast: 0.072, dim: 0.5, deepest: 4 };
}

/** Foil on leather: brushed one way, with flakes that glint. */
export function metallic(random) {
  const [bands, lines, hairlines] = [
    [2, 50],
    [4, 130],
    [7, 240],
  ].map((counts) => noise(random, ...counts));
  const flakes = cells(random, 220);
  const relief = makeRelief(512, (u, v) => [
    0.14 * bands(u, v) + 0.18 * lines(u, v) + 0.2 * hairlines(u, v),
    1 + 0.2 * flakes(u, v).luck ** 3,
  ]);
  return { relief, hollow: 4, shine: 0.4, contrast: 0.038 };
}
