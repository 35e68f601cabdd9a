export const errors = {
  currencyUnknown: 'Wähle eine Währung aus der Liste.',
  currencyFixed: 'Die Währung lässt sich nicht mehr ändern, sobald Geld gebucht ist.',
  ibanInvalid: 'Diese IBAN stimmt nicht. Prüf sie auf Tippfehler.',
  holderMissing: 'Gib an, wem das Konto gehört.',
  teamNameMismatch: 'Das ist nicht der Name dieses Teams.',
  teamHasPendingPayments: 'Es sind noch Zahlungen unterwegs. Bestätige sie erst oder brich sie ab.',
};

export const notices = {
  bankDetailsChanged: {
    title: 'Die Bankverbindung wurde geändert',
    body: '{{actor}} hat das Konto für Überweisungen auf {{iban}} geändert. Es gehört {{holder}}.',
  },
  bankDetailsRemoved: {
    title: 'Die Bankverbindung wurde entfernt',
    body: '{{actor}} hat das Konto für Überweisungen entfernt.',
  },
  teamRestored: {
    title: '{{team}} ist zurück',
    body: '{{actor}} hat das Team zurückgeholt. Alles ist wie vorher.',
  },
};
