// The light that doesn't depend on colour. Red is shade, green is sheen (which a material scales), blue is glints on edges.
import { BlendMode, Skia, TileMode } from '@shopify/react-native-skia';

import { outsideOf, pathOf } from '../geometry/paths';
import { clipped, imageOf, OVER, pixelsOf, spray } from './raster';

/** Light or shade that falls inside a shape from its rim; the offset points away from that side of the rim. */
const sprayRim = (canvas, path, ink, opacity, options) => spray(canvas, outsideOf(path), ink, opacity, options);

function sprayMarks(canvas, marks) {
  for (const { area, ink, opacity, blur, drop } of marks) spray(canvas, pathOf(area), ink, opacity, { blur, dy: drop });
}

const FORM_LIGHT = {
  upper(canvas, { upper, sole }) {
    spray(canvas, upper, 'sheen', 0.16, { width: 18, blur: 9, dx: 4, dy: 24 });
    spray(canvas, upper, 'shade', 0.2, { width: 40, blur: 18 });
    spray(canvas, upper, 'shade', 0.16, { width: 8, blur: 4 });
    if (!sole) return;
    spray(canvas, sole, 'shade', 0.3, { dy: -34, blur: 34 });
    spray(canvas, sole, 'shade', 0.34, { dy: -7, blur: 7 });
  },
  sole(canvas, { sole }) {
    sprayRim(canvas, sole, 'shade', 0.2, { dy: -50, blur: 30 });
    sprayRim(canvas, sole, 'shade', 0.2, { dy: -14, blur: 10 });
    spray(canvas, sole, 'shade', 0.1, { width: 8, blur: 4 });
  },
};

function castShadow(canvas, { path, group, parent, thickness, lift }) {
  if (group === 'lace') {
    spray(canvas, path, 'shade', 0.4, { dx: 3 * lift, dy: 5 * lift, blur: 3 + 1.5 * lift });
    spray(canvas, path, 'shade', 0.36, { dx: 0.5, dy: 1.5, blur: 1.8 });
    return;
  }
  const drop = group === 'sole' && !parent ? -2 : 4;
  spray(canvas, path, 'shade', 0.3, { dx: 2, dy: 1.4 * drop * thickness, blur: 6 * thickness });
  spray(canvas, path, 'shade', 0.36, { dx: thickness, dy: 0.7 * drop * thickness, blur: 1.6 });
  spray(canvas, path, 'shade', 0.48, { width: 3.6, blur: 1.7 });
}

function pad(canvas, { path, padding }) {
  sprayRim(canvas, path, 'shade', 0.4, { dx: -0.2 * padding, dy: -0.8 * padding, blur: 0.7 * padding });
  spray(canvas, path, 'sheen', 0.2, {
    width: 0.8 * padding,
    blur: 0.5 * padding,
    dx: 0.3 * padding,
    dy: 1.3 * padding,
  });
}

function scoop(canvas, { area, depth, strength = 1 }) {
  const path = pathOf(area);
  spray(canvas, path, 'glint', 0.2 * strength, { dy: -3, width: 4, blur: 2.5 });
  spray(canvas, path, 'shade', 0.05 * strength, { dy: 7, width: 8, blur: 5 });
  const softened = Skia.Paint();
  softened.setBlendMode(BlendMode.SrcATop);
  softened.setImageFilter(Skia.ImageFilter.MakeBlur(0.2 * depth, 0.2 * depth, TileMode.Decal, null));
  canvas.saveLayer(softened);
  clipped(canvas, path, () => {
    spray(canvas, path, 'shade', 0.05 * strength, OVER);
    sprayRim(canvas, path, 'shade', 0.42 * strength, { ...OVER, dx: 0.2 * depth, dy: 1.3 * depth, blur: 0.85 * depth });
    sprayRim(canvas, path, 'glint', 0.22 * strength, { ...OVER, dy: -0.6 * depth, blur: 0.45 * depth });
  });
  canvas.restore();
}

function groove(canvas, { along, width, strength = 1 }) {
  const path = pathOf(along);
  spray(canvas, path, 'shade', 0.16 * strength, { width: 3 * width, blur: 1.2 * width, dy: -0.5 * width });
  spray(canvas, path, 'glint', 0.3 * strength, { width: 0.7 * width, blur: 0.7, dy: 0.8 * width });
  spray(canvas, path, 'shade', 0.36 * strength, { width, blur: 0.7 });
}

/** Thread pulls a furrow into the material, and goes down a dark hole after each stitch. */
function sink(canvas, { furrows, stitches }) {
  const path = pathOf(furrows);
  spray(canvas, path, 'shade', 0.07, { width: 6, blur: 2.5, dy: -1 });
  spray(canvas, path, 'shade', 0.18, { width: 2.8, blur: 0.6, dx: 0.3, dy: 0.7 });
  const needleHoles = stitches.map(({ needleHole: { x, y } }) => `M${x} ${y}h0.1`).join('');
  if (needleHoles) spray(canvas, pathOf(needleHoles), 'shade', 0.24, { width: 2.2 });
}

function modelPiece(canvas, piece) {
  const { path, pattern, thickness, padding, holes, furrows } = piece;
  if (padding) pad(canvas, piece);
  else if (thickness) sprayRim(canvas, pattern, 'shade', 0.14, { dx: -1, dy: -5, blur: 6 });
  sprayMarks(canvas, piece.airbrush);
  piece.scoops.forEach((hollow) => scoop(canvas, hollow));
  if (thickness) {
    sprayRim(canvas, pattern, 'glint', 0.2, { dx: 1.4, dy: 3.6, blur: 1.8 });
    sprayRim(canvas, path, 'shade', 0.22, { dx: -1, dy: -2.6, blur: 1.4 });
  }
  piece.grooves.forEach((channel) => groove(canvas, channel));
  if (holes) {
    spray(canvas, pathOf(holes), 'glint', 0.4, { dx: 0.5, dy: 1.6, blur: 0.5 });
    spray(canvas, pathOf(holes), 'shade', 0.5);
  }
  if (furrows) sink(canvas, piece);
}

export function bakeLight(frame, { pieces, forms, outline }, groupMarks) {
  const formLight = Object.fromEntries(
    Object.keys(forms).map((group) => [
      group,
      imageOf(frame, (canvas) => {
        canvas.clear(Skia.Color('black'));
        FORM_LIGHT[group]?.(canvas, forms);
        sprayMarks(canvas, groupMarks[group] ?? []);
      }),
    ]),
  );
  const pixels = pixelsOf(frame, (canvas) => {
    for (const piece of pieces) {
      if (piece.thickness) castShadow(canvas, piece);
      clipped(canvas, piece.path, () => {
        canvas.drawImage(formLight[piece.group], frame.x, frame.y);
        modelPiece(canvas, piece);
      });
    }
    // Every surface darkens as it turns out of sight, which is all that parts a white shoe from a white page.
    spray(canvas, outline, 'shade', 0.2, { width: 10, blur: 4.5 });
    spray(canvas, outline, 'shade', 0.42, { width: 4, blur: 1.8 });
  });
  Object.values(formLight).forEach((image) => image.dispose());
  return pixels;
}
