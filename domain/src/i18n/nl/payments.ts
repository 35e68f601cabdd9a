export const errors = {
  noProvider: 'Online betalen is op deze Benchpot-server niet ingesteld. Maak het bedrag over.',
  noProviderAccount:
    'Je team heeft geen account voor online betalingen gekoppeld. Maak het bedrag over.',
  providerUnavailable:
    'De betaalpagina ging niet open en er is niets afgeschreven. Probeer het opnieuw of maak het bedrag over.',
  reservationReleased: 'Deze posten zijn net gewijzigd. Bekijk ze en probeer het opnieuw.',
  notATransfer: 'Alleen een overboeking kan worden bevestigd of afgewezen.',
  statementLinkInvalid: 'Deze link is niet meer geldig',
};

export const notices = {
  paymentSucceeded: {
    title: 'Betaling ontvangen',
    body: 'Je {{amount, money}} is binnen bij {{team}}. Bedankt!',
  },
  paymentFailed: {
    title: 'Je betaling is niet gelukt',
    body: 'De betaling van {{amount, money}} is mislukt. Je kunt het opnieuw proberen.',
  },
  paymentExpired: {
    title: 'Je betaallink is verlopen',
    body: 'De link voor {{amount, money}} is niet op tijd gebruikt. Je kunt een nieuwe maken.',
  },
  paymentCancelled: {
    title: 'Je betaling is geannuleerd',
    body: '{{actor}} heeft je lopende betaling van {{amount, money}} geannuleerd.',
  },
  paymentSuperseded: {
    title: 'Twee keer betalen hoeft niet',
    body: 'Een eerdere betaling is alsnog binnengekomen, dus je lopende betaling van {{amount, money}} is geannuleerd.',
  },
  latePaymentReceived: {
    title: 'Een late betaling van {{name}}',
    body: 'Er kwam {{amount, money}} binnen via een link die al was verlopen. De posten zijn ermee betaald.',
  },
  latePaymentCredited: {
    title: 'Een late betaling van {{name}}',
    body: 'Er kwam {{amount, money}} binnen via een link die al was verlopen. Daarvan wordt {{credit, money}} tegoed.',
  },
  transferClaimed: {
    title: 'Een overboeking om te bevestigen',
    body: '{{actor}} zegt {{amount, money}} te hebben overgemaakt.',
  },
  transferConfirmed: {
    title: 'Overboeking bevestigd',
    body: '{{actor}} heeft bevestigd dat je {{amount, money}} binnen is.',
  },
  transferRejected: {
    title: 'Je overboeking is niet bevestigd',
    body: '{{actor}} heeft je overboeking van {{amount, money}} afgewezen: {{reason}}',
  },
  providerAccountChanged: {
    title: 'Het account voor online betalingen is gewijzigd',
    body: '{{actor}} laat de online betalingen van {{team}} nu naar {{account}} gaan.',
  },
  providerAccountDisconnected: {
    title: 'Online betalen staat uit',
    body: '{{actor}} heeft het account voor de online betalingen van {{team}} ontkoppeld.',
  },
};
