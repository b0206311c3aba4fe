import { MATERIALS } from '../../src/catalog/materials';
import { PATTERNS } from '../../src/catalog/patterns';
import { completePanels } from '../../src/design/design';
import { seededRandom } from './samples';

/** A random colour, material and pattern on every panel: the heaviest to draw, and the longest code. */
export function busyPanels(silhouetteId, seed = 1) {
  const random = seededRandom(seed);
  const hex = () =>
    `#${Math.floor(random() * 0xffffff)
      .toString(16)
      .padStart(6, '0')
      .toUpperCase()}`;
  return completePanels(silhouetteId).map(({ panelId }) => ({
    panelId,
    colorHex: hex(),
    materialId: random.pick(MATERIALS).id,
    patternId: random.pick(PATTERNS).id,
    patternTintHex: hex(),
    patternScale: 50 + Math.floor(random() * 151),
  }));
}
