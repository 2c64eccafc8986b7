import { noop } from "es-toolkit/function/noop";
import * as Haptics from "expo-haptics";

const FEEDBACK_BY_KIND = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(kind: keyof typeof FEEDBACK_BY_KIND): void {
  // The promise rejects on a device without a vibration motor.
  FEEDBACK_BY_KIND[kind]().catch(noop);
}
