import {
  convert,
  gamutMapOKLCH,
  hexToRGB,
  lerp,
  lerpAngle,
  MapToL,
  OKLCH,
  RGBToHex,
  sRGB,
  sRGBGamut,
} from '@texel/color';

// Below this chroma a colour has no hue worth passing through.
const GREY = 0.03;

/** The colour a `share` of the way along evenly spaced `hexes`. It goes round the hues, so it never passes through grey. */
function blendAlong(hexes, share) {
  const place = share * (hexes.length - 1);
  if (Number.isInteger(place)) return hexes[place];
  const [from, to] = [Math.floor, Math.ceil].map((round) => convert(hexToRGB(hexes[round(place)]), sRGB, OKLCH));
  const [fromHue, toHue] = [from[1] < GREY ? to : from, to[1] < GREY ? from : to].map((color) => color[2]);
  const blend = [
    lerp(from[0], to[0], place % 1),
    lerp(from[1], to[1], place % 1),
    lerpAngle(fromHue, toHue, place % 1),
  ];
  return RGBToHex(gamutMapOKLCH(blend, sRGBGamut, sRGB, undefined, MapToL)).toUpperCase();
}

export const rampThrough = (hexes, steps) =>
  Array.from({ length: steps + 1 }, (_, step) => blendAlong(hexes, step / steps));
