import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { membersContract } from '@benchpot/domain/contract/members';
import { uploadCsv } from '../support/imports';
import { clickButton, expectNoText, expectText, fillField, getButton } from '../support/locators';
import { createFinedTeam, giveFines } from '../support/payments';
import { expect, test } from '../support/test';

test("the Kitty shows a member's balance and its charges", async ({ server, openApp }) => {
  const { payer } = await createFinedTeam(server);
  const page = await openApp(payer);
  await expectText(page, /^2 fines, due \w+day$/);
  await clickButton(page, 'My ledger');
  await clickButton(page, /^Yellow card.*given by Ada.*€3\.00$/);
  await expect(getButton(page, 'Pay €3.00')).toBeVisible();
});

test('the outstanding figure opens the charges that add up to it', async ({ server, openApp }) => {
  const { admin } = await createFinedTeam(server);
  const page = await openApp(admin);
  await clickButton(page, 'Outstanding €5.00');
  await expect(getButton(page, /^Yellow card Ben.*€3\.00$/)).toBeVisible();
  await expect(getButton(page, /^Late Ben.*€2\.00$/)).toBeVisible();
});

test('Share produces a text of the non-zero balances', async ({ server, openApp }) => {
  const { admin } = await createFinedTeam(server);
  const page = await openApp(admin);
  await clickButton(page, 'Share');
  await expectText(page, 'Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    '\n\n• Ben de Wit: €5.00\n\nOutstanding: €5.00\nIn the pot: €0.00\n\n',
  );
});

test('an opening balance completes its set-up step', async ({ server, openApp }) => {
  const [admin] = await server.createTeam(['Ada']);
  const page = await openApp(admin);
  await clickButton(page, /^Enter the opening balance/);
  await fillField(page, 'Amount', '1.250,50');
  await clickButton(page, 'Open with €1,250.50');
  await expectText(page, '1 of 5 done');
  await expectText(page, '€1,250.50 in the pot');
});

test('the open set-up steps remain after a roster import with debts', async ({
  server,
  openApp,
}) => {
  const [admin] = await server.createTeam(['Ada']);
  const page = await openApp(admin, 'import/roster');
  await uploadCsv(page, ['Name;Owes', 'Ben;12,50']);
  await clickButton(page, 'Add 1 member · €12.50 owed');
  await expect(getButton(page, 'Outstanding €12.50')).toBeVisible();
  await expectText(page, 'Invite your teammates');
  await expectText(page, 'Enter the opening balance');
  await expectText(page, 'Add the bank details');
  await expectText(page, 'Agree on the fine rules');
});

test('the opening balance step remains after a payment, until it is dismissed', async ({
  server,
  openApp,
}) => {
  const { admin, payer } = await createFinedTeam(server);
  await admin.call(bookkeepingContract.recordPayment, {
    memberId: payer.memberId,
    amountCents: 500,
  });
  const page = await openApp(admin);
  await expectText(page, 'Enter the opening balance');
  await clickButton(page, 'Hide');
  await page.reload();
  await expectText(page, '€5.00 in the pot');
  await expectNoText(page, 'Enter the opening balance');
});

test('a member sees removed members as one line', async ({ server, openApp }) => {
  const [admin, ben, cem] = await server.createTeam(['Ada', 'Ben', 'Cem']);
  await giveFines(admin, cem.memberId);
  await admin.call(membersContract.remove, { memberId: cem.memberId });
  const page = await openApp(ben);
  await expectText(page, 'Former members');
  await expectNoText(page, 'Cem');
});

test.describe('a large squad', () => {
  let admin;
  test.beforeAll(async ({ server }) => {
    [admin] = await server.createTeam(['Ada']);
    for (const name of 'Ben Cem Dan Émile Finn Gus Hugo Ivo Jan Sam'.split(' ')) {
      await admin.call(membersContract.add, { name });
    }
    const secondSam = await admin.call(membersContract.add, { name: 'Sam' });
    await giveFines(admin, secondSam.id);
  });
  const getBalanceRows = page => getButton(page, /open charges|All paid/);

  test('search tells namesakes and their balances apart', async ({ openApp }) => {
    const page = await openApp(admin);
    await fillField(page, 'Find a member', 'sam');
    await expect(getBalanceRows(page)).toHaveText([/Sam \(2\).*€5\.00/, /SamAll paid/]);
  });

  test('the balances can be sorted by name', async ({ openApp }) => {
    const page = await openApp(admin);
    await expect(getBalanceRows(page).first()).toContainText('Sam (2)');
    await clickButton(page, 'Sort');
    await page.getByRole('radio', { name: 'Name' }).click();
    await expect(getBalanceRows(page).first()).toContainText('Ada (you)');
  });
});
