import { addDays } from '@benchpot/domain/rules/days';
import { sql } from 'kysely';
import { asSystem, asSystemInTeam } from '../db/asSystem';
import type { Scope } from '../db/scope';
import { chargeDueContributions } from '../services/goals/contributions';
import { dayIn } from '../support/zones';
import { forEachDespiteFailures, onSchedule } from './job';
import { premiumJob } from './premium';

async function listTeamIdsWithDuePeriods({ db, now }: Scope) {
  // No time zone is more than one day ahead of UTC.
  const latestDay = addDays(dayIn('UTC', now), 1);
  const goals = await db
    .selectFrom('goals')
    .innerJoin('teams', 'teams.id', 'goals.teamId')
    .select(['teamId', 'timeZone', 'nextPeriodOn'])
    .where('status', '=', sql.lit('active'))
    .whereRef('nextPeriodOn', '<=', 'deadline')
    .where('nextPeriodOn', '<=', latestDay)
    .where('deletedAt', 'is', null)
    .execute();
  const dueGoals = goals.filter(goal => goal.nextPeriodOn <= dayIn(goal.timeZone, now));
  return [...new Set(dueGoals.map(goal => goal.teamId))];
}

export const contributionsJob = onSchedule('charge_contributions', '5 * * * *', async runtime => {
  const teamIds = await asSystem(runtime, listTeamIdsWithDuePeriods);
  await forEachDespiteFailures(teamIds, teamId =>
    asSystemInTeam(runtime, teamId, chargeDueContributions),
  );
});

export const goalsJobs = [contributionsJob, premiumJob];
