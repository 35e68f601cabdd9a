import type { Player } from '@benchpot/dev/apiClient';
import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { cashBookContract } from '@benchpot/domain/contract/cashBook';
import { finesContract } from '@benchpot/domain/contract/fines';
import { importsContract } from '@benchpot/domain/contract/imports';
import { teamsContract } from '@benchpot/domain/contract/teams';
import Papa from 'papaparse';
import { PDFDocument } from 'pdf-lib';
import { expect, test } from 'vitest';
import { ALL_SEASONS, buildReportContent } from '../../src/controllers/exports/reportContent';
import { loadReportFigures } from '../../src/controllers/exports/reportFigures';
import { asMember } from '../../src/db/asUser';
import type { MemberScope } from '../../src/db/scope';
import { embedFonts, toPrintableText } from '../../src/services/reports/fonts';
import { useServer } from '../support/server';
import { getKitty, getPastDay, giveFine } from './support';

const server = useServer();

const fetchExport = ({ url, teamId, headers }: Player, path: string) =>
  fetch(`${url}/api/teams/${teamId}/exports/${path}`, { headers });

async function fetchRows(admin: Player, path: string, delimiter = ',') {
  const text = await (await fetchExport(admin, path)).text();
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true, delimiter })
    .data;
}

const fetchReport = async (admin: Player) =>
  PDFDocument.load(await (await fetchExport(admin, 'season-report.pdf')).arrayBuffer());

const addSpending = (admin: Player, amountCents: number, bookedOn?: string) =>
  admin.call(cashBookContract.add, { kind: 'spending', amountCents, title: 'Balls', bookedOn });

const runAsAdmin = <Result>(
  { token, teamId }: Player,
  work: (scope: MemberScope) => Promise<Result>,
) => asMember(server.runtime, { token, language: 'en' }, { teamId, permission: 'admin' }, work);

const loadRecentFigures = (admin: Player) =>
  runAsAdmin(admin, scope => loadReportFigures(scope, { from: getPastDay(30), to: scope.today }));

async function createTextConverter() {
  const { regular } = await embedFonts(await PDFDocument.create());
  return (text: string) => toPrintableText(text, regular);
}

test.each([
  ['Café, "third half"', 'Café, "third half"'],
  ['=2+3', "'=2+3"],
  ['+10 min late', "'+10 min late"],
  ['-1+1', "'-1+1"],
  ['@training', "'@training"],
])('the reason %s stays one cell of text', async (reason, expected) => {
  const [zoe] = await server.createTeam(['Zoë']);
  await zoe.call(finesContract.give, { memberIds: [zoe.memberId], reason, amountCents: 250 });
  expect(await fetchRows(zoe, 'charges.csv')).toMatchObject([
    { Member: 'Zoë', Reason: expected, 'Amount (EUR)': '2.50' },
  ]);
});

test('a CSV file starts with a byte order mark', async () => {
  const [ada] = await server.createTeam(['Ada']);
  const bytes = Buffer.from(await (await fetchExport(ada, 'payments.csv')).arrayBuffer());
  expect(bytes.toString('hex', 0, 3)).toBe('efbbbf');
});

test('a negative amount stays a number', async () => {
  const [ada] = await server.createTeam(['Ada']);
  await addSpending(ada, 667);
  expect(await (await fetchExport(ada, 'cash-book.csv')).text()).toContain(',Balls,,-6.67,-6.67,');
});

test('a decimal comma comes with semicolons', async () => {
  const [ada] = await server.createTeam(['Ada']);
  await addSpending(ada, 667);
  expect(await fetchRows(ada, 'cash-book.csv?decimalMark=,', ';')).toMatchObject([
    { 'Amount (EUR)': '-6,67' },
  ]);
});

test('a season’s cash book continues the balance of earlier seasons', async () => {
  const [ada] = await server.createTeam(['Ada']);
  await addSpending(ada, 100, getPastDay(400));
  await addSpending(ada, 250);
  const { today } = await ada.call(teamsContract.get, {});
  expect(await fetchRows(ada, `cash-book.csv?season=${today}`)).toMatchObject([
    { 'Amount (EUR)': '-2.50', 'Balance (EUR)': '-3.50' },
  ]);
});

