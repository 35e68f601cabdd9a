import { MAX_IMPORT_ROWS } from '@benchpot/domain/rules/imports';
import Papa from 'papaparse';
import { invalid } from '../../refusals';
import { appendRow, createRowLimitError, createWidthLimitError, type TableRow } from './tableRows';

// Blank lines and line breaks inside cells make a file longer than its row count.
const MAX_LINE_COUNT = MAX_IMPORT_ROWS * 10;
const MAX_LINE_LENGTH = 20_000;
// In order of preference: a comma also occurs in the amounts of files that it does not delimit.
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LINE_COUNT = 200;
const MIN_SHARE_OF_BEST_SCORE = 0.6;
const BINARY_CONTENT = /^%PDF|[\x01-\x06]/;
const UNSPLIT_QUOTED_CELL = /[,;\t]"|"[,;\t]/;

/** Counts the rows that `delimiter` splits into the most common number of cells. */
function scoreDelimiter(sample: string, delimiter: string) {
  const rowCountByWidth = new Map<number, number>();
  for (const cells of Papa.parse<string[]>(sample, { delimiter, newline: '\n' }).data) {
    if (cells.length < 2 || cells.some(cell => UNSPLIT_QUOTED_CELL.test(cell))) continue;
    rowCountByWidth.set(cells.length, (rowCountByWidth.get(cells.length) ?? 0) + 1);
  }
  return Math.max(0, ...rowCountByWidth.values());
}

// Papa Parse guesses from the first ten lines, which in a bank's file can all be preamble.
function chooseDelimiter(lines: readonly string[]) {
  const sample = lines.slice(0, SAMPLE_LINE_COUNT).join('\n');
  const scores = DELIMITERS.map(delimiter => scoreDelimiter(sample, delimiter));
  const minScore = Math.max(...scores) * MIN_SHARE_OF_BEST_SCORE;
  return DELIMITERS[scores.findIndex(score => score >= minScore)];
}

function splitLines(text: string) {
  const lines = text.split(/\r\n|\r|\n/, MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) throw createRowLimitError();
  const longLineIndex = lines.findIndex(line => line.length > MAX_LINE_LENGTH);
  if (longLineIndex >= 0) throw createWidthLimitError(longLineIndex + 1);
  // Papa Parse reads a quote as the start of a cell only directly after the delimiter.
  return lines.map(line => line.replace(/([,;\t]) +"/g, '$1"').replace(/^sep=.$|^```\w*$/, ''));
}

function parseLines(lines: readonly string[]) {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(lines.join('\n'), {
    delimiter: chooseDelimiter(lines),
    newline: '\n',
    step({ data: cells, errors }) {
      rowNumber++;
      const isUnclosed = errors.some(error => error.code === 'MissingQuotes');
      const hasMergedLines = errors.length > 0 && cells.some(cell => cell.includes('\n'));
      if (isUnclosed || hasMergedLines) throw invalid('tableQuoteUnclosed', { row: rowNumber });
      appendRow(rows, rowNumber, cells);
    },
  });
  return rows;
}

export function readCsv(text: string): TableRow[] {
  if (BINARY_CONTENT.test(text)) throw invalid('tableFormatUnsupported');
  const rows = parseLines(splitLines(text));
  // A spreadsheet that expected another delimiter saves each line as one quoted cell.
  const isQuotedTwice = rows.every(({ cells }) => cells.length === 1 && cells[0]?.includes(',"'));
  return isQuotedTwice ? parseLines(rows.flatMap(row => row.cells)) : rows;
}
