// Each recipe returns one repeat, in artboard units at 100%. A shape may overhang it: repeats are not clipped.
import { times, TURN } from '../tiles/noise';
import { circle, curve, polygon, rectangle } from './shapes';

const solid = (shapes) => ({ strength: 1, d: shapes.join('') });

/** Copies a small motif into a larger repeat, so that a panel needs few repeats. */
const block = (columns, rows, motif) =>
  times(columns * rows, (index) => motif(index % columns, Math.floor(index / columns)));

/**
 * An awning stripe: each is [width, the gap after it, strength]. No stripe is like its neighbours, because a few equal
 * bars on the side of a shoe are a trademark.
 */
const AWNING = [
  [21, 3, 1],
  [2.5, 9, 1],
  [8, 0, 0.45],
  [5, 14, 1],
  [2, 4, 1],
  [15, 0, 0.45],
  [11, 5, 1],
  [3, 12, 0.45],
  [3.5, 3, 1],
  [7, 0, 1],
  [24, 0, 0.45],
  [2, 8, 1],
  [14, 4, 1],
  [5, 3, 0.45],
  [4, 16, 1],
  [10, 3, 0.45],
  [2, 5, 1],
  [8, 11, 1],
  [3, 5, 0.45],
];

export function stripes() {
  const height = 300;
  let width = 0;
  const bars = AWNING.map(([breadth, gap, strength]) => {
    // Started off the repeat's edge, so that no stripe's side lies on the join.
    const d = rectangle(width - 10, 0, breadth, height);
    width += breadth + gap;
    return { strength, d };
  });
  const layer = (strength) => ({
    strength,
    d: bars.flatMap((bar) => (bar.strength === strength ? bar.d : [])).join(''),
  });
  return { width, height, angle: 98, layers: [layer(0.45), layer(1)] };
}

export function dots() {
  const dot = (column, row) => circle(42 * (column + (row % 2) / 2), 21 * row, 7.5);
  return { width: 168, height: 168, layers: [solid(block(4, 8, dot))] };
}

export function checker() {
  const square = (column, row) => rectangle(30 * (2 * column + (row % 2) + 0.5), 30 * (row + 0.5), 30, 30);
  return { width: 180, height: 180, layers: [solid(block(3, 6, square))] };
}

export function grid() {
  const size = 168;
  const rules = (count, weight) =>
    times(count, (index) => {
      const offset = (index * size) / count - weight / 2;
      return rectangle(offset, 0, weight, size) + rectangle(0, offset, size, weight);
    });
  return { width: size, height: size, layers: [{ strength: 0.4, d: rules(12, 1.2).join('') }, solid(rules(4, 3.4))] };
}

export function chevron() {
  const zigzag = (y) => times(7, (corner) => [30 * corner, y + 24 * (corner % 2)]);
  const band = (row) => polygon([...zigzag(36 * row), ...zigzag(36 * row + 16).reverse()]);
  return { width: 180, height: 180, layers: [solid(times(5, band))] };
}

/** Ribbons that swell at each crest and thin in each trough, like the stroke of a broad nib. */
export function waves() {
  const [width, pitch, steps] = [104, 26, 16];
  const edge = (row, side) =>
    times(steps + 1, (step) => {
      const phase = (TURN * step) / steps;
      return [(width * step) / steps, pitch * row + 11 * Math.cos(phase) + side * (5.2 - 2.6 * Math.cos(phase + 0.7))];
    });
  const ribbon = (row) => `${curve(edge(row, -1))}${curve(edge(row, 1).reverse(), 'L')}Z`;
  return { width, height: 8 * pitch, layers: [solid(times(8, ribbon))] };
}

export function houndstooth() {
  const unit = 12;
  const tooth = [
    [0, 0],
    [1, 0],
    [2, -1],
    [2, 0],
    [3, 0],
    [2, 1],
    [2, 2],
    [0, 4],
    [0, 3],
    [1, 2],
    [0, 2],
    [0, 1],
    [-1, 2],
    [-2, 2],
  ];
  const check = (column, row) =>
    polygon(tooth.map(([x, y]) => [unit * (x + 4 * column + 0.5), unit * (y + 4 * row + 0.5)]));
  return { width: 16 * unit, height: 16 * unit, layers: [solid(block(4, 4, check))] };
}
