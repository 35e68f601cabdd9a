export const accountMail = {
  codeValidity: 'Code und Button funktionieren einmal und gelten {{minutes}} Minuten.',
  notRequested: 'Wenn du das nicht angefordert hast, kannst du diese E-Mail ignorieren.',
  magicLink: {
    subject: 'Dein Anmeldelink für Benchpot',
    heading: 'Komm rein',
    body: 'Gib diesen Code in der App ein oder nutze den Button.',
    action: 'Bei Benchpot anmelden',
  },
  passwordReset: {
    subject: 'Wähle ein neues Benchpot-Passwort',
    heading: 'Passwort vergessen?',
    body: 'Gib diesen Code in der App ein oder nutze den Button, um ein neues zu wählen.',
    action: 'Neues Passwort wählen',
  },
  noAccount: {
    subject: 'Zu dieser Adresse gibt es kein Benchpot-Konto',
    heading: 'Hier gibt es noch kein Konto',
    body: 'Du hast ein neues Passwort angefordert, aber zu dieser Adresse gibt es kein Konto. Vielleicht hast du dich mit einer anderen registriert.',
    action: 'Konto erstellen',
  },
  confirmEmail: {
    subject: 'Bestätige deine Adresse für Benchpot',
    heading: 'Ist das deine Adresse?',
    body: 'Bestätige sie innerhalb von {{days}} Tagen, damit dich Erinnerungen und Planänderungen deines Teams hier erreichen.',
    action: 'Meine Adresse bestätigen',
  },
  emailChanged: {
    subject: 'Deine Benchpot-Adresse wurde geändert',
    heading: 'Deine Adresse wurde geändert',
    body: 'Dein Benchpot-Konto nutzt jetzt {{email}}. An diese Adresse senden wir nichts mehr.',
    warning: 'Wenn du das nicht warst, sag sofort den Admins deiner Teams Bescheid.',
  },
  passwordChanged: {
    subject: 'Dein Benchpot-Passwort wurde geändert',
    heading: 'Dein Passwort wurde geändert',
    body: 'Deine anderen Geräte wurden abgemeldet.',
    warning: 'Wenn du das nicht warst, wähle jetzt ein neues Passwort.',
  },
  teamDeleted: {
    subject: '{{team}} wurde gelöscht',
    body: '{{actor}} hat {{team}} auf Benchpot gelöscht, samt Mannschaftskasse, Strafen und Kalender.',
    restore:
      'Ein Admin kann das Team noch {{days}} Tage lang über die Teamliste zurückholen. Danach ist es endgültig weg.',
    action: 'Meine Teams öffnen',
  },
};
