import { dutiesContract } from '@benchpot/domain/contract/duties';
import { mayActFor } from '@benchpot/domain/rules/permissions';
import { inBatches, isAnyOf } from '../../db/expressions';
import type { TeamScope } from '../../db/scope';
import type { DutyTypeRow } from '../../db/tables/duties';
import { conflict, forbidden, found, invalidField, notFound } from '../../refusals';
import { selectEvents } from '../../services/calendar/events';
import { requireActiveMembers } from '../../services/members';
import { handle } from '../handler';
import { notifyAssigned, notifyUnassigned, type Turn } from './notices';
import { findDuty, findDutyType, getMemberIds } from './queries';

async function requireAssignable(scope: TeamScope, dutyType: DutyTypeRow, turns: readonly Turn[]) {
  if (dutyType.archived) throw invalidField('dutyTypeId', 'dutyTypeArchived');
  for (const { event } of turns) {
    if (event?.cancelledAt) throw conflict('dutyEventCancelled', { title: event.title });
  }
  await requireActiveMembers(scope, getMemberIds(turns));
}

/** Inserts those of `turns` that do not exist yet, notifies their members and returns the count. */
async function addTurns(scope: TeamScope, dutyType: DutyTypeRow, turns: readonly Turn[]) {
  if (turns.length === 0) return 0;
  await requireAssignable(scope, dutyType, turns);

  const insertedKeys = new Set<string>();
  for (const batch of inBatches(turns)) {
    const rows = batch.map(({ memberId, event, date }) => ({
      teamId: scope.team.id,
      dutyTypeId: dutyType.id,
      memberId,
      eventId: event?.id ?? null,
      scheduledOn: event ? null : date,
    }));
    const insertedRows = await scope.db
      .insertInto('dutyAssignments')
      .values(rows)
      .onConflict(duplicate => duplicate.doNothing())
      .returning(['memberId', 'eventId', 'scheduledOn'])
      .execute();
    for (const { memberId, eventId, scheduledOn } of insertedRows) {
      insertedKeys.add(`${memberId} ${eventId ?? scheduledOn}`);
    }
  }
  const addedTurns = turns.filter(({ memberId, event, date }) =>
    insertedKeys.has(`${memberId} ${event?.id ?? date}`),
  );
  await notifyAssigned(scope, dutyType, addedTurns);
  return insertedKeys.size;
}

/** Makes `memberIds` the assignees of `duty`. Those who stay keep their `done` flag. */
async function setAssignees(
  scope: TeamScope,
  duty: Awaited<ReturnType<typeof findDuty>>,
  memberIds: readonly string[],
) {
  const { dutyType, event, date, assignments } = duty;
  const assignedMemberIds = getMemberIds(assignments);
  const newTurns = memberIds
    .filter(memberId => !assignedMemberIds.includes(memberId))
    .map(memberId => ({ memberId, event, date }));
  await addTurns(scope, dutyType, newTurns);

  const removed = assignments.filter(({ memberId }) => !memberIds.includes(memberId));
  if (removed.length === 0) return;
  const removedIds = removed.map(assignment => assignment.id);
  await scope.db.deleteFrom('dutyAssignments').where(isAnyOf('id', removedIds)).execute();
  await notifyUnassigned(scope, duty, getMemberIds(removed));
}

export const assignmentHandlers = [
  handle(dutiesContract.assign, async (scope, { memberIds, ...key }) => {
    await setAssignees(scope, await findDuty(scope, key), memberIds);
    return {};
  }),

  handle(dutiesContract.unassign, async (scope, key) => {
    await setAssignees(scope, await findDuty(scope, key), []);
    return {};
  }),

  handle(dutiesContract.applyPlan, async (scope, plan) => {
    const dutyType = await findDutyType(scope, plan.dutyTypeId);
    const memberIdsByEventId = new Map(plan.events.map(entry => [entry.eventId, entry.memberIds]));
    const events = await selectEvents(scope)
      .where(isAnyOf('id', [...memberIdsByEventId.keys()]))
      .execute();
    if (events.length !== memberIdsByEventId.size) throw notFound();

    const turns = events.flatMap(event => {
      const memberIds = memberIdsByEventId.get(event.id) ?? [];
      return memberIds.map(memberId => ({ memberId, event, date: event.startsOn }));
    });
    return { assignmentCount: await addTurns(scope, dutyType, turns) };
  }),

  handle(dutiesContract.setDone, async (scope, { assignmentId, done }) => {
    const { db, team } = scope;
    const assignment = await db
      .selectFrom('dutyAssignments')
      .select('memberId')
      .where('teamId', '=', team.id)
      .where('id', '=', assignmentId)
      .executeTakeFirst();
    if (!mayActFor(scope, found(assignment).memberId)) throw forbidden();
    await db.updateTable('dutyAssignments').set({ done }).where('id', '=', assignmentId).execute();
    return {};
  }),
];
