import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { cashBookContract } from '@benchpot/domain/contract/cashBook';
import { chargesContract } from '@benchpot/domain/contract/charges';
import { kittyContract } from '@benchpot/domain/contract/kitty';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { receiptsContract } from '@benchpot/domain/contract/receipts';
import { clickButton, expectText, fillField, getButton, getDialog } from '../support/locators';
import { createFinedTeam } from '../support/payments';
import { expect, test } from '../support/test';

const expectTotals = async (admin, expected: object) =>
  expect.poll(() => admin.call(kittyContract.get, {})).toMatchObject({ ...expected });

test('a part payment in one browser updates the balance in another', async ({
  server,
  openApp,
}) => {
  const { admin, payer } = await createFinedTeam(server);
  const payerPage = await openApp(payer);
  await expect(getButton(payerPage, /^Ben de Wit \(you\).*€5\.00$/)).toBeVisible();
  const adminPage = await openApp(admin, `ledger/${payer.memberId}`);
  await clickButton(adminPage, 'Record payment');
  await fillField(adminPage, 'Amount received', '3,25');
  await clickButton(adminPage, 'Record €3.25 from Ben');
  await expectText(adminPage, '€1.25 of €3.00 paid');
  await expect(getButton(payerPage, /^Ben de Wit \(you\).*€1\.75$/)).toBeVisible();
});

test('a double tap over a slow connection records one payment', async ({ server, openApp }) => {
  const { admin, payer } = await createFinedTeam(server);
  const page = await openApp(admin, `ledger/${payer.memberId}/record`);
  await fillField(page, 'Amount received', '1');
  const delayedRoutes = [];
  await page.route('**/payments/recorded', route => void delayedRoutes.push(route));
  await getButton(page, 'Record €1.00 from Ben').dblclick();
  await expect.poll(() => delayedRoutes.length).toBeGreaterThan(0);
  for (const route of delayedRoutes) await route.continue();
  await expectText(page, '€1.00 from Ben is in the pot');
  await expectTotals(admin, { potCents: 100 });
});

