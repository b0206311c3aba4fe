// The bake is a short process, so the paths made here are left for its exit to free.
import { FillType, PathOp, Skia } from '@shopify/react-native-skia';

export function pathOf(svg) {
  const parsed = Skia.Path.MakeFromSVGString(svg);
  if (!parsed) throw new Error(`Not a path: ${svg.slice(0, 80)}`);
  return Skia.PathBuilder.MakeFromPath(parsed).setFillType(FillType.EvenOdd).detach();
}

const operation = (kind) => (first, second) => {
  const result = Skia.Path.MakeFromOp(first, second, kind);
  if (!result) throw new Error('Skia could not combine two shapes. Move an edge that lies exactly on another.');
  return result;
};

export const unite = operation(PathOp.Union);
export const overlap = operation(PathOp.Intersect);
export const subtract = operation(PathOp.Difference);

const EVERYWHERE = pathOf('M-300 -300H1900V1300H-300Z');

export const outsideOf = (path) => pathOf(EVERYWHERE.toSVGString() + path.toSVGString());

export const roundedSvg = (svg) => svg.replace(/-?\d*\.?\d+(e-?\d+)?/g, (number) => String(+Number(number).toFixed(1)));

export const svgOf = (path) => roundedSvg(path.toSVGString());

export const shifted = (path, dx, dy) => Skia.PathBuilder.MakeFromPath(path).offset(dx, dy).detach();

/** Each contour as points `spacing` apart, with the unit tangent at each. */
export function walk(path, spacing) {
  const contours = [];
  const measures = Skia.ContourMeasureIter(path, false, 4);
  for (let measure = measures.next(); measure; measure = measures.next()) {
    const count = Math.ceil(measure.length() / spacing);
    contours.push(
      Array.from({ length: count + 1 }, (_, index) => {
        const [{ x, y }, tangent] = measure.getPosTan((index / count) * measure.length());
        return { x, y, dx: tangent.x, dy: tangent.y };
      }),
    );
  }
  return contours;
}
