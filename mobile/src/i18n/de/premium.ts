export const premium = {
  title: 'Premium',
  free: 'Gratis',
  activeUntil: 'Aktiv bis {{date}}',
  endedOn: 'Premium endete am {{date}}',
  pitch: 'Ein Sparziel auf einmal',
  reasons: {
    goals: 'Ein zweites aktives Sparziel gibt es mit Premium. Danach geht es direkt zurück.',
    photos: 'Belegfotos gibt es mit Premium. Danach geht es direkt zurück.',
  },
  included: 'Mit Premium',
  goalsTitle: 'Beliebig viele Sparziele',
  goalsDetail: 'Gratis läuft eins auf einmal',
  photosTitle: 'Ein Foto zu jedem Beleg',
  photosDetail: 'Nur dein Team kann sie sehen',
  alwaysFree: 'Immer gratis',
  freeTitle: 'Alles andere',
  freeDetail: 'Kasse, Strafen, Belege, Umlagen, Zahlungslinks, Kalender und Dienste',
  lapseHint:
    'Wenn Premium endet, bleibt alles sichtbar, auch die Fotos. Euer ältestes Ziel läuft weiter, die anderen werden pausiert.',
  priceHint: 'Ein Abo gilt fürs ganze Team. Der Store zeigt den Preis, bevor du zahlst.',
  cancelHint: 'Ein Abo verlängert sich von selbst, bis du es im Store kündigst.',
  notConnectedTitle: 'Premium ist hier nicht erhältlich',
  notConnected:
    'Hier ist kein Store verbunden, dein Team bleibt also, wie es ist. Wer euren Benchpot-Server betreibt, kann Premium einschalten.',
  adminsOnly: 'Nur ein Admin kann Premium fürs Team holen.',
  unapplied:
    'Im Store gibt es ein Abo für dieses Team. Schalte es mit „Kauf wiederherstellen“ ein.',
  purchase: 'Premium holen',
  restore: 'Kauf wiederherstellen',
  activated: 'Premium ist aktiv',
  nothingToRestore: 'Im Store gibt es kein Abo für dieses Team.',
  results: {
    cancelled: 'Abgebrochen. Dein Team bleibt, wie es ist.',
    failed: 'Der Store konnte das nicht abschließen. Dein Team bleibt, wie es ist.',
  },
};
