import type { MemberDuty } from '@benchpot/domain/contract/duties';
import type { Answer } from '@benchpot/domain/rules/attendance';
import { addDays } from '@benchpot/domain/rules/days';
import { ICalEventStatus, ICalEventTransparency, type ICalEventData } from 'ical-generator';
import { viewTeam } from '../../db/asSystem';
import type { Scope } from '../../db/scope';
import type { EventRow } from '../../db/tables/calendar';
import { getTranslator, type Translate } from '../../i18n/translate';
import { found } from '../../refusals';
import { selectEventsWithAnswer } from '../../services/calendar/events';
import { writeCalendar } from '../../services/calendar/writeCalendar';
import { listMemberDuties } from '../../services/duties';

const FEED_DAYS_BEFORE = 365;
const FEED_DAYS_AFTER = 3 * 365;

/** A token stops working when its owner is removed or the team is deleted. */
const findFeedOwner = ({ db }: Scope, token: string) =>
  db
    .selectFrom('calendarFeeds as feeds')
    .innerJoin('users', 'users.id', 'feeds.userId')
    .innerJoin('teams', 'teams.id', 'feeds.teamId')
    .innerJoin('members', join =>
      join.onRef('members.userId', '=', 'users.id').onRef('members.teamId', '=', 'teams.id'),
    )
    .select(['feeds.teamId', 'members.id as memberId', 'users.language'])
    .where('token', '=', token)
    .where('members.status', '=', 'active')
    .where('teams.deletedAt', 'is', null)
    .executeTakeFirst();

function listDescriptionLines(
  translate: Translate,
  event: EventRow & { myAnswer: Answer | null },
  duties: readonly MemberDuty[],
) {
  if (event.cancelledAt) return [event.cancellationReason];
  return [
    event.meetTime && translate('feed.meetAt', { time: event.meetTime }),
    ...duties
      .filter(duty => duty.eventId === event.id)
      .map(({ name }) => translate('feed.duty', { name })),
    translate(`feed.answers.${event.myAnswer ?? 'none'}`),
    event.note,
  ];
}

// DTEND is exclusive.
const toAllDayRange = (firstDay: string, lastDay: string) => ({
  allDay: true,
  start: new Date(firstDay),
  end: new Date(addDays(lastDay, 1)),
});

// DTEND must be later than DTSTART. An event inside a daylight-saving gap has no duration.
const toTimedRange = ({ startsAt, endsAt }: EventRow) => ({
  start: new Date(startsAt),
  end: endsAt > startsAt ? new Date(endsAt) : null,
});

/** Renders a member's iCalendar feed. Times are in UTC, so it needs no VTIMEZONE. */
export async function renderFeed(systemScope: Scope, token: string) {
  const { teamId, memberId, language } = found(await findFeedOwner(systemScope, token));
  const scope = await viewTeam(systemScope, teamId);
  const from = addDays(scope.today, -FEED_DAYS_BEFORE);
  const to = addDays(scope.today, FEED_DAYS_AFTER);
  const events = await selectEventsWithAnswer(scope, memberId)
    .where('endsOn', '>=', from)
    .execute();
  const duties = await listMemberDuties(scope, memberId, { from, to });

  const translate = getTranslator(language);
  const teamUrl = `${scope.world.settings.PUBLIC_URL}/teams/${teamId}`;
  const calendarEvents: ICalEventData[] = [];
  for (const event of events) {
    const { title, cancelledAt } = event;
    const url = `${teamUrl}/events/${event.id}`;
    const isFree = cancelledAt !== null || event.myAnswer === 'no';
    calendarEvents.push({
      ...(event.allDay ? toAllDayRange(event.startsOn, event.endsOn) : toTimedRange(event)),
      id: event.id,
      sequence: event.revision,
      stamp: new Date(event.updatedAt),
      summary: cancelledAt ? translate('feed.cancelledTitle', { title }) : title,
      description: [...listDescriptionLines(translate, event, duties), url]
        .filter(Boolean)
        .join('\n'),
      location: event.location,
      status: cancelledAt ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
      transparency: isFree ? ICalEventTransparency.TRANSPARENT : ICalEventTransparency.OPAQUE,
      url,
    });
  }
  for (const { id, name, date } of duties.filter(duty => !duty.eventId)) {
    calendarEvents.push({
      ...toAllDayRange(date, date),
      id,
      stamp: scope.now,
      summary: translate('feed.duty', { name }),
      transparency: ICalEventTransparency.TRANSPARENT,
      url: `${teamUrl}/duties`,
    });
  }
  return writeCalendar(scope.team.name, calendarEvents);
}
