export const errors = {
  owedBackCannotRise: 'An amount owed back can only go down.',
};

export const notices = {
  paymentRecorded: {
    title: 'Your {{amount, money}} is in',
    body: '{{actor}} recorded your payment. Thank you!',
  },
  paymentReversed: {
    title: 'Your payment of {{amount, money}} was reversed',
    body: '{{actor}}: “{{reason}}”',
  },
  creditUsed: {
    title: '{{amount, money}} of your credit was used',
    body: '{{actor}} put it towards what you owed.',
  },
  paidBack: {
    title: 'You were paid back {{amount, money}}',
    body: '{{actor}} paid it from the pot.',
  },
  chargeVoided: {
    title: 'You no longer owe {{amount, money}}',
    body: '{{actor}} voided “{{reason}}”.',
  },
  chargeCorrected: {
    title: '“{{reason}}” is now {{amount, money}}',
    body: '{{actor}} changed it from {{previous, money}}.',
  },
  sharePaidDirectly: {
    title: '{{amount, money}} for “{{reason}}” is settled',
    body: '{{actor}} marked it as paid by {{member}} straight to {{payee}}.',
  },
};
