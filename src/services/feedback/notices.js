import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';
import { colors } from '../../constants/theme';
import { haptics } from './haptics';

const notice = (backgroundColor, duration, feel) => (message) => {
  feel?.();
  AccessibilityInfo.announceForAccessibility(message);
  showMessage({ message, backgroundColor, duration });
};

export const notices = {
  info: notice(colors.text, 4000),
  success: notice(colors.success, 2000, haptics.success),
  error: notice(colors.danger, 5000, haptics.error),
};
