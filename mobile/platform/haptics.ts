import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// A phone without a vibrator refuses, which is no reason to interrupt anything.
const feel = (feedback: Promise<void>): void => void feedback.catch(() => {});

export const haptics = {
  select: (): void => feel(selectionAsync()),
  success: (): void => feel(notificationAsync(NotificationFeedbackType.Success)),
  error: (): void => feel(notificationAsync(NotificationFeedbackType.Error)),
};
