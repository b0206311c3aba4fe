// Each edit is a function from a design to the design that it leaves.
import { recolorStyle, takenOff, withAutomaticTint, withoutProperties } from './panelStyle';

const mapPanels = (design, change) => ({ ...design, panels: design.panels.map(change) });

/** Overlays each panel with what `changeFor(style)` gives, if anything. */
const restyleWith = (changeFor) => (design) =>
  mapPanels(design, (style) => {
    const change = changeFor(style);
    if (!change) return style;
    const isRecolored = change.colorHex && change.colorHex !== style.colorHex;
    return { ...(isRecolored ? withAutomaticTint(style) : style), ...change };
  });

/** Overlays each panel with the entry of `styles` that names it. */
export const restyleEach = (styles) => restyleWith((style) => styles.find(({ panelId }) => panelId === style.panelId));

export const restylePanels = (panelIds, change) => restyleWith(({ panelId }) => panelIds.includes(panelId) && change);

export const restylePanel = (panelId, change) => restylePanels([panelId], change);

/** Leaves out the panels that have no pattern. */
export const restylePatterns = (panelIds, change) =>
  restyleWith(({ panelId, patternId }) => patternId && panelIds.includes(panelId) && change);

/** Gives the panels one fade. `stops` start with their own colour, and that alone is no fade. */
export const setFade = (panelIds, [colorHex, ...colors], angle) =>
  restylePanels(panelIds, { colorHex, fade: colors.length > 0 ? { colors, angle } : undefined });

/** What a material or pattern changes on a panel. `kind` is 'material' or 'pattern', and a null `id` takes it off. */
export function itemChange({ colorHex, patternTintHex }, kind, id) {
  if (kind === 'material') return { materialId: id };
  return id
    ? { patternId: id, patternTintHex: patternTintHex === colorHex ? null : patternTintHex }
    : takenOff('patternId');
}

export const setItem = (panelIds, kind, id) =>
  restyleWith((style) => panelIds.includes(style.panelId) && itemChange(style, kind, id));

export const addStroke = (stroke) => (design) => {
  const position = (design.strokes[design.strokes.length - 1]?.position ?? -1) + 1;
  return { ...design, strokes: design.strokes.concat({ ...stroke, position }) };
};

export const removeStrokes = (isUnwanted) => (design) => ({
  ...design,
  strokes: design.strokes.filter((stroke) => !isUnwanted(stroke)),
});

export const clearPanel = (panelId) => removeStrokes((stroke) => stroke.panelId === panelId);

/** Changes colours on panels, pattern tints and brushwork alike. `changes` has the new hex under each old one. */
export const recolor = (changes) => (design) => {
  const swap = (hex) => changes[hex] ?? hex;
  const isKept = ({ colorHex }) => swap(colorHex) === colorHex;
  const { strokes } = design;
  return {
    ...mapPanels(design, (style) => recolorStyle(style, swap)),
    strokes: strokes.every(isKept)
      ? strokes
      : strokes.map((stroke) => (isKept(stroke) ? stroke : { ...stroke, colorHex: swap(stroke.colorHex) })),
  };
};

/** Takes these materials and patterns off every panel, leaving its colour and plain finish. */
export const removeItems = (itemIds) => (design) =>
  mapPanels(design, (style) => withoutProperties(style, (id) => itemIds.includes(id)));
