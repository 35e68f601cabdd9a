export const errors = {
  currencyUnknown: 'Pick a currency from the list.',
  ibanInvalid: 'This IBAN does not add up. Check it for typos.',
  holderMissing: 'Say whose account this is.',
};

export const notices = {};
