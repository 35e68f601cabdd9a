import { sql } from 'kysely';
import type { TeamScope } from '../../db/scope';

export const savedCentsExpression = sql<number>`(
  select coalesce(sum(paid_cents), 0) from charges
  where charges.team_id = goals.team_id and charges.source_id = goals.id)`;

/** The team's goals, oldest first. */
export const selectGoals = ({ db, team }: TeamScope) =>
  db.selectFrom('goals').selectAll().where('teamId', '=', team.id).orderBy('seq');

/** The goals that count towards the free limit: active, and not past their deadline. */
export const listRunningGoals = (scope: TeamScope) =>
  selectGoals(scope).where('status', '=', 'active').where('deadline', '>=', scope.today).execute();
