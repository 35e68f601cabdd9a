export const charge = {
  times: '{{reason}} × {{times}}',
  owedBackFor: 'Rückforderung: {{reason}}',
  partPaid: '{{paid}} von {{amount}} bezahlt',
  title: 'Posten',
  note: 'Notiz',
  quote: '„{{text}}“',
  history: 'Was bisher geschah',
  pendingPayment: 'Zahlung unterwegs',
  markPaid: 'Als bezahlt buchen',
  owedBackDescription:
    'Guthaben ist entfallen, das schon verrechnet oder ausgezahlt war. Dieser Betrag muss zurück in die Kasse.',
  processingHint:
    'Um diesen Posten zu ändern, bestätige erst die laufende Zahlung oder brich sie ab.',
  paidHint:
    'Versehentlich bezahlt? Tipp oben auf die Zahlung, um sie zu stornieren. Danach lässt sich der Posten streichen.',
  links: {
    ledger: 'Übersicht ansehen',
    receipt: 'Beleg ansehen',
    round: 'Umlage ansehen',
    goal: 'Sparziel ansehen',
    event: 'Termin ansehen',
    frontedBy: 'Ausgelegt von {{name}}',
  },
  void: {
    open: 'Streichen',
    title: 'Diesen Posten streichen?',
    message:
      '{{name}} muss die {{amount}} für „{{reason}}“ nicht mehr zahlen. Der Posten bleibt durchgestrichen in der Übersicht.',
    submit: '{{amount}} streichen',
    done: 'Posten gestrichen',
  },
  correct: {
    title: 'Betrag ändern',
    message: '{{name}} wurden {{amount}} für „{{reason}}“ berechnet.',
    amount: 'Neuer Betrag',
    minimum: 'Mindestens die schon bezahlten {{paid}}.',
    submit: 'Auf {{amount}} ändern',
    done: 'Betrag geändert',
  },
  bearer: {
    label: 'Wer trägt die Differenz?',
    payer: {
      title: '{{name}} (hat ausgelegt)',
      detail: '{{name}} bekommt so viel weniger zurück.',
    },
    kitty: { title: 'Die Kasse', detail: '{{name}} bekommt gleich viel zurück.' },
  },
  direct: {
    title: 'Direkt an {{payee}} gezahlt?',
    message:
      '{{name}} hat {{payee}} {{unpaid}} für „{{reason}}“ gegeben. {{payee}} bekommt so viel weniger aus der Kasse zurück, der Kassenstand bleibt gleich.',
    submit: '{{unpaid}} als bezahlt buchen',
    done: 'Anteil als bezahlt gebucht',
  },
  kinds: {
    fine: 'Strafe',
    round: 'Umlage',
    receipt_share: 'Beleganteil',
    contribution: 'Sparbeitrag',
    owed_back: 'Rückforderung',
  },
  states: {
    open: 'Offen',
    unpaid: 'Offen',
    overdue: 'Überfällig',
    contested: 'Einspruch',
    processing: 'Unterwegs',
    paid: 'Bezahlt',
    void: 'Gestrichen',
  },
};
