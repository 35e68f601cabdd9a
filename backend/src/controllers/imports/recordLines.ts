import type { ImportLine } from '@benchpot/domain/contract/imports';
import { sumOf } from '@benchpot/domain/rules/amounts';
import { amountLimit } from '@benchpot/domain/rules/currencies';
import { randomUUID } from 'node:crypto';
import type { TeamScope } from '../../db/scope';
import type { ImportsTables } from '../../db/tables/imports';
import { conflict, invalid } from '../../refusals';
import { findMember } from '../../services/members';
import { addCashLines, recordTransfers } from '../../services/money/batches';
import { payBack } from '../../services/money/cashBook';
import { getCreditCents } from '../../services/money/credit';
import { settlePayment } from '../../services/money/pendingPayments';
import { notify, type Notice } from '../../services/notices/notify';
import { groupBy } from '../../support/groupBy';
import { assignClaims } from './assignClaims';
import { listClaims } from './history';

export type MemberLine = Extract<ImportLine, { memberId: string }>;
type CashLine = Exclude<ImportLine, MemberLine>;

export type NewImportedLine = Omit<ImportsTables['importedLines'], 'teamId'>;

export const createImportedLine = (
  line: Pick<ImportLine, 'id' | 'date'>,
  fields: Partial<NewImportedLine>,
): NewImportedLine => ({
  fingerprint: line.id,
  bookedOn: line.date,
  accountHash: null,
  paymentId: null,
  cashEntryId: null,
  isLink: false,
  ...fields,
});

/** Some banks book a weekend's transfers on the coming Monday, and money is never dated ahead. */
const getEntryDate = ({ today }: TeamScope, { date }: ImportLine) => (date < today ? date : today);

/** Sends each member one notice with the total of their lines. */
function notifyMembers(scope: TeamScope, kind: Notice['kind'], lines: readonly MemberLine[]) {
  const notices = [...groupBy(lines, line => line.memberId)].map(
    ([memberId, memberLines]): Notice => ({
      kind,
      to: [memberId],
      category: null,
      params: { amount: sumOf(memberLines, line => line.amountCents) },
      path: `ledger/${memberId}`,
    }),
  );
  return notify(scope, ...notices);
}

/** Confirms the claims that the lines fulfil, and records the other lines as new transfers. */
export async function recordPaymentLines(scope: TeamScope, lines: readonly MemberLine[]) {
  const claimsByLine = assignClaims(lines, await listClaims(scope));
  const payments = lines.map(line => {
    const claim = claimsByLine.get(line);
    const { memberId, amountCents } = line;
    const id = claim?.id ?? randomUUID();
    return {
      line,
      claim,
      transfer: { id, memberId, amountCents, paidOn: getEntryDate(scope, line) },
    };
  });
  for (const { claim, transfer } of payments) {
    if (claim) await settlePayment(scope, claim, transfer);
  }
  await recordTransfers(
    scope,
    payments.filter(({ claim }) => !claim).map(({ transfer }) => transfer),
  );
  await notifyMembers(scope, 'paymentRecorded', lines);
  return {
    confirmedClaimCount: claimsByLine.size,
    importedLines: payments.map(({ line, transfer }) =>
      createImportedLine(line, { paymentId: transfer.id, accountHash: line.accountHash ?? null }),
    ),
  };
}

export async function recordPaybackLines(scope: TeamScope, lines: readonly MemberLine[]) {
  const importedLines: NewImportedLine[] = [];
  for (const line of lines) {
    const { memberId, amountCents } = line;
    const credit = await getCreditCents(scope, memberId);
    if (amountCents > credit) {
      const { name } = await findMember(scope, memberId);
      throw conflict('statementPaybackTooLarge', { name, credit, currency: scope.team.currency });
    }
    const entry = await payBack(scope, {
      memberId,
      amountCents,
      bookedOn: getEntryDate(scope, line),
    });
    importedLines.push(createImportedLine(line, { cashEntryId: entry.id }));
  }
  await notifyMembers(scope, 'paidBack', lines);
  return importedLines;
}

export async function recordCashLines(scope: TeamScope, lines: readonly CashLine[]) {
  const { currency } = scope.team;
  const limit = amountLimit(currency);
  for (const { date, amountCents: amount } of lines) {
    if (amount > limit) throw invalid('statementLineTooLarge', { date, amount, limit, currency });
  }
  const entries = lines.map(line => ({ line, id: randomUUID() }));
  await addCashLines(
    scope,
    entries.map(({ id, line }) => ({
      id,
      kind: line.kind,
      title: line.title,
      amountCents: line.amountCents,
      bookedOn: getEntryDate(scope, line),
    })),
  );
  return entries.map(({ id, line }) => createImportedLine(line, { cashEntryId: id }));
}
