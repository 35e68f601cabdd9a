import type { Player } from '@benchpot/dev/apiClient';
import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { finesContract } from '@benchpot/domain/contract/fines';
import { kittyContract } from '@benchpot/domain/contract/kitty';
import { teamSettingsContract } from '@benchpot/domain/contract/teamSettings';
import type { Page } from '@playwright/test';
import { addRule, giveFine, listFines } from '../../backend/test/fines/support';
import { clickRadio, getCheckbox } from '../support/choices';
import { clickButton, expectText, fillField, getButton, getDialog } from '../support/locators';
import { expect, test } from '../support/test';

const getFineRows = (page: Page) => page.getByRole('main').getByRole('button', { name: /€/ });

async function getBalances(player: Player) {
  const { members } = await player.call(kittyContract.get, {});
  return Object.fromEntries(members.map(member => [member.name, member.balanceCents]));
}

test('acceptance check 3: six taps give three members a fine from a rule', async ({
  server,
  openApp,
}) => {
  const [ada] = await server.createTeam(['Ada', 'Ben', 'Cem', 'Dan']);
  await addRule(ada, 'Late', 250);
  const page = await openApp(ada, 'fines');
  await clickButton(page, 'Give fine');
  for (const name of ['Ben', 'Cem', 'Dan']) await getCheckbox(page, name).click();
  await clickRadio(page, 'Late · €2.50');
  await clickButton(page, 'Give 3 fines · €7.50');

  await expect(getButton(page, /Late Unpaid €2\.50$/)).toHaveCount(3);
  expect(await getBalances(ada)).toEqual({ Ada: 0, Ben: 250, Cem: 250, Dan: 250 });
});

test('a member gives one of two namesakes a custom, back-dated fine', async ({
  server,
  openApp,
}) => {
  const [ada, ben, , secondSam] = await server.createTeam(['Ada', 'Ben', 'Sam', 'Sam']);
  await addRule(ada);
  const page = await openApp(ben, 'fines/new');
  await getCheckbox(page, 'Sam (2)').click();
  await expect(getCheckbox(page, 'Ben')).toHaveCount(0);
  await clickRadio(page, 'Custom reason');
  await fillField(page, 'Reason', 'Wrong socks');
  await fillField(page, 'Amount', '2,50');
  await clickButton(page, 'Times: one more');
  await fillField(page, 'Note', 'both feet');
  await fillField(page, 'Date', '2025-03-01');
  await clickButton(page, 'Give 1 fine · €5.00');

  await expectText(page, 'Fine given');
  expect(await listFines(ada)).toMatchObject([
    { memberId: secondSam.memberId, amountCents: 500, note: 'both feet', chargedOn: '2025-03-01' },
  ]);
});

test('invalid input is reported under each field', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  const page = await openApp(ada, 'fines/new');
  await fillField(page, 'Amount', '2.000');
  await clickButton(page, 'Give fine');
  await expectText(page, 'Pick at least one member.');
  await expectText(page, 'Pick a rule or type a reason.');
  await expectText(page, 'Thousands or decimals? Type 2000, or use two decimals.');
});

test('a double tap gives one fine, and a reopened form gives a second', async ({
  server,
  openApp,
}) => {
  const [ada] = await server.createTeam(['Ada'], { currency: 'JPY' });
  await addRule(ada, 'Late', 300);
  const page = await openApp(ada, 'fines');
  for (const expectedCount of [1, 2]) {
    await clickButton(page, 'Give fine');
    await getCheckbox(page, 'Ada').click();
    await clickRadio(page, 'Late · ¥300');
    await getButton(page, 'Give 1 fine · ¥300').evaluate((button: HTMLElement) => {
      button.click();
      button.click();
    });
    await expect(getButton(page, 'Ada Late Unpaid ¥300')).toHaveCount(expectedCount);
  }
  expect(await listFines(ada)).toHaveLength(2);
});

test('Give fine disappears for a member when members may not fine', async ({ server, openApp }) => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  const page = await openApp(ben, 'fines');
  await expect(getButton(page, 'Give fine')).toBeVisible();
  await ada.call(teamSettingsContract.update, { membersMayFine: false });
  await expect(getButton(page, 'Give fine')).toHaveCount(0);
});

