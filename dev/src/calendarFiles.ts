/** Builds an .ics file for tests, with one VEVENT per array of content lines. */
export const buildCalendarFile = (...events: string[][]) =>
  [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    ...events.flatMap(lines => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']),
    'END:VCALENDAR',
    '',
  ].join('\r\n');

/** The content lines of a 90-minute match. `start` is a floating `YYYY-MM-DDTHH:mm`. */
export const buildMatchLines = (uid: string, title: string, start: string, ...lines: string[]) => [
  `UID:${uid}`,
  `SUMMARY:${title}`,
  `DTSTART:${start.replace(/[-:]/g, '')}00`,
  'DURATION:PT1H30M',
  ...lines,
];
