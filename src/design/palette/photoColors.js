import { chromaOf, differenceOf, hexOfRgb } from '../../utils/color';
import { lowest } from '../../utils/lists';

const MOST_COLORS = 5;
const SAMPLES_ACROSS = 64;
const CLUSTERS = 24;
// In ΔE: shades of one cloth in different light, and colours far enough apart to be two on a shoe.
const ALIKE = 10;
const DISTINCT = 17;
// As shares of the picture. Anything smaller is more likely a blurred edge, though a strong colour may be a badge.
const SMALLEST = { dull: 0.03, strong: 0.003 };
const STRONG_CHROMA = 90;

export function colorOfPixel({ width, data }, x, y) {
  const at = 4 * (y * width + x);
  return hexOfRgb(data[at], data[at + 1], data[at + 2]);
}

/** An even grid of the picture's pixels, each with the `zone` that it lies in. */
function samplesOf({ width, height, data }) {
  return Array.from({ length: SAMPLES_ACROSS ** 2 }, (_, index) => {
    const [across, down] = [index % SAMPLES_ACROSS, Math.floor(index / SAMPLES_ACROSS)].map(
      (step) => (step + 0.5) / SAMPLES_ACROSS,
    );
    const at = 4 * (Math.floor(down * height) * width + Math.floor(across * width));
    const out = Math.max(Math.abs(across - 0.5), Math.abs(down - 0.5));
    return {
      r: data[at],
      g: data[at + 1],
      b: data[at + 2],
      zone: out > 0.45 ? 'rim' : out < 0.2 ? 'middle' : 'between',
    };
  });
}

function clustersOf(samples) {
  // Loaded here, since the library does much work as it loads.
  const { argbFromRgb, QuantizerWu } = require('@material/material-color-utilities');
  const centres = new QuantizerWu().quantize(
    samples.map(({ r, g, b }) => argbFromRgb(r, g, b)),
    CLUSTERS,
  );
  const clusters = centres.map((argb) => ({ r: (argb >> 16) & 255, g: (argb >> 8) & 255, b: argb & 255, members: [] }));
  for (const sample of samples) {
    lowest(clusters, ({ r, g, b }) => (r - sample.r) ** 2 + (g - sample.g) ** 2 + (b - sample.b) ** 2).members.push(
      sample,
    );
  }

  const merged = [];
  for (const { r, g, b, members } of clusters.sort((one, other) => other.members.length - one.members.length)) {
    const hex = hexOfRgb(r, g, b);
    const like = merged.find((cluster) => differenceOf(cluster.hex, hex) < ALIKE);
    if (like) like.members = like.members.concat(members);
    else merged.push({ hex, members });
  }
  const meanOf = (members) =>
    ['r', 'g', 'b'].map((key) => members.reduce((sum, sample) => sum + sample[key], 0) / members.length);
  return merged.map(({ members }) => ({ members, hex: hexOfRgb(...meanOf(members)) }));
}

/** Up to five `{ hex, role? }` that someone would name in a picture, most telling first. */
export function photoColors(pixels) {
  const samples = samplesOf(pixels);
  const inZone = (some, wanted) => some.filter(({ zone }) => zone === wanted).length;
  const found = clustersOf(samples)
    .map(({ hex, members }) => {
      const [rim, middle] = ['rim', 'middle'].map((zone) => inZone(members, zone) / inZone(samples, zone));
      const share = members.length / samples.length;
      // A close-up of a jersey fills the middle too, and is no background.
      return {
        hex,
        share,
        isBackground: rim > 0.5 && middle < rim / 2,
        weight: Math.sqrt(share + middle) * (60 + chromaOf(hex)),
      };
    })
    .filter(({ hex, share }) => share >= (chromaOf(hex) > STRONG_CHROMA ? SMALLEST.strong : SMALLEST.dull))
    .sort((one, other) => other.weight - one.weight);

  const subject = found.filter(({ isBackground }) => !isBackground);
  const chosen = [];
  for (const { hex } of subject.length > 0 ? subject : found) {
    if (chosen.every((other) => differenceOf(other, hex) > DISTINCT)) chosen.push(hex);
  }
  // Left to itself, a shadow would take the largest part from a strong colour.
  return chosen
    .slice(0, MOST_COLORS)
    .map((hex, index) => (index === 0 && chromaOf(hex) > STRONG_CHROMA ? { hex, role: 'anchor' } : { hex }));
}
