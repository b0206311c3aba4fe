// The details too fine for the baked light: cut edges, stitches, grooves and holes. They are gathered by ink, so a
// panel takes two fills, or three if it has holes.
import { FillType, Skia } from '@shopify/react-native-skia';

import { findFinish, findMaterial } from '../catalog/materials';
import { creviceOf, threadOf } from './shoeLight';

function pathOf(svgs) {
  const svg = svgs.join('');
  if (!svg) return null;
  const parsed = Skia.Path.MakeFromSVGString(svg);
  const builder = Skia.PathBuilder.MakeFromPath(parsed);
  const path = builder.setFillType(FillType.EvenOdd).build();
  parsed.dispose();
  builder.dispose();
  return path;
}

const gather = ({ stitches, litEdges, shadedEdges, channels }, punchings) => ({
  shaded: pathOf([shadedEdges, channels, ...punchings.map(({ mouths }) => mouths)]),
  deep: pathOf(punchings.map(({ depths }) => depths)),
  lit: pathOf([litEdges, stitches, ...punchings.map(({ lips }) => lips)]),
});

/** The paths of one baked panel. They are kept with its artwork, and never disposed. */
export function buildSeams({ seams }) {
  const whole = gather(seams, [seams.holes]);
  return { whole, perforated: seams.perforations.mouths ? gather(seams, [seams.holes, seams.perforations]) : whole };
}

/** Goes over the panel's light, and stays within a unit of the panel. */
export function paintSeams(canvas, seams, { dye, textureId }) {
  const { takesPunch } = findMaterial(textureId) ?? findFinish(textureId);
  const { shaded, deep, lit } = takesPunch ? seams.perforated : seams.whole;
  const paint = Skia.Paint();
  const fill = (path, color, opacity) => {
    if (!path) return;
    paint.setColor(Float32Array.of(...color, opacity));
    canvas.drawPath(path, paint);
  };
  fill(shaded, creviceOf(dye), 0.24);
  fill(deep, creviceOf(dye), 0.76 - 0.26 * Math.min(...dye));
  fill(lit, threadOf(dye), 0.56 + 0.26 * Math.min(...dye));
  paint.dispose();
}
