import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export const haptics = {
  signalSuccess: () => impactAsync(ImpactFeedbackStyle.Light),
  signalError: () => notificationAsync(NotificationFeedbackType.Error),
};
