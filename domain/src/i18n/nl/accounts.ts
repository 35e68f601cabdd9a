export const errors = {
  emailTaken: 'Dit adres heeft al een account. Log daarmee in.',
  wrongPassword: 'Dit e-mailadres en wachtwoord horen niet bij elkaar.',
  signInLinkInvalid: 'Deze link is verlopen of al gebruikt.',
  signInCodeIncomplete: 'Vul alle cijfers van de code uit de e-mail in.',
  signInCodeInvalid: 'Die code klopt niet, is verlopen of is al gebruikt.',
  displayNameRequired: 'Vul in hoe je teamgenoten je noemen.',
  currentPasswordWrong: 'Dat is niet je huidige wachtwoord.',
  emailInUse: 'Een ander account gebruikt dit adres al.',
  emailUnchanged: 'Dit is je adres al.',
  emailAlreadyConfirmed: 'Je adres is al bevestigd.',
  confirmationLinkInvalid: 'Deze link is verlopen of hoort bij een ander account.',
  accountIsLastAdmin:
    'Je bent de enige beheerder van {{team}}. Maak eerst een teamgenoot beheerder of verwijder het team.',
};
