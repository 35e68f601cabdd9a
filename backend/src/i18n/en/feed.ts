export const feed = {
  cancelledTitle: 'Cancelled: {{title}}',
  untitledEvent: 'Untitled event',
  meetAt: 'Meet at {{time}}',
  duty: 'Your duty: {{name}}',
  answers: {
    yes: 'You answered Yes',
    no: 'You answered No',
    maybe: 'You answered Maybe',
    none: 'You have not answered yet',
  },
  defaultRuleNames: { late: 'Late', noShow: 'No-show', noAnswer: 'Never answered' },
};
