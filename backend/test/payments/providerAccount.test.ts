import { ledgerContract } from '@benchpot/domain/contract/ledger';
import { membersContract } from '@benchpot/domain/contract/members';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { expect, test } from 'vitest';
import { useServer } from '../support/server';
import {
  createFinedTeam,
  createTeamWithLink,
  listPaymentNoticeKinds,
  spyOnProvider,
} from './support';

const server = useServer();
const { connectProviderAccount, disconnectProviderAccount, createLink } = paymentsContract;

test("a link pays into the team's own account", async () => {
  const { admin, payer, chargeIds } = await createFinedTeam(server);
  await admin.call(connectProviderAccount, { account: 'acct_veterans' });
  const link = await payer.call(createLink, { chargeIds });
  expect(await (await fetch(link.url)).text()).toContain('To acct_veterans');
});

test('a team without an account cannot create links', async () => {
  const { admin, payer, chargeIds } = await createFinedTeam(server);
  await admin.call(disconnectProviderAccount, {});
  await expect(payer.call(createLink, { chargeIds })).rejects.toMatchObject({
    code: 'noProviderAccount',
  });
});

test('a pending link keeps the account that it was created for', async () => {
  const { admin, link } = await createTeamWithLink(server);
  const { account } = await admin.call(paymentsContract.getProviderAccount, {});
  await admin.call(connectProviderAccount, { account: 'acct_new' });
  const getStatusSpy = spyOnProvider(server, 'getStatus');
  server.clock.advance({ hours: 25 });
  await server.runJob('expire_payment_links');
  expect(getStatusSpy).toHaveBeenCalledWith(`pay_${link.id}`, account);
});

test('a change is logged with the last 4 characters of the account', async () => {
  const [admin] = await server.createTeam(['Ada']);
  await admin.call(connectProviderAccount, { account: 'acct_new' });
  const { items } = await admin.call(ledgerContract.listActivity, {});
  expect(items).toMatchObject([{ action: 'provider_account_changed', subject: '…_new' }]);
});

test('the other admins are notified once per change', async () => {
  const [admin, secondAdmin] = await server.createTeam(['Ada', 'Ben']);
  await admin.call(membersContract.setRole, { memberId: secondAdmin.memberId, role: 'admin' });
  await admin.call(connectProviderAccount, { account: 'acct_new' });
  await admin.call(connectProviderAccount, { account: 'acct_new' });
  await admin.call(disconnectProviderAccount, {});
  expect(await listPaymentNoticeKinds(server, secondAdmin)).toEqual([
    'providerAccountChanged',
    'providerAccountDisconnected',
  ]);
});
