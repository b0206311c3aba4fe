import { isDark } from '../../utils/color';

/** A dark panel draws the eye more than a pale one. */
const DARK_WEIGHT = 1.6;

/** Colour and scene, as in "Navy Regatta". The colour is the one that leads the upper, so the name fits the shoe. */
export function colorwayName(palette, scene, panels) {
  const upper = panels.filter(({ materialId }) => materialId);
  const presence = ({ hex }) =>
    upper.filter(({ colorHex }) => colorHex === hex).length * (isDark(hex) ? DARK_WEIGHT : 1);
  const lead = palette.reduce((best, color) => (presence(color) > presence(best) ? color : best));
  return `${lead.name} ${scene}`;
}
