import type { StatementLayout, StatementTable } from '@benchpot/domain/contract/imports';
import { decimalsOf } from '@benchpot/domain/rules/currencies';
import {
  AMOUNT_ROLES,
  type ColumnRole,
  type ExclusionReason,
} from '@benchpot/domain/rules/imports';
import { invalid } from '../../refusals';
import {
  createCurrencyMatcher,
  hasPositiveMark,
  isAmountCell,
  isNegativeCell,
  parseAmountCell,
  parseCurrencyMark,
  splitAmount,
} from '../files/amountCells';
import { parseDateCell } from '../files/dateCells';
import { cleanText, isMajority, isTotalLabel, toKeyword, type TableRow } from '../files/tableRows';
import { isOtherHeaderRow, isTransactionRow, type LocatedTable } from './locateTable';
import { createDirectionReader, listAmountRows } from './resolveDirections';
import type { StatementContext, StatementLine } from './types';
import { BALANCE_DESCRIPTION, CANCELLED_WORD, PENDING_WORD, SUMMARY_WORD } from './vocabulary';

interface TableFormat extends StatementLayout, StatementContext {
  headings: string[];
  /** The currency in an amount heading such as "Amount (EUR)", or empty. */
  headingCurrency: string;
  /** -1 when the debit column holds outgoing money as positive numbers. */
  debitSign: 1 | -1;
  /** True when only incoming amounts are marked, so that an unmarked amount can be outgoing. */
  isSignRequired: boolean;
  readDirection: (row: TableRow) => 1 | -1 | undefined;
  isTeamCurrency: (mark: string) => boolean;
}

const getCell = (cells: readonly string[], { roles }: StatementLayout, role: ColumnRole) =>
  cells[roles.indexOf(role)] ?? '';

const isNonZero = (cell: string) => /[1-9]/.test(cell);

const normalizeCurrency = (cell: string) =>
  parseCurrencyMark(cell.normalize('NFKC')) ?? cell.toUpperCase();

function getAmountCell({ cells }: TableRow, format: TableFormat) {
  const amountCells = AMOUNT_ROLES.map(role => getCell(cells, format, role));
  return amountCells.find(isNonZero) ?? amountCells.find(Boolean) ?? '';
}

function getText({ cells }: TableRow, { roles }: TableFormat) {
  const parts = cells.filter((cell, index) => roles[index] === 'text' && cell && cell !== '-');
  return cleanText([...new Set(parts)].join(' '));
}

function hasOnlyPositiveSigns(table: LocatedTable, layout: StatementLayout) {
  const cells = listAmountRows(table, layout.roles).map(row =>
    getCell(row.cells, layout, 'amount'),
  );
  return cells.some(hasPositiveMark) && !cells.some(isNegativeCell);
}

function createFormat(
  table: LocatedTable,
  { layout, directionQuestion }: StatementTable,
  context: StatementContext,
): TableFormat {
  const amountHeadings = AMOUNT_ROLES.map(role => getCell(table.headings, layout, role)).join(' ');
  const debitCells = table.rows.map(row => getCell(row.cells, layout, 'debit')).filter(isNonZero);
  return {
    ...layout,
    ...context,
    headings: table.headings,
    headingCurrency: amountHeadings.match(/\b[A-Z]{3}\b|\p{Sc}/gu)?.find(parseCurrencyMark) ?? '',
    debitSign: isMajority(debitCells, isNegativeCell) ? 1 : -1,
    isSignRequired: hasOnlyPositiveSigns(table, layout),
    readDirection: createDirectionReader(layout, directionQuestion),
    isTeamCurrency: createCurrencyMatcher(context.currency),
  };
}

function readCents(row: TableRow, format: TableFormat, role: ColumnRole) {
  const { currency, decimalMark, amountUnit } = format;
  const value = getCell(row.cells, format, role);
  const parsed = parseAmountCell(value, currency, decimalMark);
  const divisor = amountUnit === 'minor' ? 10 ** decimalsOf(currency) : 1;
  if ('cents' in parsed && parsed.cents % divisor === 0) return parsed.cents / divisor;
  const isAmbiguous = 'error' in parsed && parsed.error === 'ambiguous';
  const code = isAmbiguous ? 'statementAmountAmbiguous' : 'statementAmountUnreadable';
  throw invalid(code, { row: row.rowNumber, value, currency });
}

function readSignedCents(row: TableRow, format: TableFormat) {
  if (!format.roles.includes('amount')) {
    return readCents(row, format, 'credit') + format.debitSign * readCents(row, format, 'debit');
  }
  const cents = readCents(row, format, 'amount');
  if (cents === 0) return cents;
  const sign = format.readDirection(row);
  const params = { row: row.rowNumber, value: getCell(row.cells, format, 'amount') };
  if (sign === 1 && cents < 0) throw invalid('statementDirectionConflict', params);
  if (sign) return sign * Math.abs(cents);
  if (format.isSignRequired && !hasPositiveMark(params.value)) {
    throw invalid('statementSignMissing', params);
  }
  return cents;
}

