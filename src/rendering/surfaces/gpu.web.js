// One WebGL context serves the whole app, so textures go straight to the screen. The Skia library would open another
// for each surface and each canvas, and never free them.
import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import { createCounter } from '../../utils/counter';
import { makeCpuSurface } from './cpu';

const CACHE_BYTES = 64 * 1024 * 1024;
// A browser that is short of cores may never report that the work is done.
const LONGEST_WAIT = 500;

export const gpuLosses = createCounter();

let current = null;

function connect() {
  const { CanvasKit } = globalThis;
  const element = document.createElement('canvas');
  const handle = CanvasKit.GetWebGLContext(element, { depth: 0 });
  const context = handle ? CanvasKit.MakeWebGLContext(handle) : null;
  context?.setResourceCacheLimitBytes(CACHE_BYTES);
  element.addEventListener('webglcontextlost', () => {
    context?.releaseResourcesAndAbandonContext();
    current = null;
    gpuLosses.add();
  });
  return { CanvasKit, element, context, gl: context && element.getContext('webgl2'), fence: null, waitsUntil: 0 };
}

const gpu = () => (current ??= connect());

export function makeGpuSurface(width, height) {
  const { CanvasKit, context } = gpu();
  const surface = context && CanvasKit.MakeRenderTarget(context, width, height);
  return surface ? new JsiSkSurface(CanvasKit, surface) : makeCpuSurface(width, height);
}

/** The context's own canvas `element`, at this size, and the `surface` that draws on it, if it has one. */
export function makeScreen(width, height) {
  const { CanvasKit, context, element } = gpu();
  if (element.width !== width || element.height !== height) Object.assign(element, { width, height });
  const surface = context
    ? CanvasKit.MakeOnScreenGLSurface(context, width, height, null)
    : CanvasKit.MakeSWCanvasSurface(element);
  return { element, surface: surface && new JsiSkSurface(CanvasKit, surface) };
}

export const copyForScreen = (surface, box) => surface.makeImageSnapshot(box);

export function submit(surface) {
  surface.flush();
  const { gl, fence } = gpu();
  if (!gl) return;
  gl.deleteSync(fence);
  current.fence = gl.fenceSync(gl.SYNC_GPU_COMMANDS_COMPLETE, 0);
  current.waitsUntil = performance.now() + LONGEST_WAIT;
  gl.flush();
}

export function isGpuBusy() {
  const { gl, fence, waitsUntil } = gpu();
  return performance.now() < waitsUntil && gl.getSyncParameter(fence, gl.SYNC_STATUS) === gl.UNSIGNALED;
}
