export const notices = {
  remind: 'Herinner',
  reminded_one: 'Herinnering gestuurd naar {{name}}',
  reminded_other: 'Herinnering gestuurd naar {{count}} leden',
  channelName: 'Teamnieuws',
  inbox: {
    title: 'Inbox',
    withUnread: 'Inbox, {{count}} ongelezen',
    new: 'Nieuw',
    emptyTitle: 'Alles rustig',
    emptyMessage: 'Je boetes, herinneringen, activiteiten en taken komen hier te staan.',
  },
  push: {
    promptTitle: 'Hoor het als eerste',
    promptMessage:
      'Krijg een melding bij een boete, een verplaatste wedstrijd of als je moet betalen.',
    turnOn: 'Meldingen aanzetten',
    deniedTitle: 'Meldingen staan uit in de systeeminstellingen',
    deniedMessage: 'Sta meldingen van Benchpot toe om ze op deze telefoon te krijgen.',
    deniedInBrowser:
      'Open de site-instellingen naast de adresbalk, sta meldingen toe en laad deze pagina opnieuw.',
    openSettings: 'Instellingen openen',
    failedTitle: 'Dit apparaat krijgt nog geen meldingen',
    unavailable: 'Pushmeldingen zijn hier niet beschikbaar. Je krijgt alles in je inbox.',
  },
  settings: {
    title: 'Meldingen',
    fromTeam: 'Van {{team}}',
    inboxHint: 'Wat je uitzet, komt nog wel in je inbox, achter de bel.',
    mailHint:
      'Staan meldingen op geen van je apparaten aan, dan gaan herinneringen en wijzigingen naar {{email}}.',
    emailUnconfirmed:
      'Bevestig {{email}} om herinneringen en wijzigingen per e-mail te krijgen als meldingen nergens aanstaan.',
    openAccount: 'Naar mijn account',
    otherMailOff:
      'Je hebt je afgemeld voor e-mails over overboekingen, bezwaren en teamwijzigingen.',
    resubscribe: 'Weer aanmelden',
  },
  categories: {
    fines: { title: 'Nieuwe boetes', detail: 'Als je een boete krijgt, of die vervalt' },
    events: { title: 'Nieuwe activiteiten', detail: 'Ook wijzigingen en afgelastingen' },
    rounds: { title: 'Betaalrondes', detail: 'Ook bonnen en spaardoelen' },
    reminders: { title: 'Herinneringen', detail: 'Als je te laat bent met betalen' },
    duties: { title: 'Taken', detail: 'Als jij aan de beurt bent' },
  },
};
