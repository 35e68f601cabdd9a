export const errors = {
  dutyNameTaken: 'Er is al een taak met deze naam.',
  dutyNameArchived: 'Een gearchiveerde taak heet al zo. Zet die terug of kies een andere naam.',
  tooManyDutyTypes:
    'Een team heeft hooguit {{max}} taken. Hernoem er een die je niet meer gebruikt.',
  dutyTypeArchived: 'Deze taak is gearchiveerd. Zet hem eerst terug.',
  dutyEventCancelled: '“{{title}}” is afgelast, dus er zijn geen taken nodig.',
  dutyDateMissing: 'Kies een activiteit of een datum.',
};

export const notices = {
  dutyAssignedAtEvent: { title: 'Jouw beurt: {{duty}}', body: '{{event}}, op {{date, day}}.' },
  dutyAssignedOnDate: { title: 'Jouw beurt: {{duty}}', body: 'Op {{date, day}}.' },
  dutiesAssigned: {
    title: 'Jouw beurten: {{duty}}',
    body: 'Je hebt {{turnCount}} nieuwe beurten. De eerste is op {{date, day}}.',
  },
  dutyUnassigned: {
    title: 'Je bent vrij: {{duty}}',
    body: 'Je beurt op {{date, day}} vervalt.',
  },
};
