// A panel in one pass: colour, pattern, brushwork, grain, light and seams.
import { Skia } from '@shopify/react-native-skia';
import { colord } from 'colord';
import { findTexture } from '../catalog/materials';
import { findPattern } from '../catalog/patterns';
import { tintOf } from '../design/panelStyle';
import { once } from '../utils/once';
import { seamInks } from './seams';
import { blankTile, grainTile, patternTile } from './tiles';

const SOURCE = `
uniform shader pattern, brushwork, grain, light, seams;
uniform half3 dye;
uniform float2x2 toPattern;
uniform half3 tint, layerStrengths;
uniform half patternSharpness;
uniform half hasBrushwork;
uniform float2x2 toGrain;
uniform half grainStrength;
uniform half3x3 response;
uniform half3 exposure;
uniform half4 shadedInk, deepInk, litInk;

half3 hardLight(half3 base, half3 over) {
  return mix(2 * base * over, 1 - 2 * (1 - base) * (1 - over), step(0.5, over));
}

half4 main(float2 at) {
  half3 color = dye;
  if (patternSharpness > 0) {
    half3 cover = saturate((pattern.eval(toPattern * at).rgb - 0.5) * patternSharpness + 0.5);
    half strength = mix(mix(layerStrengths.r * cover.r, layerStrengths.g, cover.g), layerStrengths.b, cover.b);
    color = mix(color, tint, strength);
  }
  if (hasBrushwork > 0) {
    half4 paint = brushwork.eval(at);
    color = color * (1 - paint.a) + paint.rgb;
  }
  if (grainStrength > 0) color = hardLight(color, half3(mix(0.5, grain.eval(toGrain * at).g, grainStrength)));
  color = hardLight(color, saturate(response * light.eval(at).rgb + exposure));
  half3 ink = seams.eval(at).rgb;
  color = mix(mix(color, shadedInk.rgb, shadedInk.a * ink.r), deepInk.rgb, deepInk.a * ink.g);
  return half4(mix(color, litInk.rgb, litInk.a * ink.b), 1);
}`;

const effect = once(() => Skia.RuntimeEffect.Make(SOURCE));

// Each part gives its input's `shader` and its `uniforms`, in the order that the source declares them.
const switchedOff = (count, { shader } = blankTile()) => ({ shader, uniforms: Array(count).fill(0) });

/** From the artboard to the pixels of a tile that lies turned by `degrees` and enlarged by `size`, by columns. */
function towards({ across, down }, degrees, size) {
  const [cos, sin] = [Math.cos, Math.sin].map((ratio) => ratio((degrees * Math.PI) / 180) / size);
  return [cos * across, -sin * down, sin * across, cos * down];
}

function patternPart(style, scale) {
  if (!style.patternId) return switchedOff(11);
  const pattern = findPattern(style.patternId);
  const { layers, angle = 0 } = pattern.overlayAsset;
  const size = style.patternScale / 100;
  const tile = patternTile(pattern, scale * size);
  const strengths = [0, 1, 2].map((index) => layers[index]?.strength ?? 0);
  const [red, green, blue] = Skia.Color(tintOf(style));
  const sharpness = Math.max(1, (1.2 * scale * size) / tile.across);
  return { shader: tile.shader, uniforms: [...towards(tile, angle, size), red, green, blue, ...strengths, sharpness] };
}

function grainPart(grains, texture, colorHex, scale) {
  if (!texture.textureAsset) return switchedOff(5);
  const { angle, onWhite } = texture.grain;
  const tile = grainTile(grains, texture, scale);
  const strength = 1 - (1 - onWhite) * colord(colorHex).brightness() ** 2;
  return { shader: tile.shader, uniforms: [...towards(tile, angle, 1), strength] };
}

const lightPart = ({ shader, matrix }) => ({
  shader,
  uniforms: [0, 1, 2, 4].flatMap((column) => [0, 5, 10].map((row) => matrix[row + column])),
});

/**
 * A paint, for the caller to dispose, that fills artboard units shown at `scale` pixels each. `light` is a map's
 * `shader` and the colour `matrix` that it goes through. `seams` and `brushwork` are shaders, if there are any.
 */
export function makePanelPaint({ style, dye, textureId }, { grains, light, seams, brushwork, scale }) {
  const parts = [
    patternPart(style, scale),
    // The light stands in because it is the same kind of shader, which saves the GPU a program.
    brushwork ? { shader: brushwork, uniforms: [1] } : switchedOff(1, light),
    grainPart(grains, findTexture(textureId), style.colorHex, scale),
    lightPart(light),
    seams ? { shader: seams, uniforms: seamInks(dye).flat() } : switchedOff(12, light),
  ];
  const shader = effect().makeShaderWithChildren(
    [...dye, ...parts.flatMap(({ uniforms }) => uniforms)],
    parts.map((part) => part.shader),
  );
  const paint = Skia.Paint();
  paint.setShader(shader);
  shader.dispose();
  return paint;
}
