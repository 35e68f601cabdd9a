import { chooseLanguage, type Language } from '@benchpot/domain/i18n/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { activateLanguage, activateStartLanguage } from '../i18n';
import { platform } from '../platform';

const STORAGE_KEY = 'benchpot.language';

/** Switches the app to `language`, and stores it for the next start. */
export async function setLanguage(language: Language) {
  await activateLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}

/** Activates the stored language, or the device's language if none is stored. */
export async function restoreLanguage() {
  const storedLanguage = await AsyncStorage.getItem(STORAGE_KEY);
  await activateStartLanguage(
    chooseLanguage(storedLanguage ? [storedLanguage] : platform().locales()),
  );
}
