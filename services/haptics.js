import * as Haptics from 'expo-haptics';

export default {
  playSelection: () => Haptics.selectionAsync(),
  playImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  playWarning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)
};
