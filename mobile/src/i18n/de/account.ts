export const account = {
  title: 'Konto',
  profile: 'Profil',
  signingIn: 'Anmeldung',
  yourData: 'Deine Daten',
  name: 'Name',
  nameHint: 'In all deinen Teams sichtbar.',
  saveName: 'Namen speichern',
  language: 'Sprache',
  currentPassword: 'Aktuelles Passwort',
  picture: {
    title: 'Dein Bild',
    change: 'Bild ändern',
    take: 'Foto aufnehmen',
    choose: 'Foto auswählen',
    remove: 'Bild entfernen',
    uploading: 'Dein Bild wird gespeichert…',
    denied:
      'Benchpot darf nicht auf Kamera oder Fotos zugreifen. Du kannst das in den Systemeinstellungen erlauben.',
    unavailable: 'Das Foto ließ sich nicht laden. Versuch ein anderes.',
  },
  email: {
    title: 'E-Mail ändern',
    current: 'Deine aktuelle Adresse',
    label: 'Neue E-Mail',
    hint: 'Deine Adresse ändert sich, sobald du den Link öffnest, den wir dorthin senden.',
    submit: 'Bestätigungslink senden',
    sent: 'Wir haben einen Link an {{email}} gesendet',
    unconfirmedTitle: 'Bestätige deine Adresse',
    unconfirmedMessage:
      'Öffne den Link, den wir an {{email}} gesendet haben, damit dich Erinnerungen erreichen.',
    pendingTitle: 'Bestätige deine neue Adresse',
    pendingMessage:
      'Öffne den Link, den wir an {{email}} gesendet haben. Bis dahin gilt deine alte Adresse.',
    resend: 'Link erneut senden',
    cancelChange: 'Aktuelle Adresse behalten',
  },
  confirmEmail: {
    title: 'Adresse bestätigen',
    doneTitle: 'Adresse bestätigt',
    doneMessage: 'E-Mails von Benchpot und deinen Teams gehen jetzt an {{email}}.',
    invalidTitle: 'Dieser Link funktioniert nicht',
    openAccount: 'Mein Konto öffnen',
  },
  password: {
    change: 'Passwort ändern',
    set: 'Passwort festlegen',
    none: 'Du nutzt Anmeldelinks',
    notice: 'Deine anderen Geräte werden abgemeldet.',
    forgotten: 'Vergessen? Melde dich ab und setz es bei der Anmeldung zurück.',
    submit: 'Passwort speichern',
    saved: 'Passwort gespeichert',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    message:
      'Deine Teams werden von diesem Gerät entfernt. Bei der nächsten Anmeldung sind alle wieder da.',
  },
  signOutEverywhere: {
    action: 'Überall abmelden',
    detail: 'Bei verlorenem Handy oder geteiltem Computer',
    title: 'Überall abmelden?',
    message: 'Du wirst auf jedem Handy und in jedem Browser abgemeldet, auch hier.',
  },
  download: {
    action: 'Meine Daten herunterladen',
    detail: 'Posten, Zahlungen, Antworten und mehr',
    preparing: 'Deine Datei wird erstellt…',
    fileName: 'benchpot-meine-daten.json',
  },
  delete: {
    action: 'Mein Konto löschen',
    warningTitle: 'Das lässt sich nicht rückgängig machen',
    warning:
      'Du verlässt alle deine Teams, und wir löschen deine Adresse, dein Bild und deine Anmeldedaten.',
    moneyLines:
      'Deine Strafen und Zahlungen bleiben unter „Ehemaliges Mitglied“ in den Büchern jedes Teams. Admins sehen deinen Namen, bis alles beglichen ist.',
    unsettled: 'Noch nicht beglichen',
    done: 'Dein Konto ist gelöscht',
  },
};
