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
