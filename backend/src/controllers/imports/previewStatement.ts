import type {
  StatementLayout,
  StatementPreview,
  StatementTransaction,
} from '@benchpot/domain/contract/imports';
import { sql } from 'kysely';
import type { MemberScope, TeamScope } from '../../db/scope';
import type { PaymentRow } from '../../db/tables/money';
import { createProblemTranslator } from '../../i18n/translate';
import { addFingerprints } from '../../services/bankStatements/fingerprints';
import type { Statement } from '../../services/bankStatements/readStatement';
import { parseStatementFile } from '../../services/importParser';
import { AfterCommit, type InTransaction } from '../handler';
import { assignClaims } from './assignClaims';
import { markDuplicates } from './findDuplicates';
import { getCashBookState, listClaims, listImportedLines, listPotEntries } from './history';
import { createMemberMatcher } from './matchMembers';

async function getSavedLayouts({ db, team }: TeamScope) {
  const rows = await db
    .selectFrom('statementLayouts')
    .select(['signature', 'roles', 'dateOrder', 'decimalMark', 'amountUnit'])
    .where('teamId', '=', team.id)
    .execute();
  return new Map(rows.map(({ signature, ...layout }) => [signature, layout]));
}

/** Includes removed members, who can still pay what they owe. */
function listMembersWithCredit({ db, team }: TeamScope) {
  const creditCents = sql<number>`(
    select coalesce(sum(amount_cents), 0) from credit_entries
    where team_id = members.team_id and member_id = members.id)`;
  return db
    .selectFrom('members')
    .select(['id', 'name', 'paymentReferences', creditCents.as('creditCents')])
    .where('teamId', '=', team.id)
    .execute();
}

function addClaimedAmounts(
  transactions: readonly StatementTransaction[],
  claims: readonly PaymentRow[],
) {
  const transfers = transactions.flatMap(({ id, date, amountCents, match, duplicate }) =>
    match && !duplicate && amountCents > 0
      ? { id, date, amountCents, memberId: match.memberId }
      : [],
  );
  const claimedCentsById = new Map(
    [...assignClaims(transfers, claims)].map(([transfer, claim]) => [
      transfer.id,
      claim.amountCents,
    ]),
  );
  return transactions.map(({ match, ...transaction }) => ({
    ...transaction,
    match: match && { ...match, claimedCents: claimedCentsById.get(transaction.id) ?? null },
  }));
}

async function buildPreview(scope: MemberScope, statement: Statement): Promise<StatementPreview> {
  const { team, language } = scope;
  const translateProblem = createProblemTranslator(language);
  const { warning, notes, table, excludedLines, transactions } = statement;
  const members = await listMembersWithCredit(scope);
  const importedLines = await listImportedLines(scope);
  const claims = await listClaims(scope);
  const potEntries = await listPotEntries(
    scope,
    transactions.map(transaction => transaction.amountCents),
  );
  const { version, openingDate } = await getCashBookState(scope);

  const matchMember = createMemberMatcher({ members, importedLines, claims });
  const matchedTransactions = addFingerprints(transactions, team).map(transaction => ({
    ...transaction,
    match: matchMember(transaction),
    duplicate: null,
  }));
  const checkedTransactions = markDuplicates(matchedTransactions, {
    importedLines,
    potEntries,
    openingDate,
  });
  return {
    warning: warning ? translateProblem(warning) : null,
    notes: notes.map(translateProblem),
    transactions: addClaimedAmounts(checkedTransactions, claims),
    excludedLines,
    table,
    cashBookVersion: version,
  };
}

/** Parses after the commit, so that no database connection is held meanwhile. */
export async function previewStatement(
  scope: MemberScope,
  bytes: Buffer,
  chosenLayout: StatementLayout | undefined,
) {
  const context = { currency: scope.team.currency, today: scope.today };
  const knownLayouts = { chosenLayout, savedLayouts: await getSavedLayouts(scope) };
  return new AfterCommit(async (inTransaction: InTransaction<MemberScope>) => {
    const statement = await parseStatementFile(scope.world, bytes, context, knownLayouts);
    return inTransaction(nextScope => buildPreview(nextScope, statement));
  });
}
