export const errors = {
  splitMismatch: 'Die Beträge müssen zusammen die Summe ergeben',
  onlyOwnReceipts: 'Du kannst nur Belege aufteilen, die du selbst bezahlt hast.',
  receiptLocked:
    'Ein Anteil dieses Belegs ist bezahlt oder unterwegs. Storniere die Zahlung erst oder brich sie ab.',
  receiptVoided: 'Dieser Beleg wurde gestrichen.',
  photoNeedsPremium: 'Belegfotos gibt es mit Premium.',
  roundNotOpen: 'Diese Umlage ist nicht mehr offen.',
  roundNotClosed: 'Nur eine geschlossene Umlage lässt sich wieder öffnen.',
  alreadyInRound: 'Jemand aus deiner Auswahl ist schon in dieser Umlage.',
};

export const notices = {
  receiptShared: {
    title: 'Dein Anteil beträgt {{amount, money}}',
    body: '{{actor}} hat „{{title}}“ aufgeteilt. Bitte zahl bis {{dueOn, day}}.',
  },
  receiptCredited: {
    title: 'Du bekommst {{amount, money}} zurück',
    body: '{{actor}} hat „{{title}}“ eingetragen, von dir bezahlt.',
  },
  receiptWithdrawn: {
    title: '„{{title}}“ zählt für dich nicht mehr',
    body: '{{actor}} hat den Beleg geändert oder gestrichen.',
  },
  roundStarted: {
    title: 'Neue Umlage: {{title}}',
    body: 'Dein Anteil beträgt {{amount, money}}.',
  },
  roundStartedWithDueDate: {
    title: 'Neue Umlage: {{title}}',
    body: 'Bitte zahl {{amount, money}} bis {{dueOn, day}}.',
  },
  roundExcused: {
    title: 'Du bist von „{{title}}“ befreit',
    body: 'Was du schon bezahlt hast, ist jetzt Guthaben.',
  },
  collectionCancelled: {
    title: '„{{title}}“ wurde abgebrochen',
    body: 'Du schuldest dafür nichts, und was du schon bezahlt hast, ist jetzt Guthaben.',
  },
};
