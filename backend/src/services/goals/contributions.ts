import { addDays, type DayRange } from '@benchpot/domain/rules/days';
import { FREE_GOAL_LIMIT, listDuePeriods } from '@benchpot/domain/rules/goals';
import { isPremium } from '@benchpot/domain/rules/premium';
import type { TeamScope } from '../../db/scope';
import type { GoalRow } from '../../db/tables/goals';
import { dayIn } from '../../support/zones';
import { listActiveMembers } from '../members';
import { createCharges, type NewCharge } from '../money/charges';
import { notify, type Notice } from '../notices/notify';
import { selectGoals } from './queries';

/** One charge per period for each active member who had joined by the period's first day. */
export async function buildContributions(scope: TeamScope, goal: GoalRow, periods: DayRange[]) {
  if (periods.length === 0) return [];
  const members = (await listActiveMembers(scope)).map(({ id, joinedAt }) => ({
    id,
    joinedOn: dayIn(scope.team.timeZone, joinedAt),
  }));
  return periods.flatMap(period =>
    members
      .filter(member => member.joinedOn <= period.from)
      .map((member): NewCharge => ({
        memberId: member.id,
        kind: 'contribution',
        sourceId: goal.id,
        reason: goal.name,
        amountCents: goal.contributionCents,
        chargedOn: period.from,
        dueOn: period.to,
      })),
  );
}

async function chargePeriods(scope: TeamScope, goal: GoalRow, periods: DayRange[]) {
  const lastPeriod = periods.at(-1);
  if (!lastPeriod) return;
  const charges = await createCharges(scope, await buildContributions(scope, goal, periods));
  await scope.db
    .updateTable('goals')
    .set({ nextPeriodOn: addDays(lastPeriod.to, 1) })
    .where('id', '=', goal.id)
    .execute();

  const totalsByMember = new Map<string, number>();
  for (const { memberId, amountCents } of charges) {
    totalsByMember.set(memberId, (totalsByMember.get(memberId) ?? 0) + amountCents);
  }
  const notices = [...totalsByMember].map(([memberId, amount]): Notice => ({
    kind: 'contributionCharged',
    category: 'rounds',
    to: [memberId],
    params: { name: goal.name, amount },
    path: `goals/${goal.id}`,
  }));
  await notify(scope, ...notices);
}

/** The last day for which goals beyond the free limit are charged. */
function getLastPremiumDay({ team, now, today }: TeamScope) {
  if (!team.premiumUntil || isPremium(team, now)) return today;
  return dayIn(team.timeZone, team.premiumUntil);
}

/**
 * Charges every period that has started. Each is charged exactly once, because `nextPeriodOn`
 * advances in the same transaction and `scope` holds the team's lock.
 */
export async function chargeDueContributions(scope: TeamScope) {
  const goals = await selectGoals(scope)
    .where('status', '=', 'active')
    .where(builder =>
      builder('deadline', '>=', scope.today).or('deadline', '>=', builder.ref('nextPeriodOn')),
    )
    .execute();
  for (const [index, goal] of goals.entries()) {
    const lastDay = index < FREE_GOAL_LIMIT ? scope.today : getLastPremiumDay(scope);
    await chargePeriods(scope, goal, listDuePeriods(goal, lastDay));
  }
}
