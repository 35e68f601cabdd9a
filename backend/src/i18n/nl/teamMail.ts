export const teamMail = {
  subject: '{{team}}: {{title}}',
  open: 'Openen in Benchpot',
  pay: 'Betaal {{amount}}',
  charge_one: '{{reason}} ({{date, day}})',
  charge_other: '{{reason}} × {{count}} ({{date, day}})',
  owedBack: 'Terugvordering ({{date, day}})',
  moreCharges_one: 'Nog {{count}} post',
  moreCharges_other: 'Nog {{count}} posten',
  footer:
    'Je krijgt deze e-mail omdat je in {{team}} zit en op geen enkel apparaat meldingen van Benchpot aan hebt staan.',
  stop: {
    fines: 'Geen berichten meer over boetes',
    events: 'Geen berichten meer over activiteiten',
    rounds: 'Geen berichten meer over betaalrondes',
    reminders: 'Geen betaalherinneringen meer',
    duties: 'Geen berichten meer over taken',
    otherMail: 'Geen e-mails meer over overboekingen, bezwaren en teamwijzigingen',
  },
  page: {
    unsubscribe: 'Afmelden',
    undo: 'Ongedaan maken',
    confirm: {
      message: 'Dit geldt alleen voor {{team}}. Alles blijft in je Benchpot-inbox verschijnen.',
    },
    unsubscribed: {
      title: 'Je bent afgemeld',
      message:
        '{{team}} stuurt je deze berichten niet meer. Ze blijven in je Benchpot-inbox staan.',
    },
    resubscribed: {
      title: 'Je bent weer aangemeld',
      message: '{{team}} blijft je deze berichten sturen.',
    },
    invalid: {
      title: 'Deze link is niet meer geldig',
      message: 'Open Benchpot en kies onder Meer, bij Meldingen, wat je wilt krijgen.',
    },
  },
};
