export const errors = {
  goalNeedsPremium: 'Ein zweites aktives Sparziel gibt es mit Premium.',
  goalDateInPast: 'Wähle heute oder einen späteren Tag.',
  deadlineBeforeStart: 'Der Stichtag kann nicht vor dem Beginn liegen.',
  deadlineTooFar: 'Wähle einen Stichtag innerhalb von {{years}} Jahren.',
  goalScheduleFixed: 'Das lässt sich nach dem Start des Ziels nicht mehr ändern.',
  goalCancelled: 'Dieses Ziel wurde abgebrochen.',
  billingNotConnected: 'Dieser Server kann keine Käufe prüfen. Dein Team bleibt, wie es ist.',
  storeUnreachable: 'Der Store hat nicht geantwortet. Wähle gleich „Kauf wiederherstellen“.',
  purchaseInvalid: 'Der Store kennt diesen Kauf nicht.',
  purchaseExpired: 'Dieses Abo ist abgelaufen.',
  purchaseUsedElsewhere: 'Dieses Abo gehört schon zu einem anderen Team.',
};

export const notices = {
  contributionCharged: {
    title: 'Zeit zum Sparen für {{name}}',
    body: 'Dein Beitrag: {{amount, money}}.',
  },
  goalReached: {
    title: 'Ziel erreicht: {{name}}',
    body: 'Das Team hat {{amount, money}} gespart. Die Beiträge laufen bis zum Stichtag weiter, wenn du das Ziel nicht pausierst.',
  },
  premiumLapsed: {
    title: 'Premium ist für {{team}} abgelaufen',
    body: 'Alles bleibt sichtbar, auch die Fotos.',
  },
  premiumLapsedWithGoals: {
    title: 'Premium ist für {{team}} abgelaufen',
    body: 'Euer ältestes Ziel läuft weiter. Pausiert: {{names}}.',
  },
};
