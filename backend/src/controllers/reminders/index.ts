import { remindersContract } from '@benchpot/domain/contract/reminders';
import { chargeIsUnpaid, isAnyOf } from '../../db/expressions';
import type { TeamScope } from '../../db/scope';
import { conflict } from '../../refusals';
import { requireActiveMembers } from '../../services/members';
import { REMINDER_COLUMNS, sendChargeReminders } from '../../services/reminders/chargeReminders';
import { handle } from '../handler';

const listRemindableCharges = ({ db, team }: TeamScope, memberIds: readonly string[]) =>
  db
    .selectFrom('charges')
    .select(REMINDER_COLUMNS)
    .where('teamId', '=', team.id)
    .where(isAnyOf('memberId', memberIds))
    .where(chargeIsUnpaid)
    .where('heldBy', 'is', null)
    .where('contest', 'is', null)
    .execute();

async function getMemberIdsRemindedToday({ db, team, today }: TeamScope) {
  const reminders = await db
    .selectFrom('manualReminders')
    .select('memberId')
    .where('teamId', '=', team.id)
    .where('sentOn', '=', today)
    .execute();
  return new Set(reminders.map(reminder => reminder.memberId));
}

const sendReminders = handle(remindersContract.send, async (scope, { memberIds }) => {
  const { db, team, actor, today } = scope;
  const members = await requireActiveMembers(scope, memberIds);
  const idsWithAccount = members.filter(member => member.userId).map(member => member.id);
  if (idsWithAccount.length === 0) throw conflict('reminderNeedsAccount');

  const recipientIds = idsWithAccount.filter(memberId => memberId !== actor.id);
  const openCharges = await listRemindableCharges(scope, recipientIds);
  if (openCharges.length === 0) throw conflict('nothingToRemind');

  const idsRemindedToday = await getMemberIdsRemindedToday(scope);
  const charges = openCharges.filter(charge => !idsRemindedToday.has(charge.memberId));
  if (charges.length === 0) throw conflict('alreadyReminded');

  const remindedMemberIds = await sendChargeReminders(scope, 'remindedByAdmin', charges);
  await db
    .insertInto('manualReminders')
    .values(remindedMemberIds.map(memberId => ({ teamId: team.id, memberId, sentOn: today })))
    .execute();
  return { remindedMemberIds };
});

export const remindersHandlers = [sendReminders];
