import { useEffect, useMemo, useRef, useState, useSyncExternalStore } from 'react';
import { PixelRatio } from 'react-native';
import { useStore } from 'react-redux';
import { panelAt } from '../../../rendering/editor/hitTest';
import { createScene } from '../../../rendering/editor/scene';
import { gpuLosses } from '../../../rendering/surfaces/gpu';
import { createFrameLoop } from './frameLoop';
import { selectPicture } from './selectPicture';

// Milliseconds: of work in one frame, and of lagging behind the design before that counts as slow.
const WORK_PER_FRAME = 10;
const PATIENCE = 400;
// In screen points.
const NEAR_MISS = 24;

/**
 * Keeps `display` showing the open design from `viewpoint`, straight from the store and with no render.
 * `canvas` is what a gesture may ask of it.
 */
export function useScene({ art, size, viewpoint }) {
  const store = useStore();
  const display = useRef(null);
  const liveStroke = useRef(null);
  const [loop] = useState(createFrameLoop);
  const [isSlow, setIsSlow] = useState(false);
  const losses = useSyncExternalStore(gpuLosses.subscribe, gpuLosses.count);

  useEffect(() => {
    const scene = createScene(art, { size, pixelRatio: PixelRatio.get(), wholeScale: viewpoint.fitScale() });
    let behindSince = null;
    let wasSlow = null;

    function drawFrame() {
      const picture = selectPicture(store.getState());
      if (!picture) return;
      const now = performance.now();
      const next = { ...picture, liveStroke: liveStroke.current, transform: viewpoint.transform() };
      const { hasChanged, isBehind, isAtRest } = scene.advance(next, now, now + WORK_PER_FRAME);
      if (hasChanged) display.current?.show(scene.paint);
      if (!isAtRest) loop.redraw();

      behindSince = isBehind ? (behindSince ?? now) : null;
      const isSlowNow = isBehind && now - behindSince > PATIENCE;
      if (isSlowNow !== wasSlow) setIsSlow(isSlowNow);
      wasSlow = isSlowNow;
    }

    const stops = [
      loop.start(drawFrame),
      store.subscribe(loop.redraw),
      viewpoint.subscribe(loop.redraw),
      scene.dispose,
    ];
    return () => stops.forEach((stop) => stop());
  }, [art, size, viewpoint, store, loop, losses]);

  const canvas = useMemo(
    () => ({
      art,
      viewpoint,
      beforeNextFrame: loop.beforeNextFrame,
      panelNear: (point) => panelAt(art, viewpoint.toArtboard(point), viewpoint.toUnits(NEAR_MISS)),
      strokes: () => selectPicture(store.getState()).strokes,
      showLive(stroke) {
        liveStroke.current = stroke;
        loop.redraw();
      },
    }),
    [art, viewpoint, store, loop],
  );

  return { display, canvas, isSlow };
}
