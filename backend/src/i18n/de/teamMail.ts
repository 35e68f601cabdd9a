export const teamMail = {
  subject: '{{team}}: {{title}}',
  open: 'In Benchpot öffnen',
  pay: '{{amount}} zahlen',
  charge_one: '{{reason}} ({{date, day}})',
  charge_other: '{{reason}} × {{count}} ({{date, day}})',
  owedBack: 'Rückforderung ({{date, day}})',
  moreCharges_one: '{{count}} weiterer Posten',
  moreCharges_other: '{{count}} weitere Posten',
  footer:
    'Du bekommst diese E-Mail, weil du bei {{team}} bist und auf keinem Gerät Mitteilungen von Benchpot eingeschaltet hast.',
  stop: {
    fines: 'Keine Nachrichten mehr zu Strafen',
    events: 'Keine Nachrichten mehr zu Terminen',
    rounds: 'Keine Nachrichten mehr zu Umlagen',
    reminders: 'Keine Zahlungserinnerungen mehr',
    duties: 'Keine Nachrichten mehr zu Diensten',
    otherMail: 'Keine E-Mails mehr zu Überweisungen, Einsprüchen und Änderungen im Team',
  },
  page: {
    unsubscribe: 'Abbestellen',
    undo: 'Rückgängig',
    confirm: {
      message: 'Das gilt nur für {{team}}. In deinem Benchpot-Postfach siehst du weiterhin alles.',
    },
    unsubscribed: {
      title: 'Abbestellt',
      message:
        '{{team}} schickt dir diese Nachrichten nicht mehr. Sie bleiben in deinem Benchpot-Postfach.',
    },
    resubscribed: {
      title: 'Wieder abonniert',
      message: '{{team}} schickt dir diese Nachrichten weiterhin.',
    },
    invalid: {
      title: 'Dieser Link gilt nicht mehr',
      message: 'Öffne Benchpot und wähle unter Mehr bei den Mitteilungen, was du bekommst.',
    },
  },
};
