import { cells, noise, smoothstep, wrap } from './noise';
import { makeRelief } from './relief';

/** A 2×2 twill of flat tows. Those that run across the light shine; those that run towards it stay dark. */
export function carbon(random) {
  const tows = 12;
  const filaments = noise(random, 8, 200);
  const relief = makeRelief(512, (u, v) => {
    const [x, y] = [u * tows, v * tows];
    const step = wrap(Math.floor(x) + Math.floor(y), 4);
    const isWeft = step < 2;
    const along = ((step % 2) + ((isWeft ? x : y) % 1)) / 2;
    const arch = Math.sin(Math.PI * along);
    const crown = Math.sin(Math.PI * ((isWeft ? y : x) % 1)) ** 0.5;
    const filament = isWeft ? filaments(u, v) : filaments(v, u);
    const glow = isWeft ? 0.55 + 0.6 * arch ** 2 : 0.36 + 0.2 * arch;
    return [3 * arch ** 0.7 + 1.8 * crown + 0.08 * filament, glow * (1 + 0.13 * filament)];
  });
  return { relief, hollow: 6, shine: 0.1, contrast: 0.135 };
}

/** Moulded foam: a skin of tiny closed cells. */
export function foam(random) {
  const [beads, skin] = [cells(random, 90), noise(random, 190)];
  const relief = makeRelief(512, (u, v) => [0.5 * smoothstep(0, 0.6, beads(u, v).edge) + 0.15 * skin(u, v), 1]);
  return { relief, hollow: 3, shine: 0, contrast: 0.02 };
}

/** Rubber: the stipple of a blasted mould. */
export function rubber(random) {
  const [stipple, grit] = [noise(random, 96), noise(random, 200)];
  const relief = makeRelief(512, (u, v) => [0.5 * smoothstep(-0.3, 0.6, stipple(u, v)) + 0.12 * grit(u, v), 1]);
  return { relief, hollow: 3, shine: 0.15, contrast: 0.028 };
}
