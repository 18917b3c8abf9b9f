import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

/** Signals a confirmed action, such as a saved alert. */
export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

/** Signals a changed selection, such as a new chart range. */
export function playSelectionHaptic(): void {
  void selectionAsync();
}
