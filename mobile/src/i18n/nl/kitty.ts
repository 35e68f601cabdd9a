export const kitty = {
  pendingPayment: {
    link: {
      title: 'Betaling loopt',
      detail: 'Nog niet betaald? Je kunt verdergaan.',
    },
    transfer: { title: 'Overboeking onderweg', detail: 'Wacht op de penningmeester.' },
  },
  toConfirm: {
    title_one: '{{count}} te bevestigen',
    title_other: '{{count}} te bevestigen',
    detail: 'Kijk eerst of het is overgemaakt.',
  },
  nextEventFailed: 'De volgende activiteit kon niet worden geladen.',
  activity: {
    title: 'Logboek',
    description: 'Wie wat met het geld deed',
  },
  mine: {
    title: 'Jij moet betalen',
    pay: 'Betalen',
    openLedger: 'Mijn overzicht',
    settled: 'Niets open. Houden zo!',
    credit: 'Je krijgt {{amount}} terug',
    duplicate:
      '{{name}} stond al in de lijst en moet {{amount}} betalen. Ben jij dat? Vraag een beheerder om de twee samen te voegen.',
    counts: {
      fine_one: '{{count}}\u00a0boete',
      fine_other: '{{count}}\u00a0boetes',
      round_one: '{{count}}\u00a0ronde',
      round_other: '{{count}}\u00a0rondes',
      receipt_share_one: '{{count}}\u00a0bon',
      receipt_share_other: '{{count}}\u00a0bonnen',
      contribution_one: '{{count}}\u00a0bijdrage',
      contribution_other: '{{count}}\u00a0bijdragen',
      owed_back_one: '{{count}}\u00a0terugvordering',
      owed_back_other: '{{count}}\u00a0terugvorderingen',
    },
    dueOn: '{{charges}}, uiterlijk {{day}}',
    dueToday: '{{charges}}, uiterlijk vandaag',
    overdue_one: '{{charges}}, {{count}} dag te laat',
    overdue_other: '{{charges}}, {{count}} dagen te laat',
  },
  figures: {
    collected: {
      title: 'Opgehaald',
      description:
        'Alles wat is betaald aan boetes, rondes en bijdragen. Delen van bonnen gaan naar wie de bon betaalde en tellen dus niet mee.',
      emptyTitle: 'Nog niets opgehaald',
      emptyMessage: 'Elke betaalde boete, ronde en bijdrage komt hier te staan.',
    },
    outstanding: {
      title: 'Openstaand',
      description:
        'Alles wat nog moet worden betaald, ook als de betaling onderweg is. Tegoed is er niet van afgetrokken.',
      emptyTitle: 'Een schone lei',
      emptyMessage: 'Niemand is de teamkas iets schuldig.',
    },
  },
  kinds: {
    fine: 'Boetes',
    round: 'Rondes',
    receipt_share: 'Bonnen',
    contribution: 'Bijdragen',
    owed_back: 'Terugvorderingen',
  },
  filterByKind: 'Soort post',
  inThePot: '{{amount}} in de pot',
  spent: '{{amount}} uitgegeven · naar het kasboek',
  seeCashBook: 'Bekijk het kasboek',
  whoOwesWhat: 'Wie moet wat betalen',
  openCharges_one: '{{count}} open post',
  openCharges_other: '{{count}} open posten',
  getsBack: 'Krijgt {{amount}} terug',
  allPaid: 'Alles betaald',
  daysOverdue_one: '{{count}} dag te laat',
  daysOverdue_other: '{{count}} dagen te laat',
  formerMembers: 'Oud-leden',
  formerMembersCredit: 'Ze krijgen {{amount}} terug',
  showMore: 'Meer leden tonen',
  sort: 'Sorteren',
  sortBy: 'Sorteren op',
  orders: { amount: 'Hoogste bedrag', overdue: 'Langst te laat', name: 'Naam' },
  share: {
    message:
      'Teamkas {{team}}, {{date}}\n\n{{lines}}\n\nOpenstaand: {{outstanding}}\nIn de pot: {{pot}}\n\nBetaal jouw deel: {{url}}',
    settledMessage:
      'Teamkas {{team}}, {{date}}\n\nIedereen heeft betaald. Bedankt!\n\nIn de pot: {{pot}}',
    line: '• {{name}}: {{amount}}',
    overdueLine: '• {{name}}: {{amount}} (te laat)',
    processingLine: '• {{name}}: {{amount}} (onderweg)',
  },
  setup: {
    title: 'Maak de teamkas wedstrijdfit',
    message:
      'Je bent beheerder van {{team}}. Doe deze stappen in elke volgorde, of sla er een paar over.',
    progress: '{{done}} van {{total}} gedaan',
    dismiss: 'Verbergen',
    steps: {
      members: { title: 'Voeg je teamgenoten toe', detail: 'Nodig ze uit of voer hun namen in' },
      invite: {
        title: 'Nodig je teamgenoten uit',
        detail: 'Ze staan in de lijst, maar doen nog niet mee',
      },
      openingBalance: {
        title: 'Voer het beginsaldo in',
        detail: 'Wat het team al had vóór Benchpot',
      },
      bankDetails: {
        title: 'Voeg de bankgegevens toe',
        detail: 'Zodat iedereen kan overmaken',
      },
      fineRules: {
        title: 'Spreek de boeteregels af',
        detail: 'Te laat, spullen vergeten, eigen goal…',
      },
      firstFine: {
        title: 'Geef de eerste boete',
        detail: 'Een ronde of een bon kan ook',
      },
    },
  },
};
