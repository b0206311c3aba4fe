// Edits to a design's whole palette. None touches a material or a pattern.
import { COLOR_BLOCKING } from '../../catalog/schemes';
import { hexOf, hslOf, lightnessOf, turnedBy } from '../../utils/color';
import { inTurn, lowest } from '../../utils/lists';
import { changedPanels } from '../diff';
import { recolor, restyleEach } from '../edits';
import { runKeyOf } from '../fade';
import { colorsOfStyle } from '../panelStyle';
import { isNeutral, layPalette, timesWorn } from './layout';

// As shares of one panel.
const USE = { panel: 1, overPanel: 0.4, stroke: 0.01 };

/** A design's colours, most used first. */
export function paletteOf({ panels, strokes }) {
  const uses = new Map();
  const count = (hex, use) => uses.set(hex, (uses.get(hex) ?? 0) + use);
  for (const style of panels)
    colorsOfStyle(style).forEach((hex, index) => count(hex, index === 0 ? USE.panel : USE.overPanel));
  for (const stroke of strokes) count(stroke.colorHex, USE.stroke);
  return [...uses.keys()].sort((a, b) => uses.get(b) - uses.get(a));
}

/** The changes, for `recolor`, that turn these colours round the wheel together. */
export const turning = (hexes, degrees) =>
  degrees % 360 === 0 ? {} : Object.fromEntries(hexes.map((hex) => [hex, turnedBy(hex, degrees)]));

/** Trades colours between panels wherever one would swallow its own tint or brushwork. */
function keepMarksVisible({ panels, strokes }, worn) {
  const marks = Object.fromEntries(panels.map((style) => [style.panelId, new Set(colorsOfStyle(style).slice(1))]));
  for (const { panelId, colorHex } of strokes) marks[panelId].add(colorHex);
  const panelIds = Object.keys(worn);
  for (const id of panelIds) {
    const other =
      marks[id].has(worn[id]) && panelIds.find((each) => !marks[id].has(worn[each]) && !marks[each].has(worn[id]));
    if (other) [worn[id], worn[other]] = [worn[other], worn[id]];
  }
}

/** Panels that share a fade take one colour, or its run would break. A colour that loses its place takes another. */
function keepFadesWhole({ panels }, worn) {
  for (const style of panels.filter(({ fade }) => fade)) {
    const leader = panels.find((other) => runKeyOf(other) === runKeyOf(style));
    if (leader === style) continue;
    if (timesWorn(worn, worn[style.panelId]) === 1) {
      const spare = panels.findLast(({ panelId, fade }) => !fade && timesWorn(worn, worn[panelId]) > 1);
      if (!spare) continue;
      worn[spare.panelId] = worn[style.panelId];
    }
    worn[style.panelId] = worn[leader.panelId];
  }
}

function lay(design, colors, options) {
  const worn = layPalette(design.silhouetteId, colors, options);
  keepMarksVisible(design, worn);
  keepFadesWhole(design, worn);
  return restyleEach(Object.entries(worn).map(([panelId, colorHex]) => ({ panelId, colorHex })))(design);
}

/** The panels' colours, laid another way. Each lap of the schemes gives the lead to another colour. */
export const shuffleColors = (turn) => (design) => {
  const onPanels = new Set(design.panels.map(({ colorHex }) => colorHex));
  const hexes = [...onPanels].sort();
  const schemes = COLOR_BLOCKING[design.silhouetteId];
  const colors = hexes.map((_, index) => ({ hex: inTurn(hexes, index + Math.floor(turn / schemes.length)) }));
  for (const skipped of schemes.keys()) {
    const shuffled = lay(design, colors, { turn: turn + skipped });
    if (changedPanels(design.panels, shuffled.panels).length > 0) return shuffled;
  }
  return design;
};

/** A new colour for each old one, as light as it and no two alike, so that tints and brushwork keep their drawing. */
function successors(oldHexes, newHexes) {
  const unused = new Set(newHexes);
  const hues = newHexes.filter((hex) => !isNeutral(hex));
  return Object.fromEntries(
    oldHexes.map((hex, index) => {
      const heir = lowest([...unused], (other) => Math.abs(lightnessOf(other) - lightnessOf(hex)));
      unused.delete(heir);
      return [hex, heir ?? (hues.length > 0 ? hexOf({ ...hslOf(hex), h: hslOf(inTurn(hues, index)).h }) : hex)];
    }),
  );
}

/** Dresses the shoe in `colors`, each `{ hex, role? }`, and in whichever of its own are `locked`. */
export const wearPalette =
  (colors, { locked, turn }) =>
  (design) => {
    const hexes = colors.map(({ hex }) => hex);
    const isUnlocked = (hex) => !locked.includes(hex);
    const marks = new Set([
      ...design.panels.flatMap((style) => colorsOfStyle(style).slice(1)),
      ...design.strokes.map(({ colorHex }) => colorHex),
    ]);
    const palette = paletteOf(design);
    const followed = recolor(
      successors(
        palette.filter((hex) => marks.has(hex) && isUnlocked(hex)),
        hexes.filter(isUnlocked),
      ),
    )(design);
    const kept = palette.filter(
      (hex) => locked.includes(hex) && !hexes.includes(hex) && design.panels.some(({ colorHex }) => colorHex === hex),
    );
    const all = [...colors, ...kept.map((hex) => ({ hex }))];
    // Where there are more colours than panels, the locked ones come first.
    const dropped = all
      .filter(({ hex }) => isUnlocked(hex))
      .reverse()
      .slice(0, Math.max(0, all.length - design.panels.length));
    const wanted = all.filter((color) => !dropped.includes(color));
    return lay(followed, wanted, { turn, addsNeutrals: true });
  };
