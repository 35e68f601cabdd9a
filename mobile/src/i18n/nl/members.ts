export const members = {
  title: 'Leden',
  memberTitle: 'Lid',
  count_one: '{{count}} lid',
  count_other: '{{count}} leden',
  formerMembers: 'Oud-leden',
  noAccount: 'Nog geen account',
  joinedOn: 'Lid sinds {{date}}',
  removedOn: 'Weg sinds {{date}}',
  owes: 'Moet betalen',
  getsBack: 'Krijgt terug',
  balance: '{{balance}} open',
  balanceAndCredit: '{{balance}} open · {{credit}} tegoed',
  settled: 'Quitte',
  aloneTitle: 'Alleen jij nog',
  aloneMessage:
    'Deel een uitnodiging in de groepsapp, of voeg je teamgenoten op naam toe en begin meteen.',
  unknownTitle: 'Niet in dit team',
  unknownMessage: 'Dit lid is vertrokken of met iemand anders samengevoegd.',
  showAll: 'Alle leden',

  addByName: 'Op naam',
  names: 'Namen',
  namesPlaceholder: 'Daan de Vries\nMilan Okafor',
  namesHint: 'Eén naam per regel. Je kunt een hele lijst plakken.',
  addExplanation:
    'Ze hebben geen account nodig: je kunt ze meteen boetes en kosten geven, en hun historie overdragen als ze meedoen.',
  namesakesTitle: 'Twee keer dezelfde naam: {{names}}',
  namesakesMessage:
    'Prima als het twee verschillende mensen zijn. Haal de naam anders van deze lijst.',
  importRoster: 'Spreadsheet inlezen',
  addMembers: 'Leden toevoegen',
  addSubmit_one: '{{count}} lid toevoegen',
  addSubmit_other: '{{count}} leden toevoegen',
  added_one: '{{count}} lid toegevoegd',
  added_other: '{{count}} leden toegevoegd',

  ledger: 'Posten en betalingen',
  giveFine: 'Boete geven',
  withoutAccount: 'Zonder account',
  personalInviteDetail: 'Meedoen en deze historie overnemen',
  statementLink: 'Overzichtslink',
  statementLinkDetail: 'Posten zien en betalen, zonder account',
  rename: 'Naam wijzigen',
  name: 'Naam',
  membership: 'Lidmaatschap',
  promote: {
    action: 'Beheerder maken',
    title: '{{name}} beheerder maken?',
    message: 'Beheerders gaan over het geld, de leden en de instellingen, net als jij.',
    success: '{{name}} is nu beheerder',
  },
  demote: {
    action: 'Beheerdersrol intrekken',
    title: '{{name}} gewoon lid maken?',
    message: 'Alleen beheerders gaan over het geld, de leden en de instellingen.',
    success: '{{name}} is nu gewoon lid',
  },
  remove: {
    action: 'Uit het team halen',
    title: '{{name}} uit het team halen?',
    message:
      'De toegang stopt meteen en geplande taken vervallen. Posten en betalingen blijven staan. Je kunt dit lid later terughalen.',
    success: '{{name}} is uit het team',
  },
  restore: {
    action: 'Terughalen',
    title: '{{name}} terughalen?',
    message: 'Dit lid zit meteen weer in het team, met de hele historie.',
    success: '{{name}} is terug',
  },
  leave: {
    action: 'Team verlaten',
    title: '{{team}} verlaten?',
    message:
      'Je toegang stopt meteen en je geplande taken vervallen. Om terug te komen heb je een nieuwe uitnodiging nodig.',
    success: 'Je hebt {{team}} verlaten',
  },
  lastAdminTitle: 'Je bent de enige beheerder',
  lastAdminMessage:
    'Een team heeft een beheerder nodig. Maak iemand anders beheerder voordat je vertrekt.',
  chooseAdmin: 'Beheerder kiezen',
  warning: {
    self: {
      balanceTitle: 'Je moet nog {{amount}} betalen',
      balanceMessage:
        'Dat vervalt niet als je vertrekt, en je kunt het dan niet meer in de app betalen.',
      creditTitle: 'Je krijgt nog {{amount}} terug',
      creditMessage: 'Vraag een beheerder om je terug te betalen voordat je gaat.',
    },
    other: {
      balanceTitle: '{{name}} moet nog {{amount}} betalen',
      balanceMessage: 'Dat blijft openstaan. Beheerders handelen het af onder Oud-leden.',
      creditTitle: '{{name}} krijgt nog {{amount}} terug',
      creditMessage: 'Beheerders kunnen dat nog terugbetalen onder Oud-leden.',
    },
  },

  merge: {
    action: 'Samenvoegen met ander lid',
    actionDetail: 'Voor wie twee keer in de lijst staat',
    title: 'Leden samenvoegen',
    explanation:
      'Is {{name}} ook via de teamlink binnengekomen? Samenvoegen verplaatst de posten, betalingen, antwoorden en taken naar dat lid.',
    target: 'Samenvoegen met',
    before: 'Nu',
    after: 'Na het samenvoegen',
    duplicates: 'Dubbel gerekend, vervalt één keer',
    duplicatePaid: '{{date}} · de betaalde {{amount}} wordt tegoed',
    held: 'Onderweg',
    heldMessage:
      'Voor een dubbele post is nog een betaling onderweg. Bevestig of annuleer die eerst.',
    hint: 'Beide betalingskenmerken blijven werken. De overzichtslink van {{name}} vervalt.',
    submit: 'Samenvoegen',
    confirmTitle: '{{source}} samenvoegen met {{target}}?',
    confirmMessage: '{{target}} moet dan {{balance}} betalen. Dit kun je niet ongedaan maken.',
    success: 'Samengevoegd met {{target}}',
  },
};
