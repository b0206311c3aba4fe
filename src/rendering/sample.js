// A magnified swatch for the picker: a piece of the panel, curved like a toe cap under one soft lamp.
import { Skia, TileMode } from '@shopify/react-native-skia';

import { dyeOf } from './shoeLight';
import { paintPattern, paintTexture, sheenOf } from './surfaces';

/** Artboard units across a swatch. A pattern needs a wider look than a grain does. */
const SPAN = { grain: 104, pattern: 210 };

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
      centre: { x: 86, y: 118 },
      rings: [
        [16, shade(0.04)],
        [46, shade(0.1)],
        [74, shade(0.3)],
        [75, shade(0)],
        [75, light(0.2)],
        [104, light(0.04)],
        [112, light(0)],
        [112, shade(0)],
        [146, shade(0.24)],
      ],
    },
    {
      shape: 'M9 70C17 46 38 24 66 16C72 14.5 75 20 71 25C69 27.5 66 28.5 62 30C42 37 24 50 9 70Z',
      centre: { x: 56, y: 22 },
      rings: [
        [0, light(0.97)],
        [26, light(0.86)],
        [68, light(0.3)],
      ],
    },
    {
      shape: 'M79 14C83 12.5 88 12 94 12C90 16 86 19 81 21C77 22 75.5 15.5 79 14Z',
      centre: { x: 78, y: 18 },
      rings: [
        [0, light(0.9)],
        [18, light(0.4)],
      ],
    },
    {
      shape: 'M46 97C56 80 74 69 97 66C77 73 61 83 46 97Z',
      centre: { x: 68, y: 76 },
      rings: [
        [0, light(0.4)],
        [32, light(0.08)],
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

/** Paints a PanelStyle `size` pixels square at the origin. `finish` is the panel's look when it has no material. */
export function paintSample(canvas, surfaces, style, finish, size) {
  const textureId = style.materialId ?? finish;
  const span = style.patternId ? SPAN.pattern : SPAN.grain;
  const swatch = Skia.Path.Rect({ x: 0, y: 0, width: span, height: span });
  const paint = Skia.Paint();
  paint.setColor(Float32Array.of(...dyeOf(style.colorHex), 1));
  scaled(canvas, size / span, () => {
    canvas.drawPath(swatch, paint);
    paintPattern(canvas, surfaces, swatch, style);
    paintTexture(canvas, surfaces, swatch, textureId, style.colorHex);
  });
  const lights = GLOSS[textureId] ?? softLight(sheenOf(textureId));
  scaled(canvas, size / 100, () => lights.forEach((each) => paintLight(canvas, each)));
  paint.dispose();
  swatch.dispose();
}
