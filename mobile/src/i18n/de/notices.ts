export const notices = {
  remind: 'Erinnern',
  reminded_one: 'Erinnerung an {{name}} gesendet',
  reminded_other: 'Erinnerung an {{count}} Mitglieder gesendet',
  channelName: 'Neues aus dem Team',
  inbox: {
    title: 'Postfach',
    withUnread: 'Postfach, {{count}} ungelesen',
    new: 'Neu',
    emptyTitle: 'Alles ruhig',
    emptyMessage: 'Hier erscheinen deine Strafen, Erinnerungen, Termine und Dienste.',
  },
  push: {
    promptTitle: 'Erfahre es zuerst',
    promptMessage:
      'Erhalte eine Mitteilung bei einer Strafe, einem verlegten Spiel oder einer fälligen Zahlung.',
    turnOn: 'Mitteilungen einschalten',
    deniedTitle: 'Mitteilungen sind in den Systemeinstellungen aus',
    deniedMessage: 'Erlaube Mitteilungen für Benchpot, um sie auf diesem Handy zu bekommen.',
    deniedInBrowser:
      'Öffne die Website-Einstellungen neben der Adresszeile, erlaube Benachrichtigungen und lade die Seite neu.',
    openSettings: 'Einstellungen öffnen',
    failedTitle: 'Dieses Gerät bekommt noch keine Mitteilungen',
    unavailable: 'Push-Mitteilungen gibt es hier nicht. Du bekommst alles in dein Postfach.',
  },
  settings: {
    title: 'Mitteilungen',
    fromTeam: 'Von {{team}}',
    inboxHint: 'Was du ausschaltest, landet weiterhin in deinem Postfach hinter der Glocke.',
    mailHint:
      'Sind Mitteilungen auf keinem deiner Geräte an, gehen Erinnerungen und Planänderungen an {{email}}.',
    emailUnconfirmed:
      'Bestätige {{email}}, um Erinnerungen und Planänderungen per E-Mail zu bekommen, wenn Mitteilungen auf keinem Gerät an sind.',
    openAccount: 'Zu meinem Konto',
    otherMailOff:
      'Du hast E-Mails zu Überweisungen, Einsprüchen und Änderungen im Team abbestellt.',
    resubscribe: 'Wieder abonnieren',
  },
  categories: {
    fines: { title: 'Neue Strafen', detail: 'Wenn du eine bekommst oder sie entfällt' },
    events: { title: 'Neue Termine', detail: 'Auch Änderungen und Absagen' },
    rounds: { title: 'Umlagen', detail: 'Auch Belege und Sparziele' },
    reminders: { title: 'Erinnerungen', detail: 'Wenn eine Zahlung überfällig ist' },
    duties: { title: 'Dienste', detail: 'Wenn du dran bist' },
  },
};
