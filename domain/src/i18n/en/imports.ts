export const errors = {
  tableEmpty: 'That file is empty.',
  tableFormatUnsupported:
    'That kind of file cannot be read. Save it as CSV or .xlsx, and unpack a ZIP file first.',
  tableDamaged: 'That file is damaged or cut off. Save or download it again.',
  tableQuoteUnclosed:
    'Row {{row}} opens a quotation mark and does not close it. The file may be cut off.',
  tableTooManyRows: 'That file has more than {{max, number}} rows. Split it into smaller ones.',
  tableTooWide: 'Row {{row}} is too long, or has more than {{max}} columns.',
  tableUnpacksTooLarge: 'That spreadsheet is more than {{megabytes}} MB once unpacked.',
  tableTooComplex: 'That file is too much to read in one go. Split it into smaller ones.',
  tableSheetsIgnored:
    'Only the sheet “{{sheet}}” was read. Not read: {{otherSheets}}. To import another sheet, save it as a file of its own.',

  statementNotRecognised:
    'There are no rows with a date and an amount in that file. Download the statement from your bank as CSV or CAMT.053.',
  statementAmountUnreadable: 'Row {{row}}: “{{value}}” is not an amount in {{currency}}.',
  statementAmountAmbiguous:
    'Row {{row}}: “{{value}}” can mean thousands or decimals. Write it like the other amounts.',
  statementDateUnreadable:
    'Row {{row}}: “{{value}}” is not a date, or is not written like the other dates.',
  statementDirectionUnreadable:
    'Column {{column}} has too many different values to tell money in from money out. Download the statement with signed amounts, or as CAMT.053.',
  statementDirectionConflict:
    'Row {{row}} is marked as money in, but “{{value}}” is below zero. Correct that row, or download the statement as CAMT.053.',
  statementSignMissing:
    'Row {{row}}: “{{value}}” has no sign, while other amounts are marked as money in. Put a plus or a minus before it.',
  statementBalanceFalls:
    'The balance falls in row {{row}}, but the amount there has no minus sign. Download the statement with signed amounts, or as CAMT.053.',
  statementDirectionUncertain:
    'The amounts in this file do not show which lines are money going out.',
  statementRowMisaligned:
    'Row {{row}} has {{cellCount}} cells under {{headingCount}} headings. It is cut off, or a value holds a separator.',
  statementColumnsUncertain: 'The headings in this file do not make clear what each column holds.',
  statementDatesUncertain:
    'In a date like “{{value}}”, the day and the month can be either way round.',
  statementAmountsUncertain: 'An amount like “{{value}}” can mean thousands or decimals.',
  statementUnitUncertain: 'No amount in this file has decimals, so “{{value}}” can be in cents.',
  statementAmountsUnsigned:
    'No amount in this file has a minus sign, so every line is read as money coming in. Leave out any line that is money going out.',
  statementPreviewStale:
    'One of these amounts was entered while you were reviewing. Nothing was recorded. Check the list again.',
  statementPaybackTooLarge: '{{name}} only gets back {{credit, money}}. Untick that pay-back.',
  statementLineTooLarge:
    'A cash-book line holds {{limit, money}} at most. Untick the {{amount, money}} of {{date, day}}, and enter it in parts.',
  camtDamaged: 'That XML file is cut off, damaged or not a CAMT.053 statement.',
  camtEntryUnreadable: 'Entry {{entry}} of that statement has no readable {{element}} element.',
  columnRoleRepeated: 'Two columns have the same meaning. Only the description can be in several.',
  columnDateMissing: 'Pick the column that holds the date.',
  columnAmountMissing: 'Pick either one amount column, or the columns for money in and money out.',

  rosterNamesMissing: 'There are no names in that file. Put them in a column headed “Name”.',
  rosterOwesAmbiguous:
    'It is not clear which numbers are what members owe. Add a row of headings, such as “Name” and “Owes”.',
  rosterSignsMixed:
    'Some amounts are below zero. Check that the others are what members owe, and not what they get back.',
  rosterSenderUnconfirmed:
    'To send invites by e-mail, first confirm your own address under Account.',
  rosterNameMissing: 'The name is missing.',
  rosterNameInvalid: '“{{value}}” does not look like a name.',
  rosterNameTooLong: 'The name is longer than {{max}} characters.',
  rosterEmailInvalid: '“{{value}}” is not an e-mail address.',
  rosterRowRepeated: 'Row {{row}} has the same name and e-mail address.',
  rosterRowMisaligned: 'It has more cells than there are headings. A value may hold a separator.',
  rosterAmountUnreadable: '“{{value}}” is not an amount in {{currency}}.',
  rosterAmountAmbiguous: '“{{value}}” can mean thousands or decimals. Write it with two decimals.',
  rosterAmountNegative:
    '“{{value}}” is below zero. Write what they owe as a positive amount, or 0.',
  rosterAmountTooLarge: '“{{value}}” is more than the limit of {{limit, money}}.',
};

export const notices = {};
