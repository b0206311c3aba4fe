import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// Not every device has a motor, and nothing depends on it.
const quietly = (feedback) => () => void feedback().catch(() => {});

export const haptics = {
  tick: quietly(() => selectionAsync()),
  success: quietly(() => notificationAsync(NotificationFeedbackType.Success)),
  error: quietly(() => notificationAsync(NotificationFeedbackType.Error)),
};
