import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// Haptics are optional feedback: a device without them must not fail the action.
function ignoreFailure(): void {
  return undefined;
}

export function playLightHaptic(): void {
  selectionAsync().catch(ignoreFailure);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignoreFailure);
}
