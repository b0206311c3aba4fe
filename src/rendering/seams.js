// The details too fine for the baked light: cut edges, stitches, grooves and holes. They are gathered by ink into
// a map that the panel's shader colours.
import { findTexture } from '../catalog/materials';
import { bakedPath, fillPath } from './paths';

const pathOf = (svgs) => (svgs.some(Boolean) ? bakedPath(svgs.join('')) : null);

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

// A hole's depth lies within its shaded mouth.
const CHANNELS = ['#FF0000', '#FFFF00', '#0000FF'];

/** Adds a panel's seams to a black map, one ink to each channel. */
export function mapSeams(canvas, seams, textureId) {
  const { shaded, deep, lit } = findTexture(textureId).takesPunch ? seams.perforated : seams.whole;
  [shaded, deep, lit].forEach((path, index) => path && fillPath(canvas, path, CHANNELS[index]));
}
