export const errors = {
  cannotFineYourself: 'Only admins can fine themselves.',
  fineReasonMissing: 'Pick a rule or type a reason.',
  fineRuleUnavailable: 'That rule is no longer in use. Pick another one.',
  fineEventUnavailable: 'That event is no longer in the calendar.',
  fineRuleNameTaken: 'There already is a rule called “{{name}}”. It may be archived.',
  tooManyFineRules: 'A team can have up to {{max}} rules. Rename one that you no longer use.',
  pickAFineRule: 'Tick at least one rule.',
  notYourFine: 'You can only contest your own fines.',
  fineNotContestable: 'This fine is already contested, being paid or settled.',
  fineAlreadyUpheld: 'An admin has already upheld this fine.',
  fineNotContested: 'This fine is no longer contested.',
};

export const notices = {
  fineGiven: {
    title: 'You were fined {{amount, money}}',
    body_one: '{{reason}}, from {{actor}}.',
    body_other: '{{reason}} × {{count}}, from {{actor}}.',
  },
  fineContested: {
    title: '{{actor}} contests a fine of {{amount, money}}',
    body: '{{reason}}: “{{message}}”',
  },
  fineUpheld: {
    title: 'Your fine of {{amount, money}} stands',
    body: '{{actor}} upheld “{{reason}}”.',
  },
  fineUpheldWithNote: {
    title: 'Your fine of {{amount, money}} stands',
    body: '{{actor}} upheld “{{reason}}”: {{note}}',
  },
};
