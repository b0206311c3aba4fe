import { Text } from 'react-native';
import { colors, type } from '../../constants/theme';

/** Text in one of the theme's type styles and colours. */
export function Txt({ variant = 'body', tone = 'text', center, style, ...props }) {
  return <Text {...props} style={[type[variant], { color: colors[tone] }, center && { textAlign: 'center' }, style]} />;
}
