/** Haptic feedback. It is never essential, so a device that cannot play it causes no error. */
import * as Haptics from 'expo-haptics';

const { ImpactFeedbackStyle, NotificationFeedbackType } = Haptics;

function ignoreError() {}

export const haptics = {
  playSelection: () => Haptics.selectionAsync().catch(ignoreError),
  playImpact: () => Haptics.impactAsync(ImpactFeedbackStyle.Medium).catch(ignoreError),
  playSuccess: () => Haptics.notificationAsync(NotificationFeedbackType.Success).catch(ignoreError),
  playError: () => Haptics.notificationAsync(NotificationFeedbackType.Error).catch(ignoreError),
};
