/** Null if a permission was granted, and otherwise what would get it: 'retry' or 'settings'. */
export function denialOf({ granted, canAskAgain }) {
  if (granted) return null;
  return canAskAgain ? 'retry' : 'settings';
}
