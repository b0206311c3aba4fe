import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colors } from '../../constants/theme';

export const ICON_FONT = MaterialCommunityIcons.font;

/** Decoration: the control around it carries the label. */
export function Icon({ name, size = 24, tone = 'text', color = colors[tone] }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
}
