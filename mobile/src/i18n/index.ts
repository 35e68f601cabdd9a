import { chooseLanguage } from '@benchpot/domain/i18n/languages';
import type { Problem } from '@benchpot/domain/i18n/problems';
import { createTranslator } from '@benchpot/domain/i18n/translator';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const translator = createTranslator({ en: { translation: en } });

export const currentLanguage = () => chooseLanguage([translator.language]);

export const wordProblem = ({ code, params }: Problem): string =>
  translator.t(`errors.${code}`, { ...params });
