// How cloth lies on a piece: which way its threads head, and how they crowd where the shoe turns out of sight.
import { stationsAlong } from '../geometry/spline';
import { blurred } from '../lighting/fields';
import { coverageOf, frameAround } from '../lighting/raster';
import { inflate } from '../lighting/relief';

const WISHES_PER_PIECE = { lace: 60, other: 600 };
const SPINE_STATIONS = 40;

/** A tile has one density, so cloth that crowded more than this would shimmer. */
const MOST_CROWDING = 1.9;

/** In degrees, at the shoe's edge. Pieces with no direction of their own take these in turn, so neighbours differ. */
const SPLAYS = [-8, 22, -26, 10, -18, 28];

/** The shoe as a whole. `sideAt` runs from -1 to 1 across its narrower way, about which Top and Heel are mirrored. */
export function formOf(frame, outline) {
  const heights = blurred(inflate(frame, outline, 1), frame, 6);
  const rightward = ({ x }) => (2 * (x - frame.x)) / frame.width - 1;
  const downward = ({ y }) => (2 * (y - frame.y)) / frame.height - 1;
  return {
    sideAt: frame.width < 2 * frame.height ? rightward : downward,
    slopeAt(point, group) {
      if (group === 'lace') return [0, 0];
      // A sole's wall is upright, and turns away only at its ends.
      if (group === 'sole') return [1.6 * rightward(point) ** 3, 0];
      const at = (point.y - frame.y) * frame.width + point.x - frame.x;
      return [1, frame.width].map((step) => (heights[at + step] - heights[at - step]) / 2);
    },
  };
}

function pointsIn(path) {
  const box = frameAround(path.computeTightBounds(), 1);
  const points = [];
  coverageOf(box, path).forEach((covered, at) => {
    if (covered > 0.5) points.push({ x: box.x + (at % box.width), y: box.y + Math.floor(at / box.width) });
  });
  return points;
}

/** The heading of a spine near a point. It is read from left to right, which keeps a grain's light above. */
function headingsAlong(spine) {
  const stations = stationsAlong(spine, SPINE_STATIONS);
  const way = stations.at(-1).x < stations[0].x ? -1 : 1;
  return ({ x, y }) => {
    const pulls = stations.map((station) => way / (1 + (station.x - x) ** 2 + (station.y - y) ** 2) ** 2);
    const [dx, dy] = ['dx', 'dy'].map((key) => stations.reduce((sum, each, at) => sum + pulls[at] * each[key], 0));
    return Math.atan2(dy, dx);
  };
}

function wishAt(point, heading, slope) {
  const steepness = Math.hypot(...slope);
  const crowding = Math.min(MOST_CROWDING, Math.hypot(1, steepness));
  const uphill = slope.map((part) => part / (steepness || 1));
  const crowded = (thread) =>
    thread.map((part, axis) => part + (crowding - 1) * (thread[0] * uphill[0] + thread[1] * uphill[1]) * uphill[axis]);
  const [cos, sin] = [Math.cos(heading), Math.sin(heading)];
  return { ...point, heading, along: crowded([cos, sin]), across: crowded([-sin, cos]) };
}

/** The `area` of a piece that shows, and `wishes` spread over it for `fitPatch`. */
export function drape({ visible, group, spine, bias }, index, { sideAt, slopeAt }) {
  const points = pointsIn(visible);
  const step = Math.ceil(Math.sqrt(points.length / (WISHES_PER_PIECE[group] ?? WISHES_PER_PIECE.other)));
  const splay = group === 'sole' ? 0 : SPLAYS[index % SPLAYS.length];
  const headingAt = spine ? headingsAlong(spine) : (point) => ((bias ?? splay * sideAt(point)) * Math.PI) / 180;
  const wishes = points
    .filter(({ x, y }) => x % step === 0 && y % step === 0)
    .map((point) => wishAt(point, headingAt(point), slopeAt(point, group)));
  return { area: points.length, wishes };
}
