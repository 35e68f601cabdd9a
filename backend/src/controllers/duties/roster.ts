import { dutiesContract, type Duty } from '@benchpot/domain/contract/duties';
import { addMonths } from '@benchpot/domain/rules/days';
import { sql } from 'kysely';
import type { TeamScope } from '../../db/scope';
import { findEvent } from '../../services/calendar/events';
import { assignmentDate, selectAssignments } from '../../services/duties';
import { handle } from '../handler';
import { selectTurnStats } from './turns';

const HISTORY_MONTHS = 12;

const dutyId = sql<string>`concat_ws('_', duty_types.id, events.id, duty_assignments.scheduled_on)`;

const assignmentList = sql<Duty['assignments']>`json_agg(
  json_build_object(
    'id', duty_assignments.id, 'memberId', duty_assignments.member_id, 'done', duty_assignments.done)
  order by duty_assignments.seq)`;

const selectDuties = (scope: TeamScope, dateOrder: 'asc' | 'desc' = 'asc') =>
  selectAssignments(scope)
    .select([
      dutyId.as('id'),
      'dutyTypes.id as dutyTypeId',
      'dutyTypes.name',
      'dutyTypes.icon',
      assignmentDate.as('date'),
      'events.id as eventId',
      'events.title as eventTitle',
      sql<boolean>`events.cancelled_at is not null`.as('isCancelled'),
      assignmentList.as('assignments'),
    ])
    .groupBy(['dutyTypes.id', 'events.id', 'dutyAssignments.scheduledOn'])
    .orderBy('date', dateOrder)
    .orderBy('events.startsAt', dateOrder)
    .orderBy('events.id')
    .orderBy('dutyTypes.seq');

const listUpcomingDuties = (scope: TeamScope) =>
  selectDuties(scope).where(assignmentDate, '>=', scope.today).execute();

const listPastDuties = (scope: TeamScope) =>
  selectDuties(scope, 'desc')
    .where(assignmentDate, '<', scope.today)
    .where(assignmentDate, '>=', addMonths(scope.today, -HISTORY_MONTHS))
    .execute();

export const rosterHandlers = [
  handle(dutiesContract.list, async (scope, { period }) => ({
    items: await (period === 'past' ? listPastDuties(scope) : listUpcomingDuties(scope)),
  })),

  handle(dutiesContract.listForEvent, async (scope, { eventId }) => ({
    isEventCancelled: (await findEvent(scope, eventId)).cancelledAt !== null,
    items: await selectDuties(scope).where('dutyAssignments.eventId', '=', eventId).execute(),
  })),

  handle(dutiesContract.getTally, async scope => ({
    items: await selectTurnStats(scope).execute(),
  })),
];
