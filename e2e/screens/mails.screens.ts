import { confirmEmail, takeLinkMail } from '@benchpot/dev/accountMail';
import { PASSWORD } from '@benchpot/dev/apiClient';
import type { ScratchServer } from '@benchpot/dev/scratchServer';
import { accountContract } from '@benchpot/domain/contract/account';
import { authContract } from '@benchpot/domain/contract/auth';
import { importsContract } from '@benchpot/domain/contract/imports';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { remindersContract } from '@benchpot/domain/contract/reminders';
import { teamSettingsContract } from '@benchpot/domain/contract/teamSettings';
import { LANGUAGES, type Language } from '@benchpot/domain/i18n/languages';
import type { Page } from '@playwright/test';
import { giveFines } from '../support/payments';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

const TEAM_NAME = 'Altherrenfußballgemeinschaft Hohenberg';

/** Returns a function that removes the next mail to `email` from the mailbox and captures it. */
function createMailCapturer(server: ScratchServer, page: Page, language: Language) {
  const { mails, mailsTo } = server.mailbox;
  return async (name: string, email: string) => {
    await server.drainQueue();
    await expect.poll(() => mailsTo(email)).toHaveLength(1);
    const [mail] = mails.splice(mails.indexOf(mailsTo(email)[0]), 1);
    await page.setContent(mail.html);
    await captureScreen(page, `mail-${name}-${language}`);
  };
}

for (const language of LANGUAGES) {
  test(`account mails in ${language}`, async ({ server, page }) => {
    const captureMail = createMailCapturer(server, page, language);
    const account = await server.signUp('Ada');
    const { email } = account;
    const newEmail = `maximilian.hohenberg.${language}@altherrenfussball.example.org`;
    await confirmEmail(server, account);
    await account.call(accountContract.update, { language });

    await account.call(authContract.requestMagicLink, { email }, { language });
    await captureMail('magic-link', email);
    await account.call(authContract.requestPasswordReset, { email }, { language });
    await captureMail('password-reset', email);
    await account.call(authContract.requestPasswordReset, { email: newEmail }, { language });
    await captureMail('no-account', newEmail);

    await account.call(accountContract.changeEmail, { email: newEmail, currentPassword: PASSWORD });
    await captureMail('confirm-address', newEmail);
    await account.call(accountContract.resendConfirmation, {});
    const { token } = await takeLinkMail(server, newEmail, 'confirm-email');
    await account.call(accountContract.confirmEmail, { token });
    await captureMail('address-changed', email);

    await account.call(accountContract.changePassword, {
      currentPassword: PASSWORD,
      newPassword: 'full-time lemons',
    });
    await captureMail('password-changed', newEmail);
  });

  test(`team mails in ${language}`, async ({ server, page }) => {
    const captureMail = createMailCapturer(server, page, language);
    const [admin, member] = await server.createTeam(['Daan Visser', 'Sam'], { name: TEAM_NAME });
    await confirmEmail(server, member);
    await member.call(accountContract.update, { language });

    const chargeIds = await giveFines(admin, member.memberId, {
      Late: 250,
      Mannschaftsabendgetränkerechnung: 1_000_000,
    });
    await admin.call(remindersContract.send, { memberIds: [member.memberId] });
    await captureMail('reminder', member.email);
    const { id: paymentId } = await member.call(paymentsContract.claimTransfer, { chargeIds });
    await admin.call(paymentsContract.rejectTransfer, { paymentId, reason: 'Not in the account' });
    await captureMail('notice', member.email);

    await confirmEmail(server, admin);
    const invitee = { name: 'Jonas Kramer', email: `jonas.${language}@example.org` };
    const roster = { members: [invitee], sendInvites: true };
    await admin.call(importsContract.confirmRoster, roster, { language });
    await captureMail('invite', invitee.email);

    await admin.call(teamSettingsContract.delete, { name: TEAM_NAME });
    await captureMail('team-deleted', member.email);
  });
}
