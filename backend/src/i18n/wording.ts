import { errors } from '@benchpot/domain/i18n/en/errors';
import { notices } from '@benchpot/domain/i18n/en/notices';
import type { Language } from '@benchpot/domain/i18n/languages';
import { createTranslator, type MessageParams } from '@benchpot/domain/i18n/translator';
import { accountMail } from './en/accountMail';
import { documents } from './en/documents';
import { feed } from './en/feed';
import { general } from './en/general';
import { inviteMail } from './en/inviteMail';
import { teamMail } from './en/teamMail';

const en = { errors, notices, general, accountMail, inviteMail, teamMail, feed, documents };

type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;
type KeysOf<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string
    ? WithoutPlural<Key>
    : `${Key}.${KeysOf<Texts[Key]>}`;
}[keyof Texts & string];

export type Wording = (key: KeysOf<typeof en>, params?: MessageParams) => string;

const translator = createTranslator({ en: { translation: en } });

/** The server's texts in one language: errors, notices, mails and documents. */
export const wordingIn =
  (language: Language): Wording =>
  (key, params) =>
    translator.t(key, { ...params, lng: language });
