import { submitCheckout } from '@benchpot/dev/standIns/payments';
import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import {
  clickButton,
  expectText,
  fillField,
  getButton,
  getDialog,
  getVisibleText,
} from '../support/locators';
import { BANK_DETAILS, createFinedTeam, createStatementLink, giveFines } from '../support/payments';
import { expect, test } from '../support/test';

async function openCheckout(page: Page, buttonName = 'Pay €5.00') {
  await clickButton(page, buttonName);
  await expectText(page, 'Test checkout');
}

test.describe('payment links', () => {
  test('acceptance check 6: paying by link marks both fines paid and raises collected', async ({
    server,
    openApp,
  }) => {
    const { payer } = await createFinedTeam(server);
    const page = await openApp(payer);
    await expect(page.getByRole('main')).toContainText('Collected€0.00');
    await clickButton(page, 'Pay');
    await openCheckout(page);
    await clickButton(page, 'Pay €5.00');

    await expect(getVisibleText(page, 'Paid')).toHaveCount(2);
    await clickButton(page, 'Back to the kitty');
    await expect(page.getByRole('main')).toContainText('Collected€5.00');
  });

  test('acceptance check 7: a failed payment returns both fines to open', async ({
    server,
    openApp,
  }) => {
    const { payer } = await createFinedTeam(server);
    const page = await openApp(payer, 'pay');
    await openCheckout(page);
    await clickButton(page, 'Fail the payment');

    await expect(getVisibleText(page, 'Open')).toHaveCount(2);
    await expectText(page, 'The payment failed');
    await clickButton(page, 'Try again');
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  });

  test('charges read processing after the return, and turn to paid without a reload', async ({
    server,
    openApp,
  }) => {
    const { payer } = await createFinedTeam(server);
    const page = await openApp(payer, 'pay');
    await openCheckout(page);
    const checkoutUrl = page.url();
    await page.getByRole('link', { name: 'Go back without paying' }).click();
    await expect(getVisibleText(page, 'Processing')).toHaveCount(2);

    await submitCheckout(checkoutUrl, 'succeeded');
    await expect(getVisibleText(page, 'Paid')).toHaveCount(2);
  });

  test('an unticked charge is left out of the link', async ({ server, openApp }) => {
    const { payer } = await createFinedTeam(server);
    const page = await openApp(payer, 'pay');
    await page.getByRole('checkbox', { name: 'Late' }).click();
    await openCheckout(page, 'Pay €3.00');
    await expectText(page, '€3.00');
  });

  test('an abandoned link can be continued', async ({ server, openApp }) => {
    const { payer } = await createFinedTeam(server);
    const page = await openApp(payer, 'pay');
    await openCheckout(page);
    const checkoutUrl = page.url();
    await page.goBack();
    await clickButton(page, 'Continue');
    await expect(page).toHaveURL(checkoutUrl);
  });

  test('an abandoned link can be cancelled', async ({ server, openApp }) => {
    const { payer, chargeIds } = await createFinedTeam(server);
    await payer.call(paymentsContract.createLink, { chargeIds });
    const page = await openApp(payer, 'pay');
    await clickButton(page, 'Cancel payment');
    await clickButton(getDialog(page), 'Cancel payment');
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  });

  test('a browser without a session returns to the result and a way back to the app', async ({
    server,
    openApp,
  }) => {
    const { payer, chargeIds } = await createFinedTeam(server);
    const link = await payer.call(paymentsContract.createLink, { chargeIds });
    const page = await openApp(null, link.url);
    await clickButton(page, 'Expire the link');
    await expectText(page, 'The link expired');
    await expect(getButton(page, 'Back to the app')).toBeVisible();
  });

  test('the return page is replaced in the browser history', async ({ server, openApp }) => {
    const { payer, chargeIds } = await createFinedTeam(server);
    const link = await payer.call(paymentsContract.createLink, { chargeIds });
    const page = await openApp(payer, link.url);
    await clickButton(page, 'Pay €5.00');
    await page.waitForURL(`**/payments/${link.id}`);
    await page.goBack();
    await expectText(page, 'Test checkout');
  });

  test('members can pay by link once an admin connects an account', async ({ server, openApp }) => {
    const { admin, payer } = await createFinedTeam(server);
    await admin.call(paymentsContract.disconnectProviderAccount, {});
    const payerPage = await openApp(payer, 'pay');
    await expectText(payerPage, /has not connected an account/);

    const adminPage = await openApp(admin, 'settings/online-payments');
    await clickButton(adminPage, 'Connect an account');
    await fillField(adminPage, 'Account ID', 'acct_veterans');
    await clickButton(adminPage, 'Send payments to this account');
    await openCheckout(payerPage);
    await expectText(payerPage, 'To acct_veterans');
  });
});

test('credit is offered first and lowers what is left to pay', async ({ server, openApp }) => {
  const [admin, payer] = await server.createTeam(['Ada', 'Ben']);
  await admin.call(bookkeepingContract.recordPayment, {
    memberId: payer.memberId,
    amountCents: 350,
  });
  await giveFines(admin, payer.memberId);
  const page = await openApp(payer, 'pay');
  await clickButton(page, 'Use €3.50 of credit');
  await clickButton(getDialog(page), 'Use €3.50 of credit');
  await expect(getButton(page, 'Pay €1.50')).toBeVisible();
});

