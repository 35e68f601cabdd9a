import type { Player } from '@benchpot/dev/apiClient';
import { kittyContract } from '@benchpot/domain/contract/kitty';
import { roundsContract } from '@benchpot/domain/contract/rounds';
import { clickButton, expectText, fillField, getButton, getDialog } from '../support/locators';
import { expect, test } from '../support/test';

let ada: Player, ben: Player;

test.beforeEach(async ({ server }) => {
  server.clock.set('2027-03-01T22:30:00Z');
  [ada, ben] = await server.createTeam(['Ada', 'Ben']);
});

/** Returns the path of the round's screen. */
async function createRound() {
  const { id } = await ada.call(roundsContract.create, {
    title: 'New kit',
    amountCents: 6000,
    dueOn: '2027-03-01',
    memberIds: [ada.memberId, ben.memberId],
  });
  return `rounds/${id}`;
}

const getKitty = () => ada.call(kittyContract.get, {});

test('an admin starts a round for everyone', async ({ openApp }) => {
  const page = await openApp(ada, 'costs');
  await clickButton(page, 'New round');
  await fillField(page, 'Title', 'Match balls');
  await fillField(page, 'Amount per member', '15');
  await clickButton(page, 'Start round · 2 × €15.00');
  await expectText(page, '0 of 2 paid');
  expect(await getKitty()).toMatchObject({ outstandingCents: 3000 });
});

test('one tap marks a member paid, and can be undone', async ({ openApp }) => {
  const page = await openApp(ada, await createRound());
  await clickButton(page, 'Mark paid: Ben');
  await expectText(page, '1 of 2 paid');
  expect(await getKitty()).toMatchObject({ potCents: 6000 });

  await clickButton(page, 'Undo the payment of Ben');
  await getDialog(page).getByRole('textbox').fill('Wrong row');
  await clickButton(getDialog(page), /^Reverse/);
  await expect(getButton(page, 'Mark paid: Ben')).toBeEnabled();
  expect(await getKitty()).toMatchObject({ potCents: 0 });
});

test('an admin excuses a member', async ({ openApp }) => {
  const page = await openApp(ada, await createRound());
  await clickButton(page, 'Manage round');
  await clickButton(page, /^Excuse a member/);
  await clickButton(page, /^Member:/);
  await page.getByRole('radio', { name: 'Ben' }).click();
  await expectText(page, 'Ben no longer owes €60.00 for this round.');
  await clickButton(page, 'Excuse');
  await expectText(page, '0 of 1 paid');
});

test('closing a round can void what is unpaid', async ({ openApp }) => {
  const page = await openApp(ada, await createRound());
  await clickButton(page, 'Manage round');
  await clickButton(page, /^Close round/);
  await page.getByRole('radio', { name: 'Void what is unpaid' }).click();
  await clickButton(getDialog(page), 'Close round');
  await expectText(page, 'Closed');
  expect(await getKitty()).toMatchObject({ outstandingCents: 0 });
});

// The clock is at 23:30 on the due date for the team, which is 2 March in Auckland.
test('a round is not overdue during its due date, seen from Auckland', async ({ openApp }) => {
  await createRound();
  const page = await openApp(ben, 'costs', { timezoneId: 'Pacific/Auckland' });
  await expectText(page, '€60.00 each · due Mon 1 Mar');
  await expectText(page, 'You owe');
});

test('a round is overdue after its due date, seen from Honolulu', async ({ openApp, server }) => {
  await createRound();
  server.clock.advance({ hours: 1 });
  const page = await openApp(ben, 'costs', { timezoneId: 'Pacific/Honolulu' });
  await expectText(page, '€60.00 each · was due Mon 1 Mar');
  await expectText(page, 'Overdue');
});

test('Share produces a text of who still has to pay, with a link', async ({ openApp }) => {
  const page = await openApp(ada, await createRound());
  await clickButton(page, 'Mark paid: Ben');
  await expectText(page, '1 of 2 paid');
  await clickButton(page, 'Share');
  await expectText(page, 'Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    `\nStill to pay: Ada\n${page.url()}`,
  );
});
