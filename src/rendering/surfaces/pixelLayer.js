// Part of the artboard as pixels, `scale` to the unit. A region is a rectangle of units, and a box one of pixels.
import { ClipOp, FilterMode, MipmapMode, Skia, TileMode } from '@shopify/react-native-skia';
import { overlap, roundOut, scaleRect } from '../../utils/rects';
import { makeCpuSurface } from './cpu';

export const gridOver = (region, scale) => ({ frame: roundOut(scaleRect(region, scale)), scale });

/** Null when there is no `region`, or it lies outside the grid. */
export const boxOver = ({ frame, scale }, region) => region && overlap(roundOut(scaleRect(region, scale)), frame);

/** Whatever lies outside this region can't mark `box`. */
export const regionUnder = ({ scale }, box) => scaleRect(roundOut(box), 1 / scale);

export function createPixelLayer({ frame, scale }, makeSurface = makeCpuSurface) {
  const surface = makeSurface(frame.width, frame.height);
  const canvas = surface.getCanvas();
  canvas.translate(-frame.x, -frame.y);
  const onSurface = (box) => ({ ...box, x: box.x - frame.x, y: box.y - frame.y });

  /** Until the matching `restore`, the canvas takes artboard units and marks nothing outside `box`. */
  function enter(box) {
    canvas.save();
    canvas.clipRect(box, ClipOp.Intersect, false);
    canvas.scale(scale, scale);
    return canvas;
  }

  function paintIn(box, paint) {
    paint(enter(box));
    canvas.restore();
  }

  return {
    surface,
    onSurface,
    enter,
    paintIn,
    clear: (box) => paintIn(box, () => canvas.clear(Skia.Color('transparent'))),

    /** An image for the caller to dispose. */
    copy: (box) => surface.makeImageSnapshot(onSurface(box)),

    /** Lays a copy of `box` over what is there, and disposes it. */
    paste(image, box) {
      canvas.drawImage(image, box.x, box.y);
      image.dispose();
    },

    dispose: () => surface.dispose(),
  };
}

/** Lays an image of a grid on the artboard. It disposes the image, and the caller the shader. */
export function shaderOf(image, { frame, scale }) {
  const placement = Skia.Matrix([1 / scale, 0, frame.x / scale, 0, 1 / scale, frame.y / scale, 0, 0, 1]);
  const shader = image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.None, placement);
  placement.dispose();
  image.dispose();
  return shader;
}

/** What `paint` draws in artboard units, as such a shader. */
export function drawShader(grid, paint) {
  const layer = createPixelLayer(grid);
  layer.paintIn(grid.frame, paint);
  const shader = shaderOf(layer.copy(grid.frame), grid);
  layer.dispose();
  return shader;
}
