export const errors = {
  owedBackCannotRise: 'Eine Rückforderung kann nur sinken.',
};

export const notices = {
  paymentRecorded: {
    title: 'Deine {{amount, money}} sind da',
    body: '{{actor}} hat deine Zahlung gebucht. Danke!',
  },
  paymentReversed: {
    title: 'Deine Zahlung über {{amount, money}} wurde storniert',
    body: '{{actor}}: „{{reason}}“',
  },
  creditUsed: {
    title: '{{amount, money}} deines Guthabens wurden verrechnet',
    body: '{{actor}} hat damit offene Posten von dir beglichen.',
  },
  paidBack: {
    title: 'Du hast {{amount, money}} zurückbekommen',
    body: '{{actor}} hat es aus der Kasse gezahlt.',
  },
  chargeVoided: {
    title: 'Du musst {{amount, money}} nicht mehr zahlen',
    body: '{{actor}} hat „{{reason}}“ gestrichen.',
  },
  chargeCorrected: {
    title: '„{{reason}}“ kostet jetzt {{amount, money}}',
    body: '{{actor}} hat den Betrag geändert. Vorher: {{previous, money}}.',
  },
  sharePaidDirectly: {
    title: '{{amount, money}} für „{{reason}}“ sind beglichen',
    body: 'Laut {{actor}} hat {{member}} direkt an {{payee}} gezahlt.',
  },
};
