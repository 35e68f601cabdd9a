import type { Scope, TeamScope } from '../db/scope';
import { newToken } from '../support/tokens';

export const formatStatementUrl = ({ world }: Scope, token: string) =>
  `${world.settings.PUBLIC_URL}/statement/${token}`;

export async function findStatementToken({ db, team }: TeamScope, memberId: string) {
  const link = await db
    .selectFrom('statementLinks')
    .select('token')
    .where('teamId', '=', team.id)
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  return link?.token;
}

export async function getOrCreateStatementToken({ db, team, now }: TeamScope, memberId: string) {
  const link = await db
    .insertInto('statementLinks')
    .values({ teamId: team.id, memberId, token: newToken(), createdAt: now })
    // The no-op update makes `returning` yield the existing row.
    .onConflict(existing => existing.columns(['teamId', 'memberId']).doUpdateSet({ memberId }))
    .returning('token')
    .executeTakeFirstOrThrow();
  return link.token;
}

/** Creates the link if the member has none. `scope` must be an admin's or the system's. */
export const getStatementUrl = async (scope: TeamScope, memberId: string) =>
  formatStatementUrl(scope, await getOrCreateStatementToken(scope, memberId));

export async function revokeStatementLink({ db, team }: TeamScope, memberId: string) {
  await db
    .deleteFrom('statementLinks')
    .where('teamId', '=', team.id)
    .where('memberId', '=', memberId)
    .execute();
}
