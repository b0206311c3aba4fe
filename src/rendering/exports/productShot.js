import { findView } from '../../catalog/views';
import { backdropFor } from '../../design/backdrops';
import { scaleRect } from '../../utils/rects';
import { paintDesign } from '../shoePicture';
import { drawPixels, drawPng } from '../surfaces/offscreen';
import { loadTypesetter } from '../text';
import { paintBackdrop } from './backdrop';
import { paintLineup } from './lineup';
import { paintWatermark } from './watermark';

const UNITS_ACROSS = 1920;
// A square has room to spare above and below, and the heel on either side.
const SQUARE_ZOOM = 1.15;
const HEEL_SHARE_OF_HEIGHT = 0.68;

/**
 * Where a shoe stands in a shot of this size. At wide 1080p its baked light falls on whole pixels, one to one, which is
 * sharper and quicker than resampling it.
 */
export function shotBox({ width, height }, bounds) {
  const lengthwise = (width / UNITS_ACROSS) * (width === height ? SQUARE_ZOOM : 1);
  const shoe = scaleRect(
    bounds,
    bounds.width > bounds.height ? lengthwise : (HEEL_SHARE_OF_HEIGHT * height) / bounds.height,
  );
  return { ...shoe, x: Math.round((width - shoe.width) / 2), y: Math.round(height * 0.48 - shoe.height / 2) };
}

const shotDrawnBy =
  (draw) =>
  (design, { size, backdrop, watermark, view = 'side', signal }) =>
    draw({ ...size, isOpaque: true, signal }, async (canvas) => {
      const { width, height } = size;
      const tones = backdropFor(backdrop, design);
      paintBackdrop(canvas, size, tones, height * 0.62);
      await (design.lineup
        ? paintLineup(canvas, design.lineup, { size, view, ink: tones.ink })
        : paintDesign(canvas, design, shotBox(size, findView(design.silhouetteId, view).bounds), { view, signal }));
      const margin = width * 0.02;
      if (watermark) paintWatermark(canvas, await loadTypesetter(), width, { x: width - margin, y: height - margin });
    });

/** A PNG of a design, or of a lineup. */
export const drawProductShot = shotDrawnBy(drawPng);

export const drawShotPixels = shotDrawnBy(drawPixels);
