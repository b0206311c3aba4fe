import { fitScale, fittedCamera, moveCamera, toArtboard, transformOf } from '../../../rendering/camera';
import { createScene, recordPicture } from '../../../rendering/scene';

// Milliseconds: of stroke painting in one frame, and of stillness before the strokes in view are sharpened.
const WORK_PER_FRAME = 12;
const REST = 140;
// The UI thread may still be showing a frame that has just been replaced.
const FRAME_LIFETIME = 1000;

/**
 * The canvas's state between React renders: camera, live stroke and what to show. Every change asks for one frame,
 * which goes to `onFrame` as a picture.
 */
export function createViewport({ art, size, pixelRatio, onFrame, onZoom }) {
  const whole = { x: 0, y: 0, ...size };
  const scene = createScene(art, fitScale(art, whole), pixelRatio);
  const shown = { panels: null, strokes: [], liveStroke: null, selectedPanelId: null };
  let stage = whole;
  let camera = fittedCamera(art);
  let frame = null;
  let frameRequest = null;
  let restTimer = null;

  const transform = () => transformOf(camera, art, stage);

  function drawFrame() {
    frameRequest = null;
    if (!scene.advance(shown.strokes, performance.now() + WORK_PER_FRAME)) requestFrame();
    const replaced = frame;
    frame = recordPicture(size, (canvas) => scene.paint(canvas, { ...shown, transform: transform() }));
    onFrame(frame);
    if (replaced) setTimeout(() => replaced.dispose(), FRAME_LIFETIME);
  }

  function requestFrame() {
    frameRequest ??= requestAnimationFrame(drawFrame);
  }

  function sharpen() {
    const { scale } = transform();
    scene.focusOn({ ...toArtboard(transform(), whole), width: size.width / scale, height: size.height / scale }, scale);
    onZoom(camera.zoom);
    requestFrame();
  }

  function aim(next) {
    camera = next;
    clearTimeout(restTimer);
    restTimer = setTimeout(sharpen, REST);
    requestFrame();
  }

  return {
    art,
    strokes: () => shown.strokes,
    toArtboard: (point) => toArtboard(transform(), point),
    toUnits: (points) => points / transform().scale,
    move: (motion) => aim(moveCamera(camera, art, stage, motion)),
    fit: () => aim(fittedCamera(art)),

    /** Keeps the shoe in the part of the canvas that bars and sheets leave free. */
    setInsets(top, bottom) {
      stage = { ...whole, y: top, height: size.height - top - bottom };
      aim(camera);
    },

    show(changes) {
      Object.assign(shown, changes);
      requestFrame();
    },

    dispose() {
      cancelAnimationFrame(frameRequest);
      frameRequest = null;
      clearTimeout(restTimer);
      scene.dispose();
    },
  };
}
