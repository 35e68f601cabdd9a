import type { ParsedInputOf } from '@benchpot/domain/contract/endpoint';
import type {
  ImportLine,
  importsContract,
  StatementResult,
} from '@benchpot/domain/contract/imports';
import { sumOf } from '@benchpot/domain/rules/amounts';
import { getSignedCents } from '@benchpot/domain/rules/statementReview';
import { inBatches, isAnyOf } from '../../db/expressions';
import type { TeamScope } from '../../db/scope';
import { conflict, invalidField } from '../../refusals';
import { logActivity } from '../../services/money/activity';
import { listImportedLines, listPotEntries } from './history';
import {
  createImportedLine,
  recordCashLines,
  recordPaybackLines,
  recordPaymentLines,
  type NewImportedLine,
} from './recordLines';

type Input = ParsedInputOf<typeof importsContract.confirmStatement>;

const removeRepeatedIds = <Item extends { id: string }>(items: readonly Item[]) => [
  ...new Map(items.map(item => [item.id, item])).values(),
];

async function hasAllRows({ db, team }: TeamScope, table: 'members' | 'payments', ids: string[]) {
  const uniqueIds = [...new Set(ids)];
  const rows = await db
    .selectFrom(table)
    .select('id')
    .where('teamId', '=', team.id)
    .where(isAnyOf('id', uniqueIds))
    .execute();
  return rows.length === uniqueIds.length;
}

/** Refuses when someone has entered one of the amounts since the preview checked for duplicates. */
async function requireFreshPreview(
  scope: TeamScope,
  lines: readonly ImportLine[],
  version: number,
) {
  const newEntries = await listPotEntries(scope, lines.map(getSignedCents), version);
  if (newEntries.length > 0) throw conflict('statementPreviewStale');
}

async function saveImportedLines({ db, team }: TeamScope, lines: readonly NewImportedLine[]) {
  for (const batch of inBatches(lines)) {
    await db
      .insertInto('importedLines')
      .values(batch.map(line => ({ ...line, teamId: team.id })))
      .onConflict(onConflict =>
        onConflict.columns(['teamId', 'fingerprint']).doUpdateSet(builder => ({
          accountHash: builder.ref('excluded.accountHash'),
          paymentId: builder.ref('excluded.paymentId'),
          cashEntryId: builder.ref('excluded.cashEntryId'),
          isLink: builder.ref('excluded.isLink'),
        })),
      )
      .execute();
  }
}

function saveLayout({ db, team }: TeamScope, { signature, layout }: NonNullable<Input['table']>) {
  const { roles, dateOrder, decimalMark, amountUnit } = layout;
  const choices = { roles, dateOrder, decimalMark, amountUnit };
  return db
    .insertInto('statementLayouts')
    .values({ teamId: team.id, signature, ...choices })
    .onConflict(onConflict => onConflict.columns(['teamId', 'signature']).doUpdateSet(choices))
    .execute();
}

/** Drops the lines that are recorded already. A link or a reversed line can be recorded again. */
async function selectNewInput(scope: TeamScope, input: Input) {
  const existingLines = new Map(
    (await listImportedLines(scope)).map(line => [line.fingerprint, line]),
  );
  const lines = removeRepeatedIds(input.lines)
    .filter(({ id }) => {
      const existing = existingLines.get(id);
      return !existing || existing.isLink || existing.isReversed;
    })
    .sort((a, b) => a.date.localeCompare(b.date));
  const lineIds = new Set(lines.map(line => line.id));
  const links = removeRepeatedIds(input.links).filter(
    ({ id }) => !existingLines.has(id) && !lineIds.has(id),
  );
  return { lines, links };
}

export async function confirmStatement(scope: TeamScope, input: Input): Promise<StatementResult> {
  const { lines, links } = await selectNewInput(scope, input);
  const memberLines = lines.filter(line => 'memberId' in line);
  const memberIds = memberLines.map(line => line.memberId);
  const paymentIds = links.map(link => link.paymentId);
  if (!(await hasAllRows(scope, 'members', memberIds)))
    throw invalidField('lines', 'memberUnavailable');
  if (!(await hasAllRows(scope, 'payments', paymentIds))) throw invalidField('links', 'notFound');
  await requireFreshPreview(scope, lines, input.cashBookVersion);

  const paymentLines = memberLines.filter(line => line.kind === 'payment');
  const paybackLines = memberLines.filter(line => line.kind === 'payback');
  const cashLines = lines.filter(line => 'title' in line);
  const { importedLines, confirmedClaimCount } = await recordPaymentLines(scope, paymentLines);
  await saveImportedLines(scope, [
    ...importedLines,
    ...(await recordPaybackLines(scope, paybackLines)),
    ...(await recordCashLines(scope, cashLines)),
    ...links.map(link => createImportedLine(link, { paymentId: link.paymentId, isLink: true })),
  ]);
  if (input.table) await saveLayout(scope, input.table);
  if (lines.length > 0) await logActivity(scope, { action: 'statement_imported' });
  return {
    paymentCount: paymentLines.length,
    paymentCents: sumOf(paymentLines, line => line.amountCents),
    confirmedClaimCount,
    cashLineCount: lines.length - paymentLines.length,
    skippedCount: input.lines.length - lines.length,
  };
}
