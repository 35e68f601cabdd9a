export const ledger = {
  reverse: {
    title: 'Reverse this payment?',
    effects: {
      pot: '{{amount}} comes out of the pot, and {{name}} owes again what it paid.',
      credit: '{{name}} gets the {{amount}} of credit back, and owes again what it paid.',
      direct: '{{name}} owes the {{amount}} again, and whoever paid the receipt gets it back.',
    },
    refundHint: 'This only corrects the books. Make any refund at your payment provider.',
    reason: 'Reason',
    reasonHint: 'The whole team can read it. Both lines stay in the history.',
    submit: 'Reverse {{amount}}',
    done: 'Payment reversed',
  },
};
