import { MATERIAL_SETS, NEUTRALS, PAPER, COLOR_BLOCKING } from '../../catalog/dailySchemes';
import { completePanels } from '../design';

const isWarm = (hue) => hue < 110 || hue >= 320;

/** The key of `groups` that lists the panel. */
const groupOf = (groups, panelId) => Object.keys(groups).find((key) => groups[key].split(' ').includes(panelId));

function paintsFor(palette) {
  const byRole = Object.fromEntries(palette.map(({ role, hex }) => [role.toLowerCase(), hex]));
  const base = palette.find(({ role }) => role === 'Base');
  return { ...NEUTRALS, paper: isWarm(base.hue) ? PAPER.warm : PAPER.cool, ...byRole };
}

/** The day's palette laid on a shoe. Each step of `shuffle` moves on to the next scheme and the next materials. */
export function dailyPanels(inspiration, { silhouetteId = inspiration.silhouetteId, shuffle = 0 } = {}) {
  const inTurn = (choices) => choices[(inspiration.firstLayout + shuffle) % choices.length];
  const scheme = inTurn(COLOR_BLOCKING[silhouetteId]);
  const materials = inTurn(MATERIAL_SETS[silhouetteId]);
  const paints = paintsFor(inspiration.palette);
  return completePanels(silhouetteId).map((style) => ({
    ...style,
    colorHex: paints[groupOf(scheme, style.panelId)],
    materialId: groupOf(materials, style.panelId) ?? style.materialId,
  }));
}
