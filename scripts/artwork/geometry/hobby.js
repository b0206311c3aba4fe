// John Hobby's splines, as in METAFONT: the calmest curve through a few points. A cubic is four [x, y] points.
const RELAXATION_PASSES = 120;
const END_CURL = 0.8;

export const distance = ([ax, ay], [bx, by]) => Math.hypot(bx - ax, by - ay);

export const between = ([ax, ay], [bx, by], t) => [ax + (bx - ax) * t, ay + (by - ay) * t];

const stepFrom = ([x, y], angle, length) => [x + length * Math.cos(angle), y + length * Math.sin(angle)];

function handleLength(near, far) {
  const { sin, cos } = Math;
  const bulge = Math.SQRT2 * (sin(near) - sin(far) / 16) * (sin(far) - sin(near) / 16) * (cos(near) - cos(far));
  return (2 + bulge) / (3 * (1 + 0.618 * cos(near) + 0.382 * cos(far)));
}

export function cubicsThrough(points, isLoop) {
  const next = (index) => (index + 1) % points.length;
  const previous = (index) => (index + points.length - 1) % points.length;
  const isEnd = (index) => !isLoop && (index === 0 || index === points.length - 1);
  const chords = (isLoop ? points : points.slice(0, -1)).map((from, index) => {
    const to = points[next(index)];
    return { from, to, length: distance(from, to), angle: Math.atan2(to[1] - from[1], to[0] - from[0]) };
  });
  const turns = points.map((_, index) => {
    if (isEnd(index)) return 0;
    const turn = chords[index].angle - chords[previous(index)].angle;
    return Math.atan2(Math.sin(turn), Math.cos(turn));
  });

  // The angle between each chord and the curve that leaves its start.
  const departures = points.map(() => 0);
  const arrival = (index) => -turns[next(index)] - departures[next(index)];
  const balanced = (index) => {
    if (isEnd(index)) return END_CURL * (index === 0 ? arrival(0) : -departures[index - 1]);
    const before = 1 / chords[previous(index)].length;
    const after = 1 / chords[index].length;
    return (
      (after * arrival(index) - before * (2 * turns[index] + departures[previous(index)])) / (2 * (before + after))
    );
  };
  for (let pass = 0; pass < RELAXATION_PASSES; pass++) {
    points.forEach((_, index) => (departures[index] = balanced(index)));
  }

  return chords.map(({ from, to, length, angle }, index) => [
    from,
    stepFrom(from, angle + departures[index], length * handleLength(departures[index], arrival(index))),
    stepFrom(to, angle - arrival(index), -length * handleLength(arrival(index), departures[index])),
    to,
  ]);
}

export function splitCubic([start, handleA, handleB, end], t) {
  const [first, middle, last] = [between(start, handleA, t), between(handleA, handleB, t), between(handleB, end, t)];
  const [before, after] = [between(first, middle, t), between(middle, last, t)];
  const cut = between(before, after, t);
  return [
    [start, first, before, cut],
    [cut, after, last, end],
  ];
}
