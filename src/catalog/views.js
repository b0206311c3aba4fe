import { BAKED_VIEWS } from './baked';

const found = {};

/**
 * One drawing of a shoe, in artboard units; `view` is 'side', 'top' or 'heel'.
 * Each panel's `path` is its visible shape, to be filled even-odd, and its `anchor` lies deep inside it.
 */
export function findView(silhouetteId, view) {
  const key = `${silhouetteId}/${view}`;
  found[key] ??= BAKED_VIEWS[key]?.();
  return found[key];
}
