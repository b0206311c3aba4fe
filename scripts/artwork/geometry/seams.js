// Where a piece's cut edges and rows of stitches run, kept only where the piece shows.
import simplify from 'simplify-js';

import { pathOf, roundedSvg, walk } from './paths';

const SPACING = 1;
const SHORTEST_STITCH_RUN = 14;
const SHORTEST_EDGE_RUN = 3;
const STITCH = { pitch: 9, length: 7.6, slant: 0.45 };

function runsWhere(points, isKept, shortest) {
  const runs = [[]];
  for (const point of points) {
    if (isKept(point)) runs.at(-1).push(point);
    else runs.push([]);
  }
  return runs.filter((run) => run.length * SPACING >= shortest);
}

const linesOf = (runs) =>
  roundedSvg(
    runs
      .map(
        (run) =>
          `M${simplify(run, 0.07, true)
            .map(({ x, y }) => `${x} ${y}`)
            .join('L')}`,
      )
      .join(''),
  );

/** Each contour of a closed path, with `inward(depth)` on every point. */
function rimOf(path) {
  return walk(path, SPACING).map((contour) => {
    const probes = contour.filter((_, index) => index % 5 === 0);
    const votes = probes.filter(({ x, y, dx, dy }) => path.contains(x - dy, y + dx)).length;
    const side = votes > probes.length / 2 ? 1 : -1;
    return contour.map(({ x, y, dx, dy }) => ({
      x,
      y,
      outward: { x: dy * side, y: -dx * side },
      inward: (depth) => ({ x: x - dy * depth * side, y: y + dx * depth * side }),
    }));
  });
}

/** Rows follow the piece as drawn, not as trimmed, so that only real seams are sewn. */
function rowsOf(piece, isShowing) {
  const rim = piece.stitchRows.length ? rimOf(piece.pattern) : [];
  const rimPoints = rim.flat();
  const rows = piece.stitchRows.flatMap((inset) => {
    const clearsCorners = ({ x, y }) =>
      rimPoints.every((edge) => (edge.x - x) ** 2 + (edge.y - y) ** 2 > (inset - 0.2) ** 2);
    return rim.map((contour) => contour.map((point) => point.inward(inset)).filter(clearsCorners));
  });
  const lines = piece.stitchLines ? walk(pathOf(piece.stitchLines), SPACING) : [];
  return [...rows, ...lines].flatMap((points) => runsWhere(points, isShowing, SHORTEST_STITCH_RUN));
}

/** A lockstitch lies a little across its row, and no two lie quite alike. */
function stitchesAlong(row) {
  const stitches = [];
  for (let index = 0; index + STITCH.pitch < row.length; index += STITCH.pitch) {
    const [start, end] = [row[index], row[index + STITCH.pitch]];
    const span = Math.hypot(end.x - start.x, end.y - start.y);
    // The row jumps here, across a part too narrow to sew.
    if (span > 1.5 * STITCH.pitch || span < 0.5 * STITCH.pitch) continue;
    const [dx, dy] = [(end.x - start.x) / STITCH.pitch, (end.y - start.y) / STITCH.pitch];
    const slant = STITCH.slant * (1 + 0.6 * Math.sin(1.7 * index));
    const at = (ahead, aside) => ({ x: start.x + dx * ahead - dy * aside, y: start.y + dy * ahead + dx * aside });
    const gap = (STITCH.pitch - STITCH.length) / 2;
    stitches.push({ needleHole: start, from: at(gap, slant), to: at(gap + STITCH.length, -slant) });
  }
  return stitches;
}

/** On the shoe's outline a piece only turns out of sight, so it has no edge there. */
function edgesOf(piece, isShowing, outline) {
  const liesOnShoe = ({ x, y }) => outline.contains(x, y);
  const isEdge = ({ inward }) => isShowing(inward(0.8)) && liesOnShoe(inward(-1.5));
  return piece.thickness ? rimOf(piece.path).flatMap((contour) => runsWhere(contour, isEdge, SHORTEST_EDGE_RUN)) : [];
}

/** Gives a piece its `furrows` (the rows as lines), single `stitches`, and `edges` (runs of points). */
export function sew(piece, outline) {
  const isShowing = ({ x, y }) => piece.visible.contains(x, y);
  const rows = rowsOf(piece, isShowing);
  return {
    ...piece,
    furrows: linesOf(rows),
    stitches: rows.flatMap(stitchesAlong),
    edges: edgesOf(piece, isShowing, outline),
  };
}
