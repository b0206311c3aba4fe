// The lines that stay vectors: cut edges, grooves and rows of stitches, kept only where their piece shows.
import { Skia, StrokeCap } from '@shopify/react-native-skia';
import simplify from 'simplify-js';

import { overlap, pathOf, roundedSvg, walk } from './paths';

const SPACING = 1;
const SHORTEST_STITCH_RUN = 14;
const SHORTEST_EDGE_RUN = 3;
const FAINTEST_CHANNEL = 0.6;

function runsWhere(points, isKept, shortest) {
  const runs = [[]];
  for (const point of points) {
    if (isKept(point)) runs.at(-1).push(point);
    else runs.push([]);
  }
  return runs.filter((run) => run.length * SPACING >= shortest);
}

const svgOf = (runs) =>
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
      inward: (depth) => ({ x: x - dy * depth * side, y: y + dx * depth * side }),
    }));
  });
}

/** Rows follow the piece as drawn, not as trimmed, so that only real seams are sewn. */
export function stitchesOf(piece, isShowing) {
  const rim = piece.stitchRows.length ? rimOf(piece.pattern) : [];
  const rimPoints = rim.flat();
  const rows = piece.stitchRows.flatMap((inset) => {
    const clearsCorners = ({ x, y }) =>
      rimPoints.every((edge) => (edge.x - x) ** 2 + (edge.y - y) ** 2 > (inset - 0.2) ** 2);
    return rim.map((contour) => contour.map((point) => point.inward(inset)).filter(clearsCorners));
  });
  const lines = piece.stitchLines ? walk(pathOf(piece.stitchLines), SPACING) : [];
  return svgOf([...rows, ...lines].flatMap((points) => runsWhere(points, isShowing, SHORTEST_STITCH_RUN)));
}

/** The floors of a piece's grooves, as shapes. Fainter ones are left to the light map. */
export const channelsOf = ({ grooves, visible }) =>
  grooves
    .filter(({ strength = 1 }) => strength >= FAINTEST_CHANNEL)
    .map(({ along, width }) => Skia.Path.Stroke(pathOf(along), { width, cap: StrokeCap.Round, precision: 4 }))
    .map((floor) => roundedSvg(overlap(floor, visible).toSVGString()))
    .join('');

export const edgesOf = (piece, isShowing) =>
  svgOf(
    rimOf(piece.path).flatMap((contour) =>
      runsWhere(contour, (point) => isShowing(point.inward(0.8)), SHORTEST_EDGE_RUN),
    ),
  );
