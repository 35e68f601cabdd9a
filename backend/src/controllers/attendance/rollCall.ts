import type { attendanceContract, RollCallOffence } from '@benchpot/domain/contract/attendance';
import type { ParsedInputOf } from '@benchpot/domain/contract/endpoint';
import { listOffences, OFFENCES, type Offence } from '@benchpot/domain/rules/attendance';
import type { MemberScope } from '../../db/scope';
import type { EventRow } from '../../db/tables/calendar';
import { conflict } from '../../refusals';
import { findEvent, findUncancelledEvent, getAnswerDeadline } from '../../services/calendar/events';
import { listParticipants } from '../../services/calendar/participants';
import { giveFines } from '../../services/fines';
import { requireActiveMembers } from '../../services/members';
import { listRollCallRules } from './rollCallRules';

/** Also treats a fine given by hand, with the same rule for the same event, as already given. */
async function evaluateRollCall(scope: MemberScope, event: EventRow) {
  const participants = await listParticipants(scope, event);
  const { items: rules } = await listRollCallRules(scope);
  const rollCallFines = await scope.db
    .selectFrom('rollCallFines')
    .select(['memberId', 'offence'])
    .where('eventId', '=', event.id)
    .execute();
  const charges = await scope.db
    .selectFrom('charges')
    .select(['memberId', 'sourceId'])
    .where('eventId', '=', event.id)
    .where('status', '<>', 'void')
    .execute();

  function isFined(memberId: string, offence: Offence) {
    const ruleId = rules.find(rule => rule.offence === offence)?.ruleId;
    return (
      rollCallFines.some(fine => fine.memberId === memberId && fine.offence === offence) ||
      charges.some(charge => charge.memberId === memberId && charge.sourceId === ruleId)
    );
  }

  const deadline = getAnswerDeadline(event);
  const offences = participants.flatMap(({ memberId, userId, joinedAt, answer, presence }) => {
    const wasAbleToAnswer = !!userId && joinedAt < deadline && event.createdAt < deadline;
    return listOffences({ answer, presence, wasAbleToAnswer }).map((offence): RollCallOffence => ({
      memberId,
      offence,
      isFined: isFined(memberId, offence),
    }));
  });
  return { offences, rules };
}

export async function listRollCallOffences(scope: MemberScope, eventId: string) {
  const { offences } = await evaluateRollCall(scope, await findEvent(scope, eventId));
  return { items: offences };
}

export async function saveRollCall(
  scope: MemberScope,
  { eventId, entries }: ParsedInputOf<typeof attendanceContract.saveRollCall>,
) {
  const { db, team } = scope;
  const event = await findUncancelledEvent(scope, eventId);
  const entriesByMemberId = new Map(entries.map(entry => [entry.memberId, entry]));
  await requireActiveMembers(scope, [...entriesByMemberId.keys()], 'entries');
  await db
    .insertInto('rollCallEntries')
    .values([...entriesByMemberId.values()].map(entry => ({ ...entry, teamId: team.id, eventId })))
    .onConflict(onConflict =>
      onConflict
        .columns(['eventId', 'memberId'])
        .doUpdateSet(eb => ({ presence: eb.ref('excluded.presence') })),
    )
    .execute();
  await db.updateTable('events').set({ hasRollCall: true }).where('id', '=', eventId).execute();
  const { offences } = await evaluateRollCall(scope, event);
  return { unfinedCount: offences.filter(offence => !offence.isFined).length };
}

export async function fineRollCallOffences(
  scope: MemberScope,
  input: ParsedInputOf<typeof attendanceContract.fineOffences>,
) {
  const { db, team, today } = scope;
  const { eventId } = input;
  const event = await findUncancelledEvent(scope, eventId);
  const { offences, rules } = await evaluateRollCall(scope, event);
  const requestedKeys = new Set(input.offences.map(item => `${item.memberId} ${item.offence}`));
  const fines = offences
    .filter(item => !item.isFined && requestedKeys.has(`${item.memberId} ${item.offence}`))
    .map(({ memberId, offence }) => ({ teamId: team.id, eventId, memberId, offence }));

  for (const offence of OFFENCES) {
    const offenceFines = fines.filter(fine => fine.offence === offence);
    if (offenceFines.length === 0) continue;
    const rule = rules.find(candidate => candidate.offence === offence);
    if (!rule) throw conflict('rollCallRuleUnavailable');
    await db.insertInto('rollCallFines').values(offenceFines).execute();
    await giveFines(scope, {
      memberIds: offenceFines.map(fine => fine.memberId),
      ruleId: rule.ruleId,
      chargedOn: event.startsOn < today ? event.startsOn : today,
      eventId,
    });
  }
  return { fineCount: fines.length };
}
