import { TEAM_RESTORE_DAYS } from '@benchpot/domain/rules/teams';
import { sql } from 'kysely';

/** The time at which a deleted team can no longer be restored. Null for a team that is not deleted. */
export const restoreDeadline = sql<string>`teams.deleted_at + make_interval(days => ${TEAM_RESTORE_DAYS})`;
