export const errors = {
  splitMismatch: 'De bedragen moeten optellen tot het totaal',
  onlyOwnReceipts: 'Je kunt alleen een bon verdelen die je zelf hebt betaald.',
  receiptLocked:
    'Een deel van deze bon is betaald of onderweg. Draai die betaling eerst terug of annuleer haar.',
  receiptVoided: 'Deze bon is geschrapt.',
  photoNeedsPremium: 'Foto’s van bonnen horen bij Premium.',
  roundNotOpen: 'Deze ronde is niet meer open.',
  roundNotClosed: 'Alleen een gesloten ronde kan heropend worden.',
  alreadyInRound: 'Iemand die je koos, doet al mee aan deze ronde.',
};

export const notices = {
  receiptShared: {
    title: 'Jouw deel is {{amount, money}}',
    body: '{{actor}} heeft “{{title}}” verdeeld. Betaal uiterlijk {{dueOn, day}}.',
  },
  receiptCredited: {
    title: 'Je krijgt {{amount, money}} terug',
    body: '{{actor}} heeft “{{title}}” ingevoerd, door jou betaald.',
  },
  receiptWithdrawn: {
    title: '“{{title}}” telt niet meer voor jou',
    body: '{{actor}} heeft die bon gewijzigd of geschrapt.',
  },
  roundStarted: {
    title: 'Nieuwe betaalronde: {{title}}',
    body: 'Jouw deel is {{amount, money}}.',
  },
  roundStartedWithDueDate: {
    title: 'Nieuwe betaalronde: {{title}}',
    body: 'Betaal {{amount, money}} uiterlijk {{dueOn, day}}.',
  },
  roundExcused: {
    title: 'Je bent vrijgesteld van “{{title}}”',
    body: 'Wat je al had betaald, is nu tegoed.',
  },
  collectionCancelled: {
    title: '“{{title}}” is geannuleerd',
    body: 'Je hoeft er niets voor te betalen, en wat je al had betaald, is nu tegoed.',
  },
};
