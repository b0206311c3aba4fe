// The GPU, as the JavaScript thread sees it. The screen is drawn on another thread, which has another context.
import { Skia } from '@shopify/react-native-skia';
import { createCounter } from '../../utils/counter';
import { makeCpuSurface } from './cpu';

/** Rises whenever the pixels on the GPU are gone. A phone's context can't be made again, so the CPU takes over. */
export const gpuLosses = createCounter();

export const makeGpuSurface = (width, height) =>
  (gpuLosses.count() === 0 && Skia.Surface.MakeOffscreen(width, height)) || makeCpuSurface(width, height);

/** A copy of `box` that the screen may draw, or null if it is lost. A texture must never cross threads. */
export function copyForScreen(surface, box) {
  const texture = surface.makeImageSnapshot(box);
  const image = texture.makeNonTextureImage();
  texture.dispose();
  if (!image) gpuLosses.add();
  return image;
}

/** Starts the GPU on what has been drawn. */
export const submit = (surface) => surface.flush();

/** Whether submitted work is still queued. Here, copying it has waited already. */
export const isGpuBusy = () => false;
