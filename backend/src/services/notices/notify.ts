import type { NoticeKind } from '@benchpot/domain/i18n/en/notices';
import type { MessageParams } from '@benchpot/domain/i18n/translator';
import type { NoticeCategory } from '@benchpot/domain/rules/notices';
import { CompiledQuery } from 'kysely';
import { executePipelined } from '../../db/pipelining';
import type { TeamScope } from '../../db/scope';
import type { MemberRow } from '../../db/tables/teams';

export interface Notice {
  kind: NoticeKind;
  /** Member ids, or a group. */
  to: readonly string[] | 'everyone' | 'admins';
  /** The preference that disables its push and mail, or null if none does. */
  category: NoticeCategory | null;
  /** Also sent by e-mail to a recipient who has no device registered. */
  important?: boolean;
  /** Interpolation values, in addition to `actor`, `team` and `currency`. */
  params?: MessageParams;
  /** Interpolation values that are members' names. Deleting an account erases them. */
  namedMembers?: Record<string, MemberRow>;
  /** The screen that it opens, relative to the team's path: `charges/…`. */
  path: string;
  /** For a reminder: the charges that its mail lists. */
  chargeIds?: readonly string[];
}

const NOTICE_COLUMNS =
  'team_id, user_id, kind, category, important, params, member_ids_by_param, path, charge_ids';

const INSERT_NOTICES = `
  insert into notices (${NOTICE_COLUMNS}, created_at)
  select ${NOTICE_COLUMNS}, $4
  from jsonb_to_recordset($1) as notice (
    kind text, category text, important boolean, params jsonb, member_ids_by_param jsonb,
    path text, charge_ids uuid[], audience text, member_ids uuid[])
  join members on members.id = any(member_ids)
    or audience = 'everyone' or (audience = 'admins' and role = 'admin')
  where team_id = $2 and status = 'active' and user_id is not null
    and members.id is distinct from $3`;

function toRecord({ team, actor }: TeamScope, notice: Notice) {
  const { kind, to, category, important = false, params, namedMembers, path, chargeIds } = notice;
  const members = Object.entries({ ...(actor && { actor }), ...namedMembers });
  const names = Object.fromEntries(members.map(([param, member]) => [param, member.name]));
  return {
    kind,
    category,
    important,
    path,
    params: { actor: '', team: team.name, currency: team.currency, ...params, ...names },
    member_ids_by_param: Object.fromEntries(members.map(([param, member]) => [param, member.id])),
    charge_ids: chargeIds,
    ...(typeof to === 'string' ? { audience: to } : { member_ids: to }),
  };
}

/**
 * Inserts one row per notice and recipient, skipping the actor and members without an account.
 * The table's trigger enqueues the deliveries in the same statement.
 */
export async function notify(scope: TeamScope, ...notices: Notice[]) {
  if (notices.length === 0) return;
  const { db, team, actor, now } = scope;
  const records = notices.map(notice => toRecord(scope, notice));
  const parameters = [JSON.stringify(records), team.id, actor?.id, now];
  await executePipelined(db, CompiledQuery.raw(INSERT_NOTICES, parameters));
}
