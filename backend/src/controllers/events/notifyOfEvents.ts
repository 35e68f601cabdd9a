import type { NoticeKind } from '@benchpot/domain/i18n/en/notices';
import { getTimePart } from '@benchpot/domain/rules/wallTime';
import type { TeamScope } from '../../db/scope';
import type { EventRow } from '../../db/tables/calendar';
import { hasEnded } from '../../services/calendar/events';
import { toWallTime } from '../../services/calendar/schedule';
import { notify } from '../../services/notices/notify';

interface EventNotice {
  kind: NoticeKind;
  /** Replaces `kind` when the notice covers several events. */
  seriesKind: NoticeKind;
  important: boolean;
}

/** Sends the team one notice for `events`, ignoring those that have ended. */
export async function notifyOfEvents(
  scope: TeamScope,
  events: readonly EventRow[],
  { kind, seriesKind, important }: EventNotice,
) {
  const comingEvents = events.filter(event => !hasEnded(event, scope.now));
  const [first] = comingEvents;
  if (!first) return;
  await notify(scope, {
    kind: comingEvents.length > 1 ? seriesKind : kind,
    category: 'events',
    to: 'everyone',
    important,
    path: `events/${first.id}`,
    params: {
      title: first.title,
      day: first.startsOn,
      time: getTimePart(toWallTime(scope.team.timeZone, first.startsAt)),
      location: first.location ?? '',
      reason: first.cancellationReason ?? '',
      eventCount: comingEvents.length,
      ...(first.allDay && { context: 'allDay' }),
    },
  });
}
