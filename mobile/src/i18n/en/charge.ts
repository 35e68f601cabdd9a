export const charge = {
  times: '{{reason}} × {{times}}',
  owedBackFor: 'Owed back: {{reason}}',
  partPaid: '{{paid}} of {{amount}} paid',
  title: 'Charge',
  note: 'Note',
  quote: '“{{text}}”',
  history: 'The story so far',
  pendingPayment: 'Payment on its way',
  markPaid: 'Mark paid',
  owedBackDescription:
    'Credit was taken away after it had been used or paid out, so this much is owed to the kitty.',
  processingHint: 'To change this charge, first confirm or cancel the payment that is on its way.',
  paidHint:
    'Paid by mistake? Tap the payment above to reverse it. After that the charge can be voided.',
  links: {
    ledger: 'See the ledger',
    receipt: 'See the receipt',
    round: 'See the round',
    goal: 'See the savings goal',
    event: 'See the event',
    frontedBy: 'Fronted by {{name}}',
  },
  void: {
    open: 'Void',
    title: 'Void this charge?',
    message:
      '{{name}} no longer owes {{amount}} for “{{reason}}”. It stays in the ledger, struck through.',
    submit: 'Void {{amount}}',
    done: 'Charge voided',
  },
  correct: {
    title: 'Correct amount',
    message: '{{name}} was charged {{amount}} for “{{reason}}”.',
    amount: 'New amount',
    minimum: 'At least the {{paid}} that is already paid.',
    submit: 'Change to {{amount}}',
    done: 'Amount corrected',
  },
  bearer: {
    label: 'Who bears the difference?',
    payer: {
      title: '{{name}}, who paid the receipt',
      detail: '{{name}} gets back that much less.',
    },
    kitty: { title: 'The kitty', detail: '{{name}} still gets back the same.' },
  },
  direct: {
    title: 'Paid straight to {{payee}}?',
    message:
      '{{name}} gave {{payee}} {{unpaid}} for “{{reason}}”. {{payee}} gets back that much less from the kitty, and the pot stays as it is.',
    submit: 'Mark {{unpaid}} as paid',
    done: 'Share marked as paid',
  },
  kinds: {
    fine: 'Fine',
    round: 'Round',
    receipt_share: 'Receipt share',
    contribution: 'Contribution',
    owed_back: 'Owed back',
  },
  states: {
    open: 'Open',
    unpaid: 'Unpaid',
    overdue: 'Overdue',
    contested: 'Contested',
    processing: 'Processing',
    paid: 'Paid',
    void: 'Void',
  },
};
