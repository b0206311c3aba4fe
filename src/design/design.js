import { randomUUID } from 'expo-crypto';
import { findSilhouette } from '../catalog/silhouettes';
import { timestamp } from '../utils/dates';
import { colorsOfStyle, completeStyle, isSameStyle } from './panelStyle';
import { isSameStroke } from './strokes';

export const FORMAT_VERSION = 1;

/** Every panel of the shoe in catalogue order: its defaults, overlaid with any matching entry of `styles`. */
export const completePanels = (silhouetteId, styles = []) =>
  findSilhouette(silhouetteId).panels.map((panel) =>
    completeStyle(
      panel,
      styles.find((style) => style.panelId === panel.panelId),
    ),
  );

/**
 * A design under a new id. Strokes gain a `position`, which rises in paint order and never changes,
 * so that undo, storage and the canvas can all tell cheaply what an edit did.
 */
export function createDesign({ silhouetteId, name, panels, strokes = [], createdAt }) {
  const now = timestamp();
  return {
    id: randomUUID(),
    name,
    silhouetteId,
    panels: completePanels(silhouetteId, panels),
    strokes: strokes.map((stroke, position) => ({ ...stroke, position })),
    createdAt: createdAt ?? now,
    updatedAt: now,
    formatVersion: FORMAT_VERSION,
  };
}

export const hasSameArtwork = (a, b) =>
  a.silhouetteId === b.silhouetteId &&
  a.strokes.length === b.strokes.length &&
  a.panels.every((style, index) => isSameStyle(style, b.panels[index])) &&
  a.strokes.every((stroke, index) => isSameStroke(stroke, b.strokes[index]));

export const styleOf = (design, panelId) => design.panels.find((style) => style.panelId === panelId);

/** Each colour once: the panels' own, then those laid over them, then brushwork. */
export function colorsIn({ panels, strokes }) {
  const found = new Set(panels.map((style) => style.colorHex));
  for (const hex of panels.flatMap(colorsOfStyle)) found.add(hex);
  for (const stroke of strokes) found.add(stroke.colorHex);
  return [...found];
}
