import { submitCheckout } from '@benchpot/dev/standIns/payments';
import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { statementsContract } from '@benchpot/domain/contract/statements';
import type { Page } from '@playwright/test';
import { clickButton, expectText, fillField, getButton, getDialog } from '../support/locators';
import { BANK_DETAILS, createFinedTeam, createStatementLink, giveFines } from '../support/payments';
import { captureScreen } from '../support/screenshots';
import { test } from '../support/test';

async function captureWithText(page: Page, name: string, text: string | RegExp) {
  await expectText(page, text);
  await captureScreen(page, name);
}

test('pay and bank transfer', async ({ demo, openApp }) => {
  const page = await openApp(demo.getPlayer('Sam'), 'pay');
  await captureWithText(page, 'pay', 'Your open charges');
  await clickButton(page, 'I paid by transfer');
  await captureWithText(page, 'pay-transfer', 'IBAN');
});

test('payment history', async ({ demo, openApp }) => {
  await captureWithText(await openApp(demo.getPlayer('Sam'), 'payments'), 'payments', 'Paid');
  const page = await openApp(demo.admin, 'payments');
  await page.getByRole('radio', { name: 'Whole team' }).click();
  await expectText(page, 'Processing');
  // The placeholder for the next page stays mounted below the viewport.
  await captureScreen(page, 'payments-team', { isLoading: true });
});

test('transfers to confirm', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin);
  await captureWithText(page, 'to-confirm-banner', /transfers? to confirm/);
  await clickButton(page, /transfers? to confirm/);
  await captureWithText(page, 'to-confirm', 'Claimed transfers');
  await getButton(page, /^Confirm the transfer/)
    .first()
    .click();
  await fillField(page, 'Amount that arrived', '250');
  await captureWithText(page, 'to-confirm-amount', 'A donation');
  await clickButton(getDialog(page), 'Close');
  await clickButton(getDialog(page), 'Leave');
  await getButton(page, /^Reject the transfer/)
    .first()
    .click();
  await captureWithText(page, 'to-confirm-reject', 'Reason');
});

test('empty states', async ({ server, openApp }) => {
  const [admin] = await server.createTeam(['Ada']);
  await captureWithText(await openApp(admin, 'pay'), 'pay-empty', 'All square');
  await captureWithText(await openApp(admin, 'payments'), 'payments-empty', 'No payments yet');
  await captureWithText(
    await openApp(admin, 'to-confirm'),
    'to-confirm-empty',
    'Nothing to confirm',
  );
});

test('a pending link and its outcomes', async ({ server, openApp }) => {
  const { payer, chargeIds } = await createFinedTeam(server);
  const expiredLink = await payer.call(paymentsContract.createLink, { chargeIds });
  await submitCheckout(expiredLink.url, 'expired');
  await captureWithText(
    await openApp(payer, `payments/${expiredLink.id}`),
    'payment-expired',
    'The link expired',
  );

  const link = await payer.call(paymentsContract.createLink, { chargeIds });
  const page = await openApp(payer, 'pay');
  await captureWithText(page, 'pay-pending', 'Continue');
  await clickButton(page, /Payment in progress/);
  await captureWithText(page, 'payment-pending', 'Waiting for the payment');
  await clickButton(page, 'Cancel payment');
  await captureWithText(page, 'payment-cancel', 'Cancel this payment?');
  await clickButton(page, 'Not now');
  await submitCheckout(link.url, 'failed');
  await captureWithText(page, 'payment-failed', 'The payment failed');

  const browserPage = await openApp(null, link.url, { reducedMotion: 'reduce' });
  await captureWithText(browserPage, 'payment-checkout', 'Test checkout');
  await clickButton(browserPage, 'Pay €5.00');
  await captureWithText(browserPage, 'payment-return', 'Back to the app');
  await captureWithText(page, 'payment-succeeded', 'Payment complete');
});

test("an admin's view of a payment", async ({ server, openApp }) => {
  const { admin, payer, chargeIds } = await createFinedTeam(server);
  const { id: paymentId } = await payer.call(paymentsContract.claimTransfer, { chargeIds });
  const page = await openApp(admin, `payments/${paymentId}`);
  await captureWithText(page, 'payment-claimed', 'Waiting for confirmation');
  await admin.call(paymentsContract.confirmTransfer, { paymentId, amountCents: 1000 });
  await captureWithText(page, 'payment-confirmed', 'Payment complete');
  await admin.call(bookkeepingContract.reversePayment, { paymentId, reason: 'Refunded' });
  await captureWithText(page, 'payment-reversed', 'Refunded');
});

test('credit, long names and large amounts', async ({ server, openApp }) => {
  const [admin] = await server.createTeam(['Ada'], BANK_DETAILS);
  await admin.call(bookkeepingContract.recordPayment, {
    memberId: admin.memberId,
    amountCents: 4400,
  });
  await giveFines(admin, admin.memberId, {
    'Left the team bus at the wrong stadium overnight': 1_000_000,
    Late: 250,
  });
  const page = await openApp(admin, 'pay');
  await captureWithText(page, 'pay-credit', 'You get back €44.00');
  await clickButton(page, 'Use €44.00 of credit');
  await captureWithText(page, 'pay-credit-confirm', 'Use your credit?');
  await clickButton(page, 'Not now');
  await clickButton(page, 'I paid by transfer');
  await captureWithText(page, 'pay-transfer-large', 'IBAN');
});

test('the provider account', async ({ server, openApp }) => {
  const { admin, payer } = await createFinedTeam(server, {});
  const page = await openApp(admin, 'settings/online-payments');
  await captureWithText(page, 'provider-account', 'Connected');
  await admin.call(paymentsContract.disconnectProviderAccount, {});
  await clickButton(page, 'Connect an account');
  await captureWithText(page, 'provider-account-connect', 'Send payments to this account');

  const payerPage = await openApp(payer, 'pay');
  await captureWithText(payerPage, 'pay-no-account', 'Pay by bank transfer');
  await clickButton(payerPage, 'Pay by bank transfer');
  await captureWithText(payerPage, 'pay-transfer-no-iban', 'No bank details yet');
});

test('sharing a statement link', async ({ server, openApp }) => {
  const { admin, payer } = await createFinedTeam(server);
  const page = await openApp(admin, `ledger/${payer.memberId}`);
  await clickButton(page, /statement/i);
  await captureWithText(page, 'statement-link-new', 'Create link');
  await clickButton(page, 'Create link');
  await captureWithText(page, 'statement-link', 'Share link');
  await clickButton(page, 'Revoke link');
  await captureWithText(page, 'statement-link-revoke', 'Revoke this link?');
});

test('a statement', async ({ server, openApp }) => {
  const [admin] = await server.createTeam(['Ada'], BANK_DETAILS);
  const { memberId, url } = await createStatementLink(admin);
  const page = await openApp(null, url);
  await captureWithText(page, 'statement', 'Jonas Kramer owes');
  await admin.call(statementsContract.revokeLink, { memberId });
  await page.reload();
  await captureWithText(page, 'statement-invalid', 'This link is no longer valid');
});
