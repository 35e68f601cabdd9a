import Toast from 'react-native-toast-message';
import { ApiError } from '../api/client';
import { translator } from '../i18n';

/** What to tell someone about a failure: the server's own words, or what the device reported. */
export function describeFailure(error: unknown): string {
  if (error instanceof ApiError) return Object.values(error.fields)[0] ?? error.message;
  return translator.t('common.deviceFailure', {
    cause: error instanceof Error ? error.message : String(error),
  });
}

export const showSuccess = (message: string) =>
  Toast.show({ type: 'success', text1: message, visibilityTime: 2500 });

export const showProblem = (message: string) =>
  Toast.show({ type: 'error', text1: message, visibilityTime: 5000 });

export const showFailure = (error: unknown) => showProblem(describeFailure(error));
