import { toDecimalText } from '@benchpot/domain/rules/amounts';
import type { DecimalMark } from '@benchpot/domain/rules/imports';
import Papa from 'papaparse';

// Excel reads a file without it in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
// Papa Parse's own pattern would also turn a negative amount into text.
const FORMULA_START = /^(?!-\d+(?:[.,]\d+)?$)[=+\-@\t\r]/;

export type CsvCell = string | null | { cents: number };

interface CsvFormat {
  currency: string;
  decimalMark: DecimalMark;
}

/** Writes rows for a spreadsheet: amounts stay numbers, and no text becomes a formula. */
export function writeCsv(rows: readonly CsvCell[][], { currency, decimalMark }: CsvFormat) {
  const formatCell = (cell: CsvCell) =>
    cell && typeof cell === 'object' ? toDecimalText(cell.cents, currency, decimalMark) : cell;
  const csv = Papa.unparse(
    rows.map(row => row.map(formatCell)),
    {
      delimiter: decimalMark === ',' ? ';' : ',',
      escapeFormulae: FORMULA_START,
      // A spreadsheet may also split on the delimiters that this file does not use.
      quotes: (value: unknown) => typeof value === 'string' && /[;\t]|,\D/.test(value),
    },
  );
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
