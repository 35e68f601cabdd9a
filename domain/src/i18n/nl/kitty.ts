export const errors = {
  owedBackCannotRise: 'Een terugvordering kan alleen omlaag.',
};

export const notices = {
  paymentRecorded: {
    title: 'Je {{amount, money}} is binnen',
    body: '{{actor}} heeft je betaling geboekt. Bedankt!',
  },
  paymentReversed: {
    title: 'Je betaling van {{amount, money}} is teruggedraaid',
    body: '{{actor}}: “{{reason}}”',
  },
  creditUsed: {
    title: '{{amount, money}} van je tegoed is gebruikt',
    body: '{{actor}} heeft het verrekend met wat je nog moest betalen.',
  },
  paidBack: {
    title: 'Je hebt {{amount, money}} teruggekregen',
    body: '{{actor}} heeft het uit de pot betaald.',
  },
  chargeVoided: {
    title: 'Je hoeft {{amount, money}} niet meer te betalen',
    body: '{{actor}} heeft “{{reason}}” geschrapt.',
  },
  chargeCorrected: {
    title: '“{{reason}}” is nu {{amount, money}}',
    body: '{{actor}} heeft het gewijzigd. Het was {{previous, money}}.',
  },
  sharePaidDirectly: {
    title: '{{amount, money}} voor “{{reason}}” is voldaan',
    body: 'Volgens {{actor}} heeft {{member}} het rechtstreeks aan {{payee}} betaald.',
  },
};
