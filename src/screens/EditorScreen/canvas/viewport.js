import { fittedCamera, moveCamera, toArtboard, transformOf } from '../../../rendering/editor/camera';
import { recordPicture } from '../../../rendering/editor/recordPicture';
import { createScene } from '../../../rendering/editor/scene';

// Milliseconds: of painting in one frame, of stillness before the view is sharpened, and of work before a spinner.
const WORK_PER_FRAME = 24;
const REST = 100;
const PATIENCE = 400;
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

/** The canvas's state between React renders: the camera and what to show. Frames go to the shared value `picture`. */
export function createViewport({ art, size, pixelRatio, picture, onZoom, onBusy }) {
  const whole = { x: 0, y: 0, ...size };
  const sendFrame = frameSender(size, picture);
  const shown = { panels: null, strokes: [], selectedPanelId: null };
  let isFrameStale = true;
  const scene = createScene(art, pixelRatio, () => (isFrameStale = true));
  let busySince = null;
  let isSlow = null;
  let isOpen = false;
  let stage = whole;
  let camera = fittedCamera(art);
  let frameRequest = null;
  let restTimer = null;

  const transform = () => transformOf(camera, art, stage);

  function drawFrame() {
    frameRequest = null;
    const now = performance.now();
    const isDone = scene.advance(shown, now + WORK_PER_FRAME);
    if (isFrameStale) sendFrame((canvas) => scene.paint(canvas, transform(), shown.selectedPanelId));
    isFrameStale = false;

    const wasSlow = isSlow;
    busySince = isDone ? null : (busySince ?? now);
    isSlow = !isDone && now - busySince > PATIENCE;
    if (isSlow !== wasSlow) onBusy(isSlow);
    if (!isDone) requestFrame();
  }

  function requestFrame() {
    if (isOpen) frameRequest ??= requestAnimationFrame(drawFrame);
  }

  function sharpen() {
    const { scale } = transform();
    scene.sharpen({ ...toArtboard(transform(), whole), width: size.width / scale, height: size.height / scale }, scale);
    onZoom(camera.zoom);
    requestFrame();
  }

  function aim(next) {
    camera = next;
    scene.stopSharpening();
    clearTimeout(restTimer);
    restTimer = setTimeout(sharpen, REST);
    isFrameStale = true;
    requestFrame();
  }

  return {
    art,
    strokes: () => shown.strokes,
    toArtboard: (point) => toArtboard(transform(), point),
    toUnits: (points) => points / transform().scale,
    move: (motion) => aim(moveCamera(camera, art, stage, motion)),
    fit: () => aim(fittedCamera(art)),

    /** Keeps the shoe in the part of the canvas that bars and sheets leave free. Nothing is drawn until this is known. */
    setInsets(top, bottom) {
      stage = { ...whole, y: top, height: size.height - top - bottom };
      if (isOpen) return aim(camera);
      isOpen = true;
      camera = fittedCamera(art);
      sharpen();
    },

    show(design) {
      Object.assign(shown, design);
      requestFrame();
    },

    outline(panelId) {
      shown.selectedPanelId = panelId;
      isFrameStale = true;
      requestFrame();
    },

    showLive(stroke) {
      scene.showLive(stroke);
      requestFrame();
    },

    dispose() {
      cancelAnimationFrame(frameRequest);
      frameRequest = null;
      isOpen = false;
      clearTimeout(restTimer);
      scene.dispose();
    },
  };
}
