// Soft marks of shadow and light that model a form. `blur` is the Gaussian's sigma.
import { taper } from './figures';
import { knot, stationsAlong } from './spline';

export const shade = (area, opacity, blur, drop = 0) => ({ ink: 'shade', area, opacity, blur, drop });

export const glow = (area, opacity, blur) => ({ ink: 'sheen', area, opacity, blur });

/** A dent in the height field, for a piece's `folds`. */
export const crease = (spine, width, depth) => ({ area: taper(spine, width), blur: 0.4 * width, height: -depth });

/** The uneven puckers that run up from a seam into padding. */
export const gathers = (seam, count, length) =>
  stationsAlong(seam, count).map(({ at }, index) => {
    const [shift, lean, size] = [2.4, 1.3, 3.7].map((pace) => Math.sin(pace * (index + 1)));
    return crease(
      `${knot(at(9 * shift, -6))} ${knot(at(9 * shift + 7 * lean, length * (1 + 0.3 * size)))}`,
      9,
      3.4 + 1.5 * size,
    );
  });

/** A broad rise in the height field, for a piece's `folds`. It turns a low panel up far enough to mirror the softbox. */
export const swell = (spine, width, height) => ({ area: taper(spine, width), blur: 0.3 * width, height });

/** The light that a sole loses near the floor. */
export const floorShade = (floorY) => shade(taper(`-100,${floorY + 6} 1500,${floorY + 6}`, 44), 0.42, 12);
