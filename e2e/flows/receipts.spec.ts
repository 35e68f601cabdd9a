import { attendanceContract } from '@benchpot/domain/contract/attendance';
import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { eventsContract } from '@benchpot/domain/contract/events';
import { kittyContract } from '@benchpot/domain/contract/kitty';
import { membersContract } from '@benchpot/domain/contract/members';
import { receiptsContract } from '@benchpot/domain/contract/receipts';
import type { Player } from '@benchpot/dev/apiClient';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import {
  chooseFile,
  clickButton,
  expectNoText,
  expectText,
  fillField,
  getButton,
  getDialog,
} from '../support/locators';
import { createReceiptPhoto } from '../support/photos';
import { expect, test } from '../support/test';

let ada: Player, ben: Player, cem: Player;

test.beforeEach(async ({ server }) => {
  [ada, ben, cem] = await server.createTeam(['Ada', 'Ben', 'Cem']);
});

async function fillReceipt(page: Page, total = '10.00') {
  await fillField(page, 'Title', 'Drinks');
  await fillField(page, 'Total', total);
}

async function fillCustomSplit(page: Page, amountsByName: Record<string, string>) {
  await page.getByRole('radio', { name: 'Custom' }).click();
  for (const [name, amount] of Object.entries(amountsByName)) {
    await fillField(page, `Amount for ${name}`, amount);
  }
}

const saveReceipt = (page: Page) => clickButton(page, /^Save receipt/);

const expectShare = (page: Page, name: string, amount: string) =>
  expect(getButton(page, `${name} ${amount} to pay`)).toBeVisible();

/** Ben paid 10.00 for Ada and Cem. */
async function createReceipt() {
  const { id } = await ada.call(receiptsContract.create, {
    title: 'Drinks',
    totalCents: 1000,
    paidBy: ben.memberId,
    split: { mode: 'equal', memberIds: [ada.memberId, cem.memberId] },
  });
  return id;
}

test('acceptance check 4: an equal split charges the others and credits the payer', async ({
  openApp,
}) => {
  const page = await openApp(ada, 'costs');
  await clickButton(page, 'New receipt');
  await fillReceipt(page);
  await saveReceipt(page);

  await expectShare(page, 'Ben', '€3.34');
  await expectShare(page, 'Cem', '€3.33');
  await expect(getButton(page, /^You get back .*€6\.67$/)).toBeVisible();
  const kitty = await ada.call(kittyContract.get, {});
  expect(kitty).toMatchObject({ outstandingCents: 667, creditCents: 667 });
});

test('acceptance check 5: a custom split that misses the total is blocked', async ({ openApp }) => {
  const page = await openApp(ada, 'receipts/new');
  await fillReceipt(page);
  await fillCustomSplit(page, { Ada: '3.33', Ben: '3.33', Cem: '3.33' });
  await expectText(page, '€0.01 left to assign');
  await saveReceipt(page);

  await expectText(page, 'Amounts must add up to the total');
  expect((await ada.call(receiptsContract.list, {})).items).toEqual([]);
});

test('correcting a custom split clears its error, and the split saves', async ({ openApp }) => {
  const page = await openApp(ada, 'receipts/new');
  await fillReceipt(page, '12,40');
  await fillCustomSplit(page, { Ben: '7,15' });
  await saveReceipt(page);
  await expect(page.getByRole('alert')).toHaveCount(1);

  await fillField(page, 'Amount for Cem', '5,25');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await saveReceipt(page);
  await expectShare(page, 'Cem', '€5.25');
});

test('a split by shares shows each amount before saving', async ({ openApp }) => {
  const page = await openApp(ada, 'receipts/new');
  await fillReceipt(page);
  await page.getByRole('radio', { name: 'Shares' }).click();
  await clickButton(page, 'Shares for Ben: one more');
  await expect(page.getByRole('checkbox', { name: 'Ben €5.00' })).toBeVisible();
  await saveReceipt(page);
  await expectShare(page, 'Ben', '€5.00');
});

test('picking an event selects its attendees', async ({ openApp, server }) => {
  const startsAt = new Date(server.clock.now().getTime() + 3_600_000);
  const { id: eventId } = await ada.call(eventsContract.create, {
    title: 'Derby',
    type: 'match',
    startsAt: startsAt.toISOString(),
    endsAt: new Date(startsAt.getTime() + 3_600_000).toISOString(),
  });
  await ben.call(attendanceContract.answer, { eventId, answer: 'yes' });

  const page = await openApp(ada, 'receipts/new');
  await clickButton(page, /^Pick who was at an event/);
  await page.getByRole('radio', { name: 'Derby' }).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/^Ben/);
});

