import { lerp, times } from '../tiles/noise';
import { blob } from './shapes';

/** Marching squares: where `field` crosses `level` inside `box`, as lines that keep higher ground on their right. */
export function traceContours(field, level, { x, y, width, height }, step) {
  const [columns, rows] = [Math.round(width / step), Math.round(height / step)];
  const grid = times(rows + 1, (row) =>
    times(columns + 1, (column) => {
      const at = [x + column * step, y + row * step];
      return { at, id: row * (columns + 1) + column, rise: field(...at) - level };
    }),
  );
  const links = new Map();
  times(rows * columns, (cell) => {
    const [column, row] = [cell % columns, Math.floor(cell / columns)];
    const corners = [grid[row][column], grid[row][column + 1], grid[row + 1][column + 1], grid[row + 1][column]];
    const crossings = corners.flatMap((from, side) => crossing(from, corners[(side + 1) % 4]));
    crossings.forEach((start, index) => {
      if (start.isDescent) links.set(start.key, { start, end: crossings[(index + 1) % crossings.length] });
    });
  });
  return joinLinks(links);
}

function crossing(from, to) {
  if (from.rise > 0 === to.rise > 0) return [];
  const t = from.rise / (from.rise - to.rise);
  const at = [lerp(from.at[0], to.at[0], t), lerp(from.at[1], to.at[1], t)];
  return [{ at, key: `${Math.min(from.id, to.id)}:${Math.max(from.id, to.id)}`, isDescent: from.rise > 0 }];
}

function joinLinks(links) {
  const ends = new Set([...links.values()].map((link) => link.end.key));
  const openFirst = [...links.keys()].sort((one, other) => ends.has(one) - ends.has(other));
  return openFirst.flatMap((first) => {
    if (!links.has(first)) return [];
    const points = [links.get(first).start.at];
    let key = first;
    while (links.has(key)) {
      const { end } = links.get(key);
      links.delete(key);
      points.push(end.at);
      key = end.key;
    }
    return [{ points, isClosed: key === first }];
  });
}

/** Evenly spaced points about `spacing` apart. A closed line does not repeat its first point. */
export function respace({ points, isClosed }, spacing) {
  const marks = [0];
  points
    .slice(1)
    .forEach(([x, y], index) => marks.push(marks[index] + Math.hypot(x - points[index][0], y - points[index][1])));
  const count = Math.max(isClosed ? 6 : 1, Math.round(marks.at(-1) / spacing));
  const spaced = times(count, (index) => {
    const distance = (marks.at(-1) * index) / count;
    const next = marks.findIndex((mark) => mark > distance);
    const t = (distance - marks[next - 1]) / (marks[next] - marks[next - 1]);
    return points[next - 1].map((value, axis) => lerp(value, points[next][axis], t));
  });
  return isClosed ? spaced : [...spaced, points.at(-1)];
}

/** The outline of drops of ink, `{ at, radius }`, that run together. A greater `flow` fills more between them. */
export function inkBlot(drops, { flow, spacing }) {
  const margin = Math.max(...drops.map((drop) => drop.radius)) + 5 * flow;
  const [[left, right], [top, bottom]] = [0, 1].map((axis) => {
    const values = drops.map((drop) => drop.at[axis]);
    return [Math.min(...values) - margin, Math.max(...values) + margin];
  });
  const wetness = (x, y) =>
    Math.log(
      drops.reduce((sum, { at, radius }) => sum + Math.exp((radius - Math.hypot(x - at[0], y - at[1])) / flow), 0),
    );
  return traceContours(wetness, 0, { x: left, y: top, width: right - left, height: bottom - top }, spacing / 4)
    .filter((line) => line.points.length > 20)
    .map((line) => blob(respace(line, spacing)))
    .join('');
}
