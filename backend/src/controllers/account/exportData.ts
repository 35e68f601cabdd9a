import { isAnyOf } from '../../db/expressions';
import type { AccountScope } from '../../db/scope';
import { getAccount } from './profile';

const MEMBER_TABLES = [
  'creditEntries',
  'rsvps',
  'absences',
  'rollCallEntries',
  'dutyAssignments',
] as const;

/** Runs under row-level security, so it covers the teams that the user is in now. */
export async function exportData(scope: AccountScope) {
  const { db, user, now, world } = scope;
  const memberships = await db
    .selectFrom('members')
    .innerJoin('teams', 'teams.id', 'teamId')
    .select(['members.id', 'members.name', 'role', 'paymentReferences', 'joinedAt'])
    .select(['teamId', 'teams.name as teamName', 'currency'])
    .where('userId', '=', user.id)
    .execute();
  const teamIds = memberships.map(membership => membership.teamId);
  const memberIds = memberships.map(membership => membership.id);

  const records: Record<string, Record<string, unknown>[]> = { memberships };
  // Every column but `searchText`, which repeats `reason` and `note`.
  records.charges = await db
    .selectFrom('charges')
    .select(['id', 'teamId', 'memberId', 'payeeId', 'kind', 'sourceId', 'eventId', 'status'])
    .select(['amountCents', 'paidCents', 'reason', 'times', 'note', 'contest', 'chargedOn'])
    .select(['dueOn', 'heldBy', 'paidAt', 'reminderCount', 'remindedOn', 'createdBy', 'createdAt'])
    .select(['seq', 'overdueFrom', 'nextReminderOn', 'adminsNotifiedOn'])
    .where(isAnyOf('teamId', teamIds))
    .where(isAnyOf('memberId', memberIds))
    .orderBy('seq')
    .execute();
  for (const table of MEMBER_TABLES) {
    records[table] = await db
      .selectFrom(table)
      .selectAll()
      .where(isAnyOf('teamId', teamIds))
      .where(isAnyOf('memberId', memberIds))
      .execute();
  }
  // The omitted columns include the team's provider account, which only admins may read.
  records.payments = await db
    .selectFrom('payments')
    .select(['id', 'teamId', 'method', 'status', 'amountCents', 'donatedCents', 'chargeIds'])
    .select(['paidOn', 'note', 'reason', 'createdAt'])
    .where(isAnyOf('teamId', teamIds))
    .where(isAnyOf('memberId', memberIds))
    .execute();
  records.notices = await db
    .selectFrom('notices')
    .select(['teamId', 'kind', 'params', 'createdAt', 'readAt'])
    .where('userId', '=', user.id)
    .execute();
  records.notificationPreferences = await db
    .selectFrom('notificationPreferences')
    .selectAll()
    .where('userId', '=', user.id)
    .execute();
  records.sessions = await db
    .selectFrom('sessions')
    .select('renewedAt')
    .where('userId', '=', user.id)
    .execute();

  const avatarUrl = user.avatarUrl && world.settings.PUBLIC_URL + user.avatarUrl;
  const account = { ...(await getAccount(scope)), avatarUrl };
  return { exportedAt: now.toISOString(), account, records };
}
