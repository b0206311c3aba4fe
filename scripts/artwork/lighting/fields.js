// A field is a Float32Array with one number for each pixel of a frame.

function boxBlurLines(field, lineCount, lineStride, length, stride, radius) {
  const line = new Float32Array(length);
  const at = (index) => line[Math.max(0, Math.min(length - 1, index))];
  for (let start = 0; start < lineCount * lineStride; start += lineStride) {
    for (let index = 0; index < length; index++) line[index] = field[start + index * stride];
    let sum = 0;
    for (let index = -radius; index <= radius; index++) sum += at(index);
    for (let index = 0; index < length; index++) {
      field[start + index * stride] = sum / (2 * radius + 1);
      sum += at(index + radius + 1) - at(index - radius);
    }
  }
}

/** Close to a Gaussian blur, and in floats: the slopes of Skia's 8-bit blurs would show as bands in a reflection. */
export function blurred(source, { width, height }, sigma) {
  const field = source.slice();
  const radius = Math.max(1, Math.round(sigma - 0.5));
  for (let pass = 0; pass < 3; pass++) {
    boxBlurLines(field, height, width, width, 1, radius);
    boxBlurLines(field, width, 1, height, width, radius);
  }
  return field;
}

/** The [x, y] deepest inside a coverage field, by chamfer distance. */
export function deepestPoint(coverage, frame) {
  const { width } = frame;
  const depth = coverage.map((covered) => (covered > 0.5 ? Infinity : 0));
  const relax = (at, way) => {
    if (!depth[at]) return;
    const row = at + way * width;
    depth[at] = Math.min(
      depth[at],
      depth[at + way] + 1,
      depth[row] + 1,
      depth[row - 1] + Math.SQRT2,
      depth[row + 1] + Math.SQRT2,
    );
  };
  for (let at = 0; at < depth.length; at++) relax(at, -1);
  for (let at = depth.length - 1; at >= 0; at--) relax(at, 1);
  const deepest = depth.reduce((best, value, at) => (value > depth[best] ? at : best), 0);
  return [frame.x + (deepest % width) + 0.5, frame.y + Math.floor(deepest / width) + 0.5];
}

export function smoothstep(from, to, value) {
  const t = Math.max(0, Math.min(1, (value - from) / (to - from)));
  return t * t * (3 - 2 * t);
}
