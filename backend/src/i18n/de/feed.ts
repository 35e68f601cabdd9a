export const feed = {
  cancelledTitle: 'Abgesagt: {{title}}',
  untitledEvent: 'Termin ohne Titel',
  meetAt: 'Treffen um {{time}}',
  duty: 'Dein Dienst: {{name}}',
  answers: {
    yes: 'Deine Antwort: Ja',
    no: 'Deine Antwort: Nein',
    maybe: 'Deine Antwort: Eventuell',
    none: 'Du hast noch nicht geantwortet',
  },
  defaultRuleNames: { late: 'Zu spät', noShow: 'Nicht erschienen', noAnswer: 'Nicht geantwortet' },
};
