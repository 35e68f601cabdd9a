export const errors = {
  emailTaken: 'Zu dieser Adresse gibt es schon ein Konto. Melde dich damit an.',
  wrongPassword: 'E-Mail und Passwort passen nicht zusammen.',
  signInLinkInvalid: 'Dieser Link ist abgelaufen oder wurde schon benutzt.',
  signInCodeIncomplete: 'Gib alle Ziffern des Codes aus der E-Mail ein.',
  signInCodeInvalid: 'Der Code ist falsch, abgelaufen oder wurde schon benutzt.',
  displayNameRequired: 'Sag uns, wie dein Team dich nennt.',
  currentPasswordWrong: 'Das ist nicht dein aktuelles Passwort.',
  emailInUse: 'Ein anderes Konto nutzt diese Adresse schon.',
  emailUnchanged: 'Das ist schon deine Adresse.',
  emailAlreadyConfirmed: 'Deine Adresse ist schon bestätigt.',
  confirmationLinkInvalid: 'Dieser Link ist abgelaufen oder gehört zu einem anderen Konto.',
  accountIsLastAdmin:
    'Außer dir hat {{team}} keinen Admin. Mach erst jemanden zum Admin oder lösche das Team.',
};
