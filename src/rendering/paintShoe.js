// The one painter. It draws in artboard units; the caller sets the transform.
import { BlendMode, Skia } from '@shopify/react-native-skia';

import { overlap, overlaps } from '../utils/rects';
import { paintSeams } from './seams';
import { dyeOf, lightFor } from './shoeLight';
import { paintPattern, paintTexture } from './surfaces';

const UNDERCOAT = [0.26, 0.26, 0.27];

function withPaint(draw) {
  const paint = Skia.Paint();
  draw(paint);
  paint.dispose();
}

const fill = (canvas, path, color) =>
  withPaint((paint) => {
    paint.setColor(Float32Array.of(...color, 1));
    canvas.drawPath(path, paint);
  });

/** The panels that reach `region`, each with its style and the `area` that it has there. */
const dress = (art, panels, region) =>
  art.panels
    .filter(({ reach }) => overlaps(reach, region))
    .map((panel) => {
      const style = panels.find(({ panelId }) => panelId === panel.panelId);
      const textureId = style.materialId ?? panel.finish;
      return { ...panel, style, textureId, dye: dyeOf(style.colorHex), area: overlap(panel.reach, region) };
    });

function paintLight(canvas, maps, { path, textureId, dye, fillLight }) {
  const { map, matrix } = lightFor(textureId, dye, fillLight);
  const filter = Skia.ColorFilter.MakeMatrix(matrix);
  withPaint((paint) => {
    paint.setShader(maps[map]());
    paint.setColorFilter(filter);
    paint.setBlendMode(BlendMode.HardLight);
    canvas.drawPath(path, paint);
  });
  filter.dispose();
}

/** The ground shadow, colours and patterns. A caller that clips to a `region` can name it, to skip the rest. */
export function paintBase(canvas, art, panels, region = art.bounds) {
  withPaint((paint) => {
    paint.setShader(art.maps.shadow());
    canvas.drawRect(art.shadowFrame, paint);
  });
  // Two smoothed edges that meet don't add up to full cover, and the backdrop would show between them.
  fill(canvas, art.outline, UNDERCOAT);
  for (const { path, dye, style, area } of dress(art, panels, region)) {
    fill(canvas, path, dye);
    paintPattern(canvas, art.surfaces, path, style, area);
  }
}

/** Material, light, stitches and seams, over whatever has been painted on the panels. */
export function paintFinish(canvas, art, panels, region = art.bounds) {
  for (const panel of dress(art, panels, region)) {
    const { path, textureId, style, seams, area } = panel;
    paintTexture(canvas, art.surfaces, path, textureId, style.colorHex, area);
    paintLight(canvas, art.maps, panel);
    paintSeams(canvas, seams, panel);
  }
}

export function paintShoe(canvas, art, panels) {
  paintBase(canvas, art, panels);
  paintFinish(canvas, art, panels);
}
