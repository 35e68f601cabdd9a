export const kitty = {
  pendingPayment: {
    link: {
      title: 'Payment in progress',
      detail: 'Not paid yet? You can continue.',
    },
    transfer: { title: 'Transfer on its way', detail: 'Waiting for the treasurer.' },
  },
  toConfirm: {
    title_one: '{{count}} transfer to confirm',
    title_other: '{{count}} transfers to confirm',
    detail: 'Check the bank account first.',
  },
  nextEventFailed: 'The next event could not be loaded.',
  activity: {
    title: 'Team activity',
    description: 'Who did what to the money',
  },
  mine: {
    title: 'You owe',
    pay: 'Pay',
    openLedger: 'My ledger',
    settled: 'Nothing open. Keep it that way!',
    credit: 'You get back {{amount}}',
    duplicate:
      '{{name}} was on the list before you joined, and owes {{amount}}. Is that you? Ask an admin to merge the two.',
    counts: {
      fine_one: '{{count}} fine',
      fine_other: '{{count}} fines',
      round_one: '{{count}} round',
      round_other: '{{count}} rounds',
      receipt_share_one: '{{count}} receipt',
      receipt_share_other: '{{count}} receipts',
      contribution_one: '{{count}} contribution',
      contribution_other: '{{count}} contributions',
      owed_back_one: '{{count}} amount owed back',
      owed_back_other: '{{count}} amounts owed back',
    },
    dueOn: '{{charges}}, due {{day}}',
    dueToday: '{{charges}}, due today',
    overdue_one: '{{charges}}, {{count}} day overdue',
    overdue_other: '{{charges}}, {{count}} days overdue',
  },
  figures: {
    collected: {
      title: 'Collected',
      description:
        'Everything paid on fines, rounds and contributions. Receipt shares go to whoever paid the receipt, so they do not count.',
      emptyTitle: 'Nothing collected yet',
      emptyMessage: 'Every paid fine, round and contribution shows up here.',
    },
    outstanding: {
      title: 'Outstanding',
      description:
        'Everything still to be paid, also while a payment is processing. Credit is not subtracted.',
      emptyTitle: 'A clean sheet',
      emptyMessage: 'Nobody owes the kitty anything.',
    },
  },
  kinds: {
    fine: 'Fines',
    round: 'Rounds',
    receipt_share: 'Receipt shares',
    contribution: 'Contributions',
    owed_back: 'Owed back',
  },
  filterByKind: 'Kind of charge',
  inThePot: '{{amount}} in the pot',
  spent: '{{amount}} spent · see the cash book',
  seeCashBook: 'See the cash book',
  whoOwesWhat: 'Who owes what',
  openCharges_one: '{{count}} open charge',
  openCharges_other: '{{count}} open charges',
  getsBack: 'Gets back {{amount}}',
  allPaid: 'All paid',
  daysOverdue_one: '{{count}} day overdue',
  daysOverdue_other: '{{count}} days overdue',
  formerMembers: 'Former members',
  formerMembersCredit: 'They get back {{amount}}',
  showMore: 'Show more members',
  sort: 'Sort',
  sortBy: 'Sort by',
  orders: { amount: 'Owes the most', overdue: 'Longest overdue', name: 'Name' },
  share: {
    message:
      '{{team}} kitty, {{date}}\n\n{{lines}}\n\nOutstanding: {{outstanding}}\nIn the pot: {{pot}}\n\nPay yours: {{url}}',
    settledMessage:
      '{{team}} kitty, {{date}}\n\nEveryone has paid. Thank you!\n\nIn the pot: {{pot}}',
    line: '• {{name}}: {{amount}}',
    overdueLine: '• {{name}}: {{amount}} (overdue)',
    processingLine: '• {{name}}: {{amount}} (on its way)',
  },
  setup: {
    title: 'Get the kitty match-fit',
    message: 'You are an admin of {{team}}. Take these steps in any order, or skip some.',
    progress: '{{done}} of {{total}} done',
    dismiss: 'Hide',
    steps: {
      members: { title: 'Add your teammates', detail: 'Invite them, or add them by name' },
      invite: {
        title: 'Invite your teammates',
        detail: 'They are on the list, but nobody has joined',
      },
      openingBalance: {
        title: 'Enter the opening balance',
        detail: 'What the team had before Benchpot',
      },
      bankDetails: {
        title: 'Add the bank details',
        detail: 'So that everyone can pay by transfer',
      },
      fineRules: { title: 'Agree on the fine rules', detail: 'Late, no kit, own goal…' },
      firstFine: {
        title: 'Give the first fine',
        detail: 'A round or a receipt also gets you going',
      },
    },
  },
};
