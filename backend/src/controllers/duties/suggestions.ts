import { dutiesContract, MAX_PLANNED_EVENTS } from '@benchpot/domain/contract/duties';
import { planDuties, rankCandidates } from '@benchpot/domain/rules/duties';
import { isAnyOf } from '../../db/expressions';
import type { TeamScope } from '../../db/scope';
import { selectEvents } from '../../services/calendar/events';
import { handle } from '../handler';
import { findDuty, findDutyType, getMemberIds } from './queries';
import { listDutyMembers } from './turns';

const listDeclinedRsvps = ({ db, team }: TeamScope, eventIds: readonly string[]) =>
  db
    .selectFrom('rsvps')
    .select(['eventId', 'memberId'])
    .where('teamId', '=', team.id)
    .where(isAnyOf('eventId', eventIds))
    .where('answer', '=', 'no')
    .execute();

const listAbsences = ({ db, team }: TeamScope, date: string) =>
  db
    .selectFrom('absences')
    .select('memberId')
    .where('teamId', '=', team.id)
    .where('startsOn', '<=', date)
    .where('endsOn', '>=', date)
    .execute();

const listEventAssignments = ({ db, team }: TeamScope, eventIds: readonly string[]) =>
  db
    .selectFrom('dutyAssignments')
    .select(['eventId', 'memberId', 'dutyTypeId'])
    .where('teamId', '=', team.id)
    .where(isAnyOf('eventId', eventIds))
    .orderBy('seq')
    .execute();

export const suggestionHandlers = [
  handle(dutiesContract.listCandidates, async (scope, key) => {
    const { dutyType, event, date, assignments, otherAssignments } = await findDuty(scope, key);
    // The duty being edited must not count against the members who have it now.
    const assignmentIds = assignments.map(assignment => assignment.id);
    const members = await listDutyMembers(scope, dutyType.id, assignmentIds);
    const unavailable = event
      ? await listDeclinedRsvps(scope, [event.id])
      : await listAbsences(scope, date);
    return {
      assignedMemberIds: getMemberIds(assignments),
      items: rankCandidates(members, {
        declinedMemberIds: getMemberIds(unavailable),
        busyMemberIds: getMemberIds(otherAssignments),
      }),
    };
  }),

  handle(dutiesContract.previewPlan, async (scope, input) => {
    const dutyType = await findDutyType(scope, input.dutyTypeId);
    const { assigneeCount = dutyType.assigneeCount } = input;
    const events = await selectEvents(scope)
      .where('type', '=', input.eventType)
      .where('cancelledAt', 'is', null)
      .where('startsOn', '>=', scope.today)
      .where('endsAt', '>', scope.now.toISOString())
      .limit(MAX_PLANNED_EVENTS)
      .execute();
    const eventIds = events.map(event => event.id);
    const assignments = await listEventAssignments(scope, eventIds);
    const declinedRsvps = await listDeclinedRsvps(scope, eventIds);

    const occasions = events.map(event => {
      const rows = assignments.filter(row => row.eventId === event.id);
      return {
        id: event.id,
        title: event.title,
        date: event.startsOn,
        assigneeCount: input.skippedEventIds.includes(event.id) ? 0 : assigneeCount,
        assignedMemberIds: getMemberIds(rows.filter(row => row.dutyTypeId === dutyType.id)),
        busyMemberIds: getMemberIds(rows.filter(row => row.dutyTypeId !== dutyType.id)),
        declinedMemberIds: getMemberIds(declinedRsvps.filter(row => row.eventId === event.id)),
      };
    });
    return { items: planDuties(await listDutyMembers(scope, dutyType.id), occasions) };
  }),
];
