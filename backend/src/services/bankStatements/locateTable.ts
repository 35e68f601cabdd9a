import { invalid } from '../../refusals';
import { isAmountCell } from '../files/amountCells';
import { isDateCell } from '../files/dateCells';
import { countValues, listLeadingRows, toKeyword, type TableRow } from '../files/tableRows';
import { AMOUNT_HEADINGS, CREDIT_HEADINGS, DATE_HEADING, DEBIT_HEADINGS } from './vocabulary';

export interface LocatedTable {
  /** Empty when the file has no header row. */
  headings: string[];
  rows: TableRow[];
}

const isValueCell = (cell: string) => isDateCell(cell) || isAmountCell(cell);

const isAmountHeading = (keyword: string) =>
  [...AMOUNT_HEADINGS, ...CREDIT_HEADINGS, ...DEBIT_HEADINGS].some(pattern =>
    pattern.test(keyword),
  );

export const isTransactionRow = ({ cells }: TableRow) =>
  cells.some(isDateCell) && cells.some(cell => isAmountCell(cell) && !isDateCell(cell));

/** True for a header row, unless it repeats `headings`. */
export function isOtherHeaderRow({ cells }: TableRow, headings: readonly string[]) {
  if (cells.some(isValueCell) || cells.join() === headings.join()) return false;
  const keywords = cells.map(toKeyword);
  const dateIndex = keywords.findIndex(keyword => DATE_HEADING.test(keyword));
  return (
    dateIndex >= 0 &&
    keywords.some((keyword, index) => index !== dateIndex && isAmountHeading(keyword))
  );
}

/** True for a header row. A cover sheet can have a date beside a balance, but has no headings. */
export const isHeaderRow = (row: TableRow) => isOtherHeaderRow(row, []);

/** True when `row` has a date under a date heading and an amount under an amount heading. */
function fitsHeadings({ cells }: TableRow, headings: readonly string[]) {
  const keywords = headings.map(toKeyword);
  return (
    cells.some((cell, index) => DATE_HEADING.test(keywords[index] ?? '') && isDateCell(cell)) &&
    cells.some((cell, index) => isAmountHeading(keywords[index] ?? '') && isAmountCell(cell))
  );
}

/** A title can read like a header row, so the last one above the first transaction counts. */
function findHeaderIndex(rows: readonly TableRow[]) {
  let headerIndex = -1;
  for (const [index, row] of rows.entries()) {
    const headings = rows[headerIndex]?.cells ?? [];
    if (fitsHeadings(row, headings)) break;
    if (isOtherHeaderRow(row, headings)) headerIndex = index;
  }
  return headerIndex;
}

/** Skips preamble rows that also hold a date and an amount: they are narrower than the table. */
function findFirstTransactionIndex(rows: readonly TableRow[]) {
  const candidates = rows.filter(isTransactionRow);
  const widths = candidates.map(row => row.cells.length).sort((a, b) => a - b);
  const medianWidth = widths[Math.floor(widths.length / 2)] ?? 0;
  const firstRow = candidates.find(row => row.cells.length >= medianWidth - 1);
  if (!firstRow) throw invalid('statementNotRecognised');
  return rows.indexOf(firstRow);
}

/** Separates a statement's headings and data rows from the preamble above them. */
export function locateTable(rows: readonly TableRow[]): LocatedTable {
  const leadingRows = listLeadingRows(rows);
  const headerIndex = findHeaderIndex(leadingRows);
  const header = leadingRows[headerIndex];
  if (header) return { headings: header.cells, rows: rows.slice(headerIndex + 1) };

  const startIndex = findFirstTransactionIndex(leadingRows);
  const [previousRow, firstRow] = [rows[startIndex - 1], rows[startIndex]];
  const hasUnknownHeadings =
    previousRow &&
    firstRow &&
    !previousRow.cells.some(isValueCell) &&
    countValues(previousRow) >= countValues(firstRow) - 1 &&
    countValues(previousRow) > 1;
  return { headings: hasUnknownHeadings ? previousRow.cells : [], rows: rows.slice(startIndex) };
}
