import NetInfo from '@react-native-community/netinfo';
import { Platform, Settings } from 'react-native';
import type { Device } from '..';
import { systemBrowser } from './browser';
import { camera } from './camera';
import { DateInput } from './DateInput';
import { files } from './files';
import { notifications } from './notifications';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { SheetDragHandle } from './SheetDragHandle';

function getPreferredLocales() {
  if (Platform.OS === 'ios') return Settings.get('AppleLanguages') as string[];
  return [Intl.DateTimeFormat().resolvedOptions().locale];
}

function watchConnection(onChange: (isConnected: boolean) => void) {
  // The default reachability probe calls a Google host; our own requests already tell us the same.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // `isConnected` is null until the system has reported.
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}

export const createNativeDevice = (serverUrl: string): Device => ({
  serverUrl: serverUrl.replace(/\/$/, ''),
  locales: getPreferredLocales,
  watchConnection,
  secureStore,
  sharing,
  systemBrowser,
  files,
  camera,
  notifications,
  DateInput,
  SheetDragHandle,
});
