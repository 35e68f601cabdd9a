export const errors = {
  emailTaken: 'This address already has an account. Sign in instead.',
  wrongPassword: 'That e-mail and password do not match.',
  signInLinkInvalid: 'This link has expired or was already used.',
  signInCodeIncomplete: 'Enter all the digits of the code in the e-mail.',
  signInCodeInvalid: 'That code is wrong, has expired or was already used.',
  displayNameRequired: 'Tell us what your teammates call you.',
  currentPasswordWrong: 'That is not your current password.',
  emailInUse: 'Another account already uses this address.',
  emailUnchanged: 'This is already your address.',
  emailAlreadyConfirmed: 'Your address is already confirmed.',
  confirmationLinkInvalid: 'This link has expired, or it was sent for another account.',
  accountIsLastAdmin:
    'You are the only admin of {{team}}. Make a teammate admin or delete the team first.',
};
