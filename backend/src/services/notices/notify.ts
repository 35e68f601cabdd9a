import type { NoticeKind } from '@benchpot/domain/i18n/en/notices';
import type { MessageParams } from '@benchpot/domain/i18n/translator';
import type { NoticeCategory } from '@benchpot/domain/rules/notices';
import { sql } from 'kysely';
import type { TeamScope } from '../../db/scope';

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
  /** The screen that it opens, relative to the team's path: `charges/…`. */
  path: string;
  /** For a reminder: the charges that its mail lists. */
  chargeIds?: readonly string[];
}

/**
 * Inserts one row per notice and recipient, skipping the actor and members without an account.
 * The table's trigger enqueues the deliveries in the same statement.
 */
export async function notify({ db, team, actor, now }: TeamScope, ...notices: Notice[]) {
  if (notices.length === 0) return;
  const commonParams = { actor: actor?.name ?? '', team: team.name, currency: team.currency };
  const records = notices.map(({ to, important = false, params, chargeIds, ...notice }) => ({
    ...notice,
    important,
    params: { ...commonParams, ...params },
    charge_ids: chargeIds,
    ...(typeof to === 'string' ? { audience: to } : { member_ids: to }),
  }));
  await sql`
    insert into notices
      (team_id, user_id, kind, category, important, params, path, charge_ids, created_at)
    select team_id, user_id, kind, category, important, params, path, charge_ids, ${now}
    from jsonb_to_recordset(${JSON.stringify(records)}) as notice (
      kind text, category text, important boolean, params jsonb, path text, charge_ids uuid[],
      audience text, member_ids uuid[])
    join members on members.id = any(member_ids)
      or audience = 'everyone' or (audience = 'admins' and role = 'admin')
    where team_id = ${team.id} and status = 'active' and user_id is not null
      and members.id is distinct from ${actor?.id ?? null}`.execute(db);
}
