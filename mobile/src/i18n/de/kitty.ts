export const kitty = {
  pendingPayment: {
    link: {
      title: 'Zahlung läuft',
      detail: 'Noch nicht bezahlt? Du kannst weitermachen.',
    },
    transfer: { title: 'Überweisung unterwegs', detail: 'Wartet auf den Kassenwart.' },
  },
  toConfirm: {
    title_one: '{{count}} zu bestätigen',
    title_other: '{{count}} zu bestätigen',
    detail: 'Prüf zuerst, ob überwiesen wurde.',
  },
  nextEventFailed: 'Der nächste Termin konnte nicht geladen werden.',
  activity: {
    title: 'Verlauf',
    description: 'Wer was mit dem Geld gemacht hat',
  },
  mine: {
    title: 'Du schuldest',
    pay: 'Zahlen',
    openLedger: 'Meine Übersicht',
    settled: 'Nichts offen. Weiter so!',
    credit: 'Du bekommst {{amount}} zurück',
    duplicate:
      '{{name}} stand schon in der Liste und schuldet {{amount}}. Bist du das? Bitte einen Admin, beide zusammenzuführen.',
    counts: {
      fine_one: '{{count}}\u00a0Strafe',
      fine_other: '{{count}}\u00a0Strafen',
      round_one: '{{count}}\u00a0Umlage',
      round_other: '{{count}}\u00a0Umlagen',
      receipt_share_one: '{{count}}\u00a0Beleg',
      receipt_share_other: '{{count}}\u00a0Belege',
      contribution_one: '{{count}}\u00a0Beitrag',
      contribution_other: '{{count}}\u00a0Beiträge',
      owed_back_one: '{{count}}\u00a0Rückforderung',
      owed_back_other: '{{count}}\u00a0Rückforderungen',
    },
    dueOn: '{{charges}}, fällig am {{day}}',
    dueToday: '{{charges}}, heute fällig',
    overdue_one: '{{charges}}, {{count}} Tag überfällig',
    overdue_other: '{{charges}}, {{count}} Tage überfällig',
  },
  figures: {
    collected: {
      title: 'Kassiert',
      description:
        'Alles, was für Strafen, Umlagen und Beiträge gezahlt wurde. Beleganteile gehen an die, die ausgelegt haben, und zählen daher nicht.',
      emptyTitle: 'Noch nichts kassiert',
      emptyMessage: 'Hier stehen alle bezahlten Strafen, Umlagen und Beiträge.',
    },
    outstanding: {
      title: 'Ausstehend',
      description:
        'Alles, was noch zu zahlen ist, auch wenn die Zahlung unterwegs ist. Guthaben ist nicht abgezogen.',
      emptyTitle: 'Weiße Weste',
      emptyMessage: 'Niemand schuldet der Kasse etwas.',
    },
  },
  kinds: {
    fine: 'Strafen',
    round: 'Umlagen',
    receipt_share: 'Beleganteile',
    contribution: 'Sparbeiträge',
    owed_back: 'Rückforderungen',
  },
  filterByKind: 'Art des Postens',
  inThePot: '{{amount}} in der Kasse',
  spent: '{{amount}} ausgegeben · zum Kassenbuch',
  seeCashBook: 'Zum Kassenbuch',
  whoOwesWhat: 'Wer schuldet was',
  openCharges_one: '{{count}} offener Posten',
  openCharges_other: '{{count}} offene Posten',
  getsBack: '{{amount}} Guthaben',
  allPaid: 'Alles bezahlt',
  daysOverdue_one: '{{count}} Tag überfällig',
  daysOverdue_other: '{{count}} Tage überfällig',
  formerMembers: 'Ehemalige',
  formerMembersCredit: '{{amount}} Guthaben',
  showMore: 'Mehr Mitglieder zeigen',
  sort: 'Sortieren',
  sortBy: 'Sortieren nach',
  orders: { amount: 'Höchster Betrag', overdue: 'Am längsten überfällig', name: 'Name' },
  share: {
    message:
      'Mannschaftskasse {{team}}, {{date}}\n\n{{lines}}\n\nAusstehend: {{outstanding}}\nIn der Kasse: {{pot}}\n\nHier bezahlen: {{url}}',
    settledMessage:
      'Mannschaftskasse {{team}}, {{date}}\n\nAlle haben bezahlt. Danke!\n\nIn der Kasse: {{pot}}',
    line: '• {{name}}: {{amount}}',
    overdueLine: '• {{name}}: {{amount}} (überfällig)',
    processingLine: '• {{name}}: {{amount}} (unterwegs)',
  },
  setup: {
    title: 'Mach die Kasse spielbereit',
    message:
      'Du bist Admin von {{team}}. Erledige die Schritte in beliebiger Reihenfolge oder lass welche aus.',
    progress: '{{done}} von {{total}} erledigt',
    dismiss: 'Ausblenden',
    steps: {
      members: { title: 'Hol dein Team dazu', detail: 'Per Einladung oder mit Namen' },
      invite: {
        title: 'Lade dein Team ein',
        detail: 'Die Liste steht, aber niemand ist beigetreten',
      },
      openingBalance: {
        title: 'Trag den Anfangsbestand ein',
        detail: 'Was das Team vor Benchpot hatte',
      },
      bankDetails: {
        title: 'Gib die Bankverbindung an',
        detail: 'Damit alle überweisen können',
      },
      fineRules: {
        title: 'Legt den Strafenkatalog fest',
        detail: 'Zu spät, Trikot vergessen, Eigentor…',
      },
      firstFine: {
        title: 'Gib die erste Strafe',
        detail: 'Eine Umlage oder ein Beleg geht auch',
      },
    },
  },
};
