export const charge = {
  times: '{{reason}} × {{times}}',
  owedBackFor: 'Terugvordering: {{reason}}',
  partPaid: '{{paid}} van {{amount}} betaald',
  title: 'Post',
  note: 'Notitie',
  quote: '“{{text}}”',
  history: 'Wat eraan voorafging',
  pendingPayment: 'Betaling onderweg',
  markPaid: 'Zet op betaald',
  owedBackDescription:
    'Er is tegoed vervallen dat al was gebruikt of uitbetaald, dus dit bedrag moet terug naar de teamkas.',
  processingHint:
    'Wil je deze post wijzigen? Bevestig of annuleer dan eerst de betaling die onderweg is.',
  paidHint:
    'Per ongeluk betaald? Tik op de betaling hierboven om die terug te draaien. Daarna kun je de post schrappen.',
  links: {
    ledger: 'Bekijk het overzicht',
    receipt: 'Bekijk de bon',
    round: 'Bekijk de ronde',
    goal: 'Bekijk het spaardoel',
    event: 'Bekijk de activiteit',
    frontedBy: 'Voorgeschoten door {{name}}',
  },
  void: {
    open: 'Schrappen',
    title: 'Deze post schrappen?',
    message:
      '{{name}} hoeft de {{amount}} voor “{{reason}}” niet meer te betalen. De post blijft doorgestreept in het overzicht.',
    submit: 'Schrap {{amount}}',
    done: 'Post geschrapt',
  },
  correct: {
    title: 'Bedrag wijzigen',
    message: '{{name}} moest {{amount}} betalen voor “{{reason}}”.',
    amount: 'Nieuw bedrag',
    minimum: 'Minstens de {{paid}} die al is betaald.',
    submit: 'Wijzig in {{amount}}',
    done: 'Bedrag gewijzigd',
  },
  bearer: {
    label: 'Wie draagt het verschil?',
    payer: {
      title: '{{name}}, die de bon betaalde',
      detail: '{{name}} krijgt zoveel minder terug.',
    },
    kitty: { title: 'De teamkas', detail: '{{name}} krijgt evenveel terug.' },
  },
  direct: {
    title: 'Rechtstreeks aan {{payee}} betaald?',
    message:
      '{{name}} gaf {{payee}} {{unpaid}} voor “{{reason}}”. {{payee}} krijgt zoveel minder terug uit de teamkas, en de pot blijft gelijk.',
    submit: 'Zet {{unpaid}} op betaald',
    done: 'Deel op betaald gezet',
  },
  kinds: {
    fine: 'Boete',
    round: 'Ronde',
    receipt_share: 'Deel van bon',
    contribution: 'Bijdrage',
    owed_back: 'Terugvordering',
  },
  states: {
    open: 'Open',
    unpaid: 'Open',
    overdue: 'Te laat',
    contested: 'Bezwaar',
    processing: 'Onderweg',
    paid: 'Betaald',
    void: 'Geschrapt',
  },
};
