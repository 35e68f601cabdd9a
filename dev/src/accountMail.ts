import { drainQueue } from '@benchpot/backend/jobs/worker';
import { accountContract } from '@benchpot/domain/contract/account';
import type { Account } from './apiClient';
import type { Stack } from './stack';

const MAIL_TIMEOUT_MS = 15_000;

type LinkPath = 'magic-link' | 'reset-password' | 'confirm-email';

/** Runs the queue until `email` has a mail with a `path` link, and removes it from the mailbox. */
export async function takeLinkMail(
  { runtime, mailbox }: Pick<Stack, 'runtime' | 'mailbox'>,
  email: string,
  path: LinkPath,
) {
  const linkPattern = new RegExp(`http\\S+/${path}/(\\S+)`);
  // A worker that runs beside `drainQueue` may hold the job, so one pass is not always enough.
  const deadline = Date.now() + MAIL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    for (const mail of mailbox.mailsTo(email)) {
      const [url, token] = linkPattern.exec(mail.text) ?? [];
      if (!url || !token) continue;
      mailbox.mails.splice(mailbox.mails.indexOf(mail), 1);
      return { ...mail, url, token, code: /^\d+$/m.exec(mail.text)?.[0] ?? '' };
    }
    await drainQueue(runtime);
  }
  throw new Error(`No mail with a /${path}/ link reached ${email} within ${MAIL_TIMEOUT_MS} ms.`);
}

/** Confirms the address of `account` with the link in its sign-up mail. */
export async function confirmEmail(stack: Stack, account: Account) {
  const { token } = await takeLinkMail(stack, account.email, 'confirm-email');
  await account.call(accountContract.confirmEmail, { token });
}
