import { findView } from '../../catalog/views';
import { backdropFor } from '../../design/backdrops';
import { scaleRect } from '../../utils/rects';
import { paintDesign } from '../shoePicture';
import { drawPng } from '../surfaces/offscreen';
import { loadTypesetter } from '../text';
import { paintBackdrop } from './backdrop';
import { paintWatermark } from './watermark';

const UNITS_ACROSS = 1920;

/**
 * Where a shoe stands in a shot of this size. At 1080p its baked light falls on whole pixels, one to one, which is
 * sharper and quicker than resampling it.
 */
export function shotBox({ width, height }, bounds) {
  const shoe = scaleRect(bounds, width / UNITS_ACROSS);
  return { ...shoe, x: Math.round((width - shoe.width) / 2), y: Math.round(height * 0.48 - shoe.height / 2) };
}

export const drawProductShot = (design, { size, backdrop, watermark }) =>
  drawPng({ ...size, isOpaque: true }, async (canvas) => {
    const { width, height } = size;
    paintBackdrop(canvas, size, backdropFor(backdrop, design), height * 0.62);
    await paintDesign(canvas, design, shotBox(size, findView(design.silhouetteId, 'side').bounds));
    const margin = width * 0.02;
    if (watermark) paintWatermark(canvas, await loadTypesetter(), width, { x: width - margin, y: height - margin });
  });
