// What a mirror finish reflects of a photo studio. Red is shade, green is patent's highlights, blue is metal's brightness.
import { blurred, smoothstep } from './fields';

/** Metal's grain hides steps this large, and the maps pack smaller for them. */
const METAL_STEP = 5;

const band = (value, from, to, softness) =>
  smoothstep(from - softness, from + softness, value) * (1 - smoothstep(to - softness, to + softness, value));

/** Where a surface sends the eye, in degrees: `bearing` to the right, `elevation` upwards. */
const reflectionOf = (across, down) => ({
  bearing: (-2 * Math.atan(across / Math.hypot(1, down)) * 180) / Math.PI,
  elevation: (2 * Math.atan(down) * 180) / Math.PI,
});

function patentHighlight({ bearing, elevation }) {
  const softbox = band(elevation, 32, 56, 2) * band(bearing, -75, 75, 20) * (0.5 + 0.5 * smoothstep(28, 56, elevation));
  const strip = band(bearing, -82, -58, 4) * band(elevation, -30, 40, 14);
  const overhead = band(elevation, 92, 108, 2) * smoothstep(80, 108, elevation);
  const ceiling = smoothstep(-2, 4, elevation) * (0.03 + 0.2 * smoothstep(0, 130, elevation));
  // The lit table is all that a panel low on the side can mirror. Its far edge is sharp, and it dims towards the shoe.
  const floor =
    smoothstep(-9, -14, elevation) *
    (0.08 + 0.34 * smoothstep(-46, -12, elevation)) *
    (0.35 + 0.65 * band(bearing, -30, 30, 22));
  return Math.min(1, Math.max(0.9 * softbox, 0.6 * strip, 0.3 * overhead) + ceiling + floor);
}

function metalBrightness({ bearing, elevation }) {
  const softbox = band(elevation, 14, 62, 22) * band(bearing, -90, 90, 45);
  const strip = band(bearing, -85, -50, 16) * band(elevation, -45, 40, 25);
  const floor = band(elevation, -85, -38, 18);
  const ceiling = smoothstep(85, 135, elevation);
  return Math.min(1, 0.18 + 0.82 * Math.max(softbox, 0.8 * strip) + 0.36 * floor + 0.4 * ceiling);
}

const horizonShade = ({ elevation }) => 0.1 * band(elevation, -40, 1, 6);

export function bakeGloss(light, frame, { across, down }) {
  // A reflection squeezed thinner than a pixel would break into beads.
  const [horizon, patent, metal] = [horizonShade, patentHighlight, metalBrightness].map((look) =>
    blurred(
      across.map((slope, index) => look(reflectionOf(slope, down[index]))),
      frame,
      1,
    ),
  );
  const gloss = light.slice();
  for (let index = 0; index < across.length; index++) {
    const at = index * 4;
    const [shade, glint] = [light[at] / 255, light[at + 2] / 255];
    const open = 1 - smoothstep(0.2, 0.75, shade);
    gloss[at] = 255 * (shade + (1 - shade) * horizon[index]);
    gloss[at + 1] = 255 * Math.max(open * patent[index], glint);
    gloss[at + 2] = METAL_STEP * Math.round((255 / METAL_STEP) * Math.max(open * metal[index], glint));
  }
  return gloss;
}
