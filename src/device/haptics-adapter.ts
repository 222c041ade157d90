import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from './haptics';

// Feedback is optional: a device without a vibration motor must not cause an unhandled rejection.
function ignoreRejection(feedback: Promise<void>) {
  feedback.catch(() => undefined);
}

export const hapticsAdapter: Haptics = {
  playSelection() {
    ignoreRejection(selectionAsync());
  },
  playSuccess() {
    ignoreRejection(notificationAsync(NotificationFeedbackType.Success));
  },
  playError() {
    ignoreRejection(notificationAsync(NotificationFeedbackType.Error));
  },
};
