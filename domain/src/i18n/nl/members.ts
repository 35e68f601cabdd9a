export const errors = {
  inviteInvalid: 'Deze uitnodiging is niet meer geldig',
  lastAdmin: 'Een team heeft een beheerder nodig. Maak eerst iemand anders beheerder.',
  adminNeedsAccount: 'Alleen iemand met een account kan beheerder zijn.',
  memberHasAccount: 'Dat kan alleen bij een lid zonder account.',
  memberAccountDeleted: 'Dit lid heeft het account verwijderd. Stuur een nieuwe uitnodiging.',
  mergeSameMember: 'Kies een ander lid om mee samen te voegen.',
  namesInvalid: 'Zet elke naam op een eigen regel, met hooguit 40 tekens.',
  namesMissing: 'Vul minstens één naam in.',
};

export const notices = {
  memberJoined: { title: '{{actor}} zit nu in het team', body: 'Via een uitnodigingslink.' },
  memberLeft: {
    title: '{{actor}} heeft het team verlaten',
    body: 'De posten en betalingen blijven staan.',
  },
  memberPromoted: {
    title: 'Je bent nu beheerder',
    body: '{{actor}} heeft je beheerder van {{team}} gemaakt.',
  },
  memberDemoted: {
    title: 'Je bent geen beheerder meer',
    body: '{{actor}} heeft je rol in {{team}} gewijzigd.',
  },
  memberRestored: { title: 'Je zit weer in {{team}}', body: '{{actor}} heeft je teruggehaald.' },
};
