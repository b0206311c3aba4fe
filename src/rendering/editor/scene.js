import { ClipOp, PaintStyle, Skia, StrokeJoin } from '@shopify/react-native-skia';
import { colors } from '../../constants/theme';
import { enclosing, overlap } from '../../utils/rects';
import { createShoeRaster } from './shoeRaster';

// A white ring inside a blue one shows between any two colours. Widths are in screen points.
const OUTLINE = [
  [colors.action, 5.5],
  [colors.card, 2],
];
// Shrunk further than this, a close-up's grain would shimmer.
const MOST_SHRINKAGE = 2;

/** Only its outer half, or it would hide the colour of eyelets and laces. */
function paintOutline(canvas, path, unitsPerPoint) {
  canvas.clipPath(path, ClipOp.Difference, true);
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeJoin(StrokeJoin.Round);
  for (const [color, width] of OUTLINE) {
    paint.setColor(Skia.Color(color));
    paint.setStrokeWidth(width * unitsPerPoint);
    canvas.drawPath(path, paint);
  }
  paint.dispose();
}

/**
 * What the Editor's canvas shows: the whole shoe as pixels, and over it a sharp close-up of what is in view whenever
 * the camera rests at another scale. A moving camera only stretches them. Scales are in screen points.
 */
export function createScene(art, pixelRatio, onShown) {
  const extent = art.panels.map(({ reach }) => reach).reduce(enclosing, art.shadowFrame);
  let whole = null;
  let closeUp = null;
  let nextCloseUp = null;
  let hasMoved = true;
  let liveStroke = null;

  // The one on top comes first, and so has first call on a frame's time.
  const rasters = () => [nextCloseUp, closeUp, whole].filter(Boolean);

  function rasterOf(region, scale) {
    const raster = createShoeRaster(art, region, scale * pixelRatio, onShown);
    raster.showLive(liveStroke);
    return raster;
  }

  function stopSharpening() {
    nextCloseUp?.dispose();
    nextCloseUp = null;
    hasMoved = true;
  }

  function showNextCloseUp() {
    closeUp?.dispose();
    closeUp = nextCloseUp;
    nextCloseUp = null;
    hasMoved = false;
    onShown();
  }

  return {
    stopSharpening,

    /** Says which `region` is in view at what `scale`. The first call sets the scale of the whole shoe. */
    sharpen(region, scale) {
      stopSharpening();
      whole ??= rasterOf(extent, scale);
      const inView = overlap(region, extent);
      if (inView && scale * pixelRatio !== whole.scale) nextCloseUp = rasterOf(inView, scale);
      else if (closeUp) showNextCloseUp();
    },

    showLive(stroke) {
      liveStroke = stroke;
      rasters().forEach((raster) => raster.showLive(stroke));
    },

    advance(design, deadline) {
      const progress = rasters().map((raster) => raster.advance(design, deadline));
      if (nextCloseUp?.isReady()) showNextCloseUp();
      return progress.every(Boolean);
    },

    paint(canvas, { x, y, scale }, selectedPanelId) {
      const pixelScale = scale * pixelRatio;
      // On whole pixels, the tiles are copied rather than resampled.
      const snap = (offset) => Math.round(offset * pixelRatio) / pixelRatio;
      canvas.drawColor(Skia.Color(colors.stage));
      canvas.save();
      canvas.translate(snap(x), snap(y));
      canvas.scale(scale, scale);
      if (hasMoved || !closeUp) whole.paint(canvas, pixelScale);
      if (closeUp?.scale < MOST_SHRINKAGE * pixelScale) closeUp.paint(canvas, pixelScale);
      const selected = art.panelsById[selectedPanelId];
      if (selected) paintOutline(canvas, selected.path, 1 / scale);
      canvas.restore();
    },

    dispose() {
      rasters().forEach((raster) => raster.dispose());
      whole = closeUp = nextCloseUp = null;
    },
  };
}
