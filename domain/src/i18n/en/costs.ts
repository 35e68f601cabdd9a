export const errors = {
  splitMismatch: 'Amounts must add up to the total',
  onlyOwnReceipts: 'You can only split a receipt that you paid yourself.',
  receiptLocked:
    'A share of this receipt is paid or processing. Reverse or cancel that payment first.',
  receiptVoided: 'This receipt was voided.',
  photoNeedsPremium: 'Receipt photos come with Premium.',
  roundNotOpen: 'This round is no longer open.',
  roundNotClosed: 'Only a closed round can be reopened.',
  alreadyInRound: 'Someone you picked is already in this round.',
};

export const notices = {
  receiptShared: {
    title: 'Your share is {{amount, money}}',
    body: '{{actor}} split “{{title}}”. Please pay by {{dueOn, day}}.',
  },
  receiptCredited: {
    title: 'You get back {{amount, money}}',
    body: '{{actor}} entered “{{title}}”, which you paid.',
  },
  receiptWithdrawn: {
    title: '“{{title}}” no longer counts for you',
    body: '{{actor}} changed or voided that receipt.',
  },
  roundStarted: {
    title: 'New round: {{title}}',
    body: 'Your part is {{amount, money}}.',
  },
  roundStartedWithDueDate: {
    title: 'New round: {{title}}',
    body: 'Please pay {{amount, money}} by {{dueOn, day}}.',
  },
  roundExcused: {
    title: 'You are excused from “{{title}}”',
    body: 'Anything you had paid is now credit.',
  },
  collectionCancelled: {
    title: '“{{title}}” is cancelled',
    body: 'You owe nothing for it, and anything you had paid is now credit.',
  },
};
