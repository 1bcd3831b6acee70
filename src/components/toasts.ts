import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { AppError, getErrorDetails } from '../domain/errors';
import { translateError } from '../i18n';

export type ToastOptions = {
  tone?: 'success' | 'danger' | 'info';
  action?: { label: string; onPress(): unknown };
  offersSystemSettings?: boolean;
};

const VISIBLE_MS = 4_000;
const VISIBLE_WITH_ACTION_MS = 8_000;

export function showToast(message: string, options: ToastOptions = {}): void {
  const hasAction = options.action || options.offersSystemSettings;
  Toast.show({
    type: 'card',
    text1: message,
    props: options,
    visibilityTime: hasAction ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), {
    tone: 'danger',
    offersSystemSettings: getErrorDetails(error).code === 'permissionDenied',
  });
}

/** The user-facing message of a caught error. Anything but an `AppError` is a defect, and is logged. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof AppError)) {
    console.error(error);
  }
  return translateError(getErrorDetails(error));
}
