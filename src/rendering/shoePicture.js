import { delay } from '../utils/async';
import { fitInto } from '../utils/rects';
import { loadArtwork } from './artwork';
import { drawStrokes } from './brushwork/paintStrokes';
import { paintShoe } from './paintShoe';
import { drawPixels, drawPngUri } from './surfaces/offscreen';
import { gridOver, shaderOf } from './surfaces/pixelLayer';

export const PICTURE_ASPECT = 16 / 9;

const LONGEST_HOLD = 14;

/** The painter's `brushwork`. Heavy work pauses now and then, and gives null if `signal` aborts. */
async function drawBrushwork(art, strokes, scale, signal) {
  const grid = gridOver(art.bounds, scale);
  const steps = drawStrokes(art, strokes, grid);
  for (let heldSince = performance.now(); !signal?.aborted;) {
    const { done, value } = steps.next();
    if (done) return { shader: shaderOf(value, grid), panelIds: new Set(strokes.map(({ panelId }) => panelId)) };
    if (performance.now() - heldSince < LONGEST_HOLD) continue;
    await delay(0);
    heldSince = performance.now();
  }
  steps.return();
  return null;
}

/** The whole design, centred in `box`, unless `signal` aborts. */
export async function paintDesign(canvas, { silhouetteId, panels, strokes = [] }, box, { view = 'side', signal } = {}) {
  const art = await loadArtwork(silhouetteId, view);
  const { x, y, scale } = fitInto(art.bounds, box);
  const brushwork = view === 'side' && strokes.length > 0 ? await drawBrushwork(art, strokes, scale, signal) : null;
  canvas.save();
  // On whole pixels, a pencil's edges stay hard.
  canvas.translate(Math.round(x), Math.round(y));
  canvas.scale(scale, scale);
  if (!signal?.aborted) paintShoe(canvas, art, panels, { scale, brushwork });
  canvas.restore();
  brushwork?.shader.dispose();
}

/** Where the shoe stands in a picture of this width, with room below for its shadow. */
export function pictureLayout(width, aspect = PICTURE_ASPECT) {
  const height = Math.round(width / aspect);
  return { width, height, box: { x: width * 0.06, y: height * 0.05, width: width * 0.88, height: height * 0.84 } };
}

const shoeDrawnBy =
  (draw) =>
  (design, { width, aspect, view, signal }) => {
    const { box, ...size } = pictureLayout(width, aspect);
    return draw({ ...size, signal }, (canvas) => paintDesign(canvas, design, box, { view, signal }));
  };

/** The shoe on a transparent ground, or null if `signal` aborts. */
export const drawShoePixels = shoeDrawnBy(drawPixels);

/** The same, as a data URI. */
export const drawShoePicture = shoeDrawnBy(drawPngUri);