test.describe('bank transfers', () => {
  test('the QR code, decoded from a screenshot, holds the EPC payload', async ({
    server,
    openApp,
  }) => {
    const { payer } = await createFinedTeam(server);
    const { reference } = await payer.call(paymentsContract.getOverview, {});
    const page = await openApp(payer, 'pay/transfer');
    const screenshot = await page.getByRole('img', { name: 'QR code' }).screenshot();
    const { data, info } = await sharp(screenshot)
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });

    const { accountHolder, iban } = BANK_DETAILS;
    const expectedLines = [
      'BCD',
      '002',
      '1',
      'SCT',
      '',
      accountHolder,
      iban,
      'EUR5.00',
      '',
      reference,
    ];
    expect(jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data).toBe(
      expectedLines.join('\n'),
    );
  });

  test('a claimed transfer is paid once an admin confirms it', async ({ server, openApp }) => {
    const { admin, payer } = await createFinedTeam(server);
    const payerPage = await openApp(payer, 'pay');
    await clickButton(payerPage, 'I paid by transfer');
    await clickButton(payerPage, 'Ask the treasurer to confirm');
    await expectText(payerPage, 'Waiting for confirmation');

    const adminPage = await openApp(admin);
    await clickButton(adminPage, /1 transfer to confirm/);
    await clickButton(adminPage, 'Confirm the transfer from Ben de Wit');
    await clickButton(adminPage, 'Confirm €5.00');
    await expectText(adminPage, 'Nothing to confirm');
    await expectText(payerPage, 'Payment complete');
  });

  for (const { untickedCount, expectedAmount } of [
    { untickedCount: 0, expectedAmount: '€220.00' },
    { untickedCount: 1, expectedAmount: '€219.00' },
  ]) {
    test(`a transfer of 220 charges less ${untickedCount} fits in a URL and survives a reload`, async ({
      server,
      openApp,
    }) => {
      const [payer] = await server.createTeam(['Ada'], BANK_DETAILS);
      const fines = Array.from({ length: 220 }, (_, index) => [`Fine ${index}`, 100]);
      await giveFines(payer, payer.memberId, Object.fromEntries(fines));
      const page = await openApp(payer, 'pay');
      if (untickedCount > 0) await page.getByRole('checkbox').first().click();
      await clickButton(page, 'I paid by transfer');
      await expect(page).toHaveURL(/\/pay\/transfer.{0,8000}$/);

      await page.reload();
      await expectText(page, expectedAmount);
    });
  }

  test('the reference is in view on a small phone', async ({ server, openApp }) => {
    const [payer] = await server.createTeam(['Ada'], BANK_DETAILS);
    await giveFines(payer, payer.memberId);
    const page = await openApp(payer, 'pay/transfer', { viewport: { width: 320, height: 640 } });
    await expect(getButton(page, 'Copy Reference')).toBeInViewport();
  });

  test('the claimed transfers link to the statement import', async ({ server, openApp }) => {
    const { admin, payer, chargeIds } = await createFinedTeam(server);
    await payer.call(paymentsContract.claimTransfer, { chargeIds });
    const page = await openApp(admin, 'to-confirm');
    await clickButton(page, 'Import bank statement');
    await expect(getButton(page, 'Choose a file')).toBeVisible();
  });

  test('a rejected transfer shows the payer the reason', async ({ server, openApp }) => {
    const { admin, payer, chargeIds } = await createFinedTeam(server);
    const transfer = await payer.call(paymentsContract.claimTransfer, { chargeIds });
    const adminPage = await openApp(admin, 'to-confirm');
    await clickButton(adminPage, 'Reject the transfer from Ben de Wit');
    await fillField(adminPage, 'Reason', 'Not in the account');
    await clickButton(adminPage, 'Reject €5.00');

    await expectText(await openApp(payer, `payments/${transfer.id}`), 'Not in the account');
  });
});

test.describe('statement links', () => {
  test('a member without an account pays by link', async ({ server, openApp }) => {
    const [admin] = await server.createTeam(['Ada']);
    const page = await openApp(null, (await createStatementLink(admin)).url);
    await openCheckout(page);
    await clickButton(page, 'Pay €5.00');
    await expectText(page, 'Payment complete');
    await clickButton(page, 'Back to my statement');
    await expectText(page, 'All square');
  });

  test('a claimed transfer turns to paid without a reload', async ({ server, openApp }) => {
    const [admin] = await server.createTeam(['Ada'], BANK_DETAILS);
    const page = await openApp(null, (await createStatementLink(admin)).url);
    await clickButton(page, 'I paid by transfer');
    await clickButton(page, 'Ask the treasurer to confirm');
    await expectText(page, 'Waiting for confirmation');

    const { items } = await admin.call(paymentsContract.listPending, {});
    await admin.call(paymentsContract.confirmTransfer, { paymentId: items[0].id });
    await expectText(page, 'Payment complete');
  });
});
