import type { Language } from '@benchpot/domain/i18n/languages';
import type { Problem } from '@benchpot/domain/i18n/problems';
import {
  addTranslation,
  createTranslator,
  type MessageParams,
} from '@benchpot/domain/i18n/translator';
import * as de from './de';
import { en } from './en';
import * as nl from './nl';

type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;
type KeysOf<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string
    ? WithoutPlural<Key>
    : `${Key}.${KeysOf<Texts[Key]>}`;
}[keyof Texts & string];

export type Translate = (key: KeysOf<typeof en>, params?: MessageParams) => string;

const translator = createTranslator({ en: { translation: en } });
addTranslation(translator, 'nl', nl);
addTranslation(translator, 'de', de);

/** The server's texts in one language: errors, notices, mails and documents. */
export const getTranslator =
  (language: Language): Translate =>
  (key, params) =>
    translator.t(key, { ...params, lng: language });

export function createProblemTranslator(language: Language) {
  const translate = getTranslator(language);
  return ({ code, params }: Problem) => translate(`errors.${code}`, params);
}
