export const errors = {
  goalNeedsPremium: 'Een tweede actief spaardoel hoort bij Premium.',
  goalDateInPast: 'Kies vandaag of een latere dag.',
  deadlineBeforeStart: 'De einddatum kan niet voor het begin liggen.',
  deadlineTooFar: 'Kies een einddatum binnen {{years}} jaar.',
  goalScheduleFixed: 'Dit kan niet meer veranderen als het sparen is begonnen.',
  goalCancelled: 'Dit doel is geannuleerd.',
  billingNotConnected: 'Deze server kan geen aankopen controleren. Je team blijft zoals het is.',
  storeUnreachable: 'De store gaf geen antwoord. Kies zo meteen “Aankoop herstellen”.',
  purchaseInvalid: 'De store herkent die aankoop niet.',
  purchaseExpired: 'Dat abonnement is afgelopen.',
  purchaseUsedElsewhere: 'Dat abonnement hoort al bij een ander team.',
};

export const notices = {
  contributionCharged: {
    title: 'Tijd om te sparen voor {{name}}',
    body: 'Je bijdrage is {{amount, money}}.',
  },
  goalReached: {
    title: 'Doel bereikt: {{name}}',
    body: 'Het team heeft {{amount, money}} gespaard. De bijdragen lopen door tot de einddatum, tenzij je het doel pauzeert.',
  },
  premiumLapsed: {
    title: 'Premium is afgelopen voor {{team}}',
    body: 'Alles blijft zichtbaar, ook de foto’s.',
  },
  premiumLapsedWithGoals: {
    title: 'Premium is afgelopen voor {{team}}',
    body: 'Jullie oudste doel loopt door. Gepauzeerd: {{names}}.',
  },
};
