import type { Device } from '..';
import { systemBrowser } from './browser';
import { camera } from './camera';
import { DateInput } from './DateInput';
import { files } from './files';
import { notifications } from './notifications';
import { secureStore } from './secureStore';
import { sharing } from './sharing';

export const browser: Device = {
  serverUrl: location.origin,
  locales: () => navigator.languages,
  watchConnection(onChange) {
    const report = () => onChange(navigator.onLine);
    addEventListener('online', report);
    addEventListener('offline', report);
    report();
  },
  secureStore,
  sharing,
  systemBrowser,
  files,
  camera,
  notifications,
  DateInput,
};
