import { BlendMode, ClipOp, FilterMode, loadData, MipmapMode, Skia, TileMode } from '@shopify/react-native-skia';
import { colord } from 'colord';

import { FINISHES, MATERIALS } from '../catalog/materials';
import { findPattern, PATTERNS } from '../catalog/patterns';
import { standoutTint } from '../utils/color';

const TEXTURES = [...MATERIALS, ...FINISHES];

async function loadGrain({ id, textureAsset, grain }) {
  const tile = await loadData(textureAsset, (data) => Skia.Image.MakeImageFromEncoded(data));
  if (!tile) throw new Error(`The ${id} tile could not be decoded.`);
  const scale = grain.span / tile.width();
  const placement = Skia.Matrix()
    .rotate((grain.angle * Math.PI) / 180)
    .scale(scale, scale);
  const paint = Skia.Paint();
  paint.setBlendMode(BlendMode.HardLight);
  paint.setShader(
    tile.makeShaderOptions(TileMode.Repeat, TileMode.Repeat, FilterMode.Linear, MipmapMode.Nearest, placement),
  );
  return [id, paint];
}

let loading;

export function loadSurfaces() {
  loading ??= Promise.all(TEXTURES.filter((texture) => texture.textureAsset).map(loadGrain)).then(
    (grains) => ({
      grains: Object.fromEntries(grains),
      repeats: Object.fromEntries(
        PATTERNS.map(({ id, overlayAsset }) => [
          id,
          overlayAsset.layers.map(({ d }) => Skia.Path.MakeFromSVGString(d)),
        ]),
      ),
    }),
    (error) => {
      loading = undefined;
      throw error;
    },
  );
  return loading;
}

export function paintPattern(canvas, surfaces, path, { patternId, patternTintHex, patternScale, colorHex }) {
  if (!patternId) return;
  const { width, height, layers } = findPattern(patternId).overlayAsset;
  const scale = patternScale / 100;
  const box = path.getBounds();
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(patternTintHex ?? standoutTint(colorHex)));
  canvas.save();
  canvas.clipPath(path, ClipOp.Intersect, true);
  canvas.scale(scale, scale);
  layers.forEach(({ opacity }, index) => {
    paint.setAlphaf(opacity);
    for (let row = Math.floor(box.y / scale / height); row * height * scale < box.y + box.height; row++) {
      for (let column = Math.floor(box.x / scale / width); column * width * scale < box.x + box.width; column++) {
        canvas.save();
        canvas.translate(column * width, row * height);
        canvas.drawPath(surfaces.repeats[patternId][index], paint);
        canvas.restore();
      }
    }
  });
  canvas.restore();
  paint.dispose();
}

export function paintTexture(canvas, surfaces, path, textureId, colorHex) {
  const paint = surfaces.grains[textureId];
  if (!paint) return;
  paint.setAlphaf(1 - 0.42 * colord(colorHex).brightness() ** 2);
  canvas.drawPath(path, paint);
}

export const sheenOf = (textureId) => TEXTURES.find((texture) => texture.id === textureId).sheen;
