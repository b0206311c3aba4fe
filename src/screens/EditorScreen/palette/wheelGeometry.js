// Hue runs clockwise from the right of a wheel, and saturation out from its middle. Its radius is 1.
import { turning } from '../../../design/palette/edits';
import { hexOf, hslOf } from '../../../utils/color';
import { lowest } from '../../../utils/lists';
import { clamp } from '../../../utils/numbers';
import { distance } from '../../../utils/points';

const MIDDLE = { x: 0, y: 0 };
// Black and white have no hue to show, so a drag brings them this far in.
const LIGHTNESS = [12, 90];

const hueAt = ({ x, y }) => ((Math.atan2(y, x) * 180) / Math.PI + 360) % 360;

export function placeOf(hex) {
  const { h, s } = hslOf(hex);
  const angle = (h * Math.PI) / 180;
  return { x: (Math.cos(angle) * s) / 100, y: (Math.sin(angle) * s) / 100 };
}

/** A drag moves the nearest of the `hexes` within `reach` of its start. With none there, it turns them all. */
export function changesForDrag(hexes, start, finger, reach) {
  const held = lowest(hexes, (hex) => distance(placeOf(hex), start));
  if (!held || distance(placeOf(held), start) > reach) return turning(hexes, Math.round(hueAt(finger) - hueAt(start)));
  const { x, y } = placeOf(held);
  const place = { x: x + finger.x - start.x, y: y + finger.y - start.y };
  const s = 100 * Math.min(1, distance(place, MIDDLE));
  return { [held]: hexOf({ h: hueAt(place), s, l: clamp(hslOf(held).l, ...LIGHTNESS) }) };
}
