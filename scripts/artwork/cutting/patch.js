// A patch maps the artboard to cloth: two bicubic polynomials, over a `frame` that takes its box to -1…1.
// A wish is `{ x, y, along, across }`: the gradients that the cloth's two coordinates should have at that point.
const ORDER = 4;
const TERMS = Array.from({ length: ORDER ** 2 }, (_, index) => [index % ORDER, Math.floor(index / ORDER)]);

/** Holds a patch calm where no wish does. */
const STIFFNESS = 2e-5;

const dot = (one, other) => one.reduce((sum, value, index) => sum + value * other[index], 0);

function frameOf(wishes) {
  const ranges = ['x', 'y'].map((axis) => {
    const values = wishes.map((wish) => wish[axis]);
    return [Math.min(...values) - 2, Math.max(...values) + 2];
  });
  return [
    ...ranges.map(([least, most]) => Math.round((least + most) / 2)),
    ...ranges.map(([least, most]) => +(2 / (most - least)).toPrecision(3)),
  ];
}

/** How fast each term grows at a point, to the right and downwards. */
function slopesAt([centreX, centreY, perX, perY], { x, y }) {
  const [s, t] = [(x - centreX) * perX, (y - centreY) * perY];
  return [
    TERMS.map(([i, j]) => i && i * s ** (i - 1) * t ** j * perX),
    TERMS.map(([i, j]) => j && j * s ** i * t ** (j - 1) * perY),
  ];
}

/** Gauss-Jordan elimination. Normal equations are positive definite, so they need no pivoting. */
function solve(rows) {
  rows.forEach((pivot, column) => {
    for (const row of rows.filter((other) => other !== pivot)) {
      const factor = row[column] / pivot[column];
      pivot.forEach((value, at) => (row[at] -= factor * value));
    }
  });
  return rows.map((row, index) => row.at(-1) / row[index]);
}

function fitCoordinate(frame, wishes, coordinate) {
  const calm = STIFFNESS * wishes.length * frame[2] * frame[3];
  const rows = TERMS.map((_, row) => [...TERMS.map((_term, column) => (row === column ? calm : 0)), 0]);
  for (const wish of wishes) {
    slopesAt(frame, wish).forEach((slopes, axis) => {
      const equation = [...slopes, wish[coordinate][axis]];
      slopes.forEach((slope, row) => equation.forEach((value, column) => (rows[row][column] += slope * value)));
    });
  }
  return solve(rows);
}

/** The patch that comes closest to the wishes, by least squares. */
export function fitPatch(wishes) {
  const frame = frameOf(wishes);
  return { frame, along: fitCoordinate(frame, wishes, 'along'), across: fitCoordinate(frame, wishes, 'across') };
}

/** The mean miss of a patch's gradients. A small one is about the turn, in radians, that it is out by. */
export function misfit(patch, wishes) {
  const missAt = (wish) =>
    slopesAt(patch.frame, wish).flatMap((slopes, axis) =>
      ['along', 'across'].map((coordinate) => dot(slopes, patch[coordinate]) - wish[coordinate][axis]),
    );
  return wishes.reduce((sum, wish) => sum + Math.hypot(...missAt(wish)), 0) / wishes.length / Math.SQRT2;
}
