export const errors = {
  reminderNeedsAccount:
    'Erinnerungen erreichen nur Mitglieder mit Konto. Teile den Übersichtslink.',
  nothingToRemind: 'Es ist nichts offen, woran du erinnern könntest.',
  alreadyReminded: 'Heute schon erinnert. Versuch es morgen wieder.',
  pushUnavailable: 'Dieser Server sendet keine Push-Mitteilungen.',
};

export const notices = {
  chargesOverdue: {
    title: 'Überfällig: {{amount, money}}',
    body_one: '„{{reason}}“ ist noch nicht bezahlt.',
    body_other: '{{count}} Posten sind noch nicht bezahlt.',
  },
  remindedByAdmin: {
    title: '{{actor}} bittet dich, {{amount, money}} zu zahlen',
    body_one: '„{{reason}}“ ist noch offen.',
    body_other: '{{count}} Posten sind noch offen.',
  },
  transfersUnanswered: {
    title_one: 'Eine Überweisung wartet noch auf dich',
    title_other: '{{count}} Überweisungen warten noch auf dich',
    body: 'Prüf, ob {{amount, money}} angekommen sind, und bestätige oder lehne ab.',
  },
  contestsUnanswered: {
    title_one: 'Ein Einspruch wartet noch auf dich',
    title_other: '{{count}} Einsprüche warten noch auf dich',
    body_one: 'Bestätige oder streiche die Strafe.',
    body_other: 'Bestätige oder streiche die Strafen.',
  },
};
