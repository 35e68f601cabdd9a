import { id } from '@benchpot/domain/contract/fields';
import type { Language } from '@benchpot/domain/i18n/languages';
import { may, type Permission } from '@benchpot/domain/rules/permissions';
import { CompiledQuery } from 'kysely';
import { forbidden, notFound, signedOut } from '../refusals';
import type { Runtime } from '../runtime';
import { hashToken } from '../support/tokens';
import { dayIn } from '../support/zones';
import type { AccountScope, MemberScope } from './scope';
import type { UserRow } from './tables/accounts';
import type { MemberRow, TeamRow } from './tables/teams';

const ENTER_AS_USER = 'select enter_as_user($1, $2, $3, $4) as context';

export interface Caller {
  token: string | undefined;
  language: Language;
}

interface SessionContext {
  sessionId: string;
  user: UserRow;
  team: TeamRow | null;
  actor: MemberRow | null;
}

function runInSession<Result>(
  runtime: Runtime,
  { token, language }: Caller,
  { teamId, writes = false }: { teamId: string | null; writes?: boolean },
  work: (scope: AccountScope & SessionContext) => Promise<Result>,
): Promise<Result> {
  if (!token) throw signedOut();
  const transaction = runtime.ownerDb.transaction();
  // A read sees one snapshot, so figures from several queries always add up.
  const snapshot = transaction.setIsolationLevel('repeatable read').setAccessMode('read only');
  return (writes ? transaction : snapshot).execute(async db => {
    const now = runtime.clock.now();
    const { rows } = await db.executeQuery<{ context: SessionContext | null }>(
      CompiledQuery.raw(ENTER_AS_USER, [hashToken(token), teamId, writes, now]),
    );
    const context = rows[0]?.context;
    if (!context) throw signedOut();
    return work({ ...context, db, now, language, world: runtime });
  });
}

/** Runs work in one transaction under row-level security, as the owner of the session. */
export const asUser = <Result>(
  runtime: Runtime,
  caller: Caller,
  access: { writes?: boolean },
  work: (scope: AccountScope) => Promise<Result>,
) => runInSession(runtime, caller, { ...access, teamId: null }, work);

/** As `asUser`, inside one team. Someone else's team does not exist. */
export function asMember<Result>(
  runtime: Runtime,
  caller: Caller,
  access: { teamId: unknown; permission: Permission; writes?: boolean },
  work: (scope: MemberScope) => Promise<Result>,
) {
  const teamId = id.safeParse(access.teamId).data ?? null;
  return runInSession(runtime, caller, { ...access, teamId }, ({ team, actor, ...scope }) => {
    if (!team || !actor) throw notFound();
    if (!may({ team, actor }, access.permission)) throw forbidden();
    return work({ ...scope, team, actor, today: dayIn(team.timeZone, scope.now) });
  });
}
