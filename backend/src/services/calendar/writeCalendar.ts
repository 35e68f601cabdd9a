import { escape, ICalCalendar, ICalEvent, type ICalEventData } from 'ical-generator';

const REFRESH_INTERVAL_SECONDS = 60 * 60;
const CALENDAR_END = 'END:VCALENDAR';

// RFC 5545 allows 75 octets a line, and a continuation line spends one on its leading space.
const MAX_SEGMENT_BYTES = 74;

// RFC 5545 forbids these in a value. ical-generator escapes line breaks, and passes on the rest.
const CONTROL_CHARACTERS = /(?!\t)\p{Cc}/gu;

const isContinuationByte = (byte = 0) => (byte & 0b1100_0000) === 0b1000_0000;

function foldLine(line: string) {
  const bytes = Buffer.from(line);
  const segments: string[] = [];
  for (let start = 0; start < bytes.length;) {
    let end = start + MAX_SEGMENT_BYTES;
    while (isContinuationByte(bytes[end])) end--;
    segments.push(bytes.toString('utf8', start, end));
    start = end;
  }
  return segments.join('\r\n ');
}

const writeEvent = (event: ICalEvent) =>
  event
    .toString()
    .split('\r\n')
    .map(line => foldLine(line.replace(CONTROL_CHARACTERS, '')))
    .join('\r\n');

/**
 * Returns an iCalendar text. The events are folded here, because ical-generator creates a
 * TextEncoder for every character that it folds, which blocks the server for a season's events.
 */
export function writeCalendar(name: string, events: readonly ICalEventData[]) {
  const calendar = new ICalCalendar({
    // The library writes the calendar's name unescaped.
    name: escape(name.replace(/\s+/g, ' ').replace(CONTROL_CHARACTERS, ''), false),
    prodId: { company: 'Benchpot', product: 'Calendar' },
    ttl: REFRESH_INTERVAL_SECONDS,
  });
  const emptyCalendar = calendar.toString();
  const header = emptyCalendar.slice(0, emptyCalendar.lastIndexOf(CALENDAR_END));
  const body = events.map(event => writeEvent(new ICalEvent(event, calendar))).join('');
  return `${header}${body}${CALENDAR_END}\r\n`;
}
