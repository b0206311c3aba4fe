import { MATERIAL_SETS } from '../../catalog/schemes';
import { inTurn } from '../../utils/lists';
import { completePanels } from '../design';
import { layPalette } from '../palette/layout';

/** The day's palette laid on a shoe. Each step of `shuffle` moves on to the next scheme and the next materials. */
export function dailyPanels(inspiration, { silhouetteId = inspiration.silhouetteId, shuffle = 0 } = {}) {
  const turn = inspiration.firstLayout + shuffle;
  const worn = layPalette(silhouetteId, inspiration.palette, { turn, addsNeutrals: true });
  const materials = Object.entries(inTurn(MATERIAL_SETS[silhouetteId], turn));
  return completePanels(silhouetteId).map((style) => ({
    ...style,
    colorHex: worn[style.panelId],
    materialId: materials.find(([, panelIds]) => panelIds.split(' ').includes(style.panelId))?.[0] ?? style.materialId,
  }));
}
