import { MOODS } from '../../catalog/dailyMoods';
import { findDye } from '../../catalog/dyes';
import { hexOf } from '../../utils/color';
import { clamp } from '../../utils/numbers';

const HUE_OFFSETS = [0, 30, 180, 210, 330];

/** In the order of a mood's cast. */
const ROLES = ['base', 'overlay', 'anchor', 'accent', 'detail'];

// Inside 40–85 and 25–80 by as much as rounding to a hex can move a colour.
const SATURATION = [41.5, 83.5];
const LIGHTNESS = [25.3, 79.7];

/** How far the hash may move a dye's saturation and lightness, either way. */
const DRIFT = { s: 3, l: 1.5 };

const pick = (items, byte) => items[byte % items.length];
const drift = (reach, byte) => reach * (byte / 127.5 - 1);

function mixDye(hue, tone, nextByte) {
  const { name, s, l } = findDye(hue, tone);
  const hex = hexOf({
    h: hue,
    s: clamp(s + drift(DRIFT.s, nextByte()), ...SATURATION),
    l: clamp(l + drift(DRIFT.l, nextByte()), ...LIGHTNESS),
  });
  return { hex, hue, name };
}

/** The five named colours on `baseHue`, and a scene that suits them. `nextByte` deals out the day's hash. */
export function choosePalette(baseHue, nextByte) {
  const { cast, scenes } = pick(MOODS[Math.floor((baseHue * MOODS.length) / 360)], nextByte());
  const palette = HUE_OFFSETS.map((offset) => {
    const part = cast.findIndex((member) => member.offset === offset);
    return { ...mixDye((baseHue + offset) % 360, cast[part].tone, nextByte), role: ROLES[part] };
  });
  return { palette, scene: pick(scenes, nextByte()) };
}
