import fc from 'fast-check';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { writeCalendar } from '../../src/services/calendar/writeCalendar';

const mixedWidthText = fc.string({
  unit: fc.constantFrom('a', ' ', ',', '\\', '\n', 'é', '⚽', '🏆'),
  minLength: 40,
  maxLength: 200,
  size: 'max',
});

const writeWithSummary = (summary: string) =>
  writeCalendar('Veterans', [{ start: new Date('2030-03-09T13:30Z'), summary }]);

const readSummary = (text: string) =>
  ICAL.Component.fromString(text).getFirstSubcomponent('vevent')?.getFirstPropertyValue('summary');

test('no line is longer than 75 octets', () => {
  fc.assert(
    fc.property(mixedWidthText, summary => {
      const lines = writeWithSummary(summary).split('\r\n');
      expect(lines.filter(line => Buffer.byteLength(line) > 75)).toEqual([]);
    }),
  );
});

test('folding splits no character', () => {
  fc.assert(
    fc.property(mixedWidthText, summary => {
      expect(readSummary(writeWithSummary(summary))).toBe(summary);
    }),
  );
});

test('control characters other than a tab are removed', () => {
  expect(readSummary(writeWithSummary('Cup\u000b\u001b\u007f\tfinal'))).toBe('Cup\tfinal');
});

test("the calendar's name is escaped", () => {
  expect(writeCalendar('Ajax, 3; A\\B\nEND:VCALENDAR', []).split('\r\n')).toContain(
    String.raw`NAME:Ajax\, 3\; A\\B END:VCALENDAR`,
  );
});

test('the last line ends with CRLF', () => {
  expect(writeWithSummary('Cup')).toMatch(/END:VEVENT\r\nEND:VCALENDAR\r\n$/);
});
