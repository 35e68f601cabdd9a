import { expect, test } from 'vitest';
import { readRoster } from '../../src/services/rosters/readRoster';
import { createCsv, createXlsx } from './files';

const parseRoster = (...lines: string[]) => readRoster(createCsv(...lines), 'EUR');

const EXPECTED = [
  { name: 'Zoë de Vries', email: 'zoe@example.org', owesCents: 1250 },
  { name: 'Ben Roux', email: null, owesCents: 0 },
];

const LAYOUTS = {
  'plain headings': ['Name,E-mail,Owes', 'Zoë de Vries,Zoe@Example.org,12.50', 'Ben Roux,,'],
  'a title, empty rows and a total': [
    'Members',
    '',
    'Offen (€);Spieler;Mail',
    '12,50;Zoë de Vries;zoe@example.org',
    ';;',
    '0;Ben Roux;-',
    '12,50;Summe;',
  ],
  'names in parts': [
    'Achternaam;Tussenvoegsel;Voornaam;E-mailadres;Openstaand',
    'Vries;de;Zoë;zoe@example.org;€ 12,50',
    'Roux;;Ben;;€ -',
  ],
  'other numbers beside the debt': [
    'Shirt,Name,Amount paid,Amount owed,Email',
    '7,Zoë de Vries,47.50,12.50,zoe@example.org',
    '9,Ben Roux,60.00,0,',
  ],
  'no headings': ['Zoë de Vries\tzoe@example.org\t12.50', 'Ben Roux\t\t0'],
  'unknown headings': ['Enw,Cyfeiriad,Dyled', 'Zoë de Vries,zoe@example.org,12.50', 'Ben Roux,,0'],
};

test.each(Object.entries(LAYOUTS))('reads a roster with %s', async (_name, lines) => {
  expect(await parseRoster(...lines)).toMatchObject({ validRows: EXPECTED, invalidRows: [] });
});

test('reads an .xlsx roster', async () => {
  const workbook = createXlsx([
    ['Name', 'Email', 'Owes'],
    ['Zoë de Vries', 'zoe@example.org', 12.499999999999998],
    ['Ben Roux'],
  ]);
  expect((await readRoster(workbook, 'EUR')).validRows).toMatchObject(EXPECTED);
});

test('a formula error in an .xlsx roster is not read as zero', async () => {
  const workbook = createXlsx([
    ['Name', 'Owes'],
    ['Ben Roux', { error: '#REF!' }],
  ]);
  expect((await readRoster(workbook, 'EUR')).invalidRows).toMatchObject([
    { problem: { params: { value: '#REF!' } } },
  ]);
});

test('a bare list of names keeps its first name', async () => {
  const { validRows } = await parseRoster('Ismail Owen', 'Ben Roux');
  expect(validRows.map(row => row.name)).toEqual(['Ismail Owen', 'Ben Roux']);
});

test('shirt numbers are not debts', async () => {
  expect(await parseRoster('Name,Number', 'Ben Roux,9')).toMatchObject({
    validRows: [{ owesCents: 0 }],
    ignoredHeadings: ['Number'],
  });
});

test('whole numbers without a heading are refused', async () => {
  await expect(parseRoster('Ben Roux,9', 'Zoë,12')).rejects.toMatchObject({
    problem: { code: 'rosterOwesAmbiguous' },
  });
});

test.each([
  ['rosterNameMissing', ',ben@example.org,5'],
  ['rosterNameInvalid', 'ben@example.org,,5'],
  ['rosterNameTooLong', `${'B'.repeat(41)},,5`],
  ['rosterEmailInvalid', 'Ben,ben at example.org,5'],
  ['rosterRowRepeated', 'Zoë,zoe@example.org,5'],
  ['rosterRowMisaligned', 'Ben,,12,50'],
  ['rosterAmountUnreadable', 'Ben,,a tenner'],
  ['rosterAmountUnreadable', 'Ben,,$5'],
  ['rosterAmountAmbiguous', 'Ben,,1.234'],
  ['rosterAmountAmbiguous', 'Ben,,2.000'],
  ['rosterAmountNegative', 'Ben,,-5'],
  ['rosterAmountTooLarge', 'Ben,,10000.01'],
])('names the row with %s: %s', async (code, line) => {
  expect(await parseRoster('Name,Email,Owes', 'Zoë,zoe@example.org,12.50', line)).toMatchObject({
    validRows: [{ name: 'Zoë' }],
    invalidRows: [{ rowNumber: 3, problem: { code } }],
  });
});
