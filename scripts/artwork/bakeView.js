import { assemble } from './geometry/assemble';
import { overlap, pathOf, roundedSvg } from './geometry/paths';
import { channelsOf, edgesOf, stitchesOf } from './geometry/seams';
import { deepestPoint } from './lighting/fields';
import { bakeGloss } from './lighting/glossMap';
import { bakeGroundShadow, bakeLight } from './lighting/lightMap';
import { addRelief, exposePanel } from './lighting/modelling';
import { bleed, coverageOf, frameAround } from './lighting/raster';
import { slopesOf } from './lighting/relief';

const BLEED = 8;

const svgOf = (path) => roundedSvg(path.toSVGString());

function sew(piece) {
  const isShowing = ({ x, y }) => piece.visible.contains(x, y);
  return { ...piece, stitches: stitchesOf(piece, isShowing), edges: edgesOf(piece, isShowing) };
}

function panelOf(panelId, pieces) {
  const own = pieces.filter((piece) => piece.panelId === panelId);
  const path = own.map((piece) => svgOf(piece.visible)).join('');
  if (!path) throw new Error(`${panelId} is completely covered.`);
  const box = frameAround(pathOf(path).computeTightBounds(), 2);
  const anchor = deepestPoint(coverageOf(box, pathOf(path)), box);
  return { panelId, path, anchor, stitches: own.map((piece) => piece.stitches).join('') };
}

function shadowFrameOf(marks) {
  const reaches = marks.map(({ area, blur, drop }) => {
    const { x, y, width, height } = pathOf(area).computeTightBounds();
    return frameAround({ x, y: y + drop, width, height }, 2.5 * blur);
  });
  const [x, y] = ['x', 'y'].map((axis) => Math.min(...reaches.map((reach) => reach[axis])));
  const width = Math.max(...reaches.map((reach) => reach.x + reach.width)) - x;
  const height = Math.max(...reaches.map((reach) => reach.y + reach.height)) - y;
  return { x, y, width, height };
}

/** An authored view as the catalogue's geometry and the pixels of its three maps. `hollows` keep all their shade. */
export function bakeView(view, hollows) {
  const assembled = assemble(view);
  const shoe = { ...assembled, pieces: assembled.pieces.map(sew) };
  const { pieces, outline } = shoe;
  const tight = outline.computeTightBounds();
  const lightFrame = frameAround(tight, BLEED);
  const shadowFrame = shadowFrameOf(view.groundShadow);
  const light = bakeLight(lightFrame, shoe, view.light);
  const slopes = slopesOf(lightFrame, shoe);
  addRelief(light, slopes);
  const panels = [...new Set(pieces.map((piece) => piece.panelId))]
    .map((panelId) => panelOf(panelId, pieces))
    .map((panel) => ({
      ...panel,
      fillLight: hollows.includes(panel.panelId) ? 0 : exposePanel(light, lightFrame, pathOf(panel.path)),
    }));
  const gloss = bakeGloss(light, lightFrame, slopes);
  const punched = pieces.filter((piece) => piece.holes);

  return {
    geometry: {
      svgPath: svgOf(outline),
      bounds: frameAround(tight, 0),
      lightFrame,
      shadowFrame,
      edges: pieces.map((piece) => piece.edges).join(''),
      channels: pieces.map(channelsOf).join(''),
      holes: punched.map(({ holes, visible }) => svgOf(overlap(pathOf(holes), visible))).join(''),
      panels,
    },
    maps: {
      light: { frame: lightFrame, pixels: bleed(light, lightFrame, BLEED) },
      gloss: { frame: lightFrame, pixels: bleed(gloss, lightFrame, BLEED) },
      shadow: { frame: shadowFrame, pixels: bakeGroundShadow(shadowFrame, view.groundShadow) },
    },
  };
}
