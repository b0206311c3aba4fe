export const rectBetween = (left, top, right, bottom) => ({
  x: left,
  y: top,
  width: right - left,
  height: bottom - top,
});

export const rectAround = ({ x, y }, reach) => rectBetween(x - reach, y - reach, x + reach, y + reach);

export const grown = ({ x, y, width, height }, margin) =>
  rectBetween(x - margin, y - margin, x + width + margin, y + height + margin);

/** Null has none. */
export const areaOf = (rect) => (rect ? rect.width * rect.height : 0);

export const centerOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

/** Either may be null, for nothing. */
export const enclosing = (a, b) =>
  a && b
    ? rectBetween(
        Math.min(a.x, b.x),
        Math.min(a.y, b.y),
        Math.max(a.x + a.width, b.x + b.width),
        Math.max(a.y + a.height, b.y + b.height),
      )
    : (a ?? b);

export const overlaps = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

/** The part that both cover, or null. */
export const overlap = (a, b) =>
  overlaps(a, b)
    ? rectBetween(
        Math.max(a.x, b.x),
        Math.max(a.y, b.y),
        Math.min(a.x + a.width, b.x + b.width),
        Math.min(a.y + a.height, b.y + b.height),
      )
    : null;

export const scaleRect = ({ x, y, width, height }, scale) => ({
  x: x * scale,
  y: y * scale,
  width: width * scale,
  height: height * scale,
});

/** The whole pixels that a rectangle touches, and one more all round for smoothed edges. */
export const roundOut = ({ x, y, width, height }) =>
  rectBetween(Math.floor(x) - 1, Math.floor(y) - 1, Math.ceil(x + width) + 1, Math.ceil(y + height) + 1);

/** The scale and offset that centre `inner` in `box`, as large as fits. */
export function fitInto(inner, box) {
  const scale = Math.min(box.width / inner.width, box.height / inner.height);
  const [from, to] = [centerOf(inner), centerOf(box)];
  return { scale, x: to.x - from.x * scale, y: to.y - from.y * scale };
}
