import { paymentsContract } from '@benchpot/domain/contract/payments';
import type { TeamScope } from '../../db/scope';
import { conflict } from '../../refusals';
import { logActivity } from '../../services/money/activity';
import { notify } from '../../services/notices/notify';
import { handle } from '../handler';

async function setProviderAccount(scope: TeamScope, account: string | null) {
  const { db, team } = scope;
  if (account === team.providerAccount) return;
  await db
    .updateTable('teams')
    .set({ providerAccount: account })
    .where('id', '=', team.id)
    .execute();
  // Every member can read the activity list, so it holds only the last 4 characters.
  const subject = account && `…${[...account].slice(-4).join('')}`;
  await logActivity(scope, { action: 'provider_account_changed', subject });
  await notify(scope, {
    kind: account ? 'providerAccountChanged' : 'providerAccountDisconnected',
    to: 'admins',
    category: null,
    important: true,
    params: account ? { account } : {},
    path: 'settings/online-payments',
  });
}

export const providerAccountHandlers = [
  handle(paymentsContract.getProviderAccount, ({ world, team }) => ({
    hasProvider: !!world.paymentProvider,
    account: team.providerAccount,
  })),

  handle(paymentsContract.connectProviderAccount, async (scope, { account }) => {
    if (!scope.world.paymentProvider) throw conflict('noProvider');
    await setProviderAccount(scope, account);
    return {};
  }),

  handle(paymentsContract.disconnectProviderAccount, async scope => {
    await setProviderAccount(scope, null);
    return {};
  }),
];
