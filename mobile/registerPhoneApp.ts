// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { installPlatform, type AppAdapters } from './src/platform';
import { createNativeDevice } from './src/platform/native';
import { listenForPushes } from './src/push/listenForPushes';

export function registerPhoneApp(serverUrl: string, adapters: AppAdapters) {
  installPlatform({ ...createNativeDevice(serverUrl), ...adapters });
  listenForPushes();
  AppRegistry.registerComponent(name, () => App);
}
