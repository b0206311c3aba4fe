import {
  fitScale,
  fittedCamera,
  moveCamera,
  toArtboard,
  toScreen,
  transformOf,
} from '../../../rendering/editor/camera';
import { createCounter } from '../../../utils/counter';
import { centerOf, overlaps, rectAround } from '../../../utils/rects';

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

    /** Centres on one panel, or shows the whole shoe for several, unless they are in view already. */
    reveal(panelIds) {
      const anchors = art.panels
        .filter(({ panelId }) => panelIds.includes(panelId))
        .map(({ anchor: [x, y] }) => toScreen(transform, { x, y }));
      if (anchors.every((anchor) => overlaps(rectAround(anchor, 1), stage))) return;
      aim(
        anchors.length > 1
          ? fittedCamera(art)
          : moveCamera(camera, art, stage, { from: anchors[0], to: centerOf(stage) }),
      );
    },

    setStage(rect) {
      stage = rect;
      aim(camera);
    },
  };
}
