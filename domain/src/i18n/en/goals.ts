export const errors = {
  goalNeedsPremium: 'A second active savings goal comes with Premium.',
  goalDateInPast: 'Pick today or a later day.',
  deadlineBeforeStart: 'The deadline cannot be before the start.',
  deadlineTooFar: 'Pick a deadline within {{years}} years.',
  goalScheduleFixed: 'This cannot change once the goal has started.',
  goalCancelled: 'This goal was cancelled.',
  billingNotConnected: 'This server cannot check purchases. Your team is unchanged.',
  storeUnreachable: 'The store did not answer. Use Restore purchase in a moment.',
  purchaseInvalid: 'The store does not recognise that purchase.',
  purchaseExpired: 'That subscription has ended.',
  purchaseUsedElsewhere: 'That subscription already belongs to another team.',
};

export const notices = {
  contributionCharged: {
    title: 'Time to save for {{name}}',
    body: 'Your contribution is {{amount, money}}.',
  },
  goalReached: {
    title: '{{name}} reached its target',
    body: 'The team has saved {{amount, money}}. Contributions go on until the deadline, unless you deactivate the goal.',
  },
  premiumLapsed: {
    title: 'Premium has ended for {{team}}',
    body: 'Everything stays readable, photos too.',
  },
  premiumLapsedWithGoals: {
    title: 'Premium has ended for {{team}}',
    body: 'Your oldest goal keeps running. Deactivated: {{names}}.',
  },
};
