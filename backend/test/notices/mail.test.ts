import { confirmEmail } from '@benchpot/dev/accountMail';
import type { Player } from '@benchpot/dev/apiClient';
import type { ReceivedMail } from '@benchpot/dev/standIns/mailbox';
import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { eventsContract } from '@benchpot/domain/contract/events';
import { finesContract } from '@benchpot/domain/contract/fines';
import { membersContract } from '@benchpot/domain/contract/members';
import { noticesContract } from '@benchpot/domain/contract/notices';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { statementsContract } from '@benchpot/domain/contract/statements';
import { teamSettingsContract } from '@benchpot/domain/contract/teamSettings';
import { beforeEach, describe, expect, test } from 'vitest';
import { createEvent, MATCH } from '../calendar/support';
import { giveFine } from '../fines/support';
import { useServer } from '../support/server';
import { collectTeamMails, registerDevice, remindMembers, skipRetryBackoff } from './support';

const server = useServer();
let ada: Player, ben: Player, chargeId: string;
beforeEach(async () => {
  server.clock.set('2027-03-10T12:00:00Z');
  [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  await confirmEmail(server, ben);
  chargeId = await giveFine(ada, ben);
});

async function remindAndCollectMails() {
  await remindMembers(ada, ben);
  return collectTeamMails(server, ben);
}

async function contestAndCollectAdminMails() {
  await ben.call(finesContract.contest, { chargeId: await giveFine(ada, ben), message: 'Not me' });
  return collectTeamMails(server, ada);
}

const getUnsubscribeUrl = (mail: ReceivedMail) =>
  /^List-Unsubscribe:\s+<(.+)>$/m.exec(mail.headers.join('\n'))[1];

const postOneClick = (url: string) =>
  fetch(url, { method: 'POST', body: new URLSearchParams({ 'List-Unsubscribe': 'One-Click' }) });

const getPreferences = () => ben.call(noticesContract.getPreferences, {});

test('a reminder lists the charges in its text part', async () => {
  await giveFine(ada, ben, { reason: 'Nutmegged', amountCents: 50, times: 3 });
  const [mail] = await remindAndCollectMails();
  expect(mail.subject).toBe('Veterans: Ada asks you to pay €4.00');
  expect(mail.text).toContain('Late (Wed 10 Mar): €2.50\nNutmegged × 3 (Wed 10 Mar): €1.50');
});

test("a reminder links to the member's statement, which needs no sign-in", async () => {
  const [mail] = await remindAndCollectMails();
  const [, token] = /Pay €2\.50: \S+\/statement\/(\S+)/.exec(mail.text);
  const statement = await server.anonymousClient.call(statementsContract.get, { token });
  expect(JSON.stringify(statement)).toContain(chargeId);
});

test('a reason is escaped in the HTML part', async () => {
  await giveFine(ada, ben, { reason: '<b>Boots</b>' });
  const [mail] = await remindAndCollectMails();
  expect(mail.html).toContain('&lt;b&gt;Boots&lt;/b&gt;');
});

test.each([
  ['moved', eventsContract.update],
  ['cancelled', eventsContract.cancel],
])('a %s event is mailed, but its creation is not', async (_change, endpoint) => {
  await ada.call(endpoint, { ...MATCH, location: 'Pitch 4', eventId: await createEvent(ada) });
  expect(await collectTeamMails(server, ben)).toHaveLength(1);
});

test('a claimed transfer is mailed to an admin', async () => {
  await confirmEmail(server, ada);
  await ben.call(paymentsContract.claimTransfer, { chargeIds: [chargeId] });
  expect(await collectTeamMails(server, ada)).toMatchObject([
    { subject: 'Veterans: A transfer to confirm' },
  ]);
});

test('changed bank details are mailed to the other admin', async () => {
  await ada.call(membersContract.setRole, { memberId: ben.memberId, role: 'admin' });
  const details = { accountHolder: 'Ada', iban: 'NL91ABNA0417164300' };
  await ada.call(teamSettingsContract.setBankDetails, details);
  expect(await collectTeamMails(server, ben)).toMatchObject([
    { subject: expect.stringMatching(/bank details/i) },
  ]);
});

test('a new fine is not mailed', async () => {
  expect(await collectTeamMails(server, ben)).toEqual([]);
});

test('an unconfirmed address gets no team mail', async () => {
  expect(await contestAndCollectAdminMails()).toEqual([]);
});

test('a member with a device gets no mail', async () => {
  await registerDevice(ben);
  expect(await remindAndCollectMails()).toEqual([]);
});

test('a reminder is mailed when the only device turns out to be dead', async () => {
  server.push.faults.deadTokens.add(await registerDevice(ben));
  expect(await remindAndCollectMails()).toHaveLength(1);
});

test('a disabled category is not mailed', async () => {
  await ben.call(noticesContract.updatePreferences, { reminders: false });
  expect(await remindAndCollectMails()).toEqual([]);
});

test('a reminder is not mailed if its charges were paid before delivery', async () => {
  await remindMembers(ada, ben);
  await ada.call(bookkeepingContract.recordPayment, { memberId: ben.memberId, amountCents: 250 });
  expect(await collectTeamMails(server, ben)).toEqual([]);
});

test('mail that the SMTP server refuses is retried', async () => {
  server.mailbox.faults.refuse = true;
  expect(await remindAndCollectMails()).toEqual([]);
  server.mailbox.faults.refuse = false;
  await skipRetryBackoff(server);
  expect(await collectTeamMails(server, ben)).toHaveLength(1);
});

describe('unsubscribing from a reminder', () => {
  let mail: ReceivedMail;
  beforeEach(async () => {
    [mail] = await remindAndCollectMails();
  });

  test('the mail declares one-click support', () => {
    expect(mail.headers).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
  });

  test('a POST without a session disables only that category', async () => {
    const response = await postOneClick(getUnsubscribeUrl(mail));
    expect(response).toMatchObject({ status: 200, redirected: false });
    expect(await getPreferences()).toMatchObject({ reminders: false, fines: true, events: true });
  });

  test('a GET changes nothing', async () => {
    expect((await fetch(getUnsubscribeUrl(mail))).status).toBe(200);
    expect(await getPreferences()).toMatchObject({ reminders: true });
  });

  test('a truncated link is not found', async () => {
    expect((await postOneClick(getUnsubscribeUrl(mail).slice(0, -1))).status).toBe(404);
  });
});

test('an admin can unsubscribe from mail that has no category', async () => {
  await confirmEmail(server, ada);
  const [mail] = await contestAndCollectAdminMails();
  await postOneClick(getUnsubscribeUrl(mail));
  expect(await contestAndCollectAdminMails()).toEqual([mail]);
});
