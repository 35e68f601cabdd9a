import { cashBookContract } from '@benchpot/domain/contract/cashBook';
import { chargesContract } from '@benchpot/domain/contract/charges';
import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { clickButton, expectText, fillField, getDialog } from '../support/locators';
import { giveFines } from '../support/payments';
import { captureScreen } from '../support/screenshots';
import { test } from '../support/test';

async function captureSheet(page, buttonName: string | RegExp, screenName: string) {
  await clickButton(page, buttonName);
  await captureScreen(page, screenName);
  await clickButton(getDialog(page), 'Close');
}

test('kitty', async ({ demo, openApp }) => {
  // The next event loads only in a wide window.
  const page = await openApp(demo.admin, '', { viewport: { width: 1280, height: 800 } });
  await expectText(page, 'Who owes what');
  await expectText(page, 'Next up');
  await captureScreen(page, 'kitty');
  await clickButton(page, /^Collected/);
  await captureScreen(page, 'kitty-collected');
  await clickButton(page, 'Back');
  await clickButton(page, /^Outstanding/);
  await captureScreen(page, 'kitty-outstanding');
  await clickButton(page, 'Back');
  await page
    .getByRole('heading', { name: 'Who owes what' })
    .evaluate(heading => heading.scrollIntoView());
  await captureScreen(page, 'kitty-balances');
  await captureSheet(page, 'Sort', 'kitty-sort');
});

test('ledger and record payment', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, `ledger/${demo.getPlayer('Jonas').memberId}`);
  await expectText(page, 'Owes');
  await captureScreen(page, 'ledger');
  await clickButton(page, 'Record payment');
  await fillField(page, 'Amount received', '20');
  await captureScreen(page, 'record-payment');
});

test('record payment with a pending transfer', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, `ledger/${demo.getPlayer('Luca').memberId}/record`);
  await fillField(page, 'Amount received', '50');
  await captureScreen(page, 'record-payment-pending');
});

test('credit', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, `ledger/${demo.getPlayer('Sam').memberId}`);
  await expectText(page, 'Owes');
  await captureScreen(page, 'ledger-credit');
  await captureSheet(page, 'Pay back', 'ledger-pay-back');
  await captureSheet(page, 'Use credit', 'ledger-use-credit');
});

test('part-paid charge', async ({ demo, openApp }) => {
  const { items } = await demo.admin.call(chargesContract.list, { search: 'Ball in the canal' });
  const page = await openApp(demo.admin, `charges/${items[0].id}`);
  await expectText(page, 'The story so far');
  await captureScreen(page, 'charge');
  await captureSheet(page, 'Correct amount', 'charge-correct');
  await clickButton(page, /paid in cash.*€5\.00$/);
  await captureSheet(page, 'Reverse payment', 'payment-reverse');
});

test('receipt share', async ({ demo, openApp }) => {
  const { items } = await demo.admin.call(chargesContract.list, {
    kind: 'receipt_share',
    status: 'open',
  });
  const page = await openApp(demo.admin, `charges/${items[0].id}`);
  await expectText(page, 'The story so far');
  await captureScreen(page, 'charge-share');
  await captureSheet(page, 'Void', 'charge-void');
  await captureSheet(page, /^Paid straight to/, 'charge-paid-directly');
});

test('cash book and activity', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, 'cash-book?filter=spending');
  await expectText(page, 'This season');
  await captureScreen(page, 'cash-book');
  await clickButton(page, /^Team dinner/);
  await captureScreen(page, 'cash-entry');
  await captureSheet(page, 'Reverse this line', 'cash-entry-reverse');
  await clickButton(page, 'Team activity');
  await captureScreen(page, 'activity');
  await clickButton(page, 'Back');
  await clickButton(page, 'Add spending');
  await expectText(page, 'Description');
  await captureScreen(page, 'cash-entry-new');
});

test('new team', async ({ server, openApp }) => {
  const [admin] = await server.createTeam(['Ada Visser', 'Ben de Wit']);
  const screens = [
    { name: 'kitty-setup', path: '', text: 'Get the kitty match-fit' },
    { name: 'kitty-collected-empty', path: 'totals/collected', text: 'Nothing collected yet' },
    { name: 'ledger-empty', path: `ledger/${admin.memberId}`, text: 'A clean sheet' },
    { name: 'cash-book-empty', path: 'cash-book', text: 'The pot is empty' },
    { name: 'activity-empty', path: 'activity', text: 'All quiet so far' },
  ];
  for (const { name, path, text } of screens) {
    const page = await openApp(admin, path);
    await expectText(page, text);
    await captureScreen(page, name);
  }
});

test('longest names and largest amounts', async ({ server, openApp }) => {
  const [admin] = await server.createTeam(['Maximiliane Wolfeschlegelstein-Hausenber']);
  const { memberId } = admin;
  await giveFines(admin, memberId, {
    'Reversed the team bus into the clubhouse': 1_000_000,
    Late: 1_000_000,
    Absent: 1_000_000,
  });
  await admin.call(bookkeepingContract.recordPayment, { memberId, amountCents: 1_000_000 });
  await admin.call(cashBookContract.add, {
    kind: 'opening',
    amountCents: 1_000_000,
    bookedOn: '2024-01-01',
  });
  const page = await openApp(admin);
  await expectText(page, 'Who owes what');
  await captureScreen(page, 'kitty-large');
  await clickButton(page, 'My ledger');
  await expectText(page, 'Paid in cash');
  await captureScreen(page, 'ledger-large');
});
