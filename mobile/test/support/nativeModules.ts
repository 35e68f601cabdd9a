import '@shopify/flash-list/jestSetup';
import { NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => require('./networking'));
globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;

// These libraries publish a mock of their native side.
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// For the others, the library's own JavaScript runs on a mock of its native module.
let keychainEntry;
Object.assign(NativeModules, {
  RNKeychainManager: {
    getConstants: () => ({}),
    getGenericPasswordForOptions: async () => keychainEntry ?? false,
    setGenericPasswordForOptions: jest.fn(async (_options, username, password) => {
      keychainEntry = { username, password };
      return { storage: 'keychain' };
    }),
    async resetGenericPasswordForOptions() {
      keychainEntry = undefined;
    },
  },
  RNShare: { getConstants: () => ({}), isBase64File: async () => false, open: jest.fn() },
  RNDocumentPicker: { pick: jest.fn() },
  RNPermissions: { getConstants: () => ({}), request: jest.fn() },
  ImagePicker: { launchCamera: jest.fn(), launchImageLibrary: jest.fn() },
  RNCDatePicker: { open: jest.fn() },
  RNCTimePicker: { open: jest.fn() },
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  ReactNativeFs: {
    getConstants: () => ({ CachesDirectoryPath: '/caches' }),
    mkdir: jest.fn(async () => undefined),
    downloadFile: jest.fn(),
    moveFile: jest.fn(async () => undefined),
    exists: jest.fn(async () => false),
    unlink: jest.fn(async () => undefined),
  },
  SettingsManager: { getConstants: () => ({ settings: { AppleLanguages: ['en-IE'] } }) },
});
