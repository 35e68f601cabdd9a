export const feed = {
  cancelledTitle: 'Afgelast: {{title}}',
  untitledEvent: 'Activiteit zonder titel',
  meetAt: 'Verzamelen om {{time}}',
  duty: 'Jouw taak: {{name}}',
  answers: {
    yes: 'Je antwoord: Ja',
    no: 'Je antwoord: Nee',
    maybe: 'Je antwoord: Twijfel',
    none: 'Je hebt nog niet geantwoord',
  },
  defaultRuleNames: { late: 'Te laat', noShow: 'Niet komen opdagen', noAnswer: 'Niet geantwoord' },
};
