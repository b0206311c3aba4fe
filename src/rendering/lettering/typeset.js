// Fits text to its place on a shoe, letter by letter along a curve.
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { FACES, findFace } from '../../catalog/lettering';
import { remembered } from '../../utils/async';
import { once } from '../../utils/once';
import { enclosing, rectBetween } from '../../utils/rects';
import { loadAsset } from '../assets';
import { makeCpuSurface } from '../surfaces/cpu';

/** The size of every face's font. The canvas scales it. */
const EM = 64;
// Round a letter's origin, with room for a script's flourishes.
const CELL = { x: -24, y: -76, width: 128, height: 108 };

async function readFaces() {
  const load = async ({ id, fontAsset }) => {
    const data = await loadAsset(fontAsset);
    return [
      id,
      once(() => ({ font: Skia.Font(Skia.Typeface.MakeFreeTypeFaceFromData(data), EM), letters: new Map() })),
    ];
  };
  return Object.fromEntries(await Promise.all(FACES.map(load)));
}

export const loadFaces = remembered(readFaces);

/** From its pixels, since a browser's Skia can't measure text. Null for a space. */
function inkOf(font, character) {
  const { width, height } = CELL;
  const surface = makeCpuSurface(width, height);
  const paint = Skia.Paint();
  surface.getCanvas().drawText(character, -CELL.x, -CELL.y, paint, font);
  const image = surface.makeImageSnapshot();
  const pixels = image.readPixels(0, 0, { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul });
  [image, paint, surface].forEach((made) => made.dispose());

  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let pixel = 0; pixel < width * height; pixel++) {
    if (pixels[4 * pixel + 3] === 0) continue;
    left = Math.min(left, pixel % width);
    right = Math.max(right, (pixel % width) + 1);
    bottom = Math.floor(pixel / width) + 1;
    top = Math.min(top, bottom - 1);
  }
  return right > 0 ? rectBetween(left + CELL.x, top + CELL.y, right + CELL.x, bottom + CELL.y) : null;
}

function measure({ font, letters }, character) {
  if (!letters.has(character))
    letters.set(character, {
      advance: font.getGlyphWidths(font.getGlyphIDs(character))[0],
      ink: inkOf(font, character),
    });
  return letters.get(character);
}

/** The point and heading of the curve through three points, from -1 at the first to 1 at the last. */
function along([first, middle, last], share) {
  const slope = [0, 1].map((axis) => (last[axis] - first[axis]) / 2);
  const bend = [0, 1].map((axis) => (last[axis] + first[axis]) / 2 - middle[axis]);
  const [x, y] = [0, 1].map((axis) => middle[axis] + slope[axis] * share + bend[axis] * share ** 2);
  return {
    x,
    y,
    degrees: (Math.atan2(slope[1] + 2 * bend[1] * share, slope[0] + 2 * bend[0] * share) * 180) / Math.PI,
  };
}

/**
 * The `font`, its `size` in units for each of its own, and the `letters`: each is turned by `degrees` about `x`, `y`,
 * and then drawn from `origin`.
 */
export function typeset(faces, { text, faceId }, { points, height, endHeight }) {
  const face = faces[faceId]();
  let pen = 0;
  const line = [...text]
    .map((character) => {
      const { advance, ink } = measure(face, character);
      const left = pen;
      pen += advance + findFace(faceId).spacing * EM;
      return { character, middle: left + advance / 2, advance, ink: ink && { ...ink, x: ink.x + left } };
    })
    .filter(({ ink }) => ink);
  const ink = line.map((letter) => letter.ink).reduce(enclosing, null) ?? CELL;

  const length = points[2][0] - points[0][0];
  // The place narrows towards its ends, so longer text has less height.
  const size = Math.min(length / ink.width, height / (ink.height + ((height - endHeight) * ink.width) / length));
  const letters = line.map(({ character, middle, advance }) => ({
    character,
    ...along(points, (2 * size * (middle - ink.x - ink.width / 2)) / length),
    origin: { x: -advance / 2, y: -ink.y - ink.height / 2 },
  }));
  return { font: face.font, size, letters };
}
