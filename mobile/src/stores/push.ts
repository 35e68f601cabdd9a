import { create } from 'zustand';
import { platform } from '../platform';
import type { PermissionStatus } from '../platform/notifications';

interface PushState {
  /** Undefined until the system has answered. */
  permission?: PermissionStatus;
  /** Why the last attempt to register or unregister this device failed. */
  registrationError?: unknown;
}

export const usePushState = create<PushState>(() => ({}));

export const useCanRequestPermission = () =>
  usePushState(state => state.permission === 'undecided' && platform().push !== undefined);

export async function refreshPermission() {
  usePushState.setState({ permission: await platform().notifications.getPermission() });
}

export async function requestPermission() {
  usePushState.setState({ permission: await platform().notifications.requestPermission() });
}
