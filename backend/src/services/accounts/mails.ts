import { SIGN_IN_TOKEN_MINUTES } from '@benchpot/domain/rules/signIn';
import type { Scope } from '../../db/scope';
import type { UserRow } from '../../db/tables/accounts';
import type { SignInTokenRow } from '../../db/tables/signIn';
import { getTranslator, type Translate } from '../../i18n/translate';
import { composeMail, type Letter } from '../mail/layout';
import { mailQueue } from '../mail/queue';

type Recipient = Pick<UserRow, 'email' | 'language'>;
type Content = Omit<Letter, 'to' | 'language'>;

const LINK_PATHS = { magicLink: 'magic-link', passwordReset: 'reset-password' };

const getAppUrl = ({ world }: Scope, path: string) => `${world.settings.PUBLIC_URL}/${path}`;

/** Queues a mail whose content `getContent` builds in the recipient's language. */
export function queueMail(
  scope: Scope,
  { email, language }: Recipient,
  getContent: (translate: Translate) => Content,
) {
  const content = getContent(getTranslator(language));
  return mailQueue.add(scope, composeMail(scope, { ...content, to: email, language }));
}

// Anyone can have the next three mails sent to any address, so they contain no user-supplied text.

export const queueSignInTokenMail = (
  scope: Scope,
  recipient: Recipient,
  { purpose, token, code }: { purpose: SignInTokenRow['purpose']; token: string; code: string },
) =>
  queueMail(scope, recipient, translate => ({
    subject: translate(`accountMail.${purpose}.subject`),
    heading: translate(`accountMail.${purpose}.heading`),
    paragraphs: [translate(`accountMail.${purpose}.body`)],
    code,
    action: {
      label: translate(`accountMail.${purpose}.action`),
      url: getAppUrl(scope, `${LINK_PATHS[purpose]}/${token}`),
    },
    smallPrint: [
      translate('accountMail.codeValidity', { minutes: SIGN_IN_TOKEN_MINUTES }),
      translate('accountMail.notRequested'),
    ].join(' '),
  }));

export const queueNoAccountMail = (scope: Scope, recipient: Recipient) =>
  queueMail(scope, recipient, translate => ({
    subject: translate('accountMail.noAccount.subject'),
    heading: translate('accountMail.noAccount.heading'),
    paragraphs: [translate('accountMail.noAccount.body')],
    action: { label: translate('accountMail.noAccount.action'), url: getAppUrl(scope, 'sign-up') },
    smallPrint: translate('accountMail.notRequested'),
  }));

export const queueConfirmationMail = (
  scope: Scope,
  recipient: Recipient,
  token: string,
  validDays: number,
) =>
  queueMail(scope, recipient, translate => ({
    subject: translate('accountMail.confirmEmail.subject'),
    heading: translate('accountMail.confirmEmail.heading'),
    paragraphs: [translate('accountMail.confirmEmail.body', { days: validDays })],
    action: {
      label: translate('accountMail.confirmEmail.action'),
      url: getAppUrl(scope, `confirm-email/${token}`),
    },
    smallPrint: translate('accountMail.notRequested'),
  }));

export const queueEmailChangedMail = (scope: Scope, recipient: Recipient, newEmail: string) =>
  queueMail(scope, recipient, translate => ({
    subject: translate('accountMail.emailChanged.subject'),
    heading: translate('accountMail.emailChanged.heading'),
    paragraphs: [translate('accountMail.emailChanged.body', { email: newEmail })],
    warning: translate('accountMail.emailChanged.warning'),
  }));

export const queuePasswordChangedMail = (scope: Scope, recipient: Recipient) =>
  queueMail(scope, recipient, translate => ({
    subject: translate('accountMail.passwordChanged.subject'),
    heading: translate('accountMail.passwordChanged.heading'),
    paragraphs: [translate('accountMail.passwordChanged.body')],
    warning: translate('accountMail.passwordChanged.warning'),
    action: {
      label: translate('accountMail.passwordReset.action'),
      url: getAppUrl(scope, 'forgot-password'),
    },
  }));
