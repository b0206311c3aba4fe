import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';

// Ids rise, and only the Editor has a canvas, so any older than the last few have gone.
const RECENT_CANVASES = 4;

/** Skia tags its canvas display-p3 but draws sRGB numbers into it, which shifts every colour. */
function pinCanvasesToSrgb() {
  Object.defineProperty(WebGL2RenderingContext.prototype, 'drawingBufferColorSpace', { get: () => 'srgb', set() {} });
}

/** A canvas records a picture for each frame and never frees it, nor so the stroke images that it holds. */
function freeReplacedFrames(viewApi) {
  const shown = new Map();
  const show = viewApi.setJsiProperty.bind(viewApi);
  viewApi.setJsiProperty = (canvasId, name, picture) => {
    show(canvasId, name, picture);
    shown.get(canvasId)?.dispose();
    shown.set(canvasId, picture);
    for (const [id, last] of shown) {
      if (id > canvasId - RECENT_CANVASES) continue;
      last.dispose();
      shown.delete(id);
    }
  };
}

export async function loadBrowserSkia() {
  pinCanvasesToSrgb();
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
  require('@shopify/react-native-skia');
  freeReplacedFrames(globalThis.SkiaViewApi);
}
