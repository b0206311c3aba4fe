// A panel in one pass: colour, pattern, brushwork, grain, light and seams.
import { Skia } from '@shopify/react-native-skia';
import { colord } from 'colord';
import { findTexture } from '../catalog/materials';
import { findPattern } from '../catalog/patterns';
import { tintOf } from '../design/panelStyle';
import { once } from '../utils/once';
import { DECORATION_SOURCE } from './decoration';
import { lightUniforms } from './shoeLight';
import { blankTile, grainTile, patternTile } from './tiles';

const sourceWith = ({ uniforms = '', underPattern = '', overPattern = '' }) => `
uniform shader pattern, brushwork, grain, light, seams;
uniform float4 cutFrame;
uniform float4x4 cutAlong, cutAcross;
uniform float2x2 grainTurn;
uniform half3 dye;
uniform float2x2 toPattern;
uniform half3 tint, layerStrengths;
uniform half patternSharpness, patternContrast;
uniform half hasBrushwork;
uniform float2x2 toGrain;
uniform half grainStrength;
uniform half4x4 dyeResponse;
${uniforms}

half3 hardLight(half3 base, half3 over) {
  return mix(2 * base * over, 1 - 2 * (1 - base) * (1 - over), step(0.5, over));
}

float4 powers(float x) {
  return float4(1, x, x * x, x * x * x);
}

float2 clothAt(float2 at) {
  float2 inFrame = (at - cutFrame.xy) * cutFrame.zw;
  float4 x = powers(inFrame.x), y = powers(inFrame.y);
  return float2(dot(x, cutAlong * y), dot(x, cutAcross * y));
}

// Light has bounced in a crevice, so it is richer than the ground. Thread is tonal, and a little lighter.
half3 sew(half3 lit, half3 ground, half paleness, half3 ink) {
  half3 hue = (ground + 0.01) / (max(ground.r, max(ground.g, ground.b)) + 0.01);
  half depth = 1 - (1 - 0.24 * ink.r) * (1 - (0.76 - 0.26 * paleness) * ink.g);
  half3 thread = mix(max(ground, lit), 0.55 + 0.45 * hue, 0.4);
  return mix(mix(lit, 0.2 * hue * ground, depth), thread, (0.56 + 0.26 * paleness) * ink.b);
}

half4 main(float2 at) {
  float2 cloth = clothAt(at);
  half3 color = dye;
  half4x4 response = dyeResponse;
  // Lettering hides the grain and the seams that it is stitched over.
  half bareness = 1;
  ${underPattern}
  if (patternSharpness > 0) {
    half3 cover = saturate((pattern.eval(toPattern * cloth).rgb - 0.5) * patternSharpness + 0.5);
    half strength = mix(mix(layerStrengths.r * cover.r, layerStrengths.g, cover.g), layerStrengths.b, cover.b);
    color = mix(color, tint, strength);
  }
  ${overPattern}
  if (hasBrushwork > 0) {
    half4 paint = brushwork.eval(at);
    color = color * (1 - paint.a) + paint.rgb;
  }
  half paleness = min(color.r, min(color.g, color.b));
  half relief = 0;
  if (grainStrength > 0) relief = bareness * grainStrength * (grain.eval(toGrain * (grainTurn * cloth)).g - 0.5);
  half3 baked = light.eval(at).rgb;
  // A bold print camouflages seams and form, so the deeper shadows grow with its contrast.
  baked.r += patternContrast * clamp(baked.r - 0.15, 0, 0.3);
  // White can't be lightened, so there a grain's crests lift the shade instead.
  half3 lamp = saturate((response * half4(baked, 1)).rgb + 0.6 * max(relief, 0) * paleness * paleness);
  half3 lit = hardLight(hardLight(color, half3(0.5 + relief)), lamp);
  half3 ink = bareness * seams.eval(at).rgb;
  if (ink.r + ink.b > 0) lit = sew(lit, color, paleness, ink);
  return half4(lit, 1);
}`;

