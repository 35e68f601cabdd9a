import { importsContract } from '@benchpot/domain/contract/imports';
import { describe, expect, test } from 'vitest';
import { useServer } from '../support/server';
import { createCsv } from './files';
import {
  confirmPreview,
  createTestTeam,
  getKitty,
  getPastDay,
  parseStatement,
  previewFile,
} from './support';

const server = useServer();

const createTwoLineCsv = (heading: string, incomingValue: string, outgoingValue: string) =>
  createCsv(
    `Date;Name;Memo;Amount;${heading}`,
    `2024-03-04;Zoë;kit;5.00;${incomingValue}`,
    `2024-03-15;Shop;balls;48.20;${outgoingValue}`,
  );

async function parseWithAnswer(file: Buffer, outgoingValues: string[]) {
  const { layout, directionQuestion } = (await parseStatement(file)).table!;
  const directionAnswer = { columnIndex: directionQuestion!.columnIndex, outgoingValues };
  return parseStatement(file, 'EUR', { ...layout, directionAnswer });
}

describe('a plain file of unsigned amounts', () => {
  test.each([
    ['descriptions', 'Description', 'kit', 'tour'],
    ['one word for incoming money', 'Buchungstext', 'Gutschrift', 'Gutschrift'],
    ['a rising balance', 'Balance', '105.00', '153.20'],
    ['transaction ids', 'Id', 'TX100234', 'TX100871'],
  ])('is read as incoming money beside %s', async (_name, heading, first, second) => {
    expect(await parseStatement(createTwoLineCsv(heading, first, second))).toMatchObject({
      transactions: [{ amountCents: 500 }, { amountCents: 4820 }],
      warning: undefined,
      notes: [{ code: 'statementAmountsUnsigned' }],
    });
  });

  test('is read newest first with equal amounts and a balance', async () => {
    const file = createCsv(
      'Date;Amount;Balance',
      '2024-03-05;5.00;110.00',
      '2024-03-04;5.00;105.00',
    );
    expect((await parseStatement(file)).transactions).toHaveLength(2);
  });
});

describe.each([
  ['unknown words', 'Typ', 'Uznanie', 'Obciążenie'],
  ['unknown phrases', 'Type', 'Transfer received', 'Card payment'],
  ['numeric codes', 'Code', '1', '2'],
  ['a mark on outgoing lines only', 'Flag', '', 'X'],
  ['a mark on incoming lines only', 'Flag', 'CR', ''],
  ['unknown values under a known heading', 'Debit/Credit', 'Alacak', 'Borç'],
  ['one known and one unknown value', 'Direction', 'In', 'Away'],
  ['direction words under a text heading', 'Buchungstext', 'Gutschrift', 'Kartenzahlung'],
])('a direction column with %s', (_name, heading, incomingValue, outgoingValue) => {
  const file = createTwoLineCsv(heading, incomingValue, outgoingValue);

  test('yields a question and no transactions', async () => {
    expect(await parseStatement(file)).toMatchObject({
      transactions: [],
      warning: { code: 'statementDirectionUncertain' },
      table: { directionQuestion: { columnIndex: 4 } },
    });
  });

  test('is read as the admin answers', async () => {
    expect(await parseWithAnswer(file, [outgoingValue])).toMatchObject({
      transactions: [{ amountCents: 500 }, { amountCents: -4820 }],
      warning: undefined,
      notes: [],
    });
  });
});

test('an answer without outgoing values reads every line as incoming', async () => {
  const file = createTwoLineCsv('Buchungstext', 'Gutschrift', 'Dauerauftrag');
  const { transactions } = await parseWithAnswer(file, []);
  expect(transactions).toMatchObject([{ amountCents: 500 }, { amountCents: 4820 }]);
});

test('several recipients decide the direction', async () => {
  const file = createCsv(
    'Date,Payer,Payee,Amount',
    '2024-03-04,Zoë,Team,5.00',
    '2024-03-15,Team,Shop,48.20',
  );
  expect((await parseWithAnswer(file, ['Shop'])).transactions).toMatchObject([
    { name: 'Zoë', amountCents: 500 },
    { name: 'Shop', amountCents: -4820 },
  ]);
});

test('one outgoing line among 1,000 is part of the question', async () => {
  const rows = Array.from(
    { length: 1000 },
    (_, index) => `2024-03-04;kit;5.00;${index === 501 ? 'Borc' : 'Alacak'}`,
  );
  const { table } = await parseStatement(createCsv('Date;Memo;Amount;Tip', ...rows));
  expect(table?.directionQuestion?.values).toEqual(['Alacak', 'Borc']);
});

