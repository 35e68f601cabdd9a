import { submitCheckout } from '@benchpot/dev/standIns/payments';
import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { membersContract } from '@benchpot/domain/contract/members';
import { noticesContract } from '@benchpot/domain/contract/notices';
import { statementsContract } from '@benchpot/domain/contract/statements';
import { teamSettingsContract } from '@benchpot/domain/contract/teamSettings';
import { describe, expect, test } from 'vitest';
import { useServer } from '../support/server';
import { createTeamWithLink, getTotals, giveFines, PAID_TOTALS, spyOnProvider } from './support';

const server = useServer();
const INVALID_LINK = { status: 404, code: 'statementLinkInvalid' };

const callAnonymously: typeof server.anonymousClient.call = (...args) =>
  server.anonymousClient.call(...args);
const getStatement = (token: string) => callAnonymously(statementsContract.get, { token });

/** Creates a member without an account, with fines of 2.00 and 3.00 and a statement link. */
async function createStatement() {
  const [admin] = await server.createTeam(['Ada']);
  const { id: memberId } = await admin.call(membersContract.add, { name: 'Jonas' });
  const chargeIds = await giveFines(admin, memberId, [200, 300]);
  const { token } = await admin.call(statementsContract.createLink, { memberId });
  return { admin, memberId, chargeIds, token };
}

describe('the statement page', () => {
  test("lists only its member's charges", async () => {
    const { admin, chargeIds, token } = await createStatement();
    await giveFines(admin, admin.memberId, [900]);
    expect(await getStatement(token)).toMatchObject({
      teamName: 'Veterans',
      memberName: 'Jonas',
      charges: chargeIds.map(id => ({ id })),
    });
  });

  test('pays by link', async () => {
    const { admin, chargeIds, token } = await createStatement();
    const link = await callAnonymously(statementsContract.createPaymentLink, { token, chargeIds });
    await submitCheckout(link.url, 'succeeded');
    expect(await getTotals(admin)).toEqual(PAID_TOTALS);
  });

  test('does not send its token to the provider', async () => {
    const { chargeIds, token } = await createStatement();
    const createLinkSpy = spyOnProvider(server, 'createLink');
    await callAnonymously(statementsContract.createPaymentLink, { token, chargeIds });
    expect(createLinkSpy).toHaveBeenCalledOnce();
    expect(JSON.stringify(createLinkSpy.mock.calls)).not.toContain(token);
  });

  test("claims a transfer in its member's name", async () => {
    const { admin, chargeIds, token } = await createStatement();
    await callAnonymously(statementsContract.claimTransfer, { token, chargeIds });
    const { items } = await admin.call(noticesContract.list, {});
    expect(items[0].body).toBe('Jonas says they transferred €5.00.');
  });

  test('pays from credit', async () => {
    const { admin, memberId, token } = await createStatement();
    await admin.call(bookkeepingContract.recordPayment, { memberId, amountCents: 900 });
    const chargeIds = await giveFines(admin, memberId, [150]);
    await callAnonymously(statementsContract.payWithCredit, { token, chargeIds });
    expect(await getStatement(token)).toMatchObject({ charges: [], creditCents: 250 });
  });

  test('cancels its own pending payment', async () => {
    const { chargeIds, token } = await createStatement();
    const link = await callAnonymously(statementsContract.createPaymentLink, { token, chargeIds });
    await callAnonymously(statementsContract.cancelPayment, { token, paymentId: link.id });
    expect(await getStatement(token)).toMatchObject({ recentPayments: [{ status: 'cancelled' }] });
  });

  test("refuses another member's charges", async () => {
    const { admin, token } = await createStatement();
    const chargeIds = await giveFines(admin, admin.memberId, [900]);
    await expect(
      callAnonymously(statementsContract.claimTransfer, { token, chargeIds }),
    ).rejects.toMatchObject({ status: 404 });
  });

  test.each(['getPayment', 'cancelPayment'])(
    "%s refuses another member's payment, even for an admin's link",
    async action => {
      const { admin, link } = await createTeamWithLink(server);
      const { token } = await admin.call(statementsContract.createLink, {
        memberId: admin.memberId,
      });
      await expect(
        callAnonymously(statementsContract[action], { token, paymentId: link.id }),
      ).rejects.toMatchObject({ status: 404 });
    },
  );
});

describe('the statement link', () => {
  test('stays the same when it is shared again', async () => {
    const { admin, memberId, token } = await createStatement();
    expect(await admin.call(statementsContract.createLink, { memberId })).toMatchObject({ token });
  });

  test('stays invalid after it is revoked and replaced', async () => {
    const { admin, memberId, token } = await createStatement();
    await admin.call(statementsContract.revokeLink, { memberId });
    await admin.call(statementsContract.createLink, { memberId });
    await expect(getStatement(token)).rejects.toMatchObject(INVALID_LINK);
  });

  test('is revoked when its member is removed', async () => {
    const { admin, memberId, token } = await createStatement();
    await admin.call(membersContract.remove, { memberId });
    await expect(getStatement(token)).rejects.toMatchObject(INVALID_LINK);
  });

  test('can be created for a former member who still owes money', async () => {
    const { admin, memberId } = await createStatement();
    await admin.call(membersContract.remove, { memberId });
    const { token } = await admin.call(statementsContract.createLink, { memberId });
    expect((await getStatement(token)).charges).toHaveLength(2);
  });

  test('is invalid while the team is deleted', async () => {
    const { admin, token } = await createStatement();
    await admin.call(teamSettingsContract.delete, { name: 'Veterans' });
    await expect(getStatement(token)).rejects.toMatchObject(INVALID_LINK);
  });
});
