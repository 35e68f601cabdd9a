export const notices = {
  remind: 'Remind',
  reminded_one: 'Reminder sent to {{name}}',
  reminded_other: 'Reminder sent to {{count}} members',
  channelName: 'Team updates',
  inbox: {
    title: 'Inbox',
    withUnread: 'Inbox, {{count}} unread',
    new: 'New',
    emptyTitle: 'All quiet',
    emptyMessage: 'Your fines, reminders, events and duties will show up here.',
  },
  push: {
    promptTitle: 'Be the first to know',
    promptMessage: 'Get a notification when you are fined, a match moves or a payment is due.',
    turnOn: 'Turn on notifications',
    deniedTitle: 'Notifications are off in system settings',
    deniedMessage: 'Allow notifications for Benchpot to get them on this phone.',
    deniedInBrowser:
      'Open the site settings beside the address bar, allow notifications, and reload this page.',
    openSettings: 'Open system settings',
    failedTitle: 'This device is not getting notifications yet',
    unavailable: 'Push notifications are not available here. You get everything in your inbox.',
  },
  settings: {
    title: 'Notification settings',
    fromTeam: 'From {{team}}',
    inboxHint: 'Whatever you switch off still shows up in your inbox, behind the bell.',
    mailHint:
      'If none of your devices has notifications on, reminders and changes of plan go to {{email}}.',
    emailUnconfirmed:
      'Confirm {{email}} to get reminders and changes of plan by e-mail when no device has notifications on.',
    openAccount: 'Go to my account',
    otherMailOff:
      'You unsubscribed from e-mails about transfers, contested fines and changes to the team.',
    resubscribe: 'Subscribe again',
  },
  categories: {
    fines: { title: 'New fines', detail: 'When you are fined, or let off' },
    events: { title: 'New events', detail: 'Also changes and cancellations' },
    rounds: { title: 'Payment rounds', detail: 'Also receipts and savings goals' },
    reminders: { title: 'Reminders', detail: 'When a payment is overdue' },
    duties: { title: 'Duties', detail: 'When it is your turn' },
  },
};
