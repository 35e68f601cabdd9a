import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import type { Sharing } from '..';

export const sharing: Sharing = {
  async share(message) {
    const { success } = await Share.open({ message, failOnCancel: false });
    return success ? 'shared' : 'cancelled';
  },
  copy(text) {
    Clipboard.setString(text);
    return Promise.resolve();
  },
};
