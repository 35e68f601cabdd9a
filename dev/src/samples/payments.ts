import { paymentsContract } from '@benchpot/domain/contract/payments';
import { statementsContract } from '@benchpot/domain/contract/statements';
import { createTeam } from '../apiClient';
import type { Fixture } from './fixture';
import { defineEmptyInputs, defineInput, defineRequest } from './sample';

const selectNewCharge = async (fixture: Fixture) => ({ chargeIds: [await fixture.createCharge()] });

async function claimTransfer(fixture: Fixture) {
  const { id } = await fixture.admin.call(
    paymentsContract.claimTransfer,
    await selectNewCharge(fixture),
  );
  return { paymentId: id };
}

async function createStatementLink({ admin }: Fixture) {
  const { token } = await admin.call(statementsContract.createLink, { memberId: admin.memberId });
  return { token };
}

const selectChargeOnStatement = async (fixture: Fixture) => ({
  ...(await createStatementLink(fixture)),
  ...(await selectNewCharge(fixture)),
});

const selectPaymentOnStatement = async (fixture: Fixture) => ({
  ...(await createStatementLink(fixture)),
  ...(await claimTransfer(fixture)),
});

export const paymentSamples = [
  ...defineEmptyInputs(
    paymentsContract.getOverview,
    paymentsContract.listPending,
    paymentsContract.getProviderAccount,
  ),
  defineInput(paymentsContract.list, () => ({ view: 'team' as const })),
  defineInput(paymentsContract.get, claimTransfer),
  defineInput(paymentsContract.createLink, selectNewCharge),
  defineInput(paymentsContract.claimTransfer, selectNewCharge),
  defineInput(paymentsContract.cancel, claimTransfer),
  defineInput(paymentsContract.confirmTransfer, claimTransfer),
  defineInput(paymentsContract.rejectTransfer, async fixture => ({
    ...(await claimTransfer(fixture)),
    reason: 'Not received',
  })),
  defineInput(paymentsContract.getReturn, async fixture => {
    const { url } = await fixture.admin.call(
      paymentsContract.createLink,
      await selectNewCharge(fixture),
    );
    const checkoutPage = await (await fetch(url)).text();
    return { token: /payment-return\/([\w-]+)/.exec(checkoutPage)?.[1] ?? '' };
  }),
  defineInput(paymentsContract.connectProviderAccount, () => ({ account: 'acct_sample' })),
  defineRequest(paymentsContract.disconnectProviderAccount, async fixture => {
    const caller = await createTeam(await fixture.createAccount());
    await caller.call(paymentsContract.connectProviderAccount, { account: 'acct_other' });
    return { caller, input: {} };
  }),

  defineInput(statementsContract.getLink, ({ admin }) => ({ memberId: admin.memberId })),
  defineInput(statementsContract.createLink, ({ member }) => ({ memberId: member.memberId })),
  defineInput(statementsContract.revokeLink, ({ member }) => ({ memberId: member.memberId })),
  defineInput(statementsContract.get, createStatementLink),
  defineInput(statementsContract.getPayment, selectPaymentOnStatement),
  defineInput(statementsContract.cancelPayment, selectPaymentOnStatement),
  defineInput(statementsContract.createPaymentLink, selectChargeOnStatement),
  defineInput(statementsContract.claimTransfer, selectChargeOnStatement),
  defineInput(statementsContract.payWithCredit, async fixture => {
    await fixture.createOverpayment();
    return selectChargeOnStatement(fixture);
  }),
];
