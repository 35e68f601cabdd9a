import type { MemberBalance } from '@benchpot/domain/contract/kitty';
import { COLLECTED_KINDS, type ChargeKind } from '@benchpot/domain/rules/charges';
import { sql } from 'kysely';
import type { TeamScope } from '../../db/scope';
import type { MemberRow } from '../../db/tables/teams';
import { found } from '../../refusals';

export interface BalanceRow extends MemberBalance, Pick<MemberRow, 'status'> {
  collectedCents: number;
  hasCharges: boolean;
  /** Null except for the actor, and when the actor has no unpaid charge. */
  unpaidCounts: { kind: ChargeKind; count: number }[] | null;
}

const isCollectedKind = sql`kind in (${sql.join(COLLECTED_KINDS.map(kind => sql.lit(kind)))})`;

/** One row per member. It reads `charge_totals`, so its cost is independent of the charge count. */
export const selectBalances = ({ team, actor }: TeamScope) => sql<BalanceRow>`
  select members.id, members.seq, members.name, members.status, totals.*,
    (select coalesce(sum(amount_cents), 0) from credit_entries
      where team_id = members.team_id and member_id = members.id) as credit_cents,
    (select overdue_from from charges
      where team_id = members.team_id and member_id = members.id
        and status = 'open' and contest is null
      order by overdue_from limit 1) as overdue_from
  from members, lateral (
    select
      coalesce(sum(unpaid_cents), 0) as balance_cents,
      coalesce(sum(paid_cents) filter (where ${isCollectedKind}), 0) as collected_cents,
      coalesce(sum(unpaid_count), 0) as unpaid_count,
      coalesce(sum(processing_count), 0) as processing_count,
      count(*) > 0 as has_charges,
      json_agg(json_build_object('kind', kind, 'count', unpaid_count))
        filter (where member_id = ${actor?.id ?? null} and unpaid_count > 0) as unpaid_counts
    from charge_totals where team_id = members.team_id and member_id = members.id
  ) as totals
  where members.team_id = ${team.id}`;

/** Throws `notFound` unless `memberId` is an active or removed member of the team. */
export async function getMemberBalance(scope: TeamScope, memberId: string) {
  const { rows } = await sql<BalanceRow>`
    select * from (${selectBalances(scope)}) as balances where id = ${memberId}`.execute(scope.db);
  return found(rows[0]);
}
