import { strokeReaches } from '../../design/strokeGeometry';
import { ringAround } from '../../utils/points';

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

/** The strokes that show within `reach` of a point, bottom first. */
export function strokesAt(art, strokes, point, reach) {
  const panelIds = art.panels.filter((panel) => coversNear(panel, point, reach)).map(({ panelId }) => panelId);
  return strokes.filter((stroke) => panelIds.includes(stroke.panelId) && strokeReaches(stroke, point, reach));
}
