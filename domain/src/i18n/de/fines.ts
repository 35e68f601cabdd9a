export const errors = {
  cannotFineYourself: 'Nur Admins können sich selbst eine Strafe geben.',
  fineReasonMissing: 'Wähle eine Regel oder gib einen Grund ein.',
  fineRuleUnavailable: 'Diese Regel gilt nicht mehr. Wähle eine andere.',
  fineEventUnavailable: 'Dieser Termin steht nicht mehr im Kalender.',
  fineRuleNameTaken: 'Es gibt schon eine Regel „{{name}}“. Vielleicht ist sie archiviert.',
  tooManyFineRules:
    'Ein Team kann höchstens {{max}} Regeln haben. Benenne eine um, die ihr nicht mehr braucht.',
  pickAFineRule: 'Wähle mindestens eine Regel aus.',
  notYourFine: 'Du kannst nur gegen eigene Strafen Einspruch einlegen.',
  fineNotContestable:
    'Gegen diese Strafe läuft schon ein Einspruch, oder sie wird gerade bezahlt oder ist erledigt.',
  fineAlreadyUpheld: 'Ein Admin hat diese Strafe schon bestätigt.',
  fineNotContested: 'Gegen diese Strafe läuft kein Einspruch mehr.',
};

export const notices = {
  fineGiven: {
    title: 'Du hast eine Strafe über {{amount, money}}',
    body_one: '{{reason}}, von {{actor}}.',
    body_other: '{{reason}} × {{count}}, von {{actor}}.',
  },
  fineContested: {
    title: '{{actor}} legt Einspruch gegen eine Strafe über {{amount, money}} ein',
    body: '{{reason}}: „{{message}}“',
  },
  fineUpheld: {
    title: 'Deine Strafe über {{amount, money}} bleibt',
    body: '{{actor}} hat „{{reason}}“ bestätigt.',
  },
  fineUpheldWithNote: {
    title: 'Deine Strafe über {{amount, money}} bleibt',
    body: '{{actor}} hat „{{reason}}“ bestätigt: {{note}}',
  },
};
