import { chooseLanguage, type Language } from '@benchpot/domain/i18n/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { translator } from '../i18n';

const STORAGE_KEY = 'benchpot.language';

/** Switches the app to `language`, and stores it for the next start. */
export async function setLanguage(language: Language) {
  if (language !== translator.language) await translator.changeLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}

/** Applies the stored language. Without one, the app stays in the device's language. */
export async function restoreLanguage() {
  const language = await AsyncStorage.getItem(STORAGE_KEY);
  if (language) await translator.changeLanguage(chooseLanguage([language]));
}