// Cloth crowds as it turns away, so its tiles are made for a smaller size than the artboard is shown at.
const USUAL_CROWDING = 1.15;

// With fewer than this, a weave turns into moire.
const PIXELS_PER_THREAD = 1.3;

const [plainEffect, decoratedEffect] = [{}, DECORATION_SOURCE].map((additions) =>
  once(() => Skia.RuntimeEffect.Make(sourceWith(additions))),
);

// Each part gives its input's `shader` and its `uniforms`, in the order that the source declares them.
const switchedOff = (count, { shader } = blankTile()) => ({ shader, uniforms: Array(count).fill(0) });

/** From the cloth to the pixels of a tile that lies turned by `degrees` and enlarged by `size`, by columns. */
function towards({ across, down }, degrees, size) {
  const [cos, sin] = [Math.cos, Math.sin].map((ratio) => ratio((degrees * Math.PI) / 180) / size);
  return [cos * across, -sin * down, sin * across, cos * down];
}

function patternPart(style, dye, scale) {
  if (!style.patternId) return switchedOff(12);
  const pattern = findPattern(style.patternId);
  const { layers, angle = 0 } = pattern.overlayAsset;
  const size = style.patternScale / 100;
  const tile = patternTile(pattern, scale * size);
  const strengths = [0, 1, 2].map((index) => layers[index]?.strength ?? 0);
  const [red, green, blue] = Skia.Color(tintOf(style));
  const sharpness = Math.max(1, (1.2 * scale * size) / tile.across);
  const contrast = (Math.abs(red - dye[0]) + 2 * Math.abs(green - dye[1]) + Math.abs(blue - dye[2])) / 4;
  return {
    shader: tile.shader,
    uniforms: [...towards(tile, angle, size), red, green, blue, ...strengths, sharpness, contrast],
  };
}

function grainPart(grains, texture, colorHex, scale) {
  if (!texture.textureAsset) return switchedOff(5);
  const { angle, onWhite, pitch = Infinity } = texture.grain;
  const tile = grainTile(grains, texture, scale);
  const clarity = Math.min(1, (scale * pitch) / PIXELS_PER_THREAD) ** 2;
  const strength = clarity * (1 - (1 - onWhite) * colord(colorHex).brightness() ** 2);
  return { shader: tile.shader, uniforms: [...towards(tile, angle, 1), strength] };
}

/** Whether a look has anything on it that would show how it is cut. */
export const showsCut = ({ style, textureId }) => Boolean(style.patternId || findTexture(textureId).textureAsset);

/**
 * Gives a function that sets a paint to fill one cut of a panel, in artboard units shown at `scale` pixels each.
 * `light` is a map's `shader` and the colour `matrix` that it goes through. `seams` and `brushwork` are shaders, if
 * there are any.
 */
export function preparePanel({ style, dye, textureId }, { grains, light, seams, brushwork, decoration, scale }) {
  const clothScale = scale / USUAL_CROWDING;
  const parts = [
    patternPart(style, dye, clothScale),
    // The light stands in because it is the same kind of shader, which saves the GPU a program.
    brushwork ? { shader: brushwork, uniforms: [1] } : switchedOff(1, light),
    grainPart(grains, findTexture(textureId), style.colorHex, clothScale),
    { shader: light.shader, uniforms: lightUniforms(light.matrix) },
    seams ? { shader: seams, uniforms: [] } : switchedOff(0),
    ...(decoration ? [{ ...decoration, shader: decoration.shader || light.shader }] : []),
  ];
  const uniforms = dye.concat(...parts.map((part) => part.uniforms));
  const inputs = parts.map((part) => part.shader);
  const effect = decoration ? decoratedEffect : plainEffect;
  return (paint, cut) => {
    const shader = effect().makeShaderWithChildren(cut.uniforms.concat(uniforms), inputs);
    paint.setShader(shader);
    shader.dispose();
  };
}
