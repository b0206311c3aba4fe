// Shows painted strokes in other colours without painting them again, while a finger is still choosing.
import { Skia } from '@shopify/react-native-skia';
import { once } from '../../utils/once';

const MOST_COLORS = 16;

const effect = once(() =>
  Skia.RuntimeEffect.Make(`
uniform shader strokes;
uniform half3 painted[${MOST_COLORS}], wanted[${MOST_COLORS}];

half4 main(float2 at) {
  half4 paint = strokes.eval(at);
  half3 shift = half3(0);
  half nearest = 4;
  for (int index = 0; index < ${MOST_COLORS}; index++) {
    half3 gap = abs(paint.rgb - painted[index] * paint.a);
    half away = gap.r + gap.g + gap.b;
    shift = away < nearest ? wanted[index] - painted[index] : shift;
    nearest = min(nearest, away);
  }
  return half4(clamp(paint.rgb + shift * paint.a, 0, paint.a), paint.a);
}`),
);

/** `changes` has a new hex under each old one, most used first. The rest follow the nearest of the first sixteen. */
export function redye(shader, changes) {
  const entries = Object.entries(changes);
  const pairs = Array.from({ length: MOST_COLORS }, (_, index) => entries[index] ?? entries[0]);
  const uniforms = [0, 1].flatMap((side) => pairs.flatMap((pair) => [...Skia.Color(pair[side])].slice(0, 3)));
  return effect().makeShaderWithChildren(uniforms, [shader]);
}
