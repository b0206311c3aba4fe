import { colorName } from './colorName';
import { stopsOf } from './fade';
import { tintOf } from './panelStyle';

const BASE_COAT = 'on ';

/** Each panel's brush and pencil colours, by its id. */
export function brushColorsOf({ panels, strokes }) {
  const found = Object.fromEntries(panels.map(({ panelId }) => [panelId, new Set()]));
  for (const { panelId, colorHex } of strokes) found[panelId].add(colorHex);
  return found;
}

/** The paints that a design takes, most used first: each `{ hex, name, where }`, which gives its panels' numbers. */
export function paintListOf(design) {
  const brushColors = brushColorsOf(design);
  const coats = [
    [BASE_COAT, stopsOf],
    ['pattern on ', (style) => (style.patternId ? [tintOf(style)] : [])],
    ['lettering on ', ({ lettering }) => (lettering ? [lettering.colorHex] : [])],
    ['brushed on ', ({ panelId }) => brushColors[panelId]],
  ];
  const paints = new Map();
  for (const [coat, colorsOn] of coats) {
    design.panels.forEach((style, index) => {
      for (const hex of new Set(colorsOn(style))) {
        const uses = paints.get(hex) ?? {};
        paints.set(hex, { ...uses, [coat]: [...(uses[coat] ?? []), index + 1] });
      }
    });
  }
  const panelCount = (uses) => uses[BASE_COAT]?.length ?? 0;
  return [...paints]
    .sort(([, a], [, b]) => panelCount(b) - panelCount(a))
    .map(([hex, uses]) => ({
      hex,
      name: colorName(hex),
      where: Object.entries(uses)
        .map(([coat, numbers]) => coat + numbers.join(', '))
        .join('; '),
    }));
}
