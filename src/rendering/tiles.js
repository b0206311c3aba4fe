// Patterns and grains as repeating pixels. Each is drawn at about the size that it is shown, so none needs mipmaps.
import { FilterMode, MipmapMode, Skia, StrokeCap, TileMode } from '@shopify/react-native-skia';
import { FINISHES, MATERIALS } from '../catalog/materials';
import { remembered } from '../utils/async';
import { areaOf } from '../utils/rects';
import { loadImage } from './assets';
import { fillPath } from './paths';
import { repeatsOver } from './repeats';
import { makeCpuSurface } from './surfaces/cpu';

const KEPT_PIXELS = 10_000_000;
// Shown larger than either allows, a pattern has its edges sharpened by the shader.
const FINEST_PATTERN = { pixelsPerUnit: 3, pixels: 800_000 };
const CHANNELS = ['#FF0000', '#00FF00', '#0000FF'];

async function readGrains() {
  const grained = [...MATERIALS, ...FINISHES].filter(({ textureAsset }) => textureAsset);
  return Object.fromEntries(
    await Promise.all(grained.map(async ({ id, textureAsset }) => [id, await loadImage(textureAsset)])),
  );
}

/** The grains' pictures, by id, loaded once and kept. */
export const loadGrains = remembered(readGrains);

// Least lately used first. Whatever still draws with a tile holds its own reference to it.
const tiles = new Map();
let keptPixels = 0;

/** What `make` gives, `{ shader, pixels }`, kept under `key` for as long as there is room. */
export function keptTile(key, make) {
  const tile = tiles.get(key) ?? make();
  if (!tiles.delete(key)) keptPixels += tile.pixels;
  tiles.set(key, tile);
  while (keptPixels > KEPT_PIXELS) {
    const [[oldestKey, oldest]] = tiles;
    tiles.delete(oldestKey);
    keptPixels -= oldest.pixels;
    oldest.shader.dispose();
  }
  return tile;
}

/** `paint` fills a `size` of units. Gives a shader that repeats it, and its pixels to a unit `across` and `down`. */
function drawTile(size, density, paint) {
  const [width, height] = [size.width, size.height].map((length) => Math.ceil(length * density));
  const [across, down] = [width / size.width, height / size.height];
  const surface = makeCpuSurface(width, height);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('black'));
  canvas.scale(across, down);
  paint(canvas);
  const image = surface.makeImageSnapshot();
  const shader = image.makeShaderOptions(TileMode.Repeat, TileMode.Repeat, FilterMode.Linear, MipmapMode.None);
  image.dispose();
  surface.dispose();
  return { shader, across, down, pixels: width * height };
}

function outlineOf({ d, lineWidth }) {
  const path = Skia.Path.MakeFromSVGString(d);
  if (!lineWidth) return path;
  const outline = Skia.Path.Stroke(path, { width: lineWidth, cap: StrokeCap.Round });
  path.dispose();
  return outline;
}

const knownShapes = new Map();

/** A layer's outline, with the copies of it that overhang into its own repeat. */
function shapesOf(repeat, layer) {
  const outline = outlineOf(layer);
  // One path for all: drawn apart, they would show hairlines where they meet.
  const builder = Skia.PathBuilder.Make();
  for (const { x, y } of repeatsOver({ x: 0, y: 0, ...repeat }, outline.getBounds(), repeat)) {
    const shift = Skia.Matrix([1, 0, x, 0, 1, y, 0, 0, 1]);
    builder.addPath(outline, shift);
    shift.dispose();
  }
  const path = builder.detach();
  outline.dispose();
  builder.dispose();
  return path;
}

function paintLayer(canvas, repeat, layer, color) {
  if (!knownShapes.has(layer)) knownShapes.set(layer, shapesOf(repeat, layer));
  fillPath(canvas, knownShapes.get(layer), color);
}

/** Red, green and blue hold how much each of the pattern's layers shows. */
export function patternTile({ id, overlayAsset: repeat }, pixelsPerUnit) {
  const density = Math.min(
    FINEST_PATTERN.pixelsPerUnit,
    Math.sqrt(FINEST_PATTERN.pixels / areaOf(repeat)),
    Math.SQRT2 ** Math.ceil(2 * Math.log2(pixelsPerUnit) + 0.25),
  );
  return keptTile(`${id} ${density}`, () =>
    drawTile(repeat, density, (canvas) =>
      repeat.layers.forEach((layer, index) => paintLayer(canvas, repeat, layer, CHANNELS[index])),
    ),
  );
}

export function grainTile(grains, { id, grain: { span } }, pixelsPerUnit) {
  const image = grains[id]();
  const side = image.width();
  const halvings = Math.max(0, Math.floor(Math.log2(side / span / pixelsPerUnit)));
  return keptTile(`${id} ${halvings}`, () =>
    // Half a pixel short, so that rounding up gives exactly the picture's own size, halved.
    drawTile({ width: span, height: span }, (side / 2 ** halvings - 0.5) / span, (canvas) => {
      canvas.scale(span / side, span / side);
      canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
    }),
  );
}

/** For a shader's input that is switched off. */
export const blankTile = () => keptTile('blank', () => drawTile({ width: 2, height: 2 }, 1, () => {}));
