import type { Answer, Offence, Presence } from '@benchpot/domain/rules/attendance';
import type { EventType } from '@benchpot/domain/rules/events';
import type { Generated, Selectable } from 'kysely';
import type { Timestamp } from './columns';

interface EventMemberColumns {
  teamId: string;
  eventId: string;
  memberId: string;
}

export interface CalendarTables {
  events: {
    id: Generated<string>;
    teamId: string;
    title: string;
    type: EventType;
    startsAt: Timestamp;
    /** Exclusive: an all-day event ends at the midnight after `endsOn`. */
    endsAt: Timestamp;
    /** The date of `startsAt` in the team's time zone. */
    startsOn: string;
    /** The last date that lists the event. Equals `startsOn` for an event under 24 hours. */
    endsOn: string;
    allDay: Generated<boolean>;
    /** `HH:mm` on `startsOn`. */
    meetTime: string | null;
    answerBy: Timestamp | null;
    playersNeeded: number | null;
    location: string | null;
    note: string | null;
    seriesId: string | null;
    /** Identifies the occurrence in an imported iCalendar file. */
    importKey: string | null;
    cancelledAt: Timestamp | null;
    cancellationReason: string | null;
    nudgedOn: string | null;
    hasRollCall: Generated<boolean>;
    /** The iCalendar SEQUENCE, incremented by every edit. */
    revision: Generated<number>;
    createdAt: Timestamp;
    updatedAt: Timestamp;
  };
  absences: {
    id: Generated<string>;
    teamId: string;
    memberId: string;
    startsOn: string;
    endsOn: string;
    reason: string | null;
  };
  rsvps: EventMemberColumns & {
    answer: Answer;
    reason: string | null;
    /** The absence that generated this answer, or null for an explicit answer. */
    absenceId: string | null;
    updatedAt: Timestamp;
  };
  rollCallEntries: EventMemberColumns & { presence: Presence };
  rollCallFines: EventMemberColumns & { offence: Offence };
  /** A null `ruleId` means that the offence is not fined. */
  rollCallRules: { teamId: string; offence: Offence; ruleId: string | null };
  calendarFeeds: { teamId: string; userId: string; token: string };
}

export type EventRow = Selectable<CalendarTables['events']>;
