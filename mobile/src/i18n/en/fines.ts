export const fines = {
  give: 'Give fine',
  who: 'Who',
  reason: 'Reason',
  amount: 'Amount',
  note: 'Note',
  submit_one: 'Give {{count}} fine · {{total}}',
  submit_other: 'Give {{count}} fines · {{total}}',
  given_one: 'Fine given',
  given_other: '{{count}} fines given',
  emptyTitle: 'A clean sheet',
  emptyMessage: 'Nobody has been fined yet. That will not last.',
};
