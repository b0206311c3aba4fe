// A magnified swatch for the picker: a piece of the panel, curved like a toe cap under one soft lamp.
import { Skia, TileMode } from '@shopify/react-native-skia';

import { findTexture } from '../../../src/catalog/materials';
import { cutUniforms } from '../../../src/rendering/cuts';
import { preparePanel } from '../../../src/rendering/panelShader';
import { dyeOf } from '../../../src/rendering/shoeLight';
import { blankTile } from '../../../src/rendering/tiles';

/** Artboard units across a swatch. A pattern needs a wider look than a grain does. */
const SPAN = { grain: 104, pattern: 200 };

// A colour matrix that gives mid-grey, which neither shades nor lights.
const EVEN_LIGHT = [0, 1, 2].flatMap(() => [0, 0, 0, 0, 0.5]);

const onlyTerm = (term) => Array.from({ length: 16 }, (_, index) => Number(index === term));
const LAID_FLAT = {
  uniforms: cutUniforms({ frame: [0, 0, 1, 1], along: onlyTerm(1), across: onlyTerm(4), grainTurn: 0 }),
};

// Lights are drawn in a box of 100. Each is a shape filled with rings of light and shade around a centre.
const BOX = 'M0 0H100V100H0Z';
const light = (opacity) => Float32Array.of(1, 1, 1, opacity);
const shade = (opacity) => Float32Array.of(0.02, 0.02, 0.05, opacity);

const softLight = (sheen) => [
  {
    shape: BOX,
    centre: { x: 34, y: 26 },
    rings: [
      [0, light(0.2 * sheen)],
      [14, light(0.15 * sheen)],
      [32, light(0.04 * sheen)],
      [46, light(0)],
      [46, shade(0)],
      [72, shade(0.07)],
      [100, shade(0.22)],
    ],
  },
];

const GLOSS = {
  patent: [
    {
      shape: BOX,
      centre: { x: 110, y: 190 },
      rings: [
        [90, light(0.12)],
        [108, light(0)],
        [108, shade(0)],
        [128, shade(0.14)],
        [143, shade(0.26)],
        [146, shade(0.08)],
        [180, shade(0.1)],
        [220, shade(0.3)],
      ],
    },
    {
      shape: 'M0 86C18 52 52 28 100 21V45C62 48 28 64 0 94Z',
      centre: { x: 110, y: 190 },
      rings: [
        [144, light(0)],
        [147, light(0.16)],
        [157, light(0.3)],
        [161, light(0.82)],
        [167, light(0.96)],
        [169.5, light(0)],
      ],
    },
    {
      shape: 'M0 52C14 30 38 12 70 3C40 15 18 32 0 57Z',
      centre: { x: 22, y: 28 },
      rings: [
        [0, light(0.6)],
        [52, light(0)],
      ],
    },
  ],
  metallic: [
    {
      shape: BOX,
      centre: { x: 96, y: 150 },
      rings: [
        [50, light(0.3)],
        [62, light(0)],
        [62, shade(0)],
        [74, shade(0.42)],
        [84, shade(0.54)],
        [94, shade(0.36)],
        [103, shade(0)],
        [103, light(0)],
        [111, light(0.5)],
        [118, light(0.72)],
        [126, light(0.5)],
        [142, light(0)],
        [142, shade(0)],
        [176, shade(0.46)],
      ],
    },
  ],
};

function paintLight(canvas, { shape, centre, rings }) {
  const [radius] = rings[rings.length - 1];
  const colors = rings.map(([, color]) => color);
  const stops = rings.map(([distance]) => distance / radius);
  const shader = Skia.Shader.MakeRadialGradient(centre, radius, colors, stops, TileMode.Clamp);
  const path = Skia.Path.MakeFromSVGString(shape);
  const paint = Skia.Paint();
  paint.setShader(shader);
  canvas.drawPath(path, paint);
  [paint, path, shader].forEach((made) => made.dispose());
}

function scaled(canvas, scale, draw) {
  canvas.save();
  canvas.scale(scale, scale);
  draw();
  canvas.restore();
}

/** A PanelStyle as flat cloth, with no light on it. */
export function makeClothPaint(grains, style, textureId, scale) {
  const paint = Skia.Paint();
  const loadCut = preparePanel(
    { style, textureId, dye: dyeOf(style.colorHex) },
    { grains, scale, light: { shader: blankTile().shader, matrix: EVEN_LIGHT } },
  );
  loadCut(paint, LAID_FLAT);
  return paint;
}

/** Paints that `size` pixels square at the origin. `finish` is the panel's look when it has no material. */
export function paintCloth(canvas, grains, style, finish, size) {
  const span = style.patternId ? SPAN.pattern : SPAN.grain;
  const paint = makeClothPaint(grains, style, style.materialId ?? finish, size / span);
  scaled(canvas, size / span, () => canvas.drawRect({ x: 0, y: 0, width: span, height: span }, paint));
  paint.dispose();
}

/** The same under a lamp. */
export function paintSample(canvas, grains, style, finish, size) {
  const textureId = style.materialId ?? finish;
  paintCloth(canvas, grains, style, finish, size);
  const lights = GLOSS[textureId] ?? softLight(findTexture(textureId).sheen);
  scaled(canvas, size / 100, () => lights.forEach((each) => paintLight(canvas, each)));
}
