import { giveFine } from '../../backend/test/fines/support';
import { clickRadio, getCheckbox } from '../support/choices';
import { clickButton, expectText, getButton, getVisibleText } from '../support/locators';
import { captureScreen } from '../support/screenshots';
import { test } from '../support/test';

test('list and filters', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, 'fines');
  await expectText(page, '1 fine is contested');
  await captureScreen(page, 'fines');
  await clickButton(page, 'Filter fines');
  await clickRadio(page, 'Contested');
  await captureScreen(page, 'fines-filter');
  await clickButton(page, 'Show fines');
  await clickButton(page, 'Search');
  await page.getByRole('searchbox').fill('Bicycle');
  await expectText(page, 'No fines found');
  await captureScreen(page, 'fines-no-matches');
  await clickButton(page, 'Search');
  await clickButton(page, /Late Contested/);
  await expectText(page, 'Luca contests this fine');
  await captureScreen(page, 'fine-contested');
  await clickButton(page, 'Uphold fine');
  await captureScreen(page, 'fine-uphold');
});

test('give fine', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, 'fines/new');
  for (const name of ['Ben de Wit', 'Emil Weber', 'Jonas Kramer'])
    await getCheckbox(page, name).click();
  await clickRadio(page, 'Late · €2.50');
  await captureScreen(page, 'give-fine');
  await page.getByLabel('Date', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'give-fine-details');
});

test('statistics', async ({ demo, openApp }) => {
  const page = await openApp(demo.getPlayer('Sam'), 'fines?view=ranking');
  await expectText(page, 'Totals per member');
  await captureScreen(page, 'ranking');
  await page.getByRole('radiogroup', { name: 'Fines per month' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'ranking-charts');
});

test('rules', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, 'fines?view=rules');
  await expectText(page, 'Archived');
  await captureScreen(page, 'fine-rules');
  await getVisibleText(page, 'Yellow card').click();
  await captureScreen(page, 'fine-rule-edit');
  await clickButton(page, 'Close');
  await clickButton(page, 'Add rule');
  await captureScreen(page, 'fine-rule-new');
});

test('a new team', async ({ server, openApp }) => {
  const [admin] = await server.createTeam(['Ada Jansen']);
  const page = await openApp(admin, 'fines');
  await getButton(page, 'Pick starter rules').waitFor();
  await captureScreen(page, 'fines-empty');
  await clickRadio(page, 'Ranking');
  await captureScreen(page, 'ranking-empty');
  await clickRadio(page, 'Rules');
  await captureScreen(page, 'fine-rules-empty');
  await clickButton(page, 'Pick starter rules');
  await expectText(page, 'Nutmegged');
  await captureScreen(page, 'fine-rules-starter');
});

test('a long name, a tie and the largest amount', async ({ server, openApp }) => {
  const [admin, member] = await server.createTeam([
    'Ada',
    'Maximiliaan van Zuylen-Oldenbarnevelt Jr',
  ]);
  for (const player of [admin, member]) await giveFine(admin, player, { amountCents: 1_000_000 });
  const page = await openApp(member, 'fines?view=ranking');
  await expectText(page, 'Totals per member');
  await captureScreen(page, 'ranking-limits');
  await clickButton(page, /Maximiliaan/);
  await getButton(page, /Late Unpaid/).waitFor();
  await captureScreen(page, 'fines-limits');
  await clickButton(page, /Late Unpaid/);
  await clickButton(page, 'Contest this fine');
  await captureScreen(page, 'fine-contest');
});
