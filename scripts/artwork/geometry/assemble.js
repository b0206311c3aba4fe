import { overlap, pathOf, subtract, unite } from './paths';

const PIECE_DEFAULTS = {
  group: 'upper',
  thickness: 1,
  lift: 1,
  padding: 0,
  stitchRows: [],
  stitchLines: '',
  holes: '',
  grooves: [],
  scoops: [],
  folds: [],
  airbrush: [],
};

const WIDEST_PERFORATION = 10;

function isPerforation(contour) {
  const { width, height } = pathOf(contour).computeTightBounds();
  return Math.max(width, height) <= WIDEST_PERFORATION;
}

/** Perforations come and go with the material, so they are kept apart from the holes that laces need. */
function sortHoles(punched) {
  const contours = punched.match(/M[^M]+/g) ?? [];
  return {
    holes: contours.filter((contour) => !isPerforation(contour)).join(''),
    perforations: contours.filter(isPerforation).join(''),
  };
}

function cutPieces(view, last) {
  const pieces = [];
  for (const authored of view.pieces) {
    const piece = { ...PIECE_DEFAULTS, ...authored, pattern: pathOf(authored.shape) };
    const parent = piece.within && pieces.findLast(({ panelId }) => panelId === piece.within);
    if (piece.within && !parent) throw new Error(`${piece.panelId} must come after ${piece.within}.`);
    const trim = parent ? parent.path : piece.group === 'upper' ? last : null;
    const path = trim ? overlap(piece.pattern, trim) : piece.pattern;
    pieces.push({ ...piece, ...sortHoles(piece.holes), parent, trim, path });
  }
  return pieces;
}

/** Subtracts pieces as drawn where it can, because Skia's path operations stumble on edges that coincide. */
function visiblePartOf(piece, piecesAbove) {
  const uncovered = piecesAbove.reduce((rest, above) => {
    if (above.parent === piece || above.trim === piece.trim) return subtract(rest, above.pattern);
    return piecesAbove.includes(above.parent) ? rest : subtract(rest, above.path);
  }, piece.pattern);
  return piece.trim ? overlap(uncovered, piece.trim) : uncovered;
}

/**
 * Turns an authored view into paths. Each piece gains `pattern` (as drawn), `path` (trimmed) and `visible`;
 * `forms` holds the body that each group of pieces is lit as.
 */
export function assemble(view) {
  const last = pathOf(view.last);
  const cut = cutPieces(view, last);
  const pieces = cut.map((piece, index) => ({ ...piece, visible: visiblePartOf(piece, cut.slice(index + 1)) }));
  const forms = { upper: last };
  for (const { group, path, trim } of pieces) {
    if (!trim) forms[group] = forms[group] ? unite(forms[group], path) : path;
  }
  return { pieces, forms, outline: Object.values(forms).reduce(unite) };
}
