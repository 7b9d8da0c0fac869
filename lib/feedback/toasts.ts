import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

type ToastType = 'success' | 'error' | 'info';

type ToastOptions = { type?: ToastType; onUndo?: () => void };

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 5000;

/** Show `message` in the ToastHost. `onUndo` adds an Undo button. */
export function showToast(message: string, { type = 'success', onUndo }: ToastOptions = {}): void {
  Toast.show({
    type,
    text1: message,
    props: { onUndo },
    visibilityTime: onUndo || type === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}
