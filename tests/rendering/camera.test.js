import * as fc from 'fast-check';
import { loadArtwork } from '../../src/rendering/artwork';
import { fittedCamera, moveCamera, toArtboard, transformOf } from '../../src/rendering/editor/camera';
import { panelAt } from '../../src/rendering/editor/hitTest';
import '../support/arbitraries';

test.each(['runnerA', 'runnerB', 'highTop'])('no pinching or panning loses the %s', async (silhouetteId) => {
  const shoe = await loadArtwork(silhouetteId);
  const stage = { x: 0, y: 0, width: 390, height: 480 };
  const point = fc.record({ x: fc.integer({ min: -400, max: 800 }), y: fc.integer({ min: -400, max: 900 }) });
  const motion = fc.record({ from: point, to: point, factor: fc.constantFrom(0.3, 1, 1, 2, 9) });
  fc.assert(
    fc.property(fc.array(motion), (motions) => {
      const camera = motions.reduce((now, next) => moveCamera(now, shoe, stage, next), fittedCamera(shoe));
      const transform = transformOf(camera, shoe, stage);
      expect(camera.zoom >= 1 && camera.zoom <= 6).toBe(true);
      expect(panelAt(shoe, toArtboard(transform, { x: 195, y: 240 }), 170 / transform.scale)).not.toBeNull();
    }),
  );
});
