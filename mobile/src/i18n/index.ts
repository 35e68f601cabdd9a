import { chooseLanguage, type Language } from '@benchpot/domain/i18n/languages';
import type { Problem } from '@benchpot/domain/i18n/problems';
import { addTranslation, createTranslator } from '@benchpot/domain/i18n/translator';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const translator = createTranslator({ en: { translation: en } });

// English is part of the first download. On the web, each of these is a chunk of its own.
const TRANSLATION_LOADERS = { nl: () => import('./nl'), de: () => import('./de') };

/** Loads the texts of `language`, then switches to it. If loading fails, the language is unchanged. */
export async function activateLanguage(language: Language) {
  if (language === translator.language) return;
  if (language !== 'en')
    addTranslation(translator, language, await TRANSLATION_LOADERS[language]());
  await translator.changeLanguage(language);
}

export const getCurrentLanguage = () => chooseLanguage([translator.language]);

export const translateProblem = ({ code, params }: Problem): string =>
  translator.t(`errors.${code}`, { ...params });
