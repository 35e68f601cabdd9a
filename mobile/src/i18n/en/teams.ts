export const teams = {
  title: 'Your teams',
  youOwe: 'You owe {{amount}}',
  about_one: '{{sport}} · {{count}} member',
  about_other: '{{sport}} · {{count}} members',
  emptyTitle: 'No team yet',
  emptyMessage: 'Create a team, or join one with the link a teammate sent you.',
};
