import type { ParsedInputOf } from '@benchpot/domain/contract/endpoint';
import type { EventDetail, eventsContract } from '@benchpot/domain/contract/events';
import type { Answer, AnswerCounts } from '@benchpot/domain/rules/attendance';
import { addDays, monthOf, type DayRange } from '@benchpot/domain/rules/days';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { MemberScope } from '../../db/scope';
import type { EventRow } from '../../db/tables/calendar';
import {
  acceptsAnswers,
  hasEnded,
  selectEvents,
  selectEventsWithAnswer,
} from '../../services/calendar/events';
import { listParticipants } from '../../services/calendar/participants';
import { getSchedule } from '../../services/calendar/schedule';
import { listMemberDuties } from '../../services/duties';
import { listSelectedEvents } from './listSelectedEvents';

const OPTION_DAYS_BEFORE = 60;
const OPTION_DAYS_AFTER = 14;

const selectRemovedMemberIds = ({ team }: MemberScope) =>
  sql`(select id from members where team_id = ${team.id} and status = 'removed')`;

const countAnswers = (scope: MemberScope) => sql<AnswerCounts>`(
  select json_build_object(
    'yes', count(*) filter (where answer = 'yes'),
    'no', count(*) filter (where answer = 'no'),
    'maybe', count(*) filter (where answer = 'maybe'))
  from rsvps where event_id = events.id
    and member_id not in ${selectRemovedMemberIds(scope)})`;

const selectAttendeeIds = (scope: MemberScope) => sql<string[]>`to_json(array(
  select member_id from (
    select member_id from roll_call_entries where event_id = events.id and presence <> 'absent'
    union all select member_id from rsvps
      where event_id = events.id and answer = 'yes' and not events.has_roll_call
  ) as attendees where member_id not in ${selectRemovedMemberIds(scope)}))`;

const ATTENDED_COUNT = sql<number | null>`case when has_roll_call then (
  select count(*) from roll_call_entries where event_id = events.id and presence <> 'absent') end`;

const toEventState = ({ team, now }: MemberScope, event: EventRow) => ({
  schedule: getSchedule(team.timeZone, event),
  isCancelled: event.cancelledAt !== null,
  hasEnded: hasEnded(event, now),
  acceptsAnswers: acceptsAnswers(event, now),
});

export async function listEvents(scope: MemberScope, input: Partial<DayRange>) {
  const from = input.from ?? monthOf(input.to ?? scope.today).from;
  const to = input.to ?? monthOf(from).to;
  // Starting from yesterday keeps an event of several weeks from staying "next" throughout.
  const nextEventId = selectEvents(scope)
    .clearSelect()
    .select('id')
    .where('startsOn', '>=', addDays(scope.today, -1))
    .where('endsAt', '>', scope.now.toISOString())
    .where('cancelledAt', 'is', null)
    .limit(1);
  const rows = await selectEventsWithAnswer(scope, scope.actor.id)
    .select(eb => [
      countAnswers(scope).as('counts'),
      ATTENDED_COUNT.as('attendedCount'),
      eb('id', '=', nextEventId).as('isNext'),
    ])
    .where(eb =>
      eb.or([eb('startsOn', '<=', to).and('endsOn', '>=', from), eb('id', '=', nextEventId)]),
    )
    .execute();

  const nextDay = rows.find(row => row.isNext)?.startsOn ?? from;
  const duties = await listMemberDuties(scope, scope.actor.id, {
    from: nextDay < from ? nextDay : from,
    to: nextDay > to ? nextDay : to,
  });
  const events = rows.map(row => ({
    ...row,
    ...toEventState(scope, row),
    myDuties: duties.filter(duty => duty.eventId === row.id).map(duty => duty.name),
  }));
  return {
    items: events.filter(event => event.startsOn <= to && event.endsOn >= from),
    next: events.find(event => event.isNext) ?? null,
    dayDuties: duties.filter(duty => !duty.eventId && duty.date >= from && duty.date <= to),
  };
}

export async function getEvent(scope: MemberScope, eventId: string): Promise<EventDetail> {
  const [event, ...followingEvents] = await listSelectedEvents(scope, {
    eventId,
    appliesTo: 'following',
  });
  const participants = await listParticipants(scope, event);
  const countParticipants = (answer: Answer) =>
    participants.filter(participant => participant.answer === answer).length;
  return {
    ...event,
    ...toEventState(scope, event),
    participants,
    counts: {
      yes: countParticipants('yes'),
      no: countParticipants('no'),
      maybe: countParticipants('maybe'),
    },
    myAnswer: participants.find(({ memberId }) => memberId === scope.actor.id)?.answer ?? null,
    followingCount: followingEvents.length,
    seriesEndsOn: followingEvents.at(-1)?.startsOn ?? null,
    wasNudgedToday: event.nudgedOn === scope.today,
  };
}

const selectReceiptEventIds = ({ db, team }: MemberScope, receiptId: string) =>
  db
    .selectFrom('charges')
    .select('eventId')
    .where('teamId', '=', team.id)
    .where('sourceId', '=', receiptId)
    .where('status', '!=', 'void');

/** Newest first. */
export async function listEventOptions(
  scope: MemberScope,
  input: ParsedInputOf<typeof eventsContract.listOptions>,
) {
  const { includeId, receiptId, to = addDays(scope.today, OPTION_DAYS_AFTER) } = input;
  const from = addDays(scope.today, -OPTION_DAYS_BEFORE);
  const events = await selectEvents(scope)
    .select(selectAttendeeIds(scope).as('attendeeIds'))
    .where(eb => {
      const conditions: Expression<SqlBool>[] = [
        eb.between('startsOn', from, to).and('cancelledAt', 'is', null),
      ];
      if (includeId) conditions.push(eb('id', '=', includeId));
      if (receiptId) conditions.push(eb('id', 'in', selectReceiptEventIds(scope, receiptId)));
      return eb.or(conditions);
    })
    .execute();
  return { items: events.reverse() };
}
