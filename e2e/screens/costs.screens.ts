import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { chargesContract } from '@benchpot/domain/contract/charges';
import { receiptsContract } from '@benchpot/domain/contract/receipts';
import { buildReceipt, listOwnCharges } from '../../backend/test/costs/support';
import { chooseFile, clickButton, expectText, fillField, getButton } from '../support/locators';
import { createReceiptPhoto } from '../support/photos';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

test('Costs tab and rounds', async ({ openApp, demo }) => {
  const page = await openApp(demo.admin, 'costs');
  await expectText(page, 'Drinks after the derby');
  await captureScreen(page, 'costs');

  await clickButton(page, /^See all \d+ rounds/);
  await expectText(page, 'League entry');
  await captureScreen(page, 'rounds');

  await clickButton(page, /^New match balls/);
  await expectText(page, 'Mark paid as');
  await captureScreen(page, 'round');

  await clickButton(page, 'Manage round');
  await captureScreen(page, 'round-manage');
  const sheets = { edit: /^Edit/, excuse: /^Excuse/, close: /^Close round/, cancel: /^Cancel/ };
  for (const [name, buttonName] of Object.entries(sheets)) {
    await clickButton(page, buttonName);
    await captureScreen(page, `round-${name}`);
    await clickButton(page, 'Close');
    await clickButton(page, 'Manage round');
  }
});

test('new round', async ({ openApp, server }) => {
  const [ada] = await server.createTeam(['Ada Lindgren', 'Ben de Wit', 'Cem Yilmaz', 'Zoë Adler']);
  const page = await openApp(ada, 'costs');
  await expectText(page, 'No receipts yet');
  await captureScreen(page, 'costs-empty');

  await clickButton(page, 'New round');
  await fillField(page, 'Title', 'Tournament entry');
  await fillField(page, 'Amount per member', '12.50');
  await page.getByRole('checkbox', { name: 'Cem Yilmaz' }).click();
  await captureScreen(page, 'round-new');

  await clickButton(page, /^Start round/);
  await clickButton(page, 'Manage round');
  await clickButton(page, /^Add members/);
  await captureScreen(page, 'round-add-members');
});

test('receipt form and detail', async ({ openApp, demo }) => {
  const page = await openApp(demo.admin, 'costs');
  await clickButton(page, /^Drinks after the derby/);
  await expectText(page, 'Sam gets back');
  await captureScreen(page, 'receipt');

  await clickButton(page, 'Back');
  await clickButton(page, 'New receipt');
  await fillField(page, 'Title', 'Barbecue');
  await fillField(page, 'Total', '100');
  await captureScreen(page, 'receipt-new');

  await page.getByRole('radio', { name: 'Custom' }).click();
  await fillField(page, 'Amount for Arno Claes', '40');
  await fillField(page, 'Amount for Emil Weber', '35.50');
  await captureScreen(page, 'receipt-new-custom');

  await page.getByRole('radio', { name: 'Shares' }).click();
  await clickButton(page, 'Shares for Emil Weber: one more');
  await captureScreen(page, 'receipt-new-shares');
});

test('receipt with a photo', async ({ openApp, server }) => {
  const [ada] = await server.createTeam(['Ada', 'Maximiliana Wolkenstein-Rodenegg Jansens']);
  await server.store.buyPremium(ada);
  const page = await openApp(ada, 'receipts/new');
  await fillField(page, 'Title', 'Coach and two nights at the hostel for the away tournament');
  await fillField(page, 'Total', '10000');
  await chooseFile(page, 'Choose photo', await createReceiptPhoto());
  await expectText(page, 'Photo of the receipt');
  await captureScreen(page, 'receipt-new-photo');

  await clickButton(page, /^Save receipt/);
  await expect(getButton(page, 'Photo of the receipt')).toBeVisible();
  await page.reload();
  await expect(getButton(page, 'Photo of the receipt')).toBeVisible();
  await captureScreen(page, 'receipt-with-photo');
  await clickButton(page, 'Photo of the receipt');
  await captureScreen(page, 'receipt-photo');
  await clickButton(page, 'Close');
  await clickButton(page, 'Void receipt');
  await captureScreen(page, 'receipt-void');
});

test('receipt while its payer is repaid', async ({ openApp, server }) => {
  const [ada, ben, cem] = await server.createTeam(['Ada Lindgren', 'Ben de Wit', 'Cem Yilmaz']);
  const { id } = await ada.call(receiptsContract.create, buildReceipt(ben, [ada, cem]));
  const [share] = await listOwnCharges(cem);
  await ada.call(chargesContract.payDirectly, { chargeId: share.id });
  const page = await openApp(ada, `receipts/${id}`);
  await expectText(page, '€5.00 already received directly');
  await captureScreen(page, 'receipt-paid-directly');

  await ada.call(bookkeepingContract.payBack, { memberId: ben.memberId, amountCents: 200 });
  await expectText(page, '€7.00 already settled');
  await captureScreen(page, 'receipt-part-settled');

  await ada.call(bookkeepingContract.payBack, { memberId: ben.memberId, amountCents: 300 });
  await expectText(page, 'Ben got back');
  await captureScreen(page, 'receipt-settled');
});
