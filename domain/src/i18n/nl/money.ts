export const errors = {
  amountMissing: 'Vul een bedrag in.',
  amountUnreadable: 'Vul het bedrag in cijfers in, zoals 2,50.',
  amountAmbiguous: 'Duizendtallen of decimalen? Typ {{digits}}, of gebruik twee decimalen.',
  amountTooPrecise: 'Dat zijn meer decimalen dan deze valuta heeft.',
  amountNotPositive: 'Het bedrag moet hoger zijn dan nul.',
  amountTooLarge: 'Het maximum is {{limit, money}}.',
  amountBelowPaid: 'Er is al {{paid, money}} betaald, dus lager kan niet.',
  pickACharge: 'Vink minstens één post aan.',
  chargeNotOpen: '“{{reason}}” staat niet meer open.',
  chargeHasPayments: 'Voor “{{reason}}” is al betaald. Draai die betaling eerst terug.',
  chargeHeldByLink: '“{{reason}}” zit in een betaallink van {{amount, money}}. Annuleer die eerst.',
  chargeHeldByTransfer:
    '“{{reason}}” zit in een overboeking van {{amount, money}}. Bevestig of annuleer die eerst.',
  bearerMissing: 'Kies wie het verschil draagt.',
  shareCannotRise: 'Een deel kan alleen omlaag. Bewerk de bon om het te verhogen.',
  notAShare:
    'Rechtstreeks betalen kan alleen voor een deel van een bon die een lid heeft voorgeschoten.',
  paymentNotPending: 'Deze betaling is niet meer onderweg.',
  notReversible: 'Dit kan niet worden teruggedraaid, of dat is al gebeurd.',
  noCredit: 'Er is geen tegoed om te gebruiken.',
  creditTooLow: 'Dit lid krijgt maar {{credit, money}} terug.',
  nothingOwed: 'Er staat niets open.',
};
