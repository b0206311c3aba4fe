import { strokeBounds, strokeReaches } from '../../design/strokeGeometry';
import { ringAround } from '../../utils/points';
import { enclosing, overlaps, rectAround } from '../../utils/rects';

const RINGS = 6;

function covers({ path, bounds }, { x, y }) {
  const isInBox = x >= bounds.x && y >= bounds.y && x <= bounds.x + bounds.width && y <= bounds.y + bounds.height;
  return isInBox && path.contains(x, y);
}

const coversNear = (panel, point, reach) =>
  covers(panel, point) || ringAround(point, reach, 8).some((near) => covers(panel, near));

/** The id of the panel at an artboard point, or of the nearest within `reach`, or null. */
export function panelAt(art, point, reach = 0) {
  for (let ring = 0; ring <= (reach ? RINGS : 0); ring++) {
    for (const near of ringAround(point, (reach * ring) / RINGS, ring ? 16 : 1)) {
      const panel = art.panels.find((candidate) => covers(candidate, near));
      if (panel) return panel.panelId;
    }
  }
  return null;
}

/** Whether a line of this half-width would leave any paint on the panel. */
export function marksPanel(art, panelId, points, halfWidth) {
  return points.some((point) => coversNear(art.panelsById[panelId], point, halfWidth));
}

/** The strokes that show within `reach` of any of the `points`, bottom first. */
export function strokesAt(art, strokes, points, reach) {
  const swept = points.map((point) => rectAround(point, reach)).reduce(enclosing);
  const pointsOn = Object.fromEntries(
    art.panels.map((panel) => [panel.panelId, points.filter((point) => coversNear(panel, point, reach))]),
  );
  return strokes.filter((stroke) => {
    const near = pointsOn[stroke.panelId];
    return (
      near.length > 0 &&
      overlaps(strokeBounds(stroke), swept) &&
      near.some((point) => strokeReaches(stroke, point, reach))
    );
  });
}
