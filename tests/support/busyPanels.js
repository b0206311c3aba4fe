import { FACES, LETTERED_PANELS } from '../../src/catalog/lettering';
import { MATERIALS } from '../../src/catalog/materials';
import { PATTERNS } from '../../src/catalog/patterns';
import { completePanels } from '../../src/design/design';
import { seededRandom } from './samples';

/** A random colour, material and pattern on every panel: the heaviest to draw. */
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

/** The same with a different fade on each, and all the lettering that there can be: the longest code. */
export function fullestPanels(silhouetteId) {
  const others = busyPanels(silhouetteId, 2);
  return busyPanels(silhouetteId).map((style, index) => {
    const { colorHex, patternTintHex, patternScale } = others[index];
    const place = LETTERED_PANELS.indexOf(style.panelId);
    const text = ['Ẃ€Łñ™Ø‰ŽĞ…Æę', 'ẅ†Ůç•Þ“ŧĐ—Œį', 'Ệ№Жλ₿ỹ→ΩẶ★ю∑'][place];
    return {
      ...style,
      fade: { colors: [colorHex, patternTintHex], angle: patternScale + 59 },
      ...(text && { lettering: { text, faceId: FACES[place].id, colorHex: others[place].colorHex } }),
    };
  });
}
