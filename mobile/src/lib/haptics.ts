import * as Haptics from "expo-haptics";

// A device that cannot vibrate rejects, and that is no error.
const felt = (play: () => Promise<void>) => () => void play().catch(() => {});

export const haptics = {
  select: felt(() => Haptics.selectionAsync()),
  impact: felt(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  success: felt(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  error: felt(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
