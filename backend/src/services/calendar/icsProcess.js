// The entry point of the child process that `runIcsProcess.ts` starts. It is plain JavaScript so
// that Node runs it without a loader. TZ is the team's time zone, in which node-ical then interprets
// dates and floating times.
import ical from 'node-ical';

const isValidDate = value => value instanceof Date && !Number.isNaN(value.getTime());

// A property is a string, an object with parameters, or an array of those when it is repeated.
function getText(property) {
  const [first] = [property].flat();
  return String(first?.val ?? first ?? '');
}

function parseDate(value, timeZone) {
  const startLine = timeZone ? `DTSTART;TZID=${timeZone}:${value}` : `DTSTART:${value}`;
  return ical.sync.parseICS(`BEGIN:VEVENT\nUID:date\n${startLine}\nEND:VEVENT`).date.start;
}

/** node-ical leaves RDATE unparsed. Of a PERIOD value, only the start is read. */
const listRecurrenceDates = event =>
  [event.rdate ?? []].flat().flatMap(property =>
    getText(property)
      .split(',')
      .map(value => parseDate(value.split('/')[0], property.params?.TZID)),
  );

/** Returns a copy of `event` for each RDATE that is not its start, excluded or overridden. */
function listAddedOccurrences(event, overrides) {
  const skippedDates = [
    event.start,
    ...Object.values(event.exdate ?? {}),
    ...overrides.map(override => override.recurrenceid),
  ];
  const skippedTimes = new Set(skippedDates.map(Number));
  return listRecurrenceDates(event)
    .filter(start => !skippedTimes.has(Number(start)))
    .map(start => ({
      ...event,
      start,
      end: new Date(Number(start) + (event.end - event.start)),
      recurrenceid: start,
      rrule: undefined,
    }));
}

/** Lists every VEVENT once. node-ical nests those with a RECURRENCE-ID inside their series. */
function listEvents(calendar) {
  return Object.values(calendar)
    .filter(component => component.type === 'VEVENT')
    .flatMap(event => {
      const overrides = [...new Set(Object.values(event.recurrences ?? {}))].map(override => ({
        summary: event.summary,
        ...override,
        rrule: undefined,
      }));
      if (event.recurrenceid && overrides.length > 0) return overrides;
      return [event, ...overrides, ...listAddedOccurrences(event, overrides)];
    });
}

function listOccurrences(event, range) {
  return ical
    .expandRecurringEvent(event, range)
    .filter(instance => !instance.isOverride)
    .map(({ start, end, isFullDay, isRecurring }) => ({
      uid: getText(event.uid),
      recurrenceMs: Number(isRecurring ? start : event.recurrenceid) || null,
      summary: getText(event.summary),
      location: getText(event.location),
      description: getText(event.description),
      status: getText(event.status),
      startMs: start.getTime(),
      endMs: (isValidDate(end) ? end : start).getTime(),
      allDay: isFullDay,
    }));
}

/** No fixture repeats this often, so such a rule is refused without waiting for the timeout. */
function isMoreThanHourly({ freq, byHour, byMinute, bySecond }) {
  const dailyCount = (byHour?.length ?? 1) * (byMinute?.length ?? 1) * (bySecond?.length ?? 1);
  return freq === 'SECONDLY' || freq === 'MINUTELY' || dailyCount > 24;
}

function expandCalendar({ text, from, to, maxOccurrences }) {
  const range = { from: new Date(`${from}T00:00:00`), to: new Date(`${to}T23:59:59`) };
  const events = listEvents(ical.sync.parseICS(text));
  const datedEvents = events.filter(event => isValidDate(event.start));
  const occurrences = [];
  for (const event of datedEvents) {
    if (event.rrule && isMoreThanHourly(event.rrule.options)) return { failure: 'tooMany' };
    const eventOccurrences = listOccurrences(event, range);
    if (occurrences.length + eventOccurrences.length > maxOccurrences)
      return { failure: 'tooMany' };
    occurrences.push(...eventOccurrences);
  }
  return { occurrences, undatedCount: events.length - datedEvents.length };
}

process.on('message', request => {
  try {
    process.send(expandCalendar(request));
  } catch (error) {
    const isIterationLimit = error.message.startsWith('Maximum iterations');
    process.send({ failure: isIterationLimit ? 'tooMany' : 'unreadable' });
  }
});
