import { FilterMode, MipmapMode, Skia, TileMode } from '@shopify/react-native-skia';

import { LETTERING_PLACES } from '../catalog/lettering';
import { findPanel } from '../catalog/silhouettes';
import { findView } from '../catalog/views';
import { remembered } from '../utils/async';
import { once } from '../utils/once';
import { roundOut } from '../utils/rects';
import { loadImage } from './assets';
import { cutUniforms } from './cuts';
import { loadFaces } from './lettering/typeset';
import { bakedPath } from './paths';
import { buildSeams } from './seams';
import { loadGrains } from './tiles';

async function loadMap(asset, frame) {
  const image = await loadImage(asset);
  const placement = Skia.Matrix().translate(frame.x, frame.y);
  return once(() =>
    image().makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.Nearest, placement),
  );
}

async function buildArtwork(silhouetteId, viewId) {
  const view = findView(silhouetteId, viewId);
  const [side, faces, grains, light, gloss, shadow] = await Promise.all([
    viewId === 'side' ? null : loadArtwork(silhouetteId),
    loadFaces(),
    loadGrains(),
    loadMap(view.lightAsset, view.lightFrame),
    loadMap(view.glossAsset, view.lightFrame),
    loadMap(view.shadowAsset, view.shadowFrame),
  ]);
  const panels = view.panels.map((baked) => {
    const { panelId, path: svg, anchor, fillLight } = baked;
    const path = bakedPath(svg);
    const { x, y, width, height } = path.computeTightBounds();
    const { finish } = findPanel(silhouetteId, panelId);
    return {
      panelId,
      path,
      anchor,
      finish,
      fillLight,
      bounds: { x, y, width, height },
      // Stitches may lie across the panel's edge.
      reach: roundOut({ x, y, width, height }),
      letteringPlace: LETTERING_PLACES[silhouetteId][viewId]?.[panelId],
      seams: buildSeams(baked),
      cuts: baked.cuts.map((cut) => ({ path: cut.path ? bakedPath(cut.path) : path, uniforms: cutUniforms(cut) })),
    };
  });
  return {
    viewId,
    side,
    faces,
    grains,
    maps: { light, gloss, shadow },
    bounds: view.bounds,
    shadowFrame: view.shadowFrame,
    outline: bakedPath(view.svgPath),
    panels,
    panelsById: Object.fromEntries(panels.map((panel) => [panel.panelId, panel])),
  };
}

const loadByKey = remembered((key) => buildArtwork(...key.split('/')));

/** Everything that the painter needs for one view. It is shared and kept, so never dispose any part of it. */
export const loadArtwork = (silhouetteId, view = 'side') => loadByKey(`${silhouetteId}/${view}`);
