import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecureStore } from '..';

const service = 'benchpot.session';

export const secureStore: SecureStore = {
  async read() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async write(secret) {
    // A push can start the app while the phone is locked, and the token must stay out of backups.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    const result = await setGenericPassword('session', secret, { service, accessible });
    if (!result) throw new Error(`The keychain did not store the entry "${service}".`);
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
