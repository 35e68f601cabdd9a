export const auth = {
  email: 'E-mail',
  emailPlaceholder: 'jij@example.com',
  password: 'Wachtwoord',
  newPassword: 'Nieuw wachtwoord',
  passwordHint: 'Minstens {{min}} tekens.',
  name: 'Je naam',
  nameHint: 'Zoals je teamgenoten je kennen.',
  signIn: 'Inloggen',
  signUp: 'Account maken',
  forgotPassword: 'Vergeten?',
  requestMagicLink: 'Mail me een inloglink',
  newHere: 'Nieuw hier?',
  goToSignUp: 'Maak een account',
  haveAccount: 'Al een account?',
  goToSignIn: 'Log dan in',
  pendingInvite: 'Je uitnodiging is bewaard. Zodra je binnen bent, brengen we je ernaar terug.',
  pendingConfirmation: 'Log in met je wachtwoord om je adres te bevestigen.',
  passwordRemoved:
    'Je adres was nog niet bevestigd, dus we hebben het oude wachtwoord verwijderd. Onder Account stel je een nieuw wachtwoord in.',
  signedOutLocally: 'Dit apparaat is uitgelogd, maar we konden dat niet aan Benchpot doorgeven.',
  code: {
    title: 'Kijk in je e-mail',
    message:
      'We hebben je een link en een code gestuurd. Open de link of typ de code hier. Ze werken {{minutes}} minuten.',
    label: 'Code',
    placeholder: '{{length}} cijfers',
    nothingArrived: 'Niets gekregen, ook niet in je spam?',
    resend: 'Opnieuw sturen',
    resent: 'We hebben nog een e-mail gestuurd',
  },
  magicLink: {
    title: 'Inloglink',
    signInMessage: 'Je link werkt. Bevestig dat je op dit apparaat wilt inloggen.',
    signUpMessage: 'Welkom bij Benchpot! Vul je naam in en je bent binnen.',
  },
  reset: {
    title: 'Wachtwoord vergeten?',
    message: 'Kan gebeuren. We mailen je een link en een code om een nieuw wachtwoord te kiezen.',
    request: 'Mail me een herstellink',
    linkMessage: 'Kies een nieuw wachtwoord. Je andere apparaten worden uitgelogd.',
    submit: 'Opslaan en inloggen',
  },
  invalidLink: {
    title: 'Deze link werkt niet meer',
    message:
      'Een link werkt één keer, {{minutes}} minuten lang. Vraag bij het inloggen een nieuwe aan.',
  },
};
