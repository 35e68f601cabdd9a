export const errors = {
  tableEmpty: 'Dat bestand is leeg.',
  tableFormatUnsupported:
    'Dit soort bestand kunnen we niet lezen. Sla het op als CSV of .xlsx, en pak een ZIP-bestand eerst uit.',
  tableDamaged:
    'Dat bestand is beschadigd of onvolledig. Sla het opnieuw op of download het opnieuw.',
  tableQuoteUnclosed:
    'In rij {{row}} wordt een aanhalingsteken niet gesloten. Misschien is het bestand onvolledig.',
  tableTooManyRows:
    'Dat bestand heeft meer dan {{max, number}} rijen. Splits het in kleinere bestanden.',
  tableTooWide: 'Rij {{row}} is te lang of heeft meer dan {{max}} kolommen.',
  tableUnpacksTooLarge: 'Die spreadsheet is uitgepakt groter dan {{megabytes}} MB.',
  tableTooComplex:
    'Dat bestand is te veel om in één keer te lezen. Splits het in kleinere bestanden.',
  tableSheetsIgnored:
    'Alleen het werkblad “{{sheet}}” is gelezen. Niet gelezen: {{otherSheets}}. Wil je een ander werkblad inlezen, sla het dan op als apart bestand.',

  statementNotRecognised:
    'In dat bestand staan geen rijen met een datum en een bedrag. Download het afschrift bij je bank als CSV of CAMT.053.',
  statementAmountUnreadable: 'Rij {{row}}: “{{value}}” is geen bedrag in {{currency}}.',
  statementAmountAmbiguous:
    'Rij {{row}}: “{{value}}” kan duizendtallen of decimalen betekenen. Schrijf het zoals de andere bedragen.',
  statementDateUnreadable:
    'Rij {{row}}: “{{value}}” is geen datum, of is anders geschreven dan de andere datums.',
  statementDirectionUnreadable:
    'Kolom {{column}} heeft te veel verschillende waarden om bij- en afschrijvingen te onderscheiden. Download het afschrift met plus- en mintekens, of als CAMT.053.',
  statementDirectionConflict:
    'Rij {{row}} staat aangegeven als bijschrijving, maar “{{value}}” is negatief. Verbeter die rij, of download het afschrift als CAMT.053.',
  statementSignMissing:
    'Rij {{row}}: “{{value}}” heeft geen teken, terwijl andere bedragen als bijschrijving zijn aangegeven. Zet er een plus of een min voor.',
  statementBalanceFalls:
    'Het saldo daalt in rij {{row}}, maar het bedrag daar heeft geen minteken. Download het afschrift met plus- en mintekens, of als CAMT.053.',
  statementDirectionUncertain:
    'Uit de bedragen in dit bestand blijkt niet welke regels afschrijvingen zijn.',
  statementRowMisaligned:
    'Rij {{row}} heeft {{cellCount}} cellen onder {{headingCount}} koppen. De rij is onvolledig, of een waarde bevat een scheidingsteken.',
  statementColumnsUncertain: 'Uit de koppen in dit bestand blijkt niet wat er in elke kolom staat.',
  statementDatesUncertain: 'In een datum als “{{value}}” kunnen dag en maand omgewisseld zijn.',
  statementAmountsUncertain: 'Een bedrag als “{{value}}” kan duizendtallen of decimalen betekenen.',
  statementUnitUncertain:
    'Geen enkel bedrag in dit bestand heeft decimalen, dus “{{value}}” kan in centen zijn.',
  statementAmountsUnsigned:
    'Geen enkel bedrag in dit bestand heeft een minteken, dus elke regel telt als bijschrijving. Sla regels over die afschrijvingen zijn.',
  statementPreviewStale:
    'Een van deze bedragen is ingevoerd terwijl jij aan het controleren was. Er is niets geboekt. Bekijk de lijst opnieuw.',
  statementPaybackTooLarge:
    '{{name}} krijgt maar {{credit, money}} terug. Vink die terugbetaling uit.',
  statementLineTooLarge:
    'Een kasboekregel is hooguit {{limit, money}}. Vink de {{amount, money}} van {{date, day}} uit en voer het bedrag in delen in.',
  camtDamaged: 'Dat XML-bestand is onvolledig, beschadigd of geen CAMT.053-afschrift.',
  camtEntryUnreadable:
    'Boeking {{entry}} van dat afschrift heeft geen leesbaar element {{element}}.',
  columnRoleRepeated:
    'Twee kolommen betekenen hetzelfde. Alleen de omschrijving mag in meerdere staan.',
  columnDateMissing: 'Kies de kolom met de datum.',
  columnAmountMissing: 'Kies één kolom met het bedrag, of de kolommen voor bij en af.',

  rosterNamesMissing: 'Er staan geen namen in dat bestand. Zet ze in een kolom met de kop “Naam”.',
  rosterOwesAmbiguous:
    'Het is niet duidelijk welke getallen de schulden zijn. Voeg een rij met koppen toe, zoals “Naam” en “Schuld”.',
  rosterSignsMixed:
    'Sommige bedragen zijn lager dan nul. Controleer of de andere schulden zijn en geen tegoeden.',
  rosterSenderUnconfirmed:
    'Bevestig eerst je eigen adres onder Account om uitnodigingen te kunnen mailen.',
  rosterNameMissing: 'De naam ontbreekt.',
  rosterNameInvalid: '“{{value}}” lijkt geen naam.',
  rosterNameTooLong: 'De naam is langer dan {{max}} tekens.',
  rosterEmailInvalid: '“{{value}}” is geen e-mailadres.',
  rosterRowRepeated: 'Rij {{row}} heeft dezelfde naam en hetzelfde e-mailadres.',
  rosterRowMisaligned:
    'De rij heeft meer cellen dan er koppen zijn. Misschien bevat een waarde een scheidingsteken.',
  rosterAmountUnreadable: '“{{value}}” is geen bedrag in {{currency}}.',
  rosterAmountAmbiguous:
    '“{{value}}” kan duizendtallen of decimalen betekenen. Schrijf het met twee decimalen.',
  rosterAmountNegative:
    '“{{value}}” is lager dan nul. Schrijf de schuld als positief bedrag, of 0.',
  rosterAmountTooLarge: '“{{value}}” is meer dan het maximum van {{limit, money}}.',
};

export const notices = {};