test('a team without events gets no event picker', async ({ openApp }) => {
  const page = await openApp(ada, 'receipts/new');
  await expect(page.getByRole('checkbox')).toHaveCount(3);
  await expectNoText(page, 'Pick who was at an event');
});

test('a share marked as paid straight to the payer leaves the pot unchanged', async ({
  openApp,
}) => {
  const page = await openApp(ada, `receipts/${await createReceipt()}`);
  await page.getByRole('radio', { name: 'Straight to Ben' }).click();
  await clickButton(page, 'Mark paid: Cem');
  await expect(getButton(page, 'Undo the payment of Cem')).toBeVisible();
  const kitty = await ada.call(kittyContract.get, {});
  expect(kitty).toMatchObject({ potCents: 0, outstandingCents: 500, creditCents: 500 });
});

test('a pay-back lowers what a receipt says that its payer gets back', async ({ openApp }) => {
  const receiptId = await createReceipt();
  await ada.call(bookkeepingContract.payBack, { memberId: ben.memberId, amountCents: 400 });
  const page = await openApp(ada, `receipts/${receiptId}`);
  await expect(getButton(page, 'Ben gets back €4.00 already settled €6.00')).toBeVisible();
});

test('a part-paid share is listed with its unpaid amount', async ({ openApp }) => {
  const receiptId = await createReceipt();
  await ada.call(bookkeepingContract.recordPayment, { memberId: cem.memberId, amountCents: 200 });
  const page = await openApp(ben, `receipts/${receiptId}`);
  await expect(getButton(page, 'Cem €2.00 of €5.00 paid Unpaid €3.00')).toBeVisible();
});

test('a receipt whose payer and participant were removed saves unchanged', async ({ openApp }) => {
  const receiptId = await createReceipt();
  for (const { memberId } of [ben, cem]) await ada.call(membersContract.remove, { memberId });
  const expected = await ada.call(receiptsContract.get, { receiptId });

  const page = await openApp(ada, `receipts/${receiptId}`);
  await clickButton(page, 'Edit receipt');
  await saveReceipt(page);
  await expectText(page, 'Receipt saved');
  expect(await ada.call(receiptsContract.get, { receiptId })).toEqual(expected);
});

test('voiding a receipt asks first, naming the payer and the amount', async ({ openApp }) => {
  const page = await openApp(ada, `receipts/${await createReceipt()}`);
  await clickButton(page, 'Void receipt');
  await expectText(getDialog(page), /Ben no longer gets back €10\.00/);
  await clickButton(getDialog(page), 'Void receipt');
  await expectText(page, /^This receipt was voided/);
});

test.describe('with premium', () => {
  let page: Page;
  test.beforeEach(async ({ openApp, server }) => {
    await server.store.buyPremium(ada);
    page = await openApp(ada, 'receipts/new');
    await fillReceipt(page);
  });

  test('a large rotated photo is stored upright and scaled down', async () => {
    const buffer = await sharp({
      create: { width: 4000, height: 3000, channels: 3, background: 'white' },
    })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    // Trailing bytes take the file past the upload limit, so it must be shrunk on the device.
    const paddedBuffer = Buffer.concat([buffer, Buffer.alloc(12_000_000)]);
    await chooseFile(page, 'Take photo', {
      name: 'big.jpg',
      mimeType: 'image/jpeg',
      buffer: paddedBuffer,
    });
    await expectText(page, 'Photo of the receipt');

    const download = page.waitForResponse(
      response =>
        response.headers()['content-type'] === 'image/jpeg' && response.url().endsWith('/photo'),
    );
    await saveReceipt(page);
    const stored = await fetch((await download).url(), { headers: ada.headers });
    const metadata = await sharp(await stored.arrayBuffer()).metadata();
    expect(metadata).toMatchObject({ width: 1500, height: 2000 });
  });

  test('a receipt saves after the camera returns no usable photo', async () => {
    const file = { name: 'empty.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(1) };
    await chooseFile(page, 'Take photo', file);
    await expectText(page, /go on without a photo\.$/);
    await saveReceipt(page);
    await expectShare(page, 'Ben', '€3.34');
  });

  test('a failed upload keeps the receipt and can be retried', async () => {
    await page.context().route('**/photo', route => route.abort(), { times: 1 });
    await chooseFile(page, 'Choose photo', await createReceiptPhoto());
    await expectText(page, 'Photo of the receipt');
    await saveReceipt(page);
    await expectText(page, 'The receipt is saved, but its photo is not');
    await expectShare(page, 'Ben', '€3.34');

    await clickButton(page, 'Send the photo again');
    await expect(getButton(page, 'Photo of the receipt')).toBeVisible();
    await expectNoText(page, 'The receipt is saved, but its photo is not');
  });
});
