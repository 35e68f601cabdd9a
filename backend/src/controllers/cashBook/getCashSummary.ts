import { cashBookContract } from '@benchpot/domain/contract/cashBook';
import { sumOf } from '@benchpot/domain/rules/amounts';
import { seasonOf } from '@benchpot/domain/rules/days';
import { CASH_KINDS } from '@benchpot/domain/rules/payments';
import { sql } from 'kysely';
import { sumOrZero } from '../../db/expressions';
import { handle } from '../handler';

export const getCashSummary = handle(cashBookContract.getSummary, async ({ db, team, today }) => {
  const totals = await db
    .selectFrom('cashEntries')
    .select(['kind', sumOrZero('amountCents').as('amountCents')])
    .where('teamId', '=', team.id)
    .groupBy('kind')
    .execute();
  const potCents = sumOf(totals, total => total.amountCents);

  // Entries from earlier seasons count on the first day of this one.
  const seasonStart = seasonOf(today, team.seasonStart).from;
  const { rows: earlierDays } = await sql<{ day: string; balanceCents: number }>`
    select day, sum(sum(amount_cents)) over (order by day) as balance_cents
    from (
      select greatest(booked_on, ${seasonStart}::date) as day, amount_cents
      from cash_entries where team_id = ${team.id}
    ) as entries
    where day < ${today} group by day order by day`.execute(db);

  return {
    potCents,
    totals: totals
      .filter(total => total.amountCents !== 0)
      .sort((a, b) => CASH_KINDS.indexOf(a.kind) - CASH_KINDS.indexOf(b.kind)),
    history: [...earlierDays, { day: today, balanceCents: potCents }],
  };
});
