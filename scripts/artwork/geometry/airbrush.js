// Soft marks of shadow and light that model a form. `blur` is the Gaussian's sigma.
import { taper } from './figures';
import { knot, shape, stationsAlong } from './spline';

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

/** The shadow under a side view whose sole touches the ground from x = `heel` to x = `ball`. */
export const sideGroundShadow = (heel, ball) => [
  shade(taper('70,802 800,808 1520,798', 60), 0.2, 18),
  shade(shape(`${heel - 70},800! ${heel},792! ${ball},792! ${ball + 260},800! ${ball},812! ${heel},812!`), 0.42, 7),
  shade(shape(`${heel - 30},800! ${heel},795! ${ball},795! ${ball + 70},800! ${ball},804! ${heel},804!`), 0.75, 2.2),
];
