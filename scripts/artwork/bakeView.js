import { cutsOf } from './cutting/cuts';
import { formOf } from './cutting/drape';
import { assemble } from './geometry/assemble';
import { channelsOf, litEdgesOf, punchingOf, shadedEdgesOf, threadsOf } from './geometry/details';
import { pathOf, svgOf } from './geometry/paths';
import { sew } from './geometry/seams';
import { deepestPoint } from './lighting/fields';
import { bakeGloss } from './lighting/glossMap';
import { bakeGroundShadow } from './lighting/groundShadow';
import { bakeLight } from './lighting/lightMap';
import { addRelief, exposePanel, lightMeter } from './lighting/modelling';
import { bleed, coverageOf, frameAround } from './lighting/raster';
import { slopesOf } from './lighting/relief';

const BLEED = 8;

function seamsOf(pieces, lightAt) {
  const joined = (shapesOf) => pieces.map((piece) => shapesOf(piece, lightAt)).join('');
  return {
    stitches: joined(threadsOf),
    litEdges: joined(litEdgesOf),
    shadedEdges: joined(shadedEdgesOf),
    channels: joined(channelsOf),
    holes: punchingOf(pieces, 'holes'),
    perforations: punchingOf(pieces, 'perforations'),
  };
}

function panelOf(panelId, pieces, lightAt) {
  const own = pieces.filter((piece) => piece.panelId === panelId);
  const path = own.map((piece) => svgOf(piece.visible)).join('');
  if (!path) throw new Error(`${panelId} is completely covered.`);
  const box = frameAround(pathOf(path).computeTightBounds(), 2);
  const anchor = deepestPoint(coverageOf(box, pathOf(path)), box);
  return { panelId, path, anchor, seams: seamsOf(own, lightAt) };
}

/** An authored view as the catalogue's geometry and the pixels of its three maps. `hollows` keep all their shade. */
export function bakeView(view, hollows) {
  const assembled = assemble(view);
  const shoe = { ...assembled, pieces: assembled.pieces.map((piece) => sew(piece, assembled.outline)) };
  const { pieces, outline } = shoe;
  const tight = outline.computeTightBounds();
  const lightFrame = frameAround(tight, BLEED);
  const shadow = bakeGroundShadow(view, outline);
  const light = bakeLight(lightFrame, shoe, view.light);
  const slopes = slopesOf(lightFrame, shoe);
  addRelief(light, slopes);
  const lightAt = lightMeter(light, lightFrame);
  const form = formOf(lightFrame, outline);
  const panels = [...new Set(pieces.map((piece) => piece.panelId))]
    .map((panelId) => panelOf(panelId, pieces, lightAt))
    .map((panel) => ({
      ...panel,
      cuts: cutsOf(panel.panelId, pieces, form),
      fillLight: hollows.includes(panel.panelId) ? 0 : exposePanel(light, lightFrame, pathOf(panel.path)),
    }));
  const gloss = bakeGloss(light, lightFrame, slopes);

  return {
    geometry: {
      svgPath: svgOf(outline),
      bounds: frameAround(tight, 0),
      lightFrame,
      shadowFrame: shadow.frame,
      panels,
    },
    maps: {
      light: { frame: lightFrame, pixels: bleed(light, lightFrame, BLEED) },
      gloss: { frame: lightFrame, pixels: bleed(gloss, lightFrame, BLEED) },
      shadow,
    },
  };
}
