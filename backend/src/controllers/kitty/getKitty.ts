import { kittyContract } from '@benchpot/domain/contract/kitty';
import { sumOf } from '@benchpot/domain/rules/amounts';
import { isAdmin } from '@benchpot/domain/rules/permissions';
import { sql } from 'kysely';
import type { MemberScope } from '../../db/scope';
import { found } from '../../refusals';
import { selectBalances, type BalanceRow } from '../../services/money/balances';
import { handle } from '../handler';

interface KittyRow extends BalanceRow {
  potCents: number;
  spentCents: number;
  openingCents: number;
}

function isListed(scope: MemberScope, member: BalanceRow) {
  if (member.status === 'active') return true;
  return isAdmin(scope) && (member.balanceCents > 0 || member.creditCents > 0);
}

async function hasFineRules({ db, team }: MemberScope) {
  const rule = await db
    .selectFrom('fineRules')
    .select('id')
    .where('teamId', '=', team.id)
    .limit(1)
    .executeTakeFirst();
  return rule !== undefined;
}

export const getKitty = handle(kittyContract.get, async scope => {
  const { rows } = await sql<KittyRow>`
    with cash as materialized (
      select
        coalesce(sum(amount_cents), 0) as pot_cents,
        coalesce(-sum(amount_cents) filter (where kind = 'spending'), 0) as spent_cents,
        coalesce(sum(amount_cents) filter (where kind = 'opening'), 0) as opening_cents
      from cash_entries where team_id = ${scope.team.id}
    )
    select * from cash, (${selectBalances(scope)}) as balances order by seq`.execute(scope.db);

  const actorRow = found(rows.find(row => row.id === scope.actor.id));
  const unlistedRows = rows.filter(row => !isListed(scope, row));
  const collectedCents = sumOf(rows, row => row.collectedCents);
  const needsFineRules = collectedCents === 0 && !(await hasFineRules(scope));
  const hasOpeningBalance = actorRow.openingCents > 0;
  return {
    collectedCents,
    outstandingCents: sumOf(rows, row => row.balanceCents),
    creditCents: sumOf(rows, row => row.creditCents),
    potCents: actorRow.potCents,
    spentCents: actorRow.spentCents,
    members: rows.filter(row => isListed(scope, row)),
    formerMembers: {
      balanceCents: sumOf(unlistedRows, row => row.balanceCents),
      creditCents: sumOf(unlistedRows, row => row.creditCents),
    },
    myUnpaidCounts: actorRow.unpaidCounts ?? [],
    needsFineRules,
    needsOpeningBalance: !hasOpeningBalance,
    setup: rows.some(row => row.hasCharges)
      ? null
      : { hasOpeningBalance, hasFineRules: !needsFineRules },
  };
});
