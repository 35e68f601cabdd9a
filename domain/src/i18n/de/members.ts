export const errors = {
  inviteInvalid: 'Diese Einladung gilt nicht mehr',
  lastAdmin: 'Ein Team braucht einen Admin. Mach erst jemand anderen zum Admin.',
  adminNeedsAccount: 'Nur wer ein Konto hat, kann Admin sein.',
  memberHasAccount: 'Das geht nur bei Mitgliedern ohne Konto.',
  memberAccountDeleted: 'Dieses Mitglied hat sein Konto gelöscht. Schick eine neue Einladung.',
  mergeSameMember: 'Wähle zum Zusammenführen ein anderes Mitglied.',
  namesInvalid: 'Schreib jeden Namen in eine eigene Zeile, mit höchstens 40 Zeichen.',
  namesMissing: 'Gib mindestens einen Namen ein.',
};

export const notices = {
  memberJoined: { title: '{{actor}} ist dem Team beigetreten', body: 'Über einen Einladungslink.' },
  memberLeft: {
    title: '{{actor}} hat das Team verlassen',
    body: 'Die Posten und Zahlungen bleiben erhalten.',
  },
  memberPromoted: {
    title: 'Du bist jetzt Admin',
    body: '{{actor}} hat dich zum Admin von {{team}} gemacht.',
  },
  memberDemoted: {
    title: 'Du bist nicht mehr Admin',
    body: '{{actor}} hat deine Rolle bei {{team}} geändert.',
  },
  memberRestored: {
    title: 'Du bist zurück bei {{team}}',
    body: '{{actor}} hat dich zurückgeholt.',
  },
};
