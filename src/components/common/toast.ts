import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastContent {
  message: string;
  detail?: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const TOAST_TYPE = 'message';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

/** iOS draws a modal above the toast, so a modal shows its errors inline instead. */
export function showToast(content: ToastContent): void {
  const { message, detail, action } = content;
  Toast.show({
    type: TOAST_TYPE,
    props: content,
    visibilityTime: (action ?? detail) ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(
    [message, detail, action?.label].filter(Boolean).join('. '),
  );
}

export function hideToast(): void {
  Toast.hide();
}
