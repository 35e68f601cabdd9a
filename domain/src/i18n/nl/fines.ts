export const errors = {
  cannotFineYourself: 'Alleen beheerders kunnen zichzelf een boete geven.',
  fineReasonMissing: 'Kies een regel of typ een reden.',
  fineRuleUnavailable: 'Die regel geldt niet meer. Kies een andere.',
  fineEventUnavailable: 'Die activiteit staat niet meer in de agenda.',
  fineRuleNameTaken: 'Er is al een regel “{{name}}”. Misschien is die gearchiveerd.',
  tooManyFineRules:
    'Een team heeft hooguit {{max}} regels. Hernoem er een die je niet meer gebruikt.',
  pickAFineRule: 'Vink minstens één regel aan.',
  notYourFine: 'Je kunt alleen bezwaar maken tegen je eigen boetes.',
  fineNotContestable: 'Tegen deze boete loopt al bezwaar, of hij wordt betaald of is afgehandeld.',
  fineAlreadyUpheld: 'Een beheerder heeft deze boete al gehandhaafd.',
  fineNotContested: 'Tegen deze boete loopt geen bezwaar meer.',
};

export const notices = {
  fineGiven: {
    title: 'Je hebt een boete van {{amount, money}}',
    body_one: '{{reason}}, van {{actor}}.',
    body_other: '{{reason}} × {{count}}, van {{actor}}.',
  },
  fineContested: {
    title: '{{actor}} maakt bezwaar tegen een boete van {{amount, money}}',
    body: '{{reason}}: “{{message}}”',
  },
  fineUpheld: {
    title: 'Je boete van {{amount, money}} blijft staan',
    body: '{{actor}} heeft “{{reason}}” gehandhaafd.',
  },
  fineUpheldWithNote: {
    title: 'Je boete van {{amount, money}} blijft staan',
    body: '{{actor}} heeft “{{reason}}” gehandhaafd: {{note}}',
  },
};
