// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import { createApp } from './App';
import { name } from './app.json';
import type { AppAdapters } from './src/platform';
import { createNativeDevice } from './src/platform/native';

export function registerPhoneApp(serverUrl: string, adapters: AppAdapters) {
  const App = createApp({ ...createNativeDevice(serverUrl), ...adapters });
  AppRegistry.registerComponent(name, () => App);
}
