import { cashBookContract } from '@benchpot/domain/contract/cashBook';
import { finesContract } from '@benchpot/domain/contract/fines';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { getPastDay, getReference, uploadCsv } from '../support/imports';
import { clickButton, expectText } from '../support/locators';
import { captureScreen } from '../support/screenshots';
import { test } from '../support/test';

// Confirming changes the team, so this test has its own.
test('statement review', async ({ server, openApp }) => {
  const [daan, sam, milan] = await server.createTeam([
    'Daan Visser',
    'Sam Brandt',
    'Milan Okafor',
    'Jonas Kramer',
  ]);
  const fine = await daan.call(finesContract.give, {
    memberIds: [milan.memberId],
    reason: 'Late',
    amountCents: 2750,
  });
  await milan.call(paymentsContract.claimTransfer, fine);
  await daan.call(cashBookContract.add, { kind: 'spending', amountCents: 3500, title: 'Referee' });
  const page = await openApp(daan, 'import/statement');
  await expectText(page, 'Let the bank tick it off');
  await captureScreen(page, 'import-statement');

  await uploadCsv(page, [
    'Date;Name;Description;Amount;Currency;Status',
    `${getPastDay(1)};M. Okafor;${await getReference(milan)};27,50;EUR;Booked`,
    `${getPastDay(2)};S. Brandt;Lisbon tour ${await getReference(sam)};10,00;EUR;Booked`,
    `${getPastDay(3)};Hr J. Kramer en/of Mw L. Kramer-van der Heijden;winter dinner;19,50;EUR;Booked`,
    `${getPastDay(4)};Sportshop Centraal;Card payment 4411;-148,20;EUR;Booked`,
    `${getPastDay(5)};Referees’ association;Invoice 2291;-35,00;EUR;Booked`,
    `${getPastDay(6)};Stripe Payments;Payout;184,00;EUR;Booked`,
    `${getPastDay(1)};L. Petit;Kit;60,00;EUR;Pending`,
    `${getPastDay(7)};Hostel London;Deposit;-80,00;GBP;Booked`,
  ]);
  await expectText(page, '2 of 8 lines ticked');
  await captureScreen(page, 'import-review');

  await page.getByRole('radio', { name: 'Set aside (2)' }).click();
  await captureScreen(page, 'import-review-set-aside');

  await page.getByRole('radio', { name: 'Already in (2)' }).click();
  await captureScreen(page, 'import-review-counted');
  await clickButton(page, /^Referees/);
  await captureScreen(page, 'import-line-duplicate');
  await clickButton(page, 'Close');

  await page.getByRole('radio', { name: 'To check (1)' }).click();
  await clickButton(page, /^Hr J/);
  await captureScreen(page, 'import-line-payment');
  await clickButton(page, 'Done');

  await page.getByRole('radio', { name: 'Other (1)' }).click();
  await clickButton(page, /^Sportshop/);
  await captureScreen(page, 'import-line-cash-book');
  await clickButton(page, 'Done');

  await clickButton(page, /^Record 4 lines/);
  await expectText(page, '3 payments recorded');
  await captureScreen(page, 'import-result');
});

test('statement columns', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, 'import/statement');
  await uploadCsv(page, [
    '03/04/2024,J KRAMER,Winter dinner,19.50,139.50',
    '05/04/2024,SPORTSHOP,Card 4411,-48.20,91.30',
  ]);
  await expectText(page, 'Check the columns');
  await captureScreen(page, 'import-columns');
});

test('statement direction', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, 'import/statement');
  await uploadCsv(page, [
    'Date,Name,Amount,Type',
    '2024-04-03,J KRAMER,19.50,Transfer received',
    '2024-04-05,SPORTSHOP,48.20,Card payment',
    '2024-04-06,BANK,2.50,Account fee',
  ]);
  await page.getByRole('checkbox', { name: 'Card payment' }).click();
  await captureScreen(page, 'import-direction');
});

test('roster import', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, 'import/roster');
  await expectText(page, 'Bring your spreadsheet');
  await captureScreen(page, 'import-roster');
  await uploadCsv(page, [
    'Name;E-mail;Shirt;Owes',
    'Łukasz Wiśniewski;lukasz@example.org;4;42,50',
    'Émile Roux;emile@example.org;11;',
    'Noor Haddad;noor at example.org;8;15',
    'Maximilian von Hohenberg-Schwarzenstein;;1;10.000,00',
    `${demo.admin.name};;6;7,50`,
  ]);
  await expectText(page, '1 row will be skipped');
  await captureScreen(page, 'import-roster-review');
});

test('exports', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, 'exports');
  await expectText(page, 'Get the PDF');
  await captureScreen(page, 'exports');
});
