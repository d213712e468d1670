import * as Haptics from 'expo-haptics';

// A phone without a motor is no reason to stop.
export const tick = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(() => {});

export const buzzFailure = () =>
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(() => {});
