// What a fade and lettering add to the panel's shader. Most panels have neither, and do without this code.
import { stopsOf } from '../design/fade';
import { rampThrough } from '../utils/blend';
import { runOf } from './fades';
import { letteringMap } from './lettering';
import { dyeOf, lightFor, lightUniforms } from './shoeLight';

const STEPS = 12;

export const DECORATION_SOURCE = {
  uniforms: `
uniform shader lettering;
uniform float3 centreLine;
uniform float4 fadeWeights;
uniform float pixelsPerUnit;
uniform half3 ramp[${STEPS + 1}];
uniform half4 threadDye;
// At the fade's start, middle and end, and on the lettering.
uniform half4x4 lights[4];`,

  underPattern: `
  // Rounded off, or the centre line would show as a crease.
  float aside = length(float2(dot(centreLine, float3(at, 1)), 50));
  float share = saturate(dot(fadeWeights, float4(at, aside, 1)));
  color = ramp[0];
  for (int index = 1; index <= ${STEPS}; index++) color = mix(color, ramp[index], saturate(share * ${STEPS} - float(index - 1)));
  half4x4 lighting = lights[1] + (lights[0] - lights[1]) * saturate(1 - 2 * share) + (lights[2] - lights[1]) * saturate(2 * share - 1);
  // Half a level of noise either way, so that a long fade shows no bands.
  color += (fract(dot(floor(at * pixelsPerUnit), float2(0.7549, 0.5698))) - 0.5) / 255;`,

  overPattern: `
  half3 stitch = lettering.eval(at).rgb * threadDye.a;
  half3 thread = hardLight(threadDye.rgb, half3(0.42 + 0.18 * stitch.b));
  color = mix(color * (1 - 0.45 * stitch.g), thread, stitch.r);
  response = lighting + (lights[3] - lighting) * stitch.r;
  bareness = 1 - stitch.r;`,
};

/** The `shader` of its lettering, if it has any, and its `uniforms`. Null for a panel with no decoration. */
export function decorationOf(art, panel, styles, { style, textureId }, scale) {
  const lettering = panel.letteringPlace && style.lettering;
  if (!style.fade && !lettering) return null;
  const { centreLine, weights } = style.fade
    ? runOf(art, panel, styles)
    : { centreLine: [0, 0, 0], weights: [0, 0, 0, 0] };
  const ramp = rampThrough(stopsOf(style), STEPS).map(dyeOf);
  const thread = dyeOf((lettering || style).colorHex);
  const lights = [ramp[0], ramp[STEPS / 2], ramp[STEPS], thread].flatMap((dye) =>
    lightUniforms(lightFor(textureId, dye, panel.fillLight).matrix),
  );
  return {
    shader: lettering && letteringMap(art.faces, lettering, panel.letteringPlace, scale).shader,
    uniforms: [...centreLine, ...weights, scale, ...ramp.flat(), ...thread, lettering ? 1 : 0, ...lights],
  };
}
