import { cashBookContract } from '@benchpot/domain/contract/cashBook';
import { finesContract } from '@benchpot/domain/contract/fines';
import { kittyContract } from '@benchpot/domain/contract/kitty';
import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { getPastDay, getReference, uploadCsv } from '../support/imports';
import { clickButton, expectText, fillField, getButton, getDialog } from '../support/locators';
import { expect, test } from '../support/test';

/** Each row is "name;text;amount". */
const uploadStatement = (page: Page, rows: string[]) =>
  uploadCsv(page, ['Date;Name;Description;Amount', ...rows.map(row => `${getPastDay(2)};${row}`)]);

async function downloadFile(page: Page, buttonName: string | RegExp) {
  const pendingDownload = page.waitForEvent('download');
  await clickButton(page, buttonName);
  const download = await pendingDownload;
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path(), 'utf8'),
  };
}

test('20 transfers with references go from file to paid in four taps', async ({
  server,
  openApp,
}) => {
  const players = await server.createTeam(['Ada', 'Ben', 'Cem', 'Zoë']);
  const [ada] = players;
  const memberIds = players.map(player => player.memberId);
  await ada.call(finesContract.give, { memberIds, reason: 'Late', amountCents: 2500 });
  const references = await Promise.all(players.map(getReference));
  const page = await openApp(ada);

  await page.getByRole('tab', { name: 'More' }).click();
  await clickButton(page, /^Import bank statement/);
  await uploadStatement(
    page,
    Array.from({ length: 20 }, (_, index) => `;${references[index % 4]};5,00`),
  );
  await clickButton(page, 'Record 20 payments · €100.00');

  await expectText(page, '20 payments recorded');
  expect(await ada.call(kittyContract.get, {})).toMatchObject({
    outstandingCents: 0,
    potCents: 10000,
  });
});

test('a guess is recorded only once it is ticked', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada', 'Ben Roux']);
  const page = await openApp(ada, 'import/statement');
  await uploadStatement(page, ['B. ROUX;kit;12,50']);
  await expect(getButton(page, 'Nothing ticked')).toBeDisabled();

  await page.getByRole('checkbox', { name: 'Record B. ROUX, €12.50' }).click();
  await clickButton(page, 'Record 1 payment · €12.50');
  await expectText(page, '1 payment recorded');
});

test('an unmatched transfer can be given to a member', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada', 'Ben']);
  const page = await openApp(ada, 'import/statement');
  await uploadStatement(page, ['Grandma;for the boy;20,00']);
  await clickButton(page, /^Grandma/);
  await clickButton(page, 'Member: Choose…');
  await page.getByRole('radio', { name: 'Ben' }).click();
  await clickButton(page, 'Done');
  await expectText(page, 'Payment from Ben');
  await expect(getButton(page, 'Record 1 payment · €20.00')).toBeEnabled();
});

test('spending goes to the cash book under a typed title', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  const page = await openApp(ada, 'import/statement');
  await uploadStatement(page, ['Sport Shop;card 4411;-48,20']);
  await clickButton(page, /^Sport Shop/);
  await fillField(page, 'Title', 'Match balls');
  await clickButton(page, 'Done');
  await clickButton(page, 'Record 1 line · −€48.20');
  await expectText(page, '1 line went to the cash book.');
  expect((await ada.call(cashBookContract.list, {})).items).toMatchObject([
    { title: 'Match balls' },
  ]);
});

test('the columns of a file without headings are checked once', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  const reference = await getReference(ada);
  const page = await openApp(ada, 'import/statement');
  await uploadCsv(page, [`03/04/2024,${reference},5.00`]);
  await page.getByRole('radio', { name: '4 Mar 2024' }).click();
  await clickButton(page, 'Continue');
  await clickButton(page, 'Record 1 payment · €5.00');

  await clickButton(page, 'Choose another file');
  await uploadCsv(page, [`05/06/2024,${reference},7.00`]);
  await expectText(page, '6 May');
});

test('an unknown direction value is read as the admin answers', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  const reference = await getReference(ada);
  const page = await openApp(ada, 'import/statement');
  await uploadCsv(page, [
    'Date;Description;Amount;Typ',
    `${getPastDay(2)};${reference};5,00;Uznanie`,
    `${getPastDay(1)};Refund ${reference};48,20;Obciążenie`,
  ]);
  await expect(getButton(page, 'Continue')).toBeDisabled();

  await page.getByRole('checkbox', { name: 'Obciążenie' }).click();
  await clickButton(page, 'Continue');
  await expect(getButton(page, 'Record 1 payment · €5.00')).toBeEnabled();
});

test('an unreadable file names the row and the value', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  const page = await openApp(ada, 'import/statement');
  await uploadStatement(page, ['Ben;kit;12,50', 'Cem;kit;#REF!']);
  await expectText(page, 'Row 3: “#REF!” is not an amount in EUR.');
});

test('leaving an edited review asks first', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  const page = await openApp(ada, 'more');
  await clickButton(page, /^Import bank statement/);
  await uploadStatement(page, ['Sponsor;shirts;50,00']);
  await page.getByRole('checkbox').click();
  await clickButton(page, 'Back');
  await clickButton(getDialog(page), 'Leave');
  await expect(getButton(page, /^Import bank statement/)).toBeVisible();
});

test('the last of 5,000 lines can be found without rendering them all', async ({
  server,
  openApp,
}) => {
  const [ada] = await server.createTeam(['Ada']);
  const page = await openApp(ada, 'import/statement');
  await uploadStatement(
    page,
    Array.from({ length: 5000 }, (_, index) => `Payer ${index + 1};gift;1,00`),
  );
  await expectText(page, '0 of 5,000 lines ticked');
  expect(await page.getByRole('checkbox').count()).toBeLessThan(100);

  await page.getByRole('searchbox').fill('payer 5000');
  await expectText(page, 'Payer 5000');
});

test('a roster adds its good rows and names the bad one', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  const page = await openApp(ada, 'import/roster');
  await uploadCsv(page, ['Name;E-mail;Owes', 'Ben;;12,50', 'Cem;cem@;4', 'Zoë;;']);
  await expectText(page, 'Row 3: Cem');
  await clickButton(page, 'Add 2 members · €12.50 owed');
  await expectText(page, 'Your spreadsheet is in');
  expect(await ada.call(kittyContract.get, {})).toMatchObject({ outstandingCents: 1250 });
});

test('the season report downloads as a PDF', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  const { name, content } = await downloadFile(await openApp(ada, 'exports'), 'Get the PDF');
  expect(name).toMatch(/^Veterans-season-report-\d{4}-\d\d\.pdf$/);
  expect(content).toMatch(/^%PDF/);
});

test('charges download in the chosen number format', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  await ada.call(finesContract.give, {
    memberIds: [ada.memberId],
    reason: 'Café',
    amountCents: 250,
  });
  const page = await openApp(ada, 'exports');
  await page.getByRole('radio', { name: '1.234,56' }).click();
  expect((await downloadFile(page, /^Charges/)).content).toContain(';Ada;Fine;Café;2,50;');
});