/** Refuses a row that ends before its amount, or whose cells an unquoted delimiter has shifted. */
function requireAligned({ cells, rowNumber }: TableRow, { headings, roles }: TableFormat) {
  if (headings.length === 0) return;
  const isTruncated = AMOUNT_ROLES.every(role => !roles.slice(0, cells.length).includes(role));
  const endsWithText = roles[headings.length - 1] === 'text';
  if (isTruncated || (!endsWithText && cells.slice(headings.length).some(Boolean))) {
    throw invalid('statementRowMisaligned', {
      row: rowNumber,
      cellCount: cells.length,
      headingCount: headings.length,
    });
  }
}

function classifyUndatedRow(row: TableRow, format: TableFormat): ExclusionReason {
  const value = getCell(row.cells, format, 'date');
  if (/^\d/.test(value)) throw invalid('statementDateUnreadable', { row: row.rowNumber, value });
  const keywords = row.cells.map(toKeyword);
  if (keywords.some(keyword => PENDING_WORD.test(keyword))) return 'pending';
  return keywords.some(keyword => SUMMARY_WORD.test(keyword)) ? 'balance' : 'noDate';
}

/** A member may write "Opening balance" in a transfer, so a row that names a party is not one. */
function isBalanceRow({ cells }: TableRow, format: TableFormat) {
  const party = getCell(cells, format, 'name') || getCell(cells, format, 'payer');
  if (party) return BALANCE_DESCRIPTION.test(toKeyword(party));
  return cells.some(cell => isTotalLabel(cell) || BALANCE_DESCRIPTION.test(toKeyword(cell)));
}

function findExclusionReason(row: TableRow, format: TableFormat, date: string | undefined) {
  const status = toKeyword(getCell(row.cells, format, 'status'));
  if (CANCELLED_WORD.test(status)) return 'cancelled';
  if (PENDING_WORD.test(status)) return 'pending';
  if (!date) return classifyUndatedRow(row, format);
  return isBalanceRow(row, format) ? 'balance' : undefined;
}

function readRow(row: TableRow, format: TableFormat, date: string | undefined): StatementLine[] {
  const getValue = (role: ColumnRole) => getCell(row.cells, format, role);
  const amount = getAmountCell(row, format);
  const text = getText(row, format);
  const excluded = {
    date: date ?? null,
    name: getValue('name') || getValue('payer'),
    text,
    amount,
  };
  const reason = findExclusionReason(row, format, date);
  if (reason || !date) return [{ ...excluded, reason: reason ?? 'noDate' }];

  requireAligned(row, format);
  const cellCurrency = splitAmount(amount)?.currencyMark;
  const currencyMark =
    cellCurrency || format.headingCurrency || normalizeCurrency(getValue('currency'));
  if (!format.isTeamCurrency(currencyMark)) {
    const amountWithCurrency = cellCurrency ? amount : `${amount} ${currencyMark}`;
    return [{ ...excluded, amount: amountWithCurrency, reason: 'otherCurrency' }];
  }

  const amountCents = readSignedCents(row, format);
  const feeCents = Math.abs(readCents(row, format, 'fee'));
  const name = getValue(amountCents > 0 ? 'payer' : 'payee') || getValue('name');
  const feeText = `${getCell(format.headings, format, 'fee')} ${text}`.trim();
  const transactions = [
    { date, amountCents, name, text, account: getValue('account') },
    { date, amountCents: -feeCents, name: '', text: feeText, account: '' },
  ].filter(transaction => transaction.amountCents !== 0);
  return transactions.length > 0 ? transactions : [{ ...excluded, reason: 'noAmount' }];
}

const excludeOtherTable = (rows: readonly TableRow[]) =>
  rows.filter(isTransactionRow).map(({ cells }): StatementLine => ({
    reason: 'otherTable',
    date: null,
    name: '',
    text: cleanText(cells.join(' ')),
    amount: '',
  }));

/** Reads the data rows of a statement table. An unreadable date or amount refuses the file. */
export function readRows(table: LocatedTable, resolved: StatementTable, context: StatementContext) {
  const format = createFormat(table, resolved, context);
  const lines: StatementLine[] = [];
  for (const [index, row] of table.rows.entries()) {
    const dateCell = getCell(row.cells, format, 'date');
    const date = parseDateCell(dateCell, format.dateOrder ?? 'dmy');
    const previousLine = lines.at(-1);
    if (date || isAmountCell(getAmountCell(row, format)) || isTransactionRow(row)) {
      lines.push(...readRow(row, format, date));
    } else if (isOtherHeaderRow(row, table.headings)) {
      return [...lines, ...excludeOtherTable(table.rows.slice(index))];
    } else if (previousLine && !dateCell) {
      // Some banks continue a long description on a row of its own.
      previousLine.text = cleanText(`${previousLine.text} ${getText(row, format)}`);
    }
  }
  return lines;
}