test('a file of outgoing lines only yields a question', async () => {
  const { table } = await parseStatement(createTwoLineCsv('Tip', 'Borç', 'Borç'));
  expect(table?.directionQuestion?.values).toEqual(['Borç']);
});

test('the plus in an exponent is not the sign of an amount', async () => {
  const { table } = await parseStatement(createCsv('Date;Amount;Tip', '2024-03-04;1.25E+03;Kart'));
  expect(table?.directionQuestion?.values).toEqual(['Kart']);
});

test('a recipient column with too many values to ask about is refused', async () => {
  const rows = Array.from({ length: 51 }, (_, index) => `2024-03-04,Team,Shop ${index},5.00`);
  await expect(parseStatement(createCsv('Date,Payer,Payee,Amount', ...rows))).rejects.toMatchObject(
    {
      problem: { code: 'statementDirectionUnreadable', params: { column: 3 } },
    },
  );
});

test.each([
  ['Betrag Soll;Betrag Haben', undefined],
  ['Tutar Borç;Tutar Alacak', { code: 'statementColumnsUncertain' }],
])('the amount columns "%s" are read as debit and credit', async (headings, warning) => {
  const file = createCsv(`Date;${headings}`, '2024-03-04;;5.00', '2024-03-15;48.20;');
  expect(await parseStatement(file)).toMatchObject({
    transactions: [{ amountCents: 500 }, { amountCents: -4820 }],
    warning,
  });
});

test.each([
  ['Withdrawals', -4820],
  ['Payment', 4820],
])('a lone column "%s" is guessed to hold %i', async (heading, amountCents) => {
  const { transactions } = await parseStatement(createCsv(`Date;${heading}`, '2024-03-15;48.20'));
  expect(transactions).toMatchObject([{ amountCents }]);
});

test.each([
  ['statementBalanceFalls', 3, ['Balance', '2024-03-04;5.00;105.00', '2024-03-15;48.20;56.80']],
  ['statementBalanceFalls', 2, ['Balance', '2024-03-15;48.20;56.80', '2024-03-04;5.00;105.00']],
  ['statementSignMissing', 3, ['Name', '2024-03-04;5.00 CR;Zoë', '2024-03-15;48.20;Shop']],
  ['statementSignMissing', 3, ['Name', '2024-03-04;+5.00;Zoë', '2024-03-15;48.20;Shop']],
  ['statementDirectionConflict', 3, ['Type', '2024-03-04;5.00;Debit', '2024-03-15;-9.00;Credit']],
])('refuses with %s in row %i: %j', async (code, row, [heading, ...rows]) => {
  const statement = parseStatement(createCsv(`Date;Amount;${heading}`, ...rows));
  await expect(statement).rejects.toMatchObject({ problem: { code, params: { row } } });
});

test.each([
  ['5.00', '-48.20'],
  ['+5.00', '+48.20'],
])('the signed amounts %s and %s get no question and no note', async (first, second) => {
  const file = createCsv('Date;Amount;Tip', `2024-03-04;${first};EFT`, `2024-03-15;${second};Kart`);
  expect(await parseStatement(file)).toMatchObject({ warning: undefined, notes: [] });
});

describe('a refund that quotes a member’s reference', () => {
  async function previewAnsweredRefund() {
    const { ada, reference } = await createTestTeam(server);
    const file = createCsv(
      'Date;Description;Amount;Typ',
      `${getPastDay(2)};${reference};5.00;Uznanie`,
      `${getPastDay(1)};Refund ${reference};48.20;Obciążenie`,
    );
    const { table } = await previewFile(ada, file);
    const directionAnswer = { columnIndex: 3, outgoingValues: ['Obciążenie'] };
    const preview = await previewFile(ada, file, { ...table!.layout, directionAnswer });
    return { ada, file, preview };
  }

  test('is not recorded as a payment', async () => {
    const { ada, preview } = await previewAnsweredRefund();
    await confirmPreview(ada, preview);
    expect((await getKitty(ada)).potCents).toBe(500);
  });

  test('is asked about again under a saved layout', async () => {
    const { ada, file, preview } = await previewAnsweredRefund();
    const { cashBookVersion, table } = preview;
    await ada.call(importsContract.confirmStatement, { lines: [], cashBookVersion, table: table! });
    expect(await previewFile(ada, file)).toMatchObject({
      transactions: [],
      table: { directionQuestion: { columnIndex: 3 } },
    });
  });
});
