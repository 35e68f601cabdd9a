export const errors = {
  amountMissing: 'Gib einen Betrag ein.',
  amountUnreadable: 'Gib den Betrag in Ziffern ein, etwa 2,50.',
  amountAmbiguous:
    'Tausender oder Nachkommastellen? Schreib {{digits}} oder nimm zwei Nachkommastellen.',
  amountTooPrecise: 'Das sind mehr Nachkommastellen, als diese Währung hat.',
  amountNotPositive: 'Der Betrag muss größer als null sein.',
  amountTooLarge: 'Der Höchstbetrag ist {{limit, money}}.',
  amountBelowPaid: '{{paid, money}} sind schon bezahlt, weniger geht also nicht.',
  pickACharge: 'Wähle mindestens einen Posten aus.',
  chargeNotOpen: '„{{reason}}“ ist nicht mehr offen.',
  chargeHasPayments: 'Für „{{reason}}“ wurde schon gezahlt. Storniere erst diese Zahlung.',
  chargeHeldByLink:
    '„{{reason}}“ gehört zu einem Zahlungslink über {{amount, money}}. Brich den erst ab.',
  chargeHeldByTransfer:
    '„{{reason}}“ gehört zu einer Überweisung über {{amount, money}}. Bestätige sie erst oder brich sie ab.',
  bearerMissing: 'Wähle, wer die Differenz trägt.',
  shareCannotRise: 'Ein Anteil kann nur sinken. Bearbeite den Beleg, um ihn zu erhöhen.',
  notAShare: 'Direkt zahlen geht nur beim Anteil eines Belegs, den ein Mitglied ausgelegt hat.',
  paymentNotPending: 'Diese Zahlung ist nicht mehr unterwegs.',
  notReversible: 'Das lässt sich nicht stornieren oder ist schon storniert.',
  noCredit: 'Es gibt kein Guthaben zum Verrechnen.',
  creditTooLow: 'Dieses Mitglied bekommt nur {{credit, money}} zurück.',
  nothingOwed: 'Es ist nichts offen.',
};
