export const errors = {
  dateTimeInvalid: 'Kies een datum en een tijd.',
  timeInvalid: 'Kies een geldige tijd.',
  endBeforeStart: 'Het einde moet na het begin liggen.',
  eventTooLong: 'Een activiteit duurt hooguit {{max}} dagen.',
  meetAfterStart: 'Verzamel uiterlijk bij het begin.',
  answerByAfterStart: 'Antwoorden moeten uiterlijk bij het begin binnen zijn.',
  repeatEndsTooEarly: 'Kies de dag van de eerste activiteit of later.',
  seriesTooLong: 'Een reeks heeft hooguit {{max}} activiteiten. Kies een eerdere dag.',
  lastDayBeforeFirst: 'De laatste dag kan niet voor de eerste liggen.',
  absenceInPast: 'Kies vandaag of een latere dag.',
  eventIsCancelled: 'Deze activiteit is afgelast.',
  answersClosed: 'Antwoorden kan niet meer. Een beheerder kan je antwoord nog wijzigen.',
  nudgeTooLate: 'Antwoorden kan niet meer, dus herinneren heeft geen zin.',
  alreadyNudged: 'Ze zijn vandaag al herinnerd.',
  nobodyToNudge: 'Iedereen met een account heeft geantwoord.',
  rollCallRuleUnavailable: 'Die boeteregel bestaat niet meer. Kies een andere.',
  notACalendar: 'Dat bestand is geen agenda. Kies een .ics-bestand.',
  calendarUnreadable: 'Dit agendabestand is beschadigd of onvolledig. Download het opnieuw.',
  tooManyFixtures:
    'Deze agenda bevat te veel activiteiten. Je kunt er {{max}} per keer importeren.',
  calendarTooComplex:
    'Het lezen van deze agenda duurde te lang. Exporteer alleen de wedstrijden en probeer het opnieuw.',
};

export const notices = {
  eventCreated: {
    title: 'Nieuw: {{title}}',
    body: '{{day, day}}, {{time}}. Ben je erbij?',
    body_allDay: '{{day, day}}. Ben je erbij?',
  },
  seriesCreated: {
    title: 'Nieuw: {{title}}',
    body: '{{eventCount}} keer, vanaf {{day, day}}. Laat weten wanneer je erbij bent.',
  },
  eventMoved: {
    title: 'Nieuwe tijd: {{title}}',
    body: 'Het is nu op {{day, day}}, {{time}}. Je antwoord blijft staan.',
    body_allDay: 'Het is nu op {{day, day}}. Je antwoord blijft staan.',
  },
  eventRelocated: {
    title: 'Nieuwe locatie: {{title}}',
    body: 'De locatie op {{day, day}} is {{location}}. Je antwoord blijft staan.',
  },
  eventChanged: {
    title: 'Gewijzigd: {{title}}',
    body: 'Bekijk de tijd en locatie voor {{day, day}}. Je antwoord blijft staan.',
  },
  seriesChanged: {
    title: 'Gewijzigd: {{title}}',
    body: 'Vanaf {{day, day}} verandert de tijd of locatie. Je antwoorden blijven staan.',
  },
  eventCancelled: {
    title: 'Afgelast: {{title}}',
    body: 'Op {{day, day}} gaat het niet door. {{reason}}',
  },
  seriesCancelled: {
    title: 'Afgelast: {{title}}',
    body: 'Vanaf {{day, day}} gaat het niet meer door. {{reason}}',
  },
  eventRestored: {
    title: 'Gaat toch door: {{title}}',
    body: 'Op {{day, day}} gaat het toch door.',
  },
  seriesRestored: {
    title: 'Gaat toch door: {{title}}',
    body: 'Vanaf {{day, day}} gaat het toch door.',
  },
  eventNudge: {
    title: 'Ben je erbij? {{title}}',
    body: '{{actor}} wacht op je antwoord voor {{day, day}}.',
  },
  fixturesImported: {
    title: 'Het programma is bijgewerkt',
    body: 'Nieuw: {{createdCount}}. Gewijzigd: {{updatedCount}}. Afgelast: {{cancelledCount}}.',
  },
};
