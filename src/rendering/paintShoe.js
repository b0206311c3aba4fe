// The one painter. It draws in artboard units; the caller sets the transform, and tells its `scale` in pixels a unit.
import { PaintStyle, Skia } from '@shopify/react-native-skia';
import { overlaps } from '../utils/rects';
import { decorationOf } from './decoration';
import { preparePanel, showsCut } from './panelShader';
import { mapSeams } from './seams';
import { dyeOf, lightFor } from './shoeLight';
import { drawShader, gridOver } from './surfaces/pixelLayer';

function dress({ panelId, finish }, styles) {
  const style = styles.find((candidate) => candidate.panelId === panelId);
  return { style, textureId: style.materialId ?? finish, dye: dyeOf(style.colorHex) };
}

/** A shader of these panels' seams on a grid, for the caller to dispose. Only their materials matter to it. */
export const drawSeams = (panels, styles, grid) =>
  drawShader(grid, (canvas) => {
    for (const panel of panels) mapSeams(canvas, panel.seams, dress(panel, styles).textureId);
  });

function fill(canvas, path, paint) {
  paint.setAntiAlias(false);
  paint.setStyle(PaintStyle.Fill);
  canvas.drawPath(path, paint);
}

/**
 * A smoothed fill would run the shader over the path's whole box, which is three times the work. A hairline smooths
 * the edge instead, and moves it out by half a pixel.
 */
function fillSmoothly(canvas, path, paint) {
  fill(canvas, path, paint);
  paint.setAntiAlias(true);
  paint.setStyle(PaintStyle.Stroke);
  canvas.drawPath(path, paint);
}

/** Some of the artwork's `panels`, with their `seams`. `brushwork` is `{ shader, panelIds }`, if there is any. */
export function paintPanels(canvas, art, panels, styles, { scale, seams, brushwork }) {
  const paint = Skia.Paint();
  for (const panel of panels) {
    const look = dress(panel, styles);
    const { map, matrix } = lightFor(look.textureId, look.dye, panel.fillLight);
    const loadCut = preparePanel(look, {
      grains: art.grains,
      light: { shader: art.maps[map](), matrix },
      brushwork: brushwork?.panelIds.has(panel.panelId) && brushwork.shader,
      decoration: decorationOf(art, panel, styles, look, scale),
      seams,
      scale,
    });
    loadCut(paint, panel.cuts[0]);
    fillSmoothly(canvas, panel.path, paint);
    // Further cuts lie inside that smoothed edge, and meet each other under a seam, so they need no hairline.
    for (const cut of showsCut(look) ? panel.cuts.slice(1) : []) {
      loadCut(paint, cut);
      fill(canvas, cut.path, paint);
    }
  }
  paint.dispose();
}

/** A caller that clips to a `region` can name it, to skip the rest. */
export function paintShoe(canvas, art, styles, { scale, brushwork, region = art.bounds }) {
  const paint = Skia.Paint();
  paint.setShader(art.maps.shadow());
  canvas.drawRect(art.shadowFrame, paint);
  // Or the backdrop would show faintly where three panels meet.
  paint.setShader(null);
  paint.setColor(Skia.Color('gray'));
  paint.setAntiAlias(false);
  canvas.drawPath(art.outline, paint);
  paint.dispose();
  const panels = art.panels.filter(({ reach }) => overlaps(reach, region));
  const seams = drawSeams(panels, styles, gridOver(region, scale));
  paintPanels(canvas, art, panels, styles, { scale, seams, brushwork });
  seams.dispose();
}
