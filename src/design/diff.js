import { isSameStyle } from './panelStyle';

/** Both lists are in `position` order, and strokes never change in place, so one walk finds the difference. */
export function diffStrokes(before, after) {
  const removed = [];
  const added = [];
  let old = before === after ? before.length : 0;
  let next = old;
  while (old < before.length || next < after.length) {
    if (before[old] === after[next]) {
      old++;
      next++;
    } else if (next === after.length || (old < before.length && before[old].position <= after[next].position)) {
      removed.push(before[old++]);
    } else {
      added.push(after[next++]);
    }
  }
  return { removed, added };
}

/** The styles in `after` that differ from those in `before`. */
export const changedPanels = (before, after) => after.filter((style, index) => !isSameStyle(before[index], style));

/** What turns one version of a design's artwork into another. */
export const diffDesigns = (before, after) => ({
  oldPanels: changedPanels(after.panels, before.panels),
  newPanels: changedPanels(before.panels, after.panels),
  ...diffStrokes(before.strokes, after.strokes),
});

export const isEmptyDiff = ({ newPanels, removed, added }) => newPanels.length + removed.length + added.length === 0;

export const reverseDiff = ({ oldPanels, newPanels, removed, added }) => ({
  oldPanels: newPanels,
  newPanels: oldPanels,
  removed: added,
  added: removed,
});

function patchStrokes(strokes, { removed, added }) {
  if (removed.length + added.length === 0) return strokes;
  const patched = [];
  let gone = 0;
  let placed = 0;
  for (const stroke of strokes) {
    while (placed < added.length && added[placed].position < stroke.position) patched.push(added[placed++]);
    if (gone < removed.length && stroke === removed[gone]) gone++;
    else patched.push(stroke);
  }
  while (placed < added.length) patched.push(added[placed++]);
  return patched;
}

const patchPanels = (panels, { newPanels }) =>
  newPanels.length === 0
    ? panels
    : panels.map((style) => newPanels.find(({ panelId }) => panelId === style.panelId) ?? style);

export const applyDiff = (design, diff) => ({
  ...design,
  panels: patchPanels(design.panels, diff),
  strokes: patchStrokes(design.strokes, diff),
});
