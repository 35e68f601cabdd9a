import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { callApi } from '../api/client';
import { useIsInForeground } from '../api/live';
import { startEndpoints } from '../api/startEndpoints';
import { showFailure } from '../feedback/toasts';
import { platform } from '../platform';
import type { PushGateway } from '../platform/pushGateway';
import { useIsOffline } from '../stores/connection';
import { refreshPermission, usePushState } from '../stores/push';
import { useSession } from '../stores/session';

const IS_REGISTERED_KEY = 'benchpot.deviceRegistered';

async function registerDevice(push: PushGateway) {
  const deviceToken = await push.getDeviceToken();
  await push.register(deviceToken);
  await AsyncStorage.setItem(IS_REGISTERED_KEY, 'true');
  await callApi(startEndpoints.registerDevice, { deviceToken });
}

/** Without a device, the server sends important notices by e-mail instead. */
async function unregisterDevice(push: PushGateway) {
  if ((await AsyncStorage.getItem(IS_REGISTERED_KEY)) === null) return;
  await callApi(startEndpoints.unregisterDevice, {});
  await push.unregister();
  await AsyncStorage.removeItem(IS_REGISTERED_KEY);
}

/** Makes the registration match the permission. A failure is stored as `registrationError`. */
export function syncDeviceRegistration() {
  const { push } = platform();
  const { permission } = usePushState.getState();
  if (!push || !permission) return;
  const request = permission === 'granted' ? registerDevice(push) : unregisterDevice(push);
  request.then(
    () => usePushState.setState({ registrationError: undefined }),
    (registrationError: unknown) => usePushState.setState({ registrationError }),
  );
}

/** Syncs on every return to the foreground, since the permission or the token may have changed. */
export function useDeviceRegistration() {
  const sessionToken = useSession(state => state.session?.token);
  const permission = usePushState(state => state.permission);
  const isInForeground = useIsInForeground();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isInForeground) refreshPermission().catch(showFailure);
  }, [isInForeground]);

  useEffect(() => {
    if (sessionToken && permission && isInForeground && !isOffline) syncDeviceRegistration();
  }, [sessionToken, permission, isInForeground, isOffline]);
}
