export const errors = {
  reminderNeedsAccount:
    'Herinneringen bereiken alleen leden met een account. Deel de overzichtslink.',
  nothingToRemind: 'Er staat niets open om aan te herinneren.',
  alreadyReminded: 'Vandaag al herinnerd. Probeer het morgen opnieuw.',
  pushUnavailable: 'Deze server verstuurt geen pushmeldingen.',
};

export const notices = {
  chargesOverdue: {
    title: 'Je loopt {{amount, money}} achter',
    body_one: '“{{reason}}” moet nog worden betaald.',
    body_other: '{{count}} posten moeten nog worden betaald.',
  },
  remindedByAdmin: {
    title: '{{actor}} vraagt je {{amount, money}} te betalen',
    body_one: '“{{reason}}” staat nog open.',
    body_other: '{{count}} posten staan nog open.',
  },
  transfersUnanswered: {
    title_one: 'Een overboeking wacht nog op je',
    title_other: '{{count}} overboekingen wachten nog op je',
    body: 'Kijk of {{amount, money}} binnen is, en bevestig of wijs af.',
  },
  contestsUnanswered: {
    title_one: 'Een bezwaar wacht nog op je',
    title_other: '{{count}} bezwaren wachten nog op je',
    body_one: 'Handhaaf of schrap de boete.',
    body_other: 'Handhaaf of schrap de boetes.',
  },
};
