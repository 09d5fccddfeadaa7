import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
  selectionAsync,
} from 'expo-haptics';

/** @type {import('../services/device').Haptics} */
export const phoneHaptics = {
  playSelection: () => selectionAsync(),
  playSuccess: () => notificationAsync(NotificationFeedbackType.Success),
  playError: () => notificationAsync(NotificationFeedbackType.Error),
  playAlert: () => notificationAsync(NotificationFeedbackType.Warning),
  playHeavyImpact: () => impactAsync(ImpactFeedbackStyle.Heavy),
};
