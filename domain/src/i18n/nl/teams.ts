export const errors = {
  currencyUnknown: 'Kies een valuta uit de lijst.',
  currencyFixed: 'De valuta kan niet meer veranderen als er geld is geboekt.',
  ibanInvalid: 'Dit IBAN klopt niet. Controleer het op typefouten.',
  holderMissing: 'Vul in van wie de rekening is.',
  teamNameMismatch: 'Dat is niet de naam van dit team.',
  teamHasPendingPayments: 'Er zijn nog betalingen onderweg. Bevestig of annuleer die eerst.',
};

export const notices = {
  bankDetailsChanged: {
    title: 'De bankgegevens zijn gewijzigd',
    body: '{{actor}} heeft de rekening voor overboekingen gewijzigd in {{iban}}, op naam van {{holder}}.',
  },
  bankDetailsRemoved: {
    title: 'De bankgegevens zijn verwijderd',
    body: '{{actor}} heeft de rekening voor overboekingen verwijderd.',
  },
  teamRestored: {
    title: '{{team}} is terug',
    body: '{{actor}} heeft het team teruggezet. Alles is zoals het was.',
  },
};
