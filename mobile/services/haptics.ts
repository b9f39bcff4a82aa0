import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function playAnswerHaptic(isCorrect: boolean): void {
  const type = isCorrect ? NotificationFeedbackType.Success : NotificationFeedbackType.Error;
  // The screen shows the same outcome, so a device without haptics loses nothing.
  notificationAsync(type).catch(() => undefined);
}
