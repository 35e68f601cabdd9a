export const ledger = {
  owes: 'Owes',
  giveFine: 'Give fine',
  creditDescription: 'Credit from a receipt or from paying too much.',
  filter: 'Show',
  filters: {
    all: 'All',
    open: 'Open ({{total}})',
    paid: 'Paid',
    payments: 'Payments',
    credit: 'Credit',
  },
  empty: {
    all: { title: 'A clean sheet', message: 'No charges and no payments so far.' },
    open: { title: 'All square', message: 'There is nothing left to pay.' },
    paid: {
      title: 'Nothing paid yet',
      message: 'Charges show up here once they are paid in full.',
    },
    payments: {
      title: 'No payments yet',
      message: 'Cash, transfers and payment links all show up here.',
    },
    credit: { title: 'No credit', message: 'Fronted receipts and overpayments show up here.' },
  },
  rows: {
    givenBy: '{{date}} · given by {{name}}',
    frontedBy: '{{date}} · fronted by {{name}}',
    voidedBy: '{{date}} · voided by {{name}}',
    recordedBy: '{{date}} · recorded by {{name}}',
    withReason: '{{date}} · “{{reason}}”',
    due: '{{date}} · due {{dueDate}}',
    wasDue: 'Was due {{dueDate}}',
  },
  paidBy: {
    cash: 'Paid in cash',
    transfer: 'Paid by transfer',
    link: 'Paid by link',
    credit: 'Paid with credit',
    direct: 'Paid straight to {{name}}',
  },
  creditCauses: {
    receipt: 'Fronted a receipt',
    receipt_changed: 'Receipt changed',
    overpayment: 'Paid too much',
    excused: 'Charge cancelled',
    used: 'Credit used',
    paid_direct: 'Paid by a teammate',
    payback: 'Paid back',
    reversal: 'Reversal',
    owed_back: 'Now owed back',
  },
  payBack: {
    title: 'Pay back',
    message:
      '{{name}} gets back {{amount}}. Hand it over or transfer it, and record it here: it comes out of the pot.',
    stillOwes: '{{name}} still has {{amount}} to pay. To take that off first, choose “Use credit”.',
    submit: 'Pay back {{amount}}',
    done: '{{name}} is paid back',
  },
  useCredit: {
    title: 'Use credit',
    message:
      '{{amount}} of what {{name}} gets back goes to their open charges, oldest first. No money moves.',
    ownMessage:
      '{{amount}} of what you get back goes to your open charges, oldest first. No money moves.',
  },
  record: {
    title: 'Record payment',
    from: 'From {{name}}',
    amount: 'Amount received',
    method: 'Paid with',
    charges: 'What it pays',
    paidInFull: '{{date}} · will be paid in full',
    staysOpen: '{{date}} · {{amount}} stays open',
    selectChargesOldestFirst: 'With nothing ticked, the oldest charges are paid first.',
    nothingOpen: '{{name}} has no open charges, so all of it is credit or a donation.',
    submit: 'Record {{amount}} from {{name}}',
    done: '{{amount}} from {{name}} is in the pot',
    pending: {
      transfer: {
        title: 'A transfer of {{amount}} is waiting',
        message:
          '{{name}} reported it on {{date}}. If this is the same money, confirm that transfer instead.',
      },
      link: {
        title: 'A payment link for {{amount}} is open',
        message:
          '{{name}} started it on {{date}}. If they are paying you instead, cancel it first.',
      },
    },
  },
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
