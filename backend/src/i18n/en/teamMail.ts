export const teamMail = {
  subject: '{{team}}: {{title}}',
  open: 'Open in Benchpot',
  pay: 'Pay {{amount}}',
  charge_one: '{{reason}} ({{date, day}})',
  charge_other: '{{reason}} × {{count}} ({{date, day}})',
  owedBack: 'Owed back ({{date, day}})',
  moreCharges_one: '{{count}} more charge',
  moreCharges_other: '{{count}} more charges',
  footer:
    'You get this e-mail because you are in {{team}} and have no device with Benchpot notifications on.',
  stop: {
    fines: 'Stop messages about fines',
    events: 'Stop messages about events',
    rounds: 'Stop messages about payment rounds',
    reminders: 'Stop payment reminders',
    duties: 'Stop messages about duties',
    otherMail: 'Stop e-mails about transfers, contests and team changes',
  },
  page: {
    unsubscribe: 'Unsubscribe',
    undo: 'Undo',
    confirm: {
      message: 'This is for {{team}} only. Everything still shows up in your Benchpot inbox.',
    },
    unsubscribed: {
      title: 'You are unsubscribed',
      message: '{{team}} will not send you these any more. They stay in your Benchpot inbox.',
    },
    resubscribed: {
      title: 'You are subscribed again',
      message: '{{team}} will keep sending you these.',
    },
    invalid: {
      title: 'This link is no longer valid',
      message: 'Open Benchpot and choose what you get under More, in the notification settings.',
    },
  },
};
