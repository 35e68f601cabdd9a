import type { PushMessage } from '@benchpot/domain/contract/notices';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from 'nanoid/non-secure';
import { platform } from '../../mobile/src/platform';
import type { PushGateway } from '../../mobile/src/platform/pushGateway';

const DEVICE_TOKEN_KEY = 'benchpot.dev.deviceToken';
const POLL_INTERVAL_MS = 1000;

const handlers = new Set<(message: PushMessage) => Promise<void>>();
let pollTimer: ReturnType<typeof setInterval> | undefined;

async function pollMessages(deviceToken: string) {
  const response = await fetch(`${platform().serverUrl}/dev/push/${deviceToken}/messages`);
  for (const message of (await response.json()) as PushMessage[]) {
    for (const handler of handlers) await handler(message);
  }
}

/** Polls the development server's push stand-in, so it receives only while the app is running. */
export const push: PushGateway = {
  async getDeviceToken() {
    const deviceToken = (await AsyncStorage.getItem(DEVICE_TOKEN_KEY)) ?? nanoid();
    await AsyncStorage.setItem(DEVICE_TOKEN_KEY, deviceToken);
    return deviceToken;
  },
  register(deviceToken) {
    clearInterval(pollTimer);
    pollTimer = setInterval(() => {
      pollMessages(deviceToken).catch((error: unknown) => console.info('Push poll failed', error));
    }, POLL_INTERVAL_MS);
    return Promise.resolve();
  },
  unregister() {
    clearInterval(pollTimer);
    return Promise.resolve();
  },
  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};
