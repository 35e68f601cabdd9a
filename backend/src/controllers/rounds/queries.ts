import type { TeamScope } from '../../db/scope';
import { found } from '../../refusals';

export const selectRounds = ({ db, team }: TeamScope) =>
  db.selectFrom('rounds').where('teamId', '=', team.id);

export const findRound = async (scope: TeamScope, roundId: string) =>
  found(await selectRounds(scope).selectAll().where('id', '=', roundId).executeTakeFirst());
