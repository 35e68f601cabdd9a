export const invites = {
  team: {
    title: 'Einladen',
    heading: 'Scannen und {{team}} beitreten',
    hint: 'Wer diesen Link hat, kann bis {{moment}} beitreten.',
    shareMessage: 'Komm zu {{team}} auf Benchpot, unserer Mannschaftskasse: {{url}}',
    emptyTitle: 'Hol das Team dazu',
    emptyMessage: 'Ein Link für den ganzen Teamchat. Er gilt {{days}} Tage.',
  },
  personal: {
    title: 'Eigene Einladung',
    heading: 'Nur für {{name}}',
    hint: 'Wer damit beitritt, übernimmt den Verlauf. Der Link gilt einmal, bis {{moment}}.',
    shareMessage: '{{name}}, hier ist deine Einladung zu {{team}} auf Benchpot: {{url}}',
    emptyTitle: 'Übergib den Verlauf',
    emptyMessage:
      'Mit einem eigenen Link tritt {{name}} bei und behält alle Posten, Zahlungen und Dienste.',
  },
  qrCode: 'QR-Code des Einladungslinks',
  link: 'Einladungslink',
  share: 'Teilen',
  copy: 'Kopieren',
  create: 'Einladungslink erstellen',
  openInvites: 'Offene Einladungen',
  newLink: 'Neuer Link',
  teamLink: 'Teamlink',
  expiresAt: 'Gilt bis {{moment}}',
  addedByNameHint:
    'Tritt jemand, den du mit Namen eingetragen hast, über diesen Link bei, führe beide unter Mitglieder zusammen. Eine eigene Einladung spart diesen Schritt.',
  formerMemberHint:
    'Ehemalige können nur einen Link nutzen, der nach ihrem Austritt erstellt wurde.',
  revoke: 'Widerrufen',
  revokeInvite: 'Widerrufen: {{invite}}',
  revokeTitle: 'Diese Einladung widerrufen?',
  revokeMessage: 'Der Link gilt sofort nicht mehr. Wer schon beigetreten ist, bleibt im Team.',
  revokeConfirm: 'Einladung widerrufen',
  revoked: 'Einladung widerrufen',

  joinTitle: 'Team beitreten',
  invitedTo: 'Du bist eingeladen zu',
  joinAsTitle: 'Diese Einladung ist für {{name}}',
  joinAsMessage:
    'Du übernimmst die Posten und Zahlungen, die das Team schon unter diesem Namen führt.',
  benefits: {
    kitty: 'Sieh, was offen ist, und bezahl es',
    calendar: 'Sag, ob du spielst',
    duties: 'Erfahre, wann du dran bist',
  },
  join: 'Beitreten',
  joined: 'Willkommen bei {{team}}',
  signUpToJoin: 'Konto erstellen und beitreten',
  signInToJoin: 'Ich habe schon ein Konto',
  alreadyMember: 'Du bist schon dabei',
  openTeam: '{{team}} öffnen',
  invalidMessage: 'Bitte einen Admin des Teams um einen neuen Link.',

  pasteTitle: 'Per Link beitreten',
  pasteHint: 'Füge den Link oder die ganze Nachricht aus dem Teamchat ein.',
  pasteInvalid: 'Darin steht kein Einladungslink. Kopiere den ganzen Link und füge ihn neu ein.',
  pasteHelpTitle: 'Noch kein Link?',
  pasteHelpMessage:
    'Frag einen Admin deines Teams. Der Link steht unter Mehr, Mitglieder, Einladen.',
  continue: 'Weiter',
};
