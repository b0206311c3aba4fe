import { delay } from '../utils/async';
import { fitInto } from '../utils/rects';
import { loadArtwork } from './artwork';
import { drawPngUri } from './offscreen';
import { paintBase, paintFinish } from './paintShoe';
import { paintStrokesInSteps } from './paintStrokes';

export const PICTURE_ASPECT = 16 / 9;

const LONGEST_HOLD = 40;

/** The whole design, centred in `box`. Heavy brushwork pauses now and then, and stops if `signal` aborts. */
export async function paintDesign(canvas, { silhouetteId, panels, strokes = [] }, box, { view = 'side', signal } = {}) {
  const art = await loadArtwork(silhouetteId, view);
  const { x, y, scale } = fitInto(art.bounds, box);
  canvas.save();
  canvas.translate(x, y);
  canvas.scale(scale, scale);
  paintBase(canvas, art, panels);

  const steps = paintStrokesInSteps(canvas, art, view === 'side' ? strokes : [], scale);
  let heldSince = performance.now();
  while (!signal?.aborted && !steps.next().done) {
    if (performance.now() - heldSince < LONGEST_HOLD) continue;
    await delay(0);
    heldSince = performance.now();
  }

  if (!signal?.aborted) paintFinish(canvas, art, panels);
  canvas.restore();
}

/** Where the shoe stands in a picture of this width, with room below for its shadow. */
export function pictureLayout(width, aspect = PICTURE_ASPECT) {
  const height = Math.round(width / aspect);
  return { width, height, box: { x: width * 0.06, y: height * 0.05, width: width * 0.88, height: height * 0.84 } };
}

/** A data URI of the shoe on a transparent ground, or null if `signal` aborts. */
export function drawShoePicture(design, { width, aspect, view, signal }) {
  const { box, ...size } = pictureLayout(width, aspect);
  return drawPngUri({ ...size, signal }, (canvas) => paintDesign(canvas, design, box, { view, signal }));
}
