// The shapes that the app fills over the light. Their inks are flat, so a highlight is dimmed by making it thinner:
// `lightAt(point)` says how much light reaches it, from 0 to 1.
import { Skia, StrokeCap } from '@shopify/react-native-skia';
import simplify from 'simplify-js';

import { smoothstep } from '../lighting/fields';
import { overlap, pathOf, roundedSvg, shifted, subtract, svgOf } from './paths';

const TOWARDS_LIGHT = { x: -0.41, y: -0.91 };
const FAINTEST_CHANNEL = 0.6;
const THINNEST_SLIVER = 0.25;
const SLIVER_TAPER = 4;
const THREAD_WIDTH = 2.5;

/** A band inside each run of edge, as wide as `widthAt(point)` and broken where that is next to nothing. */
function sliversAlong(edges, widthAt) {
  const runs = [];
  for (const edge of edges) {
    runs.push([]);
    for (const point of edge) {
      const width = widthAt(point);
      if (width >= THINNEST_SLIVER) runs.at(-1).push({ ...point, width });
      else runs.push([]);
    }
  }
  const sliver = (run) => {
    const taperAt = (index) => Math.min(1, index / SLIVER_TAPER, (run.length - 1 - index) / SLIVER_TAPER);
    const inner = run.map(({ inward, width }, index) => inward(width * taperAt(index))).reverse();
    const corners = [...simplify(run, 0.1, true), ...simplify(inner, 0.18, true).slice(1, -1)];
    return `M${corners.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
  };
  return roundedSvg(
    runs
      .filter((run) => run.length > SLIVER_TAPER)
      .map(sliver)
      .join(''),
  );
}

const facingLight = ({ outward }) => outward.x * TOWARDS_LIGHT.x + outward.y * TOWARDS_LIGHT.y;

const wallOf = ({ thickness }) => 1 + 1.4 * Math.min(thickness, 1.2);

/** The wall of a cut piece, where it faces the light. A padded piece is turned in, and has none. */
export const litEdgesOf = (piece, lightAt) =>
  sliversAlong(
    piece.padding ? [] : piece.edges,
    (point) => 0.85 * wallOf(piece) * smoothstep(-0.35, 0.8, facingLight(point)) * lightAt(point.inward(3)),
  );

export const shadedEdgesOf = (piece) =>
  sliversAlong(piece.edges, (point) =>
    piece.padding ? 0.8 : wallOf(piece) * smoothstep(0.25, -0.8, facingLight(point)),
  );

/** Each stitch is a lens, because thread narrows where it dives into the needle's hole. */
export function threadsOf({ stitches }, lightAt) {
  const lens = ({ from, to }) => {
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    const bulge = (THREAD_WIDTH * (0.62 + 0.38 * lightAt(from))) / Math.hypot(dx, dy);
    const side = (way) => `q${[dx / 2 - dy * bulge, dy / 2 + dx * bulge, dx, dy].map((part) => way * part).join(' ')}`;
    return `M${from.x} ${from.y}${side(1)}${side(-1)}z`;
  };
  return roundedSvg(stitches.map(lens).join(''));
}

/** The floors of a piece's grooves. Fainter ones are left to the light map. */
export const channelsOf = ({ grooves, visible }) =>
  grooves
    .filter(({ strength = 1 }) => strength >= FAINTEST_CHANNEL)
    .map(({ along, width }) => Skia.Path.Stroke(pathOf(along), { width, cap: StrokeCap.Round, precision: 4 }))
    .map((floor) => svgOf(overlap(floor, visible)))
    .join('');

/**
 * The `holes` or `perforations` of some pieces, in three parts: the whole mouth, the depth that shows above its lit
 * lower wall, and the lip below it.
 */
export function punchingOf(pieces, kind) {
  const part = (cut) =>
    pieces
      .filter((piece) => piece[kind])
      .map((piece) => svgOf(overlap(cut(pathOf(piece[kind])), piece.visible)))
      .join('');
  return {
    mouths: part((mouths) => mouths),
    depths: part((mouths) => overlap(mouths, shifted(mouths, -0.6, -1.5))),
    lips: part((mouths) => subtract(shifted(mouths, 0.4, 1), mouths)),
  };
}
