import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { createCsv, createXlsx } from './files';
import { parseStatement } from './support';

const EXPECTED = [
  { date: '2024-03-04', amountCents: 125000 },
  { date: '2024-03-15', amountCents: -4820 },
];

const KNOWN_LAYOUTS = {
  'signed amounts': ['Date,Name,Amount', '2024-03-04,Zoë,1250.00', '2024-03-15,Shop,-48.20'],
  'a preamble, and the balance before the amount': [
    'Umsatzanzeige;Datum der Abfrage',
    'Kontostand;15.03.2024;1.301,80',
    '',
    'Buchungstag;Auftraggeber/Empfänger;Saldo;Betrag',
    '04.03.24;Zoë;1.350,00;1.250',
    '15.03.24;Shop;1.301,80;-48,20',
  ],
  'a direction column': [
    'Datum,Naam,Af Bij,Bedrag (EUR)',
    '20240304,Zoë,Bij,"1250,00"',
    '20240315,Shop,Af,"48,20"',
  ],
  'a direction column without a heading': [
    'Buchungstag;Umsatz;',
    '04.03.2024;1.250,00;H',
    '15.03.2024;48,20;S',
  ],
  'unsigned debit and credit columns': [
    'Date;Libellé;Débit;Crédit',
    '04/03/2024;VIR ZOE;;1 250,00',
    '15/03/2024;CARTE;48,20;',
  ],
  'a negative debit column': [
    'Dato;Tekst;Inn;Ut;',
    '04.03.2024;Zoë;1250,00;;',
    '15.03.2024;Shop;;-48,20;',
  ],
  'month-first dates': [
    'Posting Date,Description,Amount',
    '3/4/2024,Zoë,"1,250.00"',
    '3/15/2024,Shop,(48.20)',
  ],
  'a value date before the booking date': [
    'Value date\tBooking date\tAmount',
    '2024-03-01\t2024-03-04\t1250',
    '2024-03-13\t2024-03-15\t-48.2',
  ],
  'an amount in a foreign currency beside the booked one': [
    'Date,Original amount,Original currency,Amount',
    '2024-03-04,1360.00,USD,1250.00',
    '2024-03-15,-52.40,USD,-48.20',
  ],
  'empty rows, a row of units and a total': [
    'sep=;',
    'Date;Name;Amount',
    ';;EUR',
    '2024-03-04;Zoë;1250,00',
    ';;',
    '2024-03-15;Shop;-48,20',
    'Total;;1201,80',
  ],
  'tabs inside comma-separated cells': [
    'Number,Date,Amount,Type,Memo',
    ',2024-03-04,1250.00,FT,ZOE\tKIT',
    ',2024-03-15,-48.20,POS,SHOP\tCARD',
  ],
  'spaces before quoted cells': [
    'Date, Name, Amount',
    '2024-03-04, "Roux, Zoë", 1250',
    '2024-03-15, "Shop", -48.20',
  ],
  'each line quoted as one cell': [
    '"Date,""Amount"""',
    '"2024-03-04,""1250,00"""',
    '"2024-03-15,""-48,20"""',
  ],
};

test.each(Object.entries(KNOWN_LAYOUTS))('reads a statement with %s', async (_name, lines) => {
  expect(await parseStatement(createCsv(...lines))).toMatchObject({
    transactions: EXPECTED,
    warning: undefined,
  });
});

const UNKNOWN_LAYOUTS = {
  'no headings, and balances before and after': [
    '123456789\tEUR\t20240304\t100,00\t1350,00\t20240304\t1250,00\tZoë',
    '123456789\tEUR\t20240315\t1350,00\t1301,80\t20240315\t-48,20\tShop',
  ],
  'no headings, and debit and credit columns': [
    '2024-03-04,Zoë,,1250.00,1350.00',
    '2024-03-15,Shop,48.20,,1301.80',
  ],
  'headings in an unknown language': [
    'Dyddiad,Enw,Swm',
    '2024-03-04,Zoë,1250.00',
    '2024-03-15,Shop,-48.20',
  ],
};

test.each(Object.entries(UNKNOWN_LAYOUTS))('guesses and warns for %s', async (_name, lines) => {
  expect(await parseStatement(createCsv(...lines))).toMatchObject({
    transactions: EXPECTED,
    warning: { code: 'statementColumnsUncertain' },
  });
});

test('reads an .xlsx statement', async () => {
  const workbook = createXlsx([
    ['Date', 'Amount'],
    [{ dateSerial: 45355 }, 1250],
    [{ dateSerial: 45366 }, -48.2],
  ]);
  expect((await parseStatement(workbook)).transactions).toMatchObject(EXPECTED);
});

test.each(['utf8', 'utf16', 'windows-1252'])('keeps accents in %s', async encoding => {
  const bytes = iconv.encode('Datum;Name;Betrag\r\n04.03.2024;Jürgen Müller;12,50\r\n', encoding);
  expect((await parseStatement(bytes)).transactions).toMatchObject([{ name: 'Jürgen Müller' }]);
});

