// Each edit is a function from a design to the design that it leaves.
import { standoutTint } from '../utils/color';
import { styleOf } from './design';
import { recolorStyle, takenOff, withoutItems } from './panelStyle';

const mapPanels = (design, change) => ({ ...design, panels: design.panels.map(change) });

/** Overlays each panel with the entry of `styles` that names it. */
export const restylePanels = (styles) => (design) =>
  mapPanels(design, (style) => ({ ...style, ...styles.find(({ panelId }) => panelId === style.panelId) }));

export const restylePanel = (panelId, change) => restylePanels([{ panelId, ...change }]);

const setPattern = (panelId, patternId) => (design) => {
  const { colorHex, patternTintHex } = styleOf(design, panelId);
  const keepsTint = patternTintHex && patternTintHex !== colorHex;
  const tint = keepsTint ? patternTintHex : standoutTint(colorHex);
  return restylePanel(panelId, patternId ? { patternId, patternTintHex: tint } : takenOff('patternId'))(design);
};

/** `kind` is 'material' or 'pattern', and a null `id` takes it off. */
export const setItem = (panelId, kind, id) =>
  kind === 'material' ? restylePanel(panelId, { materialId: id }) : setPattern(panelId, id);

export const addStroke = (stroke) => (design) => {
  const position = (design.strokes[design.strokes.length - 1]?.position ?? -1) + 1;
  return { ...design, strokes: design.strokes.concat({ ...stroke, position }) };
};

export const removeStrokes = (isUnwanted) => (design) => ({
  ...design,
  strokes: design.strokes.filter((stroke) => !isUnwanted(stroke)),
});

export const clearPanel = (panelId) => removeStrokes((stroke) => stroke.panelId === panelId);

/** On panels, pattern tints and brushwork alike. */
export const replaceColor = (from, to) => (design) => {
  if (from === to) return design;
  const swap = (hex) => (hex === from ? to : hex);
  return {
    ...mapPanels(design, (style) => recolorStyle(style, swap)),
    strokes: design.strokes.map((stroke) => (stroke.colorHex === from ? { ...stroke, colorHex: to } : stroke)),
  };
};

/** Takes these materials and patterns off every panel, leaving its colour and plain finish. */
export const removeItems = (itemIds) => (design) =>
  mapPanels(design, (style) => withoutItems(style, (id) => itemIds.includes(id)));
