export const errors = {
  dateTimeInvalid: 'Wähle ein Datum und eine Uhrzeit.',
  timeInvalid: 'Wähle eine gültige Uhrzeit.',
  endBeforeStart: 'Das Ende muss nach dem Beginn liegen.',
  eventTooLong: 'Ein Termin kann höchstens {{max}} Tage dauern.',
  meetAfterStart: 'Trefft euch spätestens zum Beginn.',
  answerByAfterStart: 'Die Antworten müssen bis zum Beginn da sein.',
  repeatEndsTooEarly: 'Wähle den Tag des ersten Termins oder einen späteren.',
  seriesTooLong: 'Eine Serie hat höchstens {{max}} Termine. Wähle einen früheren Tag.',
  lastDayBeforeFirst: 'Der letzte Tag kann nicht vor dem ersten liegen.',
  absenceInPast: 'Wähle heute oder einen späteren Tag.',
  eventIsCancelled: 'Dieser Termin wurde abgesagt.',
  answersClosed: 'Die Antwortfrist ist vorbei. Ein Admin kann deine Antwort noch ändern.',
  nudgeTooLate: 'Die Antwortfrist ist vorbei, du kannst niemanden mehr erinnern.',
  alreadyNudged: 'Sie wurden heute schon erinnert.',
  nobodyToNudge: 'Alle mit Konto haben geantwortet.',
  rollCallRuleUnavailable: 'Diese Regel gibt es nicht mehr. Wähle eine andere.',
  notACalendar: 'Diese Datei ist kein Kalender. Wähle eine .ics-Datei.',
  calendarUnreadable:
    'Diese Kalenderdatei ist beschädigt oder unvollständig. Lade sie neu herunter.',
  tooManyFixtures: 'Dieser Kalender enthält zu viele Termine. Pro Import gehen höchstens {{max}}.',
  calendarTooComplex:
    'Das Lesen dieses Kalenders hat zu lange gedauert. Exportiere nur den Spielplan und versuch es noch mal.',
};

export const notices = {
  eventCreated: {
    title: 'Neu: {{title}}',
    body: '{{day, day}}, {{time}}. Bist du dabei?',
    body_allDay: '{{day, day}}. Bist du dabei?',
  },
  seriesCreated: {
    title: 'Neu: {{title}}',
    body: '{{eventCount}} Termine ab {{day, day}}. Sag Bescheid, wann du dabei bist.',
  },
  eventMoved: {
    title: 'Neue Zeit: {{title}}',
    body: 'Jetzt am {{day, day}}, {{time}}. Deine Antwort bleibt bestehen.',
    body_allDay: 'Jetzt am {{day, day}}. Deine Antwort bleibt bestehen.',
  },
  eventRelocated: {
    title: 'Neuer Ort: {{title}}',
    body: 'Der Ort am {{day, day}} ist {{location}}. Deine Antwort bleibt bestehen.',
  },
  eventChanged: {
    title: 'Planänderung: {{title}}',
    body: 'Prüf Zeit und Ort für {{day, day}}. Deine Antwort bleibt bestehen.',
  },
  seriesChanged: {
    title: 'Planänderung: {{title}}',
    body: 'Ab {{day, day}} ändert sich Zeit oder Ort. Deine Antworten bleiben bestehen.',
  },
  eventCancelled: {
    title: 'Abgesagt: {{title}}',
    body: 'Der Termin am {{day, day}} fällt aus. {{reason}}',
  },
  seriesCancelled: {
    title: 'Abgesagt: {{title}}',
    body: 'Alle Termine ab {{day, day}} fallen aus. {{reason}}',
  },
  eventRestored: {
    title: 'Findet doch statt: {{title}}',
    body: 'Der Termin am {{day, day}} findet doch statt.',
  },
  seriesRestored: {
    title: 'Findet doch statt: {{title}}',
    body: 'Die Termine ab {{day, day}} finden doch statt.',
  },
  eventNudge: {
    title: 'Bist du dabei? {{title}}',
    body: '{{actor}} wartet auf deine Antwort für {{day, day}}.',
  },
  fixturesImported: {
    title: 'Der Spielplan wurde aktualisiert',
    body: 'Neu: {{createdCount}}. Geändert: {{updatedCount}}. Abgesagt: {{cancelledCount}}.',
  },
};
