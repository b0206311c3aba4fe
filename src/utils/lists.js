/** The first of the items with the lowest score, or undefined if there are none. */
export function lowest(items, scoreOf) {
  const scores = items.map(scoreOf);
  return items[scores.indexOf(scores.reduce((least, score) => Math.min(least, score), Infinity))];
}

/** Round and round the list, either way. */
export const inTurn = (items, turn) => items.at(turn % items.length);

export const replaceAt = (items, place, item) => items.map((other, index) => (index === place ? item : other));
