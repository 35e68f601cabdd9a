export const errors = {
  currencyUnknown: 'Pick a currency from the list.',
  currencyFixed: 'The currency cannot change once the team holds money.',
  ibanInvalid: 'This IBAN does not add up. Check it for typos.',
  holderMissing: 'Say whose account this is.',
  teamNameMismatch: 'That is not the name of this team.',
  teamHasPendingPayments: 'Some payments are still pending. Confirm or cancel them first.',
};

export const notices = {
  bankDetailsChanged: {
    title: 'The bank details have changed',
    body: '{{actor}} set the account for transfers to {{iban}}, held by {{holder}}.',
  },
  bankDetailsRemoved: {
    title: 'The bank details were removed',
    body: '{{actor}} removed the account for transfers.',
  },
  teamRestored: {
    title: '{{team}} is back',
    body: '{{actor}} restored the team. Everything is as it was.',
  },
};
