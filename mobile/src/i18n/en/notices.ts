export const notices = {
  remind: 'Remind',
  reminded_one: 'Reminder sent to {{name}}',
  reminded_other: 'Reminder sent to {{count}} members',
  channelName: 'Team updates',
};
