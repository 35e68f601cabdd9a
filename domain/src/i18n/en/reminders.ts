export const errors = {
  reminderNeedsAccount: 'Reminders only reach members with an account. Share their statement link.',
  nothingToRemind: 'There is nothing open to remind them of.',
  alreadyReminded: 'Already reminded today. Try again tomorrow.',
  pushUnavailable: 'This server does not send push notifications.',
};

export const notices = {
  chargesOverdue: {
    title: '{{amount, money}} is overdue',
    body_one: '“{{reason}}” is still waiting to be paid.',
    body_other: '{{count}} charges are still waiting to be paid.',
  },
  remindedByAdmin: {
    title: '{{actor}} asks you to pay {{amount, money}}',
    body_one: '“{{reason}}” is still open.',
    body_other: '{{count}} charges are still open.',
  },
  transfersUnanswered: {
    title_one: 'A transfer is still waiting for you',
    title_other: '{{count}} transfers are still waiting for you',
    body: 'Check whether {{amount, money}} has arrived, then confirm or reject.',
  },
  contestsUnanswered: {
    title_one: 'A contested fine is still waiting for you',
    title_other: '{{count}} contested fines are still waiting for you',
    body_one: 'Uphold it or void it.',
    body_other: 'Uphold them or void them.',
  },
};