for (const role of ['admin', 'member'] as const) {
  test(`the list is filtered and searched as ${role}`, async ({ server, openApp }) => {
    const [admin, member] = await server.createTeam(['Ada', 'Ben']);
    const ruleId = await addRule(admin);
    await giveFine(admin, member, { ruleId, amountCents: 100, chargedOn: '2025-03-01' });
    await giveFine(admin, member, { ruleId, amountCents: 200 });
    await giveFine(admin, member, { reason: 'Own goal', amountCents: 300 });
    await giveFine(admin, admin, { ruleId, amountCents: 400 });
    await admin.call(bookkeepingContract.recordPayment, {
      memberId: admin.memberId,
      amountCents: 400,
    });
    const page = await openApp({ admin, member }[role], 'fines');
    await expect(getFineRows(page)).toHaveCount(4);

    await getCheckbox(page, 'Unpaid (3)').click();
    await expect(getFineRows(page)).toHaveCount(3);

    await clickButton(page, 'Filter fines');
    await clickRadio(page, 'All');
    await clickButton(page, 'Member: Everyone');
    await clickRadio(page, 'Ben');
    await clickButton(page, 'Rule: Any rule');
    await clickRadio(page, 'Late');
    await fillField(page, 'From', '2025-03-02');
    await clickButton(page, 'Show fines');
    await expect(getFineRows(page)).toHaveText([/€2\.00/]);

    await getCheckbox(page, 'All').click();
    await clickButton(page, 'Search');
    await page.getByRole('searchbox').pressSequentially('own go');
    await expect(getFineRows(page)).toHaveText([/€3\.00/]);
  });

  test(`the ranking of a period is shown and shared as ${role}`, async ({ server, openApp }) => {
    const [admin, member, namesake] = await server.createTeam(['Ada', 'Sam', 'Sam']);
    await giveFine(admin, member, { amountCents: 500 });
    await giveFine(admin, namesake, { amountCents: 500 });
    await giveFine(admin, admin, { amountCents: 900, chargedOn: '2020-01-01' });
    const page = await openApp({ admin, member }[role], 'fines');
    await clickRadio(page, 'Ranking');
    await expect(page.getByRole('img', { name: /^Number 1: Sam/ })).toHaveCount(2);

    await clickRadio(page, 'All time');
    await expect(page.getByRole('img', { name: 'Number 1: Ada, €9.00' })).toBeVisible();
    await clickButton(page, 'Share ranking');
    await expectText(page, 'Copied');
    expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
      '🥇 Ada: €9.00 (1 fine)\n🥈 Sam: €5.00 (1 fine)\n🥈 Sam (2): €5.00 (1 fine)',
    );
  });
}

test('a member contests a fine and an admin upholds it', async ({ server, openApp }) => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  await giveFine(ada, ben);
  const memberPage = await openApp(ben, 'fines');
  await getFineRows(memberPage).click();
  await clickButton(memberPage, 'Contest this fine');
  await fillField(memberPage, 'Why is it wrong?', 'The bridge was open');
  await clickButton(memberPage, 'Send to the admins');
  await expectText(memberPage, 'You contest this fine');

  const adminPage = await openApp(ada, 'fines');
  await clickButton(adminPage, /^1 fine is contested/);
  await getFineRows(adminPage).click();
  await clickButton(adminPage, 'Uphold fine');
  await fillField(adminPage, 'Your answer', 'Leave earlier');
  await clickButton(adminPage, 'Uphold · €2.50');

  await expectText(memberPage, /Leave earlier/);
  await expect(
    getButton(memberPage, /^(Contest this fine|Uphold fine|Void|Mark paid)$/),
  ).toHaveCount(0);
});

test('an admin voids a contested fine from the contest', async ({ server, openApp }) => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  const chargeId = await giveFine(ada, ben);
  await ben.call(finesContract.contest, { chargeId, message: 'The bridge was open' });
  const page = await openApp(ada, `charges/${chargeId}`);
  await clickButton(page, 'Void fine');
  await clickButton(page, 'Void €2.50');
  await expect.poll(() => listFines(ada)).toMatchObject([{ status: 'void' }]);
});

test('an admin voids an unpaid fine', async ({ server, openApp }) => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  const page = await openApp(ada, `charges/${await giveFine(ada, ben)}`);
  await clickButton(page, 'Void');
  await clickButton(page, 'Void €2.50');
  await expect.poll(() => listFines(ada)).toMatchObject([{ status: 'void' }]);
});

test('a fine that an admin marked paid can no longer be voided', async ({ server, openApp }) => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  const page = await openApp(ada, `charges/${await giveFine(ada, ben)}`);
  await clickButton(page, 'Mark paid');
  await clickButton(page, 'Record €2.50 from Ben');
  await expectText(page, 'Paid');
  await expect(getButton(page, 'Void')).toHaveCount(0);
});

test('a new team picks starter rules for its sport', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada'], { sport: 'basketball' });
  const page = await openApp(ada, 'fines');
  await clickButton(page, 'Pick starter rules');
  await getCheckbox(page, 'Technical foul €5.00').click();
  await clickButton(page, 'Add 8 rules');
  await expect(getButton(page, 'Air ball Not used yet €0.50')).toBeVisible();
  await expect(getButton(page, /Technical foul/)).toHaveCount(0);
});

test('an admin adds, edits, archives and restores a rule', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  const page = await openApp(ada, 'fines?view=rules');
  await clickButton(page, 'Add rule');
  await fillField(page, 'Name', 'Dirty boots');
  await fillField(page, 'Amount', '1');
  await clickButton(getDialog(page), 'Add rule');

  await clickButton(page, 'Dirty boots Not used yet €1.00');
  await fillField(page, 'Amount', '1,50');
  await clickButton(page, 'Save');

  await clickButton(page, 'Dirty boots Not used yet €1.50');
  await clickButton(page, 'Archive rule');
  await clickButton(page, 'Restore Dirty boots');
  await expect(getButton(page, 'Dirty boots Not used yet €1.50')).toBeVisible();
});

test('a member reads the rules but cannot change them', async ({ server, openApp }) => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  await addRule(ada, 'Dirty boots');
  const page = await openApp(ben, 'fines?view=rules');
  await expectText(page, 'Dirty boots');
  await expect(page.getByRole('main').getByRole('button')).toHaveCount(0);
});

test('Give fine says when the rules failed to load', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  const page = await openApp(ada, '/api/health');
  await page.route(`**${finesContract.listRules.path.replace(':teamId', ada.teamId)}`, route =>
    route.abort(),
  );
  await page.goto(`/teams/${ada.teamId}/fines/new`);
  await expectText(page, /^The fine rules did not load/);
});
