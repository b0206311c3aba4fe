import { ClipOp, Skia } from '@shopify/react-native-skia';
import { colors } from '../../constants/theme';
import { changedPanels } from '../../design/diff';
import { areaOf, enclosing, scaleRect } from '../../utils/rects';
import { createBrushwork } from '../brushwork';
import { drawSeams, paintPanels, paintShoe } from '../paintShoe';
import { boxOver, gridOver, regionUnder } from '../surfaces/pixelLayer';
import { createKeptPixels } from './keptPixels';

// A change of no more pixels than this, such as the tip of a stroke, goes straight into the kept ones.
const SMALL_CHANGE = 90_000;

const NOTHING = { box: null, panelIds: [] };

const widened = (change, box, panelIds) =>
  box ? { box: enclosing(change.box, box), panelIds: [...new Set([...change.panelIds, ...panelIds])] } : change;

/**
 * The shoe within `region` of the artboard, at `scale` pixels a unit. It is kept as pixels. Panels that have changed
 * since are drawn over those on each frame, until `keepMore` has brought them up to date.
 */
export function createShoeLayer(art, region, scale) {
  const grid = gridOver(region, scale);
  const kept = createKeptPixels(grid);
  let styles = null;
  let isReady = false;
  let stale = widened(NOTHING, grid.frame, []);
  let steps = null;
  let staleSeams = null;
  let marked = NOTHING;
  const brushwork = createBrushwork(art, grid, (box, panelIds) => (marked = widened(marked, box, panelIds)));

  const keep = (box) =>
    kept.repaint(box, (canvas) => {
      canvas.clear(Skia.Color(colors.stage));
      paintShoe(canvas, art, styles, { scale, region: regionUnder(grid, box), brushwork: brushwork.over(box) });
    });

  function outdate(box, panelIds) {
    if (!box) return;
    stale = widened(stale, box, panelIds);
    steps = null;
  }

  function forgetSeams() {
    staleSeams?.shader.dispose();
    staleSeams = null;
  }

  /** The same for every step of a slider. */
  function seamsOf(panels) {
    const key = JSON.stringify([stale, styles.map(({ materialId }) => materialId)]);
    if (staleSeams?.key !== key) forgetSeams();
    staleSeams ??= { key, shader: drawSeams(panels, styles, { scale, frame: stale.box }) };
    return staleSeams.shader;
  }

  return {
    scale,
    isReady: () => isReady,
    isKept: () => stale === NOTHING,

    /** Takes on `{ panels, strokes, liveStroke }`. Heavy brushwork stops at the `deadline`, and `isBehind`. */
    follow(design, deadline) {
      const restyled = styles && styles !== design.panels ? changedPanels(styles, design.panels) : [];
      styles = design.panels;
      // Top and Heel don't show every panel.
      for (const { panelId } of restyled) outdate(boxOver(grid, art.panelsById[panelId]?.reach), [panelId]);

      const isBehind = !brushwork.advance(design, deadline);
      const { box, panelIds } = marked;
      marked = NOTHING;
      if (box && (design.liveStroke || areaOf(box) <= SMALL_CHANGE)) keep(box);
      else outdate(box, panelIds);
      return { isBehind, hasChanged: restyled.length > 0 || box !== null };
    },

    keepMore() {
      steps ??= kept.stepsOver(stale.box);
      keep(steps.pop());
      if (steps.length > 0) return;
      [stale, steps, isReady] = [NOTHING, null, true];
      forgetSeams();
    },

    /** On a canvas that takes artboard units, at `targetScale` pixels to the unit. */
    paint(canvas, targetScale) {
      kept.paint(canvas, targetScale);
      if (stale === NOTHING) return;
      const panels = art.panels.filter(({ panelId }) => stale.panelIds.includes(panelId));
      canvas.save();
      canvas.clipRect(scaleRect(stale.box, 1 / scale), ClipOp.Intersect, false);
      paintPanels(canvas, art, panels, styles, { scale, seams: seamsOf(panels), brushwork: brushwork.over(stale.box) });
      canvas.restore();
    },

    dispose() {
      forgetSeams();
      brushwork.dispose();
      kept.dispose();
    },
  };
}
