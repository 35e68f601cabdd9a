import { Linking } from 'react-native';
import type { SystemBrowser } from '../browser';

export const systemBrowser: SystemBrowser = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
};