test('takes the payer for incoming money and the payee for outgoing money', async () => {
  const { transactions } = await parseStatement(
    createCsv('Date,Payer,Payee,Amount', '2024-03-04,Zoë,Team,5.00', '2024-03-15,Team,Shop,-5.00'),
  );
  expect(transactions).toMatchObject([{ name: 'Zoë' }, { name: 'Shop' }]);
});

test('finds the name and IBAN inside a description', async () => {
  const { transactions } = await parseStatement(
    createCsv(
      'Date;Description;Amount',
      '2024-03-04;IBAN: NL91ABNA0417164300 Naam: Z ROUX Omschrijving: kit;5,00',
    ),
  );
  expect(transactions).toMatchObject([{ name: 'Z ROUX', account: 'NL91ABNA0417164300' }]);
});

test('does not take the team’s own account for the payer’s', async () => {
  const { transactions } = await parseStatement(
    createCsv(
      'IBAN,Date,Name,Amount',
      'NL91ABNA0417164300,2024-03-04,Zoë,5.00',
      'NL91ABNA0417164300,2024-03-05,Ben,5.00',
    ),
  );
  expect(transactions).toMatchObject([{ account: '' }, { account: '' }]);
});

test.each([
  ['pending', '2024-03-05,Ben,5.00,EUR,PENDING'],
  ['pending', 'offen,Ben,5.00,EUR,'],
  ['cancelled', '2024-03-05,Ben,5.00,EUR,DECLINED'],
  ['otherCurrency', '2024-03-05,Ben,5.00,CHF,COMPLETED'],
  ['otherCurrency', '2024-03-05,Ben,£5.00,,COMPLETED'],
  ['balance', '2024-03-05,Closing balance,105.00,EUR,'],
  ['noAmount', '2024-03-05,New terms,0.00,EUR,'],
  ['noDate', ',Ben,5.00,EUR,'],
])('excludes a line as %s: %s', async (reason, line) => {
  const statement = await parseStatement(
    createCsv('Date,Description,Amount,Currency,State', '2024-03-04,Zoë,7.00,EUR,COMPLETED', line),
  );
  expect(statement).toMatchObject({
    transactions: [{ amountCents: 700 }],
    excludedLines: [{ reason }],
  });
});

test('excludes the lines of a second table with other headings', async () => {
  const statement = await parseStatement(
    createCsv(
      'Date,Name,Amount',
      '2024-03-04,Zoë,7.00',
      'Date,Amount,Card',
      '2024-03-05,9.00,4411',
    ),
  );
  expect(statement).toMatchObject({
    transactions: [{ amountCents: 700 }],
    excludedLines: [{ reason: 'otherTable' }],
  });
});

test('warns when day and month can be either way round', async () => {
  const { warning } = await parseStatement(createCsv('Date,Amount', '03/04/2024,5.00'));
  expect(warning).toEqual({ code: 'statementDatesUncertain', params: { value: '03/04/2024' } });
});

test('warns when every amount can mean thousands or decimals', async () => {
  const { warning } = await parseStatement(createCsv('Date;Amount', '2024-03-04;12.500'));
  expect(warning).toEqual({ code: 'statementAmountsUncertain', params: { value: '12.500' } });
});

test.each([
  ['statementAmountUnreadable', '2024-03-05,Ben,#REF!'],
  ['statementAmountAmbiguous', '2024-03-05,Ben,1.234'],
  ['statementDateUnreadable', '2024-13-45,Ben,5.00'],
  ['statementRowMisaligned', '2024-03-05,Ben,12,50'],
  ['statementRowMisaligned', '2024-03-05,Be'],
  ['tableQuoteUnclosed', '2024-03-05,"Be'],
])('refuses with %s and names the row: %s', async (code, line) => {
  const statement = parseStatement(createCsv('Date,Name,Amount', '2024-03-04,Zoë,7.50', line));
  await expect(statement).rejects.toMatchObject({ problem: { code, params: { row: 3 } } });
});

test.each(['Euro', 'EUR.', 'ＥＵＲ'])('reads the currency cell %s as EUR', async currencyCell => {
  const file = createCsv(
    'Date,Amount,Currency',
    '2024-03-14,-1.00,EUR',
    `2024-03-15,-2.50,${currencyCell}`,
  );
  expect((await parseStatement(file)).transactions).toHaveLength(2);
});

test('sets aside a dated total row, but not a party named Total', async () => {
  const file = createCsv(
    'Date,Name,Description,Amount',
    '2024-03-14,Total,Fuel,-4.00',
    '2024-03-31,,Total,-4.00',
  );
  expect(await parseStatement(file)).toMatchObject({
    transactions: [{ text: 'Fuel' }],
    excludedLines: [{ reason: 'balance' }],
  });
});
