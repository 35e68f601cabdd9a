import { sql } from 'kysely';
import { found } from '../refusals';
import type { Runtime } from '../runtime';
import { dayIn } from '../support/zones';
import { REQUEST_ROLE } from './policies';
import type { Scope, TeamScope } from './scope';

// All of this bypasses row-level security: it is for jobs, webhooks, sign-in and token pages.

export const asSystem = <Result>(runtime: Runtime, work: (scope: Scope) => Promise<Result>) =>
  runtime.ownerDb
    .transaction()
    .execute(db => work({ db, now: runtime.clock.now(), world: runtime }));

/** A team's scope for reading. */
export async function viewTeam(scope: Scope, teamId: string): Promise<TeamScope> {
  const team = found(
    await scope.db.selectFrom('teams').selectAll().where('id', '=', teamId).executeTakeFirst(),
  );
  return { ...scope, team, actor: null, today: dayIn(team.timeZone, scope.now) };
}

/** A team's scope for writing: takes its lock, and tells its open screens at commit. */
export async function lockTeam(scope: Scope, teamId: string): Promise<TeamScope> {
  await sql`select begin_team_write(${teamId})`.execute(scope.db);
  return viewTeam(scope, teamId);
}

export const asSystemInTeam = <Result>(
  runtime: Runtime,
  teamId: string,
  work: (scope: TeamScope) => Promise<Result>,
) => asSystem(runtime, async scope => work(await lockTeam(scope, teamId)));

/** Lifts row-level security for one step of a user's transaction, such as becoming a member. */
export async function withSystemRights<Result>({ db }: Scope, work: () => Promise<Result>) {
  await sql`set local role none`.execute(db);
  const result = await work();
  await sql`set local role ${sql.id(REQUEST_ROLE)}`.execute(db);
  return result;
}
