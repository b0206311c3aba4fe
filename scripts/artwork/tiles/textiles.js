// Cloth is built yarn by yarn. Counts divide the tile evenly, so that it repeats.
import { lerp, noise, times, TURN } from './noise';
import { layFibre, layYarn, makeRelief } from './relief';

const SIZE = 512;
const swelling = (radius) => (t) => radius * (0.62 + 0.38 * Math.sin(Math.PI * t));

/** The two legs of a knitted stitch, which open from `tip` along `heading` and dive under the next stitch. */
function layStitch(relief, random, { tip, heading, length, width, radius, rise, fibres, shade }) {
  for (const side of [-1, 1]) {
    const reach = side * width * (0.5 + random.spread(0.04));
    const course = (t) => {
      const [along, across] = [length * t, reach * lerp(0.04, 0.92, t)];
      return [
        tip[0] + along * Math.cos(heading) - across * Math.sin(heading),
        tip[1] + along * Math.sin(heading) + across * Math.cos(heading),
        tip[2] + rise * Math.sin(Math.PI * t ** 0.8),
      ];
    };
    layYarn(relief, random, course, { length, radius: swelling(radius), fibres, twists: 0.16, shade });
  }
}

function addFuzz(relief, random, count, z) {
  times(count, () => {
    const [x, y, heading, curl] = [random() * SIZE, random() * SIZE, random() * TURN, random.spread(1.2)];
    const course = (t) => [x + 22 * t * Math.cos(heading + curl * t), y + 22 * t * Math.sin(heading + curl * t), z];
    layFibre(relief, course, { length: 26, radius: 0.7, shade: 1 });
  });
}

export function canvas(random) {
  const threads = 36;
  const pitch = SIZE / threads;
  const relief = makeRelief(SIZE, () => [-5, 0.6]);
  for (const isWarp of [false, true]) {
    times(threads, (thread) => {
      const slub = noise(random, 4, 1);
      const weight = random.spread(1);
      const course = (t) => {
        const along = t * SIZE;
        const across = (thread + 0.07 * slub(t + 0.4, 0.7)) * pitch;
        const z = (isWarp ? 2.8 : -2.8) * Math.cos(Math.PI * (t * threads + thread));
        return isWarp ? [across, along, z] : [along, across, z];
      };
      const radius = (t) => pitch * (0.43 + 0.025 * weight + 0.11 * slub(t, 0.3));
      layYarn(relief, random, course, { length: SIZE, radius, fibres: 6, twists: 13, shade: 1 + 0.1 * weight });
    });
  }
  addFuzz(relief, random, 160, 5);
  return { relief, hollow: 7, shine: 0, contrast: 0.095, dim: 0.15 };
}

/** Spacer mesh: chains of stitches that meet and part around bound holes, above a finer backing cloth. */
export function mesh(random) {
  const [holes, chains, stitches] = [8, 12, 48];
  const [across, down] = [SIZE / holes, SIZE / chains];
  const relief = makeRelief(SIZE, (u, v) => {
    const rib = Math.sin(TURN * (48 * u + 24 * v)) + Math.sin(TURN * (48 * v - 32 * u));
    return [-17 + 0.7 * rib, 1.05 + 0.2 * rib];
  });
  times(chains, (chain) => {
    times(holes, (hole) => {
      const [x, y] = [across * (hole + (chain % 2 ? 0 : 0.5)), down * (chain + 0.5)];
      const [wide, tall] = [25.5 + random.spread(1), 19.5 + random.spread(0.8)];
      const rim = (t) => [x + wide * Math.cos(TURN * t), y + tall * Math.sin(TURN * t), -2];
      layYarn(relief, random, rim, { length: 150, radius: () => 5.6, fibres: 5, twists: 3, shade: 1 });
    });
    const centre = (x) => down * (chain + 0.2 * Math.cos((TURN * x) / across + Math.PI * chain));
    layFibre(relief, (t) => [t * SIZE, centre(t * SIZE), -15], { length: SIZE, radius: 13, shade: 0.85 });
    times(stitches, (stitch) => {
      const x = ((stitch + 0.5 * chain) * SIZE) / stitches;
      const heading = Math.atan2(centre(x + 7) - centre(x - 7), 14);
      const tip = [x - 9 * Math.cos(heading), centre(x) - 9 * Math.sin(heading), 1];
      const shade = 1 + random.spread(0.04);
      layStitch(relief, random, { tip, heading, length: 18, width: 19, radius: 3.9, rise: 3.5, fibres: 4, shade });
    });
  });
  return { relief, hollow: 22, shine: 0.15, contrast: 0.125, dim: 0.22 };
}

export function knit(random) {
  const [wales, courses] = [9, 16];
  const relief = makeRelief(SIZE, (u) => [2 * Math.sin(TURN * 2 * courses * u), 0.9]);
  const heather = noise(random, courses, 3);
  times(wales * courses, (index) => {
    const [u, v] = [(index % courses) / courses, Math.floor(index / courses) / wales];
    const tip = [u * SIZE + random.spread(1.2), v * SIZE + random.spread(0.8), 0];
    const shade = 1 + 0.13 * heather(u + 0.02, v) + random.spread(0.03);
    layStitch(relief, random, { tip, heading: 0, length: 46, width: 50, radius: 10, rise: 9, fibres: 9, shade });
  });
  addFuzz(relief, random, 260, 11);
  return { relief, hollow: 12, shine: 0, contrast: 0.11, dim: 0.25 };
}

/** A fine herringbone braid, for laces, webbing and linings. */
export function lace(random) {
  const [size, wales, courses] = [384, 14, 24];
  const relief = makeRelief(size, () => [-1, 0.9]);
  times(wales * courses, (index) => {
    const tip = [((index % courses) * size) / courses, (Math.floor(index / courses) * size) / wales, 0];
    const shade = 1 + random.spread(0.03);
    layStitch(relief, random, { tip, heading: 0, length: 20, width: 31, radius: 5.6, rise: 3.5, fibres: 5, shade });
  });
  return { relief, hollow: 6, shine: 0.05, contrast: 0.06 };
}
