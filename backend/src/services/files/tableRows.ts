import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '@benchpot/domain/rules/imports';
import { foldText } from '@benchpot/domain/rules/names';
import { invalid } from '../../refusals';

const MAX_CELL_LENGTH = 1000;
const MAX_TITLE_ROWS = 100;
const TOTAL_WORD =
  /^(sub|grand)?(totals?|totaal|totale|totalt|sum|summe|summa|gesamt|gesamtsumme)$/;

export interface TableRow {
  /** One-based, as a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
}

export interface Worksheet {
  name: string;
  rows: TableRow[];
}

export const createRowLimitError = () => invalid('tableTooManyRows', { max: MAX_IMPORT_ROWS });

export const createWidthLimitError = (rowNumber: number) =>
  invalid('tableTooWide', { row: rowNumber, max: MAX_IMPORT_COLUMNS });

/** Composes accents, and collapses white space and control characters into single spaces. */
export const cleanText = (text: string) =>
  text
    .replace(/[\s\p{Cc}\u200b\u200e\u200f]+/gu, ' ')
    .trim()
    .slice(0, MAX_CELL_LENGTH)
    .normalize('NFC');

/** Keeps only letters and digits, without case or accents, for comparison with keywords. */
export const toKeyword = (text: string) => foldText(text).replace(/[^\p{L}\p{Nd}]/gu, '');

export const isTotalLabel = (cell: string) => TOTAL_WORD.test(toKeyword(cell));

// Banks write ="0123" or '0123' to stop a spreadsheet from reading a value as a number.
const cleanCell = (cell: string) =>
  cleanText(cell)
    .replace(/^="(.*)"$|^'(.*)'$/, '$1$2')
    .trim();

/** Adds a row to `rows` unless it is blank, and enforces the row and column limits. */
export function appendRow(rows: TableRow[], rowNumber: number, rawCells: readonly string[]) {
  if (rawCells.slice(MAX_IMPORT_COLUMNS).some(Boolean)) throw createWidthLimitError(rowNumber);
  const cells = rawCells.slice(0, MAX_IMPORT_COLUMNS).map(cell => cell && cleanCell(cell));
  if (cells.some(Boolean)) rows.push({ rowNumber, cells });
  if (rows.length > MAX_IMPORT_ROWS + MAX_TITLE_ROWS) throw createRowLimitError();
}

export const countValues = ({ cells }: TableRow) => cells.filter(Boolean).length;

/** The rows that can hold the headings. */
export const listLeadingRows = (rows: readonly TableRow[]) => rows.slice(0, MAX_TITLE_ROWS);

export interface TableColumn {
  index: number;
  heading: string;
  /** The heading as a keyword. */
  keyword: string;
  /** One per row, empty ones included. */
  cells: string[];
  /** The cells that are not empty. */
  values: string[];
}

export function listColumns(headings: readonly string[], rows: readonly TableRow[]): TableColumn[] {
  const columnCount = Math.max(headings.length, ...rows.map(row => row.cells.length));
  return Array.from({ length: columnCount }, (_, index) => {
    const heading = headings[index] ?? '';
    const cells = rows.map(row => row.cells[index] ?? '');
    return { index, heading, keyword: toKeyword(heading), cells, values: cells.filter(Boolean) };
  });
}

/** True when at least half of a non-empty list satisfies `predicate`. */
export const isMajority = <Item>(items: readonly Item[], predicate: (item: Item) => boolean) =>
  items.length > 0 && items.filter(predicate).length * 2 >= items.length;

/** Returns the first column whose heading matches the earliest possible pattern. */
export function findColumnByHeading(columns: readonly TableColumn[], patterns: readonly RegExp[]) {
  return patterns.flatMap(pattern => columns.filter(({ keyword }) => pattern.test(keyword))).at(0);
}
