import { chooseLanguage, type Language } from '@benchpot/domain/i18n/languages';
import type { Problem } from '@benchpot/domain/i18n/problems';
import { addTranslation, createTranslator } from '@benchpot/domain/i18n/translator';
import type { texts as allEnglishTexts } from './en';
import { texts as englishStartTexts } from './en/start';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof allEnglishTexts };
  }
}

export const translator = createTranslator(
  { en: { translation: englishStartTexts } },
  {
    saveMissing: true,
    missingKeyHandler: (_languages, _namespace, key) =>
      console.error(`Translation key "${key}" is not loaded.`),
  },
);

// Each language's `start.ts` holds the texts of the start screens: the team list and the Kitty.
const START_TEXT_LOADERS = { nl: () => import('./nl/start'), de: () => import('./de/start') };
const ALL_TEXT_LOADERS = {
  en: () => import('./en'),
  nl: () => import('./nl'),
  de: () => import('./de'),
};
const fullyLoadedLanguages = new Set<Language>();

export const getCurrentLanguage = () => chooseLanguage([translator.language]);

export async function loadAllTexts(language = getCurrentLanguage()) {
  const translation = await ALL_TEXT_LOADERS[language]();
  if (!fullyLoadedLanguages.has(language)) addTranslation(translator, language, translation);
  fullyLoadedLanguages.add(language);
}

/** Switches to `language` with only the start screens' texts. Call it before any screen is loaded. */
export async function activateStartLanguage(language: Language) {
  if (language === translator.language) return;
  if (language !== 'en') addTranslation(translator, language, await START_TEXT_LOADERS[language]());
  await translator.changeLanguage(language);
}

/** Loads the texts of `language`, then switches to it. If loading fails, the language is unchanged. */
export async function activateLanguage(language: Language) {
  if (language === translator.language) return;
  await loadAllTexts(language);
  await translator.changeLanguage(language);
}

export const translateProblem = ({ code, params }: Problem): string =>
  translator.t(`errors.${code}`, { ...params });
