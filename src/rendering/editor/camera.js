import { MAX_ZOOM } from '../../constants/limits';
import { clamp } from '../../utils/numbers';
import { between, distance } from '../../utils/points';
import { centerOf, fitInto } from '../../utils/rects';

const MARGIN = 14;
// How far the nearest part of the shoe may be from the middle, as a share of the stage's shorter side.
const STRAY = 0.3;

/** A camera is a zoom and the artboard point in the middle of the stage, so it survives the stage being resized. */
export const fittedCamera = (art) => ({ zoom: 1, ...centerOf(art.bounds) });

export const fitScale = (art, stage) =>
  fitInto(art.bounds, {
    ...stage,
    width: Math.max(1, stage.width - 2 * MARGIN),
    height: Math.max(1, stage.height - 2 * MARGIN),
  }).scale;

/** From artboard units to screen points. */
export function transformOf(camera, art, stage) {
  const scale = fitScale(art, stage) * camera.zoom;
  const middle = centerOf(stage);
  return { scale, x: middle.x - camera.x * scale, y: middle.y - camera.y * scale };
}

export const toArtboard = ({ x, y, scale }, point) => ({ x: (point.x - x) / scale, y: (point.y - y) / scale });

export const toScreen = ({ x, y, scale }, point) => ({ x: x + point.x * scale, y: y + point.y * scale });

const shoePoints = new WeakMap();

function pointsOnShoe(art) {
  if (!shoePoints.has(art)) {
    const { x: left, y: top, width, height } = art.bounds;
    const points = [];
    for (let x = left; x < left + width; x += 40) {
      for (let y = top; y < top + height; y += 40) if (art.outline.contains(x, y)) points.push({ x, y });
    }
    shoePoints.set(art, points);
  }
  return shoePoints.get(art);
}

/** The corners of a shoe's box are empty, so staying inside the box isn't enough to keep it in sight. */
function pullOntoShoe(point, art, limit) {
  const nearest = pointsOnShoe(art).reduce((best, next) =>
    distance(next, point) < distance(best, point) ? next : best,
  );
  const gap = distance(nearest, point);
  return gap > limit ? between(nearest, point, limit / gap) : point;
}

/** Zooms by `factor`, and carries what was under the screen point `from` to the screen point `to`. */
export function moveCamera(camera, art, stage, { from, to = from, factor = 1 }) {
  const held = toArtboard(transformOf(camera, art, stage), from);
  const zoom = clamp(camera.zoom * factor, 1, MAX_ZOOM);
  const scale = fitScale(art, stage) * zoom;
  const [middle, home] = [centerOf(stage), centerOf(art.bounds)];

  const along = (axis, size) => {
    const leeway = (art.bounds[size] / 2) * (1 - 1 / zoom);
    return clamp(held[axis] - (to[axis] - middle[axis]) / scale, home[axis] - leeway, home[axis] + leeway);
  };
  const wanted = { x: along('x', 'width'), y: along('y', 'height') };
  return { zoom, ...pullOntoShoe(wanted, art, (STRAY * Math.min(stage.width, stage.height)) / scale) };
}