test('a retry after a lost response records one payment', async ({ server, openApp }) => {
  const { admin, payer } = await createFinedTeam(server);
  const page = await openApp(admin, `ledger/${payer.memberId}/record`);
  await page.route(
    '**/payments/recorded',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await clickButton(page, 'Record €5.00 from Ben');
  await expectText(page, /^Ben has no open charges/);
  await clickButton(page, 'Record €5.00 from Ben');
  await expectText(page, '€5.00 from Ben is in the pot');
  await expectTotals(admin, { potCents: 500, creditCents: 0 });
});

test('the amount follows the ticked charges', async ({ server, openApp }) => {
  const { admin, payer } = await createFinedTeam(server);
  const page = await openApp(admin, `ledger/${payer.memberId}`);
  await clickButton(page, 'Record payment');
  await page.getByRole('checkbox', { name: /^Late/ }).click();
  await clickButton(page, 'Record €3.00 from Ben');
  await expect(getButton(page, /^Yellow card.*Paid/)).toBeVisible();
});

test('an overpayment can be a donation', async ({ server, openApp }) => {
  const { admin, payer } = await createFinedTeam(server);
  const page = await openApp(admin, `ledger/${payer.memberId}/record`);
  await fillField(page, 'Amount received', '10');
  await page.getByRole('radio', { name: 'A donation' }).click();
  await clickButton(page, 'Record €10.00 from Ben');
  await expectTotals(admin, { potCents: 1000, creditCents: 0 });
});

test('Record payment offers to confirm a pending transfer', async ({ server, openApp }) => {
  const { admin, payer, chargeIds } = await createFinedTeam(server);
  await payer.call(paymentsContract.claimTransfer, { chargeIds });
  const page = await openApp(admin, `ledger/${payer.memberId}/record`);
  await clickButton(page, 'Confirm');
  await clickButton(page, 'Confirm €5.00');
  await expectTotals(admin, { potCents: 500, outstandingCents: 0 });
});

test('an ambiguous amount shows an error under its field and saves nothing', async ({
  server,
  openApp,
}) => {
  const { admin, payer } = await createFinedTeam(server);
  const page = await openApp(admin, `ledger/${payer.memberId}/record`);
  await fillField(page, 'Amount received', '2.000');
  await clickButton(page, 'Record payment');
  await expectText(page, 'Thousands or decimals? Type 2000, or use two decimals.');
  await expect(page.getByLabel('Amount received')).toHaveValue('2.000');
  await expectTotals(admin, { potCents: 0 });
});

for (const { currency, text, label, potCents } of [
  { currency: 'JPY', text: '300', label: /¥300 /, potCents: 300 },
  { currency: 'KWD', text: '1,005', label: /KWD\s1\.005 /, potCents: 1005 },
]) {
  test(`an amount in ${currency} keeps that currency's decimals`, async ({ server, openApp }) => {
    const [admin] = await server.createTeam(['Ada'], { currency });
    const page = await openApp(admin, `ledger/${admin.memberId}/record`);
    await fillField(page, 'Amount received', text);
    await clickButton(page, label);
    await expectTotals(admin, { potCents });
  });
}

test("a reversal appears in the charge's history with its reason", async ({ server, openApp }) => {
  const { admin, payer, chargeIds } = await createFinedTeam(server);
  await admin.call(bookkeepingContract.recordPayment, {
    memberId: payer.memberId,
    amountCents: 500,
  });
  const page = await openApp(admin, `charges/${chargeIds[0]}`);
  await clickButton(page, /^Ben paid in cash.*recorded by Ada/);
  await clickButton(page, 'Reverse payment');
  await fillField(getDialog(page), 'Reason', 'It was Cem');
  await clickButton(page, 'Reverse €5.00');
  await expectText(page, 'Payment reversed');
  await page.goBack();
  await expect(getButton(page, /^Ada reversed Ben’s payment.*It was Cem/)).toBeVisible();
});

test('voiding a share asks who bears it', async ({ server, openApp }) => {
  const [admin, ben] = await server.createTeam(['Ada', 'Ben']);
  const split = { mode: 'equal' as const, memberIds: [ben.memberId] };
  await admin.call(receiptsContract.create, {
    title: 'Pizza',
    totalCents: 900,
    paidBy: admin.memberId,
    split,
  });
  const { items } = await admin.call(chargesContract.list, {});
  const page = await openApp(admin, `charges/${items[0].id}`);
  await clickButton(page, 'Void');
  await clickButton(page, 'Void €9.00');
  await expectText(page, 'Choose who bears the difference.');
  await page.getByRole('radio', { name: /^The kitty/ }).click();
  await clickButton(page, 'Void €9.00');
  await expectTotals(admin, { outstandingCents: 0, creditCents: 900 });
});

test("a correction appears in the charge's history", async ({ server, openApp }) => {
  const { admin, chargeIds } = await createFinedTeam(server);
  const page = await openApp(admin, `charges/${chargeIds[0]}`);
  await clickButton(page, 'Correct amount');
  await fillField(page, 'New amount', ',5');
  await clickButton(page, 'Change to €0.50');
  await expectText(page, /was €2\.00$/);
});

for (const { action, confirmation, expected } of [
  {
    action: 'Use credit',
    confirmation: 'Use €3.00 of credit',
    expected: { creditCents: 500, potCents: 1000 },
  },
  {
    action: 'Pay back',
    confirmation: 'Pay back €8.00',
    expected: { creditCents: 0, potCents: 200 },
  },
]) {
  test(`${action} lowers a member's credit`, async ({ server, openApp }) => {
    const { admin, payer, chargeIds } = await createFinedTeam(server);
    const overpayment = { memberId: payer.memberId, amountCents: 1000, chargeIds: [chargeIds[0]] };
    await admin.call(bookkeepingContract.recordPayment, overpayment);
    const page = await openApp(admin, `ledger/${payer.memberId}`);
    await clickButton(page, action);
    await clickButton(page, confirmation);
    await expectTotals(admin, expected);
  });
}

test('Pay back warns of open charges and of an amount above the pot', async ({
  server,
  openApp,
}) => {
  const { admin, payer } = await createFinedTeam(server);
  await admin.call(receiptsContract.create, {
    title: 'Balls',
    totalCents: 4000,
    paidBy: payer.memberId,
    split: { mode: 'kitty' },
  });
  const page = await openApp(admin, `ledger/${payer.memberId}`);
  await clickButton(page, 'Pay back');
  await expectText(getDialog(page), /^Ben de Wit still has €5\.00 to pay/);
  await expectText(getDialog(page), /^That is more than the €0\.00 in the pot/);
});

test('reversed spending stays in the cash book beside its reversal', async ({
  server,
  openApp,
}) => {
  const [admin] = await server.createTeam(['Ada']);
  await admin.call(cashBookContract.add, { kind: 'spending', amountCents: 4000, title: 'Balls' });
  const page = await openApp(admin, 'cash-book');
  await clickButton(page, /^Balls/);
  await clickButton(page, 'Reverse this line');
  await fillField(page, 'Reason', 'Returned');
  await clickButton(page, 'Reverse €40.00');
  await expect(getButton(page, /^Reversal: Balls.*Returned.*\+€40\.00 Pot €0\.00$/)).toBeVisible();
  await expect(getButton(page, /^Balls.*reversed/)).toBeVisible();
});
