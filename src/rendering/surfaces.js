// What a panel is made of: its pattern and its grain. Both are anchored to the artboard, not to the panel or the
// picture, so they have one size and place on screen, in thumbnails and in exports.
import { BlendMode, ClipOp, FilterMode, MipmapMode, Skia, StrokeCap } from '@shopify/react-native-skia';
import { colord } from 'colord';

import { FINISHES, MATERIALS } from '../catalog/materials';
import { findPattern } from '../catalog/patterns';
import { remembered } from '../utils/async';
import { standoutTint } from '../utils/color';
import { loadImage } from './assets';
import { localBounds, repeatsOver } from './repeats';

const TEXTURES = [...MATERIALS, ...FINISHES];
const findTexture = (id) => TEXTURES.find((texture) => texture.id === id);

const loadTile = async ({ id, textureAsset }) => [id, await loadImage(textureAsset)];

function outlineOf({ d, lineWidth }) {
  const path = Skia.Path.MakeFromSVGString(d);
  if (!lineWidth) return path;
  const outline = Skia.Path.Stroke(path, { width: lineWidth, cap: StrokeCap.Round });
  path.dispose();
  return outline;
}

function buildLayer(layer) {
  const outline = outlineOf(layer);
  return { outline, reach: outline.getBounds(), strength: layer.strength };
}

async function buildSurfaces() {
  const tiles = await Promise.all(TEXTURES.filter((texture) => texture.textureAsset).map(loadTile));
  return { tiles: Object.fromEntries(tiles), patternLayers: {} };
}

/** The tiles, loaded once and kept. */
export const loadSurfaces = remembered(buildSurfaces);

/** Runs `draw` clipped to `path` on a scaled and turned canvas, and hands it the box that covers `area` there. */
function within(canvas, path, area, scale, degrees, draw) {
  canvas.save();
  canvas.clipPath(path, ClipOp.Intersect, true);
  canvas.rotate(degrees, 0, 0);
  canvas.scale(scale, scale);
  draw(localBounds(area ?? path.getBounds(), scale, degrees));
  canvas.restore();
}

/** Paints the pattern of a PanelStyle, if it has one, inside `path`. It may leave out what lies beyond `area`. */
export function paintPattern(canvas, surfaces, path, { colorHex, patternId, patternTintHex, patternScale }, area) {
  if (!patternId) return;
  const { overlayAsset } = findPattern(patternId);
  // Built on first use, to keep twelve patterns out of the app's start.
  surfaces.patternLayers[patternId] ??= overlayAsset.layers.map(buildLayer);
  const ground = Skia.Color(colorHex);
  const tint = Skia.Color(patternTintHex ?? standoutTint(colorHex));
  const paint = Skia.Paint();
  const builder = Skia.PathBuilder.Make();
  within(canvas, path, area, patternScale / 100, overlayAsset.angle ?? 0, (box) => {
    for (const { outline, reach, strength } of surfaces.patternLayers[patternId]) {
      // One path for all repeats: drawn apart, they would show hairlines where they meet.
      for (const { x, y } of repeatsOver(box, reach, overlayAsset)) {
        const shift = Skia.Matrix([1, 0, x, 0, 1, y, 0, 0, 1]);
        builder.addPath(outline, shift);
        shift.dispose();
      }
      const repeats = builder.detach();
      paint.setColor(ground.map((value, channel) => value + (tint[channel] - value) * strength));
      canvas.drawPath(repeats, paint);
      repeats.dispose();
    }
  });
  builder.dispose();
  paint.dispose();
}

/** Lays the grain of a material or plain finish over whatever is already inside `path`. */
export function paintTexture(canvas, surfaces, path, textureId, colorHex, area) {
  const tile = surfaces.tiles[textureId]?.();
  if (!tile) return;
  const { span, angle, onWhite } = findTexture(textureId).grain;
  const square = { x: 0, y: 0, width: tile.width(), height: tile.height() };
  const paint = Skia.Paint();
  paint.setBlendMode(BlendMode.HardLight);
  paint.setAlphaf(1 - (1 - onWhite) * colord(colorHex).brightness() ** 2);
  // Smoothed edges would blend twice where two tiles meet.
  paint.setAntiAlias(false);
  within(canvas, path, area, span / square.width, angle, (box) => {
    // Tile by tile is three times as fast as a repeating shader.
    for (const { x, y } of repeatsOver(box, square, square)) {
      canvas.drawImageOptions(tile, x, y, FilterMode.Linear, MipmapMode.Nearest, paint);
    }
  });
  paint.dispose();
}

/** How much of the shoe's highlights a material or plain finish returns, 0–1.1. */
export const sheenOf = (textureId) => findTexture(textureId).sheen;
