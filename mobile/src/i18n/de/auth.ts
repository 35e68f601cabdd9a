export const auth = {
  email: 'E-Mail',
  emailPlaceholder: 'du@example.com',
  password: 'Passwort',
  newPassword: 'Neues Passwort',
  passwordHint: 'Mindestens {{min}} Zeichen.',
  name: 'Dein Name',
  nameHint: 'So, wie dein Team dich kennt.',
  signIn: 'Anmelden',
  signUp: 'Konto erstellen',
  forgotPassword: 'Vergessen?',
  requestMagicLink: 'Anmeldelink senden',
  newHere: 'Neu hier?',
  goToSignUp: 'Konto erstellen',
  haveAccount: 'Schon dabei?',
  goToSignIn: 'Zur Anmeldung',
  pendingInvite: 'Deine Einladung ist gespeichert. Nach der Anmeldung geht es dort weiter.',
  pendingTeamLink: 'Melde dich an, dann geht es zu der Seite, die du geöffnet hast.',
  pendingConfirmation: 'Melde dich mit deinem Passwort an, um deine Adresse zu bestätigen.',
  passwordRemoved:
    'Deine Adresse war noch nicht bestätigt, deshalb haben wir das alte Passwort entfernt. Unter Konto kannst du ein neues festlegen.',
  signedOutLocally: 'Dieses Gerät ist abgemeldet, aber wir konnten das Benchpot nicht mitteilen.',
  code: {
    title: 'Schau in deine E-Mails',
    message:
      'Wir haben dir einen Link und einen Code gesendet. Öffne den Link oder gib den Code hier ein. Beide gelten {{minutes}} Minuten.',
    label: 'Code',
    placeholder: '{{length}} Ziffern',
    nothingArrived: 'Nichts da, auch nicht im Spam?',
    resend: 'Erneut senden',
    resent: 'Wir haben noch eine E-Mail gesendet',
  },
  magicLink: {
    title: 'Anmeldelink',
    signInMessage:
      'Dein Link funktioniert. Bestätige, dass du dich auf diesem Gerät anmelden willst.',
    signUpMessage: 'Willkommen bei Benchpot! Noch dein Name, dann bist du drin.',
  },
  reset: {
    title: 'Passwort vergessen?',
    message:
      'Kommt vor. Wir mailen dir einen Link und einen Code, damit du ein neues wählen kannst.',
    request: 'Link per E-Mail senden',
    linkMessage: 'Wähle ein neues Passwort. Deine anderen Geräte werden abgemeldet.',
    submit: 'Speichern und anmelden',
  },
  invalidLink: {
    title: 'Dieser Link gilt nicht mehr',
    message:
      'Ein Link funktioniert einmal und gilt {{minutes}} Minuten. Fordere bei der Anmeldung einen neuen an.',
  },
};
