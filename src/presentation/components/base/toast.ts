import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { describeError } from '../../errors/describeError';
import type { ErrorText } from '../../errors/errorText';

const CONFIRMATION_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;

/** Confirms an action. A toast is drawn under any open modal, so a dialog shows its own errors. */
export function showToast(message: string): void {
  Toast.show({ type: 'success', text1: message, visibilityTime: CONFIRMATION_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorText({ message, advice }: ErrorText): void {
  Toast.show({ type: 'error', text1: message, text2: advice, visibilityTime: ERROR_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows the sentences of `describeError` for a caught value. */
export function showErrorToast(error: unknown): void {
  showErrorText(describeError(error));
}
