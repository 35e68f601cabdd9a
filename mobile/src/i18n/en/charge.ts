export const charge = {
  times: '{{reason}} × {{times}}',
  owedBackFor: 'Owed back: {{reason}}',
  partPaid: '{{paid}} of {{amount}} paid',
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
