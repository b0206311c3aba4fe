import { fitScale, fittedCamera, moveCamera, toArtboard, transformOf } from '../../../rendering/camera';
import { createScene, recordPicture } from '../../../rendering/scene';

// Milliseconds: of stroke painting in one frame, and of stillness before the strokes in view are sharpened.
const WORK_PER_FRAME = 24;
const REST = 140;
// The UI thread may still be showing a frame that has just been replaced.
const FRAME_LIFETIME = 1000;

/** Returns a function that records a frame and puts it in the shared value `target`. */
function frameSender(size, target) {
  let frame = null;
  return (paint) => {
    const replaced = frame;
    frame = recordPicture(size, paint);
    target.set(frame);
    if (replaced) setTimeout(() => replaced.dispose(), FRAME_LIFETIME);
  };
}

/**
 * The canvas's state between React renders: the camera, the live stroke and what to show. Frames go to two shared
 * values: `shoe` when the design or the camera changes, and `live`, which lies over it, as a finger draws.
 */
export function createViewport({ art, size, pixelRatio, pictures, onZoom, onBusy }) {
  const whole = { x: 0, y: 0, ...size };
  const scene = createScene(art, fitScale(art, whole), pixelRatio);
  const [sendShoe, sendLive] = [frameSender(size, pictures.shoe), frameSender(size, pictures.live)];
  const shown = { panels: null, strokes: [], selectedPanelId: null };
  const stale = { shoe: true, live: false };
  let liveStroke = null;
  let isBusy = null;
  let stage = whole;
  let camera = fittedCamera(art);
  let frameRequest = null;
  let restTimer = null;

  const transform = () => transformOf(camera, art, stage);

  function drawFrame() {
    frameRequest = null;
    const view = { ...shown, transform: transform() };
    const wasBusy = isBusy;
    isBusy = !scene.advance(shown.strokes, performance.now() + WORK_PER_FRAME);
    if (isBusy !== wasBusy) onBusy(isBusy);

    const drawsShoe = stale.shoe || (wasBusy && !isBusy);
    if (drawsShoe) sendShoe((canvas) => scene.paint(canvas, view));
    stale.shoe = false;
    // A finished stroke stays on top until the frame after the shoe has it, so that it never blinks.
    if (stale.live && (liveStroke || !drawsShoe)) {
      sendLive((canvas) => liveStroke && scene.paintAround(canvas, { ...view, liveStroke }));
      stale.live = false;
    }
    if (isBusy || stale.live) requestFrame();
  }

  function requestFrame(layer) {
    if (layer) stale[layer] = true;
    frameRequest ??= requestAnimationFrame(drawFrame);
  }

  function sharpen() {
    const { scale } = transform();
    const region = { ...toArtboard(transform(), whole), width: size.width / scale, height: size.height / scale };
    scene.focusOn(region, scale);
    onZoom(camera.zoom);
    if (shown.strokes.length > 0 && camera.zoom > 1) requestFrame('shoe');
  }

  function aim(next) {
    camera = next;
    clearTimeout(restTimer);
    restTimer = setTimeout(sharpen, REST);
    requestFrame('shoe');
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
      requestFrame('shoe');
    },

    showLive(stroke) {
      liveStroke = stroke;
      requestFrame('live');
    },

    dispose() {
      cancelAnimationFrame(frameRequest);
      frameRequest = null;
      clearTimeout(restTimer);
      scene.dispose();
    },
  };
}
