import { SCHEMES } from '../../catalog/dailySchemes';
import { completePanels } from '../design';

const NEUTRALS = { paper: '#F3EFE6', stone: '#C4BEB2', ink: '#232326', gum: '#B07A45' };

export function dailyPanels(inspiration, { silhouetteId = inspiration.silhouetteId, shuffle = 0 } = {}) {
  const schemes = SCHEMES[silhouetteId];
  const { colors } = schemes[(inspiration.firstLayout + shuffle) % schemes.length];
  const paints = {
    ...NEUTRALS,
    ...Object.fromEntries(inspiration.palette.map(({ role, hex }) => [role.toLowerCase(), hex])),
  };
  const styles = Object.entries(colors).flatMap(([paint, panelIds]) =>
    panelIds.split(' ').map((panelId) => ({ panelId, colorHex: paints[paint] })),
  );
  return completePanels(silhouetteId, styles);
}
