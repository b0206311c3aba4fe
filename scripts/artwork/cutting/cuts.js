// A cut is one piece of cloth on the shoe. Each costs the painter a draw, so pieces share one wherever they can.
import { svgOf } from '../geometry/paths';
import { drape } from './drape';
import { fitPatch, misfit } from './patch';

/** How much worse a piece may fit a shared cut than its own. */
const SHARING_TOLERANCE = 0.24;

/** In square units. A smaller piece shows too little cloth to earn a cut. */
const SMALLEST_CUT = 250;

/** In radians. A grain's light turns with it, so a grain is turned back from any heading beyond this. */
const MOST_GRAIN_TURN = 0.3;

/** Wider than any pattern's repeat. */
const BOLT_WIDTH = 540;

const wishesOf = (pieces) => pieces.flatMap(({ wishes }) => wishes);

function worstLoss(pieces) {
  const patch = fitPatch(wishesOf(pieces));
  return Math.max(...pieces.map(({ wishes, ownMisfit }) => misfit(patch, wishes) - ownMisfit));
}

const cheapest = (lots, costOf) =>
  lots.map((lot) => ({ lot, cost: costOf(lot) })).sort((one, other) => one.cost - other.cost)[0];

/** Sorts pieces, largest first, into lots that one patch can serve. */
function shareOut([largest, ...others]) {
  const lots = [[largest]];
  for (const piece of others.filter(({ area }) => area >= SMALLEST_CUT)) {
    const { lot, cost } = cheapest(lots, (each) => worstLoss([...each, piece]));
    if (cost < SHARING_TOLERANCE) lot.push(piece);
    else lots.push([piece]);
  }
  for (const scrap of others.filter(({ area }) => area < SMALLEST_CUT)) {
    cheapest(lots, (each) => worstLoss([...each, scrap])).lot.push(scrap);
  }
  return lots;
}

function grainTurnOf(lot) {
  if (lot[0].group === 'lace') return 0;
  const wishes = wishesOf(lot);
  const heading = wishes.reduce((sum, wish) => sum + wish.heading, 0) / wishes.length;
  return heading - Math.max(-MOST_GRAIN_TURN, Math.min(MOST_GRAIN_TURN, heading));
}

function cutOf(lot, order) {
  const { frame, along, across } = fitPatch(wishesOf(lot));
  // Irrational steps, so that no two cuts come from the same place on the bolt.
  const placed = ([, ...terms], step) =>
    [((lot[0].index * step) % 1) * BOLT_WIDTH, ...terms].map((term) => +term.toFixed(1));
  return {
    // The first cut fills the whole panel, and the others are laid over it.
    ...(order > 0 && { path: lot.map(({ visible }) => svgOf(visible)).join('') }),
    frame,
    along: placed(along, 0.7549),
    across: placed(across, 0.5698),
    grainTurn: +grainTurnOf(lot).toFixed(3),
  };
}

/** The cuts of one panel, from all the view's `pieces`. Hardware lies on the cloth of the piece beneath it. */
export function cutsOf(panelId, pieces, form) {
  const own = pieces
    .flatMap((piece, index) => (piece.panelId === panelId ? { ...piece, index, ...drape(piece, index, form) } : []))
    .filter(({ wishes, isHardware }, order) => wishes.length > 0 && !(isHardware && order > 0))
    .map((piece) => ({ ...piece, ownMisfit: misfit(fitPatch(piece.wishes), piece.wishes) }));
  return shareOut(own.sort((one, other) => other.area - one.area)).map(cutOf);
}