test('the payments export tells namesakes apart', async () => {
  const [sam, otherSam] = await server.createTeam(['Sam', 'Sam']);
  await sam.call(bookkeepingContract.recordPayment, {
    memberId: otherSam.memberId,
    amountCents: 500,
  });
  expect(await fetchRows(sam, 'payments.csv')).toMatchObject([
    { Member: 'Sam (2)', Status: 'Received' },
  ]);
});

test('a plain member cannot export', async () => {
  const [, ben] = await server.createTeam(['Ada', 'Ben']);
  expect((await fetchExport(ben, 'charges.csv')).status).toBe(403);
});

test('another team’s export does not exist', async () => {
  const [ada] = await server.createTeam(['Ada']);
  const [cem] = await server.createTeam(['Cem']);
  expect((await fetchExport({ ...cem, teamId: ada.teamId }, 'season-report.pdf')).status).toBe(404);
});

test('an invalid season is refused', async () => {
  const [ada] = await server.createTeam(['Ada']);
  expect((await fetchExport(ada, 'charges.csv?season=soon')).status).toBe(400);
});

test('the report leads from the opening balance to the pot, by kind', async () => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  await ada.call(cashBookContract.add, {
    kind: 'opening',
    amountCents: 12000,
    bookedOn: getPastDay(400),
  });
  await giveFine(ada, ben, 250);
  await ada.call(bookkeepingContract.recordPayment, { memberId: ben.memberId, amountCents: 1000 });
  await ada.call(bookkeepingContract.payBack, { memberId: ben.memberId, amountCents: 300 });
  await addSpending(ada, 4820);
  expect(await loadRecentFigures(ada)).toMatchObject({
    openingCents: 12000,
    income: [
      { kind: 'fine', cents: 250 },
      { kind: 'unallocated', cents: 750 },
    ],
    spending: [
      { kind: 'spending', cents: 4820 },
      { kind: 'payback', cents: 300 },
    ],
    closingCents: (await getKitty(ada)).potCents,
  });
});

test('a reversed payment is no income in the report', async () => {
  const [ada] = await server.createTeam(['Ada']);
  await giveFine(ada, ada, 250);
  const { id } = await ada.call(bookkeepingContract.recordPayment, {
    memberId: ada.memberId,
    amountCents: 250,
  });
  await ada.call(bookkeepingContract.reversePayment, { paymentId: id, reason: 'Mistake' });
  expect((await loadRecentFigures(ada)).income).toEqual([]);
});

test('the report renders names with characters that DM Sans lacks', async () => {
  const [ada] = await server.createTeam(['Ada'], { name: 'Žilina ⚽ 東京' });
  const members = ['Łukasz', 'Дмитро', '李明', 'محمد', '🦊 Fox'].map(name => ({
    name,
    owesCents: 100,
  }));
  await ada.call(importsContract.confirmRoster, { members });
  expect((await fetchReport(ada)).getTitle()).toBe('Žilina ⚽ 東京: season report');
});

test.each([
  ['Nguyễn Дмитро', 'Nguyễn Дмитро'],
  ['محمد صلاح', 'محمد صلاح'],
  ['Žilina ⚽ 李明', 'Žilina LiMing'],
  ['김민준', 'GimMinJun'],
  ['राहुल', 'rahul'],
  ['فاطمہ', 'ftmh'],
  ['🦊', ':fox:'],
])('the report prints "%s" as "%s"', async (text, expected) => {
  expect((await createTextConverter())(text)).toBe(expected);
});

test('the report numbers members whose names print alike', async () => {
  const [ada] = await server.createTeam(['Ada']);
  const members = ['李明', '黎明'].map(name => ({ name, owesCents: 100 }));
  await ada.call(importsContract.confirmRoster, { members });
  const getPrintedText = await createTextConverter();
  const { sections } = await runAsAdmin(ada, scope =>
    buildReportContent(scope, ALL_SEASONS, getPrintedText),
  );
  const labels = sections.flat().flatMap(table => table.rows.map(row => row.label));
  expect(labels).toEqual(['LiMing', 'LiMing (2)']);
});

test('a long list of debtors continues on further pages', async () => {
  const [ada] = await server.createTeam(['Ada']);
  const members = Array.from({ length: 60 }, (_, index) => ({
    name: `Player ${index}`,
    owesCents: 100,
  }));
  await ada.call(importsContract.confirmRoster, { members });
  expect((await fetchReport(ada)).getPageCount()).toBeGreaterThan(1);
});
