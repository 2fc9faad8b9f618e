import { noop } from "es-toolkit";
import * as Haptics from "expo-haptics";

// A device without a vibrator rejects these calls, which must not fail the action that they accompany.
export const haptics = {
  playTap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(noop),
  playSelection: () => Haptics.selectionAsync().catch(noop),
  playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(noop),
  playError: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(noop),
};
