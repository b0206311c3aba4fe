import { fitScale, fittedCamera, moveCamera, toArtboard, transformOf } from '../../../rendering/editor/camera';
import { createCounter } from '../../../utils/counter';

/** Where the camera is, over the part of the canvas that bars and sheets leave free. It changes with no render. */
export function createViewpoint(art) {
  const moves = createCounter();
  let camera = fittedCamera(art);
  let stage = null;
  let transform = null;

  function aim(next) {
    camera = next;
    transform = transformOf(camera, art, stage);
    moves.add();
  }

  return {
    subscribe: moves.subscribe,
    zoom: () => camera.zoom,
    transform: () => transform,
    fitScale: () => fitScale(art, stage),
    toArtboard: (point) => toArtboard(transform, point),
    toUnits: (points) => points / transform.scale,
    move: (motion) => aim(moveCamera(camera, art, stage, motion)),
    fit: () => aim(fittedCamera(art)),

    setStage(rect) {
      stage = rect;
      aim(camera);
    },
  };
}
