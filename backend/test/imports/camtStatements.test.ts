import { expect, test } from 'vitest';
import { createCamt, createCamtEntry } from './files';
import { parseStatement } from './support';

const parseEntry = (fields: Parameters<typeof createCamtEntry>[0]) =>
  parseStatement(createCamt(createCamtEntry(fields)));

const createPart = (amount: string) =>
  `<AmtDtls><TxAmt><Amt Ccy="EUR">${amount}</Amt></TxAmt></AmtDtls>`;

test('reads a version 02 entry', async () => {
  const detail = `<RltdPties><Dbtr><Nm>Zo&#235; &amp; Ben</Nm></Dbtr>
    <DbtrAcct><Id><IBAN>NL91ABNA0417164300</IBAN></Id></DbtrAcct></RltdPties>
    <RmtInf><Ustrd>New</Ustrd><Ustrd>kit</Ustrd></RmtInf>`;
  expect((await parseEntry({ details: [detail] })).transactions).toEqual([
    {
      date: '2024-03-15',
      amountCents: 1250,
      name: 'Zoë & Ben',
      account: 'NL91ABNA0417164300',
      text: 'New kit',
    },
  ]);
});

test('reads a version 08 entry with a structured reference', async () => {
  const detail = `<RltdPties><Dbtr><Pty><Nm>Zoë</Nm></Pty></Dbtr></RltdPties>
    <RmtInf><Strd><CdtrRefInf><Ref>RF18539007547034</Ref></CdtrRefInf></Strd></RmtInf>`;
  const { transactions } = await parseEntry({ status: '<Cd>BOOK</Cd>', details: [detail] });
  expect(transactions).toMatchObject([{ name: 'Zoë', text: 'RF18539007547034' }]);
});

test('reads elements with a namespace prefix', async () => {
  const xml = createCamt(createCamtEntry()).replace(/<(\/?)(?=[A-Z])/g, '<$1ns2:');
  expect((await parseStatement(xml)).transactions).toMatchObject([{ amountCents: 1250 }]);
});

test('a debit is negative', async () => {
  expect((await parseEntry({ direction: 'DBIT' })).transactions).toMatchObject([
    { amountCents: -1250 },
  ]);
});

test('three decimals are decimals, not thousands', async () => {
  expect((await parseEntry({ amount: '12.500' })).transactions).toMatchObject([
    { amountCents: 1250 },
  ]);
});

test('a batch counts as its details', async () => {
  const { transactions } = await parseEntry({ details: [createPart('10.00'), createPart('2.50')] });
  expect(transactions).toMatchObject([{ amountCents: 1000 }, { amountCents: 250 }]);
});

test('a batch whose details do not add up counts as one transaction', async () => {
  const { transactions } = await parseEntry({ details: [createPart('10.00'), createPart('1.00')] });
  expect(transactions).toMatchObject([{ amountCents: 1250 }]);
});

test.each([
  ['pending', { status: 'PDNG' }],
  ['otherCurrency', { currency: 'CHF' }],
])('excludes an entry as %s', async (reason, fields) => {
  expect(await parseEntry(fields)).toMatchObject({ transactions: [], excludedLines: [{ reason }] });
});

test('names the entry with an unreadable amount', async () => {
  const xml = createCamt(createCamtEntry(), createCamtEntry({ amount: 'twelve' }));
  await expect(parseStatement(xml)).rejects.toMatchObject({
    problem: { code: 'camtEntryUnreadable', params: { entry: 2, element: 'Amt' } },
  });
});
