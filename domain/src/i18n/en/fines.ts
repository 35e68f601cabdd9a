export const errors = {
  cannotFineYourself: 'Only admins can fine themselves.',
};

export const notices = {
  fineGiven: { title: 'You were fined {{amount, money}}', body: '{{reason}}, from {{actor}}.' },
};
