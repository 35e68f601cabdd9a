export const errors = {
  dutyNameTaken: 'Es gibt schon einen Dienst mit diesem Namen.',
  dutyNameArchived:
    'Ein archivierter Dienst heißt schon so. Hol ihn zurück oder wähle einen anderen Namen.',
  tooManyDutyTypes:
    'Ein Team kann höchstens {{max}} Dienste haben. Benenne einen um, den ihr nicht mehr braucht.',
  dutyTypeArchived: 'Dieser Dienst ist archiviert. Hol ihn erst zurück.',
  dutyEventCancelled: '„{{title}}“ ist abgesagt und braucht keine Dienste.',
  dutyDateMissing: 'Wähle einen Termin oder ein Datum.',
};

export const notices = {
  dutyAssignedAtEvent: { title: 'Du bist dran: {{duty}}', body: '{{event}}, am {{date, day}}.' },
  dutyAssignedOnDate: { title: 'Du bist dran: {{duty}}', body: 'Am {{date, day}}.' },
  dutiesAssigned: {
    title: 'Deine Einsätze: {{duty}}',
    body: 'Du hast {{turnCount}} neue Einsätze. Der erste ist am {{date, day}}.',
  },
  dutyUnassigned: {
    title: 'Du hast frei: {{duty}}',
    body: 'Dein Einsatz am {{date, day}} entfällt.',
  },
};
