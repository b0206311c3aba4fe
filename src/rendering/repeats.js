/** The offset of every copy of `motif` that reaches `box`, when copies step by `pitch` from the origin. */
export function repeatsOver(box, motif, pitch) {
  const offsets = (start, length) => {
    const first = Math.floor((box[start] - motif[start] - motif[length]) / pitch[length]) + 1;
    const end = Math.ceil((box[start] + box[length] - motif[start]) / pitch[length]);
    return Array.from({ length: end - first }, (_, index) => (first + index) * pitch[length]);
  };
  const columns = offsets('x', 'width');
  return offsets('y', 'height').flatMap((y) => columns.map((x) => ({ x, y })));
}

/** What `box` spans on a canvas that has since been scaled and turned by `degrees`. */
export function localBounds({ x, y, width, height }, scale, degrees) {
  const cos = Math.cos((degrees * Math.PI) / 180) / scale;
  const sin = Math.sin((degrees * Math.PI) / 180) / scale;
  const [middleX, middleY] = [x + width / 2, y + height / 2];
  const across = width * Math.abs(cos) + height * Math.abs(sin);
  const down = width * Math.abs(sin) + height * Math.abs(cos);
  return {
    x: middleX * cos + middleY * sin - across / 2,
    y: middleY * cos - middleX * sin - down / 2,
    width: across,
    height: down,
  };
}
