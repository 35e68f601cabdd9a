export const errors = {
  tableEmpty: 'Die Datei ist leer.',
  tableFormatUnsupported:
    'Diese Art von Datei können wir nicht lesen. Speichere sie als CSV oder .xlsx und entpacke ZIP-Dateien vorher.',
  tableDamaged:
    'Die Datei ist beschädigt oder unvollständig. Speichere sie neu oder lade sie neu herunter.',
  tableQuoteUnclosed:
    'In Zeile {{row}} wird ein Anführungszeichen nicht geschlossen. Vielleicht ist die Datei unvollständig.',
  tableTooManyRows: 'Die Datei hat mehr als {{max, number}} Zeilen. Teile sie in kleinere auf.',
  tableTooWide: 'Zeile {{row}} ist zu lang oder hat mehr als {{max}} Spalten.',
  tableUnpacksTooLarge: 'Die Tabelle ist entpackt größer als {{megabytes}} MB.',
  tableTooComplex: 'Die Datei ist zu umfangreich für einen Durchgang. Teile sie in kleinere auf.',
  tableSheetsIgnored:
    'Nur das Blatt „{{sheet}}“ wurde gelesen. Nicht gelesen: {{otherSheets}}. Um ein anderes Blatt einzulesen, speichere es als eigene Datei.',

  statementNotRecognised:
    'In der Datei gibt es keine Zeilen mit Datum und Betrag. Lade den Auszug bei deiner Bank als CSV oder CAMT.053 herunter.',
  statementAmountUnreadable: 'Zeile {{row}}: „{{value}}“ ist kein Betrag in {{currency}}.',
  statementAmountAmbiguous:
    'Zeile {{row}}: „{{value}}“ kann Tausender oder Nachkommastellen meinen. Schreib es wie die anderen Beträge.',
  statementDateUnreadable:
    'Zeile {{row}}: „{{value}}“ ist kein Datum oder anders geschrieben als die übrigen.',
  statementDirectionUnreadable:
    'Spalte {{column}} hat zu viele verschiedene Werte, um Ein- und Ausgänge zu unterscheiden. Lade den Auszug mit Vorzeichen oder als CAMT.053 herunter.',
  statementDirectionConflict:
    'Zeile {{row}} ist als Eingang markiert, aber „{{value}}“ ist negativ. Korrigiere die Zeile oder lade den Auszug als CAMT.053 herunter.',
  statementSignMissing:
    'Zeile {{row}}: „{{value}}“ hat kein Vorzeichen, andere Beträge sind aber als Eingang markiert. Setz ein Plus oder ein Minus davor.',
  statementBalanceFalls:
    'Der Kontostand sinkt in Zeile {{row}}, aber der Betrag dort hat kein Minuszeichen. Lade den Auszug mit Vorzeichen oder als CAMT.053 herunter.',
  statementDirectionUncertain:
    'Die Beträge in dieser Datei zeigen nicht, welche Zeilen Ausgänge sind.',
  statementRowMisaligned:
    'Zeile {{row}} hat {{cellCount}} Zellen unter {{headingCount}} Überschriften. Sie ist unvollständig, oder ein Wert enthält ein Trennzeichen.',
  statementColumnsUncertain:
    'Die Überschriften dieser Datei sagen nicht eindeutig, was in jeder Spalte steht.',
  statementDatesUncertain: 'In einem Datum wie „{{value}}“ können Tag und Monat vertauscht sein.',
  statementAmountsUncertain:
    'Ein Betrag wie „{{value}}“ kann Tausender oder Nachkommastellen meinen.',
  statementUnitUncertain:
    'Kein Betrag in dieser Datei hat Nachkommastellen, „{{value}}“ kann also in Cent gemeint sein.',
  statementAmountsUnsigned:
    'Kein Betrag in dieser Datei hat ein Minuszeichen, jede Zeile gilt also als Eingang. Lass Zeilen aus, die Ausgänge sind.',
  statementPreviewStale:
    'Einer dieser Beträge wurde eingetragen, während du geprüft hast. Es wurde nichts gebucht. Prüf die Liste noch mal.',
  statementPaybackTooLarge:
    '{{name}} bekommt nur {{credit, money}} zurück. Wähle diese Rückzahlung ab.',
  statementLineTooLarge:
    'Eine Buchung darf höchstens {{limit, money}} betragen. Wähle die {{amount, money}} vom {{date, day}} ab und trag sie in Teilen ein.',
  camtDamaged: 'Die XML-Datei ist unvollständig, beschädigt oder kein CAMT.053-Auszug.',
  camtEntryUnreadable: 'Eintrag {{entry}} des Auszugs hat kein lesbares Element {{element}}.',
  columnRoleRepeated:
    'Zwei Spalten bedeuten dasselbe. Nur der Verwendungszweck darf in mehreren stehen.',
  columnDateMissing: 'Wähle die Spalte mit dem Datum.',
  columnAmountMissing: 'Wähle eine Betragsspalte oder die Spalten für Eingang und Ausgang.',

  rosterNamesMissing:
    'In der Datei stehen keine Namen. Schreib sie in eine Spalte mit der Überschrift „Name“.',
  rosterOwesAmbiguous:
    'Es ist unklar, welche Zahlen die Schulden sind. Füge eine Zeile mit Überschriften hinzu, etwa „Name“ und „Schulden“.',
  rosterSignsMixed:
    'Einige Beträge liegen unter null. Prüf, ob die übrigen Schulden sind und keine Guthaben.',
  rosterSenderUnconfirmed:
    'Bestätige erst deine eigene Adresse unter Konto, um Einladungen per E-Mail zu senden.',
  rosterNameMissing: 'Der Name fehlt.',
  rosterNameInvalid: '„{{value}}“ sieht nicht wie ein Name aus.',
  rosterNameTooLong: 'Der Name ist länger als {{max}} Zeichen.',
  rosterEmailInvalid: '„{{value}}“ ist keine E-Mail-Adresse.',
  rosterRowRepeated: 'Zeile {{row}} hat denselben Namen und dieselbe E-Mail-Adresse.',
  rosterRowMisaligned:
    'Die Zeile hat mehr Zellen als Überschriften. Vielleicht enthält ein Wert ein Trennzeichen.',
  rosterAmountUnreadable: '„{{value}}“ ist kein Betrag in {{currency}}.',
  rosterAmountAmbiguous:
    '„{{value}}“ kann Tausender oder Nachkommastellen meinen. Schreib es mit zwei Nachkommastellen.',
  rosterAmountNegative:
    '„{{value}}“ liegt unter null. Schreib die Schulden als positiven Betrag oder 0.',
  rosterAmountTooLarge: '„{{value}}“ liegt über dem Höchstbetrag von {{limit, money}}.',
};

export const notices = {};
