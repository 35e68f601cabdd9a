export const accountMail = {
  codeValidity: 'De code en de knop werken één keer, {{minutes}} minuten lang.',
  notRequested: 'Heb je hier niet om gevraagd? Dan kun je deze e-mail negeren.',
  magicLink: {
    subject: 'Je inloglink voor Benchpot',
    heading: 'Kom binnen',
    body: 'Typ deze code in de app, of gebruik de knop.',
    action: 'Inloggen bij Benchpot',
  },
  passwordReset: {
    subject: 'Kies een nieuw wachtwoord voor Benchpot',
    heading: 'Wachtwoord vergeten?',
    body: 'Typ deze code in de app, of gebruik de knop, om een nieuw wachtwoord te kiezen.',
    action: 'Nieuw wachtwoord kiezen',
  },
  noAccount: {
    subject: 'Er is geen Benchpot-account voor dit adres',
    heading: 'Hier is nog geen account',
    body: 'Je vroeg om een nieuw wachtwoord, maar dit adres heeft geen account. Misschien heb je een ander adres gebruikt.',
    action: 'Account maken',
  },
  confirmEmail: {
    subject: 'Bevestig je adres voor Benchpot',
    heading: 'Is dit jouw adres?',
    body: 'Bevestig het binnen {{days}} dagen, zodat herinneringen en wijzigingen van je team je hier bereiken.',
    action: 'Mijn adres bevestigen',
  },
  emailChanged: {
    subject: 'Je Benchpot-adres is gewijzigd',
    heading: 'Je adres is gewijzigd',
    body: 'Je Benchpot-account gebruikt nu {{email}}. Naar dit adres sturen we niets meer.',
    warning: 'Was jij dat niet? Laat het de beheerders van je teams dan meteen weten.',
  },
  passwordChanged: {
    subject: 'Je Benchpot-wachtwoord is gewijzigd',
    heading: 'Je wachtwoord is gewijzigd',
    body: 'Je andere apparaten zijn uitgelogd.',
    warning: 'Was jij dat niet? Kies dan nu een nieuw wachtwoord.',
  },
  teamDeleted: {
    subject: '{{team}} is verwijderd',
    body: '{{actor}} heeft {{team}} op Benchpot verwijderd, met de teamkas, de boetes en de agenda.',
    restore:
      'Een beheerder kan het team nog {{days}} dagen terugzetten vanuit de teamlijst. Daarna is het voorgoed weg.',
    action: 'Mijn teams openen',
  },
};
