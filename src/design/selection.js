// A selection is a list of panel ids, with the one chosen last at its end.
import { findPanel, PANEL_GROUPS } from '../catalog/silhouettes';

export const isSameSelection = (a, b) => a.length === b.length && a.every((panelId) => b.includes(panelId));

export const groupsOf = (silhouetteId) =>
  PANEL_GROUPS.map((group) => ({
    ...group,
    panelIds: group.panelIds.filter((panelId) => findPanel(silhouetteId, panelId)),
  }));

export const panelsColored = ({ panels }, hex) =>
  panels.filter(({ colorHex }) => colorHex === hex).map(({ panelId }) => panelId);

/** Null for an empty one. */
export function nameOfSelection(silhouetteId, panelIds) {
  if (panelIds.length <= 1) return findPanel(silhouetteId, panelIds[0])?.name ?? null;
  return (
    groupsOf(silhouetteId).find((group) => isSameSelection(group.panelIds, panelIds))?.name ??
    `${panelIds.length} panels`
  );
}
