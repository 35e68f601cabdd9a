import type { EventDetail, EventInput } from '@benchpot/domain/contract/events';
import { shiftSchedule, type EventType } from '@benchpot/domain/rules/events';
import { getDayPart, joinWallTime } from '@benchpot/domain/rules/wallTime';

export const DEFAULT_START_TIME = '19:00';
const DEFAULT_END_TIME = '20:30';

export const createBlankValues = (day: string, type: EventType): EventInput => ({
  title: '',
  type,
  startsAt: joinWallTime(day, DEFAULT_START_TIME),
  endsAt: joinWallTime(day, DEFAULT_END_TIME),
  allDay: false,
  meetTime: null,
  answerBy: null,
  playersNeeded: null,
  location: '',
  note: '',
});

/** The form values of `event`, moved `dayOffset` days. */
export function toFormValues(event: EventDetail, dayOffset = 0): EventInput {
  const { start, end, allDay, meetTime, answerBy } = shiftSchedule(event.schedule, dayOffset);
  return {
    title: event.title,
    type: event.type,
    // An all-day event gets default times, which appear when "All day" is switched off.
    startsAt: allDay ? joinWallTime(getDayPart(start), DEFAULT_START_TIME) : start,
    endsAt: allDay ? joinWallTime(getDayPart(end), DEFAULT_END_TIME) : end,
    allDay,
    meetTime,
    answerBy,
    playersNeeded: event.playersNeeded,
    location: event.location ?? '',
    note: event.note ?? '',
  };
}
