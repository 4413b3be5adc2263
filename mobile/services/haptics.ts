import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export interface Haptics {
  signalSelection(): void;
  signalSuccess(): void;
}

// A phone without a vibration motor rejects the call, which must not fail the user's action.
function ignoreFailure(): void {}

export const deviceHaptics: Haptics = {
  signalSelection() {
    selectionAsync().catch(ignoreFailure);
  },
  signalSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(ignoreFailure);
  },
};
