export const ledger = {
  owes: 'Moet betalen',
  giveFine: 'Boete geven',
  creditDescription: 'Tegoed van een bon of van te veel betalen.',
  filter: 'Toon',
  filters: {
    all: 'Alles',
    open: 'Open ({{total}})',
    paid: 'Betaald',
    payments: 'Betalingen',
    credit: 'Tegoed',
  },
  empty: {
    all: { title: 'Een schone lei', message: 'Nog geen posten en geen betalingen.' },
    open: { title: 'Helemaal quitte', message: 'Er hoeft niets meer te worden betaald.' },
    paid: {
      title: 'Nog niets betaald',
      message: 'Posten komen hier te staan zodra ze helemaal zijn betaald.',
    },
    payments: {
      title: 'Nog geen betalingen',
      message: 'Contant geld, overboekingen en betaallinks komen hier te staan.',
    },
    credit: {
      title: 'Geen tegoed',
      message: 'Voorgeschoten bonnen en te veel betaald geld komen hier te staan.',
    },
  },
  rows: {
    givenBy: '{{date}} · van {{name}}',
    frontedBy: '{{date}} · voorgeschoten door {{name}}',
    voidedBy: '{{date}} · geschrapt door {{name}}',
    recordedBy: '{{date}} · geboekt door {{name}}',
    withReason: '{{date}} · “{{reason}}”',
    due: '{{date}} · uiterlijk {{dueDate}}',
    wasDue: 'Verviel op {{dueDate}}',
  },
  paidBy: {
    cash: 'Contant betaald',
    transfer: 'Overgemaakt',
    link: 'Betaald via link',
    credit: 'Betaald met tegoed',
    direct: 'Rechtstreeks aan {{name}} betaald',
  },
  creditCauses: {
    receipt: 'Bon voorgeschoten',
    receipt_changed: 'Bon gewijzigd',
    overpayment: 'Te veel betaald',
    excused: 'Post vervallen',
    used: 'Tegoed gebruikt',
    paid_direct: 'Betaald door een teamgenoot',
    payback: 'Terugbetaald',
    reversal: 'Tegenboeking',
    owed_back: 'Nu teruggevorderd',
  },
  payBack: {
    title: 'Terugbetalen',
    message:
      '{{name}} krijgt {{amount}} terug. Geef het contant of maak het over, en boek het hier: het gaat uit de pot.',
    stillOwes:
      '{{name}} moet nog {{amount}} betalen. Kies “Tegoed gebruiken” om dat eerst te verrekenen.',
    submit: 'Betaal {{amount}} terug',
    done: '{{name}} is terugbetaald',
  },
  useCredit: {
    title: 'Tegoed gebruiken',
    message:
      '{{amount}} van het tegoed van {{name}} gaat naar de open posten, de oudste eerst. Er wordt geen geld overgemaakt.',
    ownMessage:
      '{{amount}} van je tegoed gaat naar je open posten, de oudste eerst. Er wordt geen geld overgemaakt.',
  },
  record: {
    title: 'Betaling boeken',
    from: 'Van {{name}}',
    amount: 'Ontvangen bedrag',
    method: 'Betaalwijze',
    charges: 'Waarvoor het is',
    paidInFull: '{{date}} · wordt helemaal betaald',
    staysOpen: '{{date}} · {{amount}} blijft open',
    selectChargesOldestFirst: 'Vink je niets aan, dan gaan de oudste posten voor.',
    nothingOpen: '{{name}} heeft geen open posten, dus alles wordt tegoed of een gift.',
    submit: 'Boek {{amount}} van {{name}}',
    done: '{{amount}} van {{name}} zit in de pot',
    pending: {
      transfer: {
        title: 'Er wacht een overboeking van {{amount}}',
        message:
          '{{name}} meldde die op {{date}}. Is dit hetzelfde geld? Bevestig dan die overboeking.',
      },
      link: {
        title: 'Er staat een betaallink van {{amount}} open',
        message:
          '{{name}} begon daarmee op {{date}}. Krijg jij het geld nu zelf? Annuleer de link dan eerst.',
      },
    },
  },
  reverse: {
    title: 'Deze betaling terugdraaien?',
    effects: {
      pot: '{{amount}} gaat uit de pot, en de posten van {{name}} staan weer open.',
      credit: '{{name}} krijgt de {{amount}} tegoed terug, en de posten staan weer open.',
      direct:
        '{{name}} moet de {{amount}} weer betalen, en wie de bon betaalde, krijgt dat weer terug.',
    },
    refundHint: 'Dit corrigeert alleen de boeken. Terugstorten doe je bij je betaaldienst.',
    reason: 'Reden',
    reasonHint: 'Het hele team kan dit lezen. Beide boekingen blijven in de historie.',
    submit: 'Draai {{amount}} terug',
    done: 'Betaling teruggedraaid',
  },
};
