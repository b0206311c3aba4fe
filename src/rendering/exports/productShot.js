import { backdropFor } from '../../design/backdrops';
import { drawPng } from '../offscreen';
import { paintDesign } from '../shoePicture';
import { loadTypesetter } from '../text';
import { paintBackdrop } from './backdrop';
import { paintWatermark } from './watermark';

export const SHOT_SIZES = { '1080p': { width: 1920, height: 1080 }, '4k': { width: 3840, height: 2160 } };

/** Where the shoe stands in a shot of this size. */
export const shotBox = ({ width, height }) => ({
  x: width * 0.11,
  y: height * 0.11,
  width: width * 0.78,
  height: height * 0.74,
});

export const drawProductShot = (design, size, { backdrop, watermark }) =>
  drawPng(size, async (canvas) => {
    const { width, height } = size;
    paintBackdrop(canvas, size, backdropFor(backdrop, design), height * 0.62);
    await paintDesign(canvas, design, shotBox(size));
    const margin = width * 0.02;
    if (watermark) paintWatermark(canvas, await loadTypesetter(), width, { x: width - margin, y: height - margin });
  });
