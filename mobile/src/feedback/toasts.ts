import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { ApiError } from '../api/client';
import { translator } from '../i18n';

/** What to tell someone about a failure: the server's own words, or what the device reported. */
export function describeFailure(error: unknown): string {
  if (error instanceof ApiError) return Object.values(error.fields)[0] ?? error.message;
  return translator.t('common.deviceFailure', {
    cause: error instanceof Error ? error.message : String(error),
  });
}

let visibleToast: ToastShowParams | undefined;

function showToast(toast: ToastShowParams) {
  visibleToast = toast;
  Toast.show({
    ...toast,
    onHide() {
      if (visibleToast === toast) visibleToast = undefined;
    },
  });
}

/** Moves the visible toast to the topmost remaining host. Called after a host has unmounted. */
export function restoreToast() {
  if (visibleToast) showToast(visibleToast);
}

function showMessage(type: 'success' | 'error', message: string, visibilityTime: number) {
  showToast({ type, text1: message, visibilityTime });
  // On a phone, `role="alert"` does not make a screen reader announce the toast.
  AccessibilityInfo.announceForAccessibility(message);
}

export const showSuccess = (message: string) => showMessage('success', message, 2500);

export const showProblem = (message: string) => showMessage('error', message, 5000);

export const showFailure = (error: unknown) => showProblem(describeFailure(error));
