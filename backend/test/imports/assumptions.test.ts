import { importsContract } from '@benchpot/domain/contract/imports';
import { describe, expect, test } from 'vitest';
import { readRoster } from '../../src/services/rosters/readRoster';
import { useServer } from '../support/server';
import { createCsv, createXlsx } from './files';
import { createTestTeam, parseStatement, previewFile } from './support';

const server = useServer();

const createAmountsCsv = (heading: string, ...amounts: string[]) =>
  createCsv(`Date;Name;${heading}`, ...amounts.map(amount => `2024-03-15;Ben;${amount}`));

describe('integer amounts', () => {
  test('need confirmation when they are large enough to be cents', async () => {
    const { warning } = await parseStatement(createAmountsCsv('Amount', '250', '-4820'));
    expect(warning).toEqual({ code: 'statementUnitUncertain', params: { value: 250 } });
  });

  test.each([
    ['small amounts', 'EUR', ['5', '-20']],
    ['an amount with decimals', 'EUR', ['250', '-48.20']],
    ['a currency without minor units', 'JPY', ['250', '-4820']],
  ])('need no confirmation with %s', async (_name, currency, amounts) => {
    const { warning } = await parseStatement(createAmountsCsv('Amount', ...amounts), currency);
    expect(warning).toBeUndefined();
  });

  test('are read as cents when the heading says so', async () => {
    const { transactions } = await parseStatement(createAmountsCsv('Amount (cents)', '250', '-35'));
    expect(transactions).toMatchObject([{ amountCents: 250 }, { amountCents: -35 }]);
  });

  test('keep the unit that the team chose for an earlier file', async () => {
    const { ada } = await createTestTeam(server);
    const { table, cashBookVersion } = await previewFile(ada, createAmountsCsv('Amount', '250'));
    await ada.call(importsContract.confirmStatement, {
      lines: [],
      cashBookVersion,
      table: { ...table!, layout: { ...table!.layout, amountUnit: 'minor' } },
    });
    expect(await previewFile(ada, createAmountsCsv('Amount', '50'))).toMatchObject({
      warning: null,
      transactions: [{ amountCents: 50 }],
    });
  });
});

test('a roster with both negative and positive amounts gets a note', async () => {
  const { notes } = await readRoster(createCsv('Name,Balance', 'Ben,-12.50', 'Zoë,5.00'), 'EUR');
  expect(notes).toEqual([{ code: 'rosterSignsMixed' }]);
});

describe('a workbook with several sheets', () => {
  const coverSheet = [['Season 2024']];
  const createStatementSheet = (amount: number) => [
    ['Date', 'Name', 'Amount'],
    ['2024-03-15', 'Shop', amount],
  ];

  test('skips the cover sheet of a statement', async () => {
    const { transactions } = await parseStatement(
      createXlsx(coverSheet, createStatementSheet(-2.5)),
    );
    expect(transactions).toMatchObject([{ amountCents: -250 }]);
  });

  test('skips the cover sheet of a roster', async () => {
    const { validRows } = await readRoster(createXlsx(coverSheet, [['Name'], ['Ben']]), 'EUR');
    expect(validRows).toMatchObject([{ name: 'Ben' }]);
  });

  test('gets a note that names the non-empty sheets that were not read', async () => {
    const workbook = createXlsx(createStatementSheet(-2.5), [], createStatementSheet(-7.5));
    expect((await parseStatement(workbook)).notes).toEqual([
      { code: 'tableSheetsIgnored', params: { sheet: 'Sheet1', otherSheets: 'Sheet3' } },
    ]);
  });
});
