import { MAX_MEMBERS } from '@benchpot/domain/contract/fields';
import { toCreditorReference } from '@benchpot/domain/rules/creditorReference';
import { CompiledQuery, sql } from 'kysely';
import { randomInt } from 'node:crypto';
import { chargeIsUnpaid } from '../db/expressions';
import type { TeamScope } from '../db/scope';
import type { MemberRow } from '../db/tables/teams';
import { conflict, found, invalidField } from '../refusals';

type NewMember = Pick<MemberRow, 'name'> &
  Partial<Pick<MemberRow, 'userId' | 'avatarUrl' | 'role'>>;

// Digits only, so that nobody mistakes an O for a zero in their banking app.
const createPaymentReference = () => toCreditorReference(String(randomInt(1e11, 1e12)));

const selectMembers = ({ db, team }: TeamScope) =>
  db.selectFrom('members').selectAll().where('teamId', '=', team.id);

export const listActiveMembers = (scope: TeamScope) =>
  selectMembers(scope).where('status', '=', 'active').orderBy('seq').execute();

/** Active or removed. */
export const findMember = async (scope: TeamScope, memberId: string) =>
  found(await selectMembers(scope).where('id', '=', memberId).executeTakeFirst());

// The sub-select hides the array's length from the planner, which would otherwise replan every call.
const SELECT_ACTIVE_MEMBERS = `
  select * from members
  where team_id = $1 and id = any((select $2::uuid[])::uuid[]) and status = 'active'`;

/** Refuses, under the given field, unless each of them is in the team now. */
export async function requireActiveMembers(
  scope: TeamScope,
  memberIds: readonly string[],
  field = 'memberIds',
) {
  const { rows: members } = await scope.db.executeQuery<MemberRow>(
    CompiledQuery.raw(SELECT_ACTIVE_MEMBERS, [scope.team.id, memberIds]),
  );
  if (members.length !== new Set(memberIds).size) throw invalidField(field, 'memberUnavailable');
  return members;
}

/** Throws if `addedCount` more active members would exceed `MAX_MEMBERS`. */
export async function requireCapacity(scope: TeamScope, addedCount: number) {
  const memberCount = (await listActiveMembers(scope)).length;
  if (memberCount + addedCount > MAX_MEMBERS) throw conflict('teamFull', { max: MAX_MEMBERS });
}

export async function addMembers(scope: TeamScope, newMembers: readonly NewMember[]) {
  if (newMembers.length === 0) return [];
  await requireCapacity(scope, newMembers.length);
  const rows = newMembers.map(newMember => ({
    ...newMember,
    teamId: scope.team.id,
    paymentReferences: [createPaymentReference()],
    joinedAt: scope.now,
  }));
  return scope.db.insertInto('members').values(rows).returningAll().execute();
}

export const addMember = async (scope: TeamScope, newMember: NewMember) =>
  found((await addMembers(scope, [newMember]))[0]);

/** Null for a deleted account, except to admins while money is still to be settled. */
export const selectVisibleName = ({ actor }: Pick<TeamScope, 'actor'>) => sql<string | null>`
  case when members.erased_at is null then members.name
    when ${sql.lit(actor?.role === 'admin')} and (
      exists (select from charges
        where charges.team_id = members.team_id and charges.member_id = members.id and ${chargeIsUnpaid})
      or (select sum(amount_cents) from credit_entries
        where credit_entries.team_id = members.team_id and credit_entries.member_id = members.id) > 0
    ) then members.name end`;
