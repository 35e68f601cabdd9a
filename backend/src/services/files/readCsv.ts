import { MAX_IMPORT_ROWS } from '@benchpot/domain/rules/imports';
import Papa from 'papaparse';
import { invalid } from '../../refusals';
import { groupBy } from '../../support/groupBy';
import { appendRow, createRowLimitError, createWidthLimitError, type TableRow } from './tableRows';

// Blank lines and line breaks inside cells make a file longer than its row count.
const MAX_LINE_COUNT = MAX_IMPORT_ROWS * 10;
const MAX_LINE_LENGTH = 20_000;
// In order of preference: a comma also occurs in the amounts of files that it does not delimit.
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LINE_COUNT = 200;
// A delimiter is preferred only if it reaches these fractions of the best delimiter's results.
const MIN_ROW_COUNT_RATIO = 0.6;
const MIN_WIDTH_RATIO = 0.5;
const BINARY_CONTENT = /^%PDF|[\x01-\x06]/;
const UNSPLIT_QUOTED_CELL = /[,;\t]"|"[,;\t]/;

/** Finds the most common number of cells into which `delimiter` splits a row. */
function measureDelimiter(sample: string, delimiter: string) {
  const splitRows = Papa.parse<string[]>(sample, { delimiter, newline: '\n' }).data.filter(
    cells => cells.length > 1 && !cells.some(cell => UNSPLIT_QUOTED_CELL.test(cell)),
  );
  const [mostCommon] = [...groupBy(splitRows, cells => cells.length)]
    .map(([width, rows]) => ({ delimiter, width, rowCount: rows.length }))
    .sort((a, b) => b.rowCount - a.rowCount);
  return mostCommon;
}

// Papa Parse guesses from the first ten lines, which in a bank's file can all be preamble.
function chooseDelimiter(lines: readonly string[]) {
  const sample = lines.slice(0, SAMPLE_LINE_COUNT).join('\n');
  const results = DELIMITERS.flatMap(delimiter => measureDelimiter(sample, delimiter) ?? []);
  const minRowCount = Math.max(...results.map(result => result.rowCount)) * MIN_ROW_COUNT_RATIO;
  const candidates = results.filter(result => result.rowCount >= minRowCount);
  const minWidth = Math.max(...candidates.map(result => result.width)) * MIN_WIDTH_RATIO;
  return candidates.find(result => result.width >= minWidth)?.delimiter ?? ',';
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
