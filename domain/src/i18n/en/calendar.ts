export const errors = {
  dateTimeInvalid: 'Pick a date and a time.',
  timeInvalid: 'Pick a valid time.',
  endBeforeStart: 'The end must be after the start.',
  eventTooLong: 'An event can last up to {{max}} days.',
  meetAfterStart: 'Meet at the start or before it.',
  answerByAfterStart: 'Answers must be in by the start.',
  repeatEndsTooEarly: 'Pick a day on or after the first event.',
  seriesTooLong: 'A series can have up to {{max}} events. Pick an earlier day.',
  lastDayBeforeFirst: 'The last day cannot be before the first.',
  absenceInPast: 'Pick today or a later day.',
  eventIsCancelled: 'This event was cancelled.',
  answersClosed: 'Answers for this event are closed. An admin can still change yours.',
  nudgeTooLate: 'Answers are closed, so there is nobody to nudge.',
  alreadyNudged: 'They were already nudged today.',
  nobodyToNudge: 'Everyone with an account has answered.',
  rollCallRuleUnavailable: 'That fine rule is no longer available. Pick another.',
  notACalendar: 'That file is not a calendar. Choose an .ics file.',
  calendarUnreadable: 'This calendar file is damaged or incomplete. Download it again.',
  tooManyFixtures: 'This calendar holds too many events. The limit is {{max}} in one import.',
  calendarTooComplex:
    'This calendar took too long to read. Export only the fixtures and try again.',
};

export const notices = {
  eventCreated: {
    title: 'New: {{title}}',
    body: '{{day, day}}, {{time}}. Are you coming?',
    body_allDay: '{{day, day}}. Are you coming?',
  },
  seriesCreated: {
    title: 'New: {{title}}',
    body: '{{eventCount}} dates, starting {{day, day}}. Say when you are coming.',
  },
  eventMoved: {
    title: 'New time: {{title}}',
    body: 'It is now on {{day, day}}, {{time}}. Your answer stays as it was.',
    body_allDay: 'It is now on {{day, day}}. Your answer stays as it was.',
  },
  eventRelocated: {
    title: 'New place: {{title}}',
    body: 'On {{day, day}} it is at {{location}}. Your answer stays as it was.',
  },
  eventChanged: {
    title: 'Change of plan: {{title}}',
    body: 'Check the time and place for {{day, day}}. Your answer stays as it was.',
  },
  seriesChanged: {
    title: 'Change of plan: {{title}}',
    body: 'The time or place changes from {{day, day}} on. Your answers stay as they were.',
  },
  eventCancelled: { title: 'Cancelled: {{title}}', body: '{{day, day}} is off. {{reason}}' },
  seriesCancelled: {
    title: 'Cancelled: {{title}}',
    body: 'Every date from {{day, day}} on is off. {{reason}}',
  },
  eventRestored: { title: 'Back on: {{title}}', body: '{{day, day}} is going ahead after all.' },
  seriesRestored: {
    title: 'Back on: {{title}}',
    body: 'The dates from {{day, day}} on are going ahead after all.',
  },
  eventNudge: {
    title: 'Are you coming? {{title}}',
    body: '{{actor}} is waiting for your answer for {{day, day}}.',
  },
  fixturesImported: {
    title: 'The fixtures were updated',
    body: 'New: {{createdCount}}. Changed: {{updatedCount}}. Cancelled: {{cancelledCount}}.',
  },
};
