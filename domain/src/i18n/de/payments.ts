export const errors = {
  noProvider:
    'Online-Zahlungen sind auf diesem Benchpot-Server nicht eingerichtet. Zahl per Überweisung.',
  noProviderAccount:
    'Dein Team hat kein Konto für Online-Zahlungen verbunden. Zahl per Überweisung.',
  providerUnavailable:
    'Die Zahlungsseite ließ sich nicht öffnen, es wurde nichts abgebucht. Versuch es noch mal oder zahl per Überweisung.',
  reservationReleased: 'Diese Posten haben sich gerade geändert. Prüf sie und versuch es noch mal.',
  notATransfer: 'Nur eine Überweisung lässt sich bestätigen oder ablehnen.',
  statementLinkInvalid: 'Dieser Link gilt nicht mehr',
};

export const notices = {
  paymentSucceeded: {
    title: 'Zahlung eingegangen',
    body: 'Deine {{amount, money}} sind bei {{team}} angekommen. Danke!',
  },
  paymentFailed: {
    title: 'Deine Zahlung hat nicht geklappt',
    body: 'Die Zahlung über {{amount, money}} ist fehlgeschlagen. Du kannst es noch mal versuchen.',
  },
  paymentExpired: {
    title: 'Dein Zahlungslink ist abgelaufen',
    body: 'Der Link über {{amount, money}} wurde nicht rechtzeitig benutzt. Du kannst einen neuen erstellen.',
  },
  paymentCancelled: {
    title: 'Deine Zahlung wurde abgebrochen',
    body: '{{actor}} hat deine laufende Zahlung über {{amount, money}} abgebrochen.',
  },
  paymentSuperseded: {
    title: 'Du musst nicht doppelt zahlen',
    body: 'Eine frühere Zahlung kam doch noch an, deshalb wurde deine laufende Zahlung über {{amount, money}} abgebrochen.',
  },
  latePaymentReceived: {
    title: 'Eine späte Zahlung von {{name}}',
    body: '{{amount, money}} kamen über einen Link an, der schon beendet war. Die Posten sind damit bezahlt.',
  },
  latePaymentCredited: {
    title: 'Eine späte Zahlung von {{name}}',
    body: '{{amount, money}} kamen über einen Link an, der schon beendet war. Davon werden {{credit, money}} zu Guthaben.',
  },
  transferClaimed: {
    title: 'Eine Überweisung zum Bestätigen',
    body: '{{actor}} meldet eine Überweisung über {{amount, money}}.',
  },
  transferConfirmed: {
    title: 'Überweisung bestätigt',
    body: '{{actor}} hat bestätigt, dass deine {{amount, money}} angekommen sind.',
  },
  transferRejected: {
    title: 'Deine Überweisung wurde nicht bestätigt',
    body: '{{actor}} hat deine Überweisung über {{amount, money}} abgelehnt: {{reason}}',
  },
  providerAccountChanged: {
    title: 'Das Konto für Online-Zahlungen wurde geändert',
    body: '{{actor}} leitet die Online-Zahlungen von {{team}} jetzt an {{account}}.',
  },
  providerAccountDisconnected: {
    title: 'Online-Zahlungen sind aus',
    body: '{{actor}} hat das Konto für die Online-Zahlungen von {{team}} getrennt.',
  },
};
