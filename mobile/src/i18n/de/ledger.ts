export const ledger = {
  owes: 'Schuldet',
  giveFine: 'Strafe geben',
  creditDescription: 'Guthaben aus einem Beleg oder einer Überzahlung.',
  filter: 'Anzeigen',
  filters: {
    all: 'Alle',
    open: 'Offen ({{total}})',
    paid: 'Bezahlt',
    payments: 'Zahlungen',
    credit: 'Guthaben',
  },
  empty: {
    all: { title: 'Weiße Weste', message: 'Bisher keine Posten und keine Zahlungen.' },
    open: { title: 'Alles beglichen', message: 'Es ist nichts mehr zu zahlen.' },
    paid: {
      title: 'Noch nichts bezahlt',
      message: 'Posten erscheinen hier, sobald sie ganz bezahlt sind.',
    },
    payments: {
      title: 'Noch keine Zahlungen',
      message: 'Hier stehen Barzahlungen, Überweisungen und Zahlungslinks.',
    },
    credit: { title: 'Kein Guthaben', message: 'Hier stehen ausgelegte Belege und Überzahlungen.' },
  },
  rows: {
    givenBy: '{{date}} · von {{name}}',
    frontedBy: '{{date}} · ausgelegt von {{name}}',
    voidedBy: '{{date}} · gestrichen von {{name}}',
    recordedBy: '{{date}} · gebucht von {{name}}',
    withReason: '{{date}} · „{{reason}}“',
    due: '{{date}} · fällig {{dueDate}}',
    wasDue: 'War fällig am {{dueDate}}',
  },
  paidBy: {
    cash: 'Bar bezahlt',
    transfer: 'Überwiesen',
    link: 'Per Link bezahlt',
    credit: 'Mit Guthaben bezahlt',
    direct: 'Direkt an {{name}} gezahlt',
  },
  creditCauses: {
    receipt: 'Beleg ausgelegt',
    receipt_changed: 'Beleg geändert',
    overpayment: 'Zu viel gezahlt',
    excused: 'Posten entfallen',
    used: 'Guthaben verrechnet',
    paid_direct: 'Von einem Mitglied bezahlt',
    payback: 'Zurückgezahlt',
    reversal: 'Storno',
    owed_back: 'Jetzt zurückgefordert',
  },
  payBack: {
    title: 'Zurückzahlen',
    message:
      '{{name}} bekommt {{amount}} zurück. Zahl es bar oder überweise es und buche es hier: Es geht aus der Kasse.',
    stillOwes:
      '{{name}} muss noch {{amount}} zahlen. Wähle „Guthaben nutzen“, um das zuerst zu verrechnen.',
    submit: '{{amount}} zurückzahlen',
    done: '{{name}} hat das Geld zurück',
  },
  useCredit: {
    title: 'Guthaben nutzen',
    message:
      '{{amount}} des Guthabens von {{name}} gehen an die offenen Posten, die ältesten zuerst. Es fließt kein Geld.',
    ownMessage:
      '{{amount}} deines Guthabens gehen an deine offenen Posten, die ältesten zuerst. Es fließt kein Geld.',
  },
  record: {
    title: 'Zahlung buchen',
    from: 'Von {{name}}',
    amount: 'Erhaltener Betrag',
    method: 'Zahlungsart',
    charges: 'Wofür es ist',
    paidInFull: '{{date}} · wird ganz bezahlt',
    staysOpen: '{{date}} · {{amount}} bleiben offen',
    selectChargesOldestFirst: 'Ohne Auswahl werden die ältesten Posten zuerst bezahlt.',
    nothingOpen: '{{name}} hat keine offenen Posten, also wird alles Guthaben oder eine Spende.',
    submit: '{{amount}} von {{name}} buchen',
    done: '{{amount}} von {{name}} sind in der Kasse',
    pending: {
      transfer: {
        title: 'Eine Überweisung über {{amount}} wartet',
        message:
          '{{name}} hat sie am {{date}} gemeldet. Ist es dasselbe Geld, bestätige lieber diese Überweisung.',
      },
      link: {
        title: 'Ein Zahlungslink über {{amount}} ist offen',
        message:
          '{{name}} hat ihn am {{date}} gestartet. Bekommst du das Geld stattdessen, brich ihn erst ab.',
      },
    },
  },
  reverse: {
    title: 'Diese Zahlung stornieren?',
    effects: {
      pot: '{{amount}} gehen aus der Kasse, und die Posten von {{name}} sind wieder offen.',
      credit: '{{name}} bekommt die {{amount}} Guthaben zurück, und die Posten sind wieder offen.',
      direct:
        '{{name}} schuldet die {{amount}} wieder, und wer den Beleg ausgelegt hat, bekommt sie wieder gutgeschrieben.',
    },
    refundHint: 'Das korrigiert nur die Bücher. Erstatten musst du bei eurem Zahlungsanbieter.',
    reason: 'Grund',
    reasonHint: 'Das ganze Team kann ihn lesen. Beide Buchungen bleiben im Verlauf.',
    submit: '{{amount}} stornieren',
    done: 'Zahlung storniert',
  },
};
