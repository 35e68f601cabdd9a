import {
  getOppositeMark,
  isAmountCell,
  isBlankAmount,
  isMoneyCell,
  isNegativeCell,
  parseAmountCell,
} from '../files/amountCells';
import { isDateCell } from '../files/dateCells';
import { findColumnByHeading, isMajority, type TableColumn } from '../files/tableRows';
import {
  AMOUNT_HEADINGS,
  CREDIT_HEADINGS,
  DATE_HEADING,
  DEBIT_HEADINGS,
  DIRECTION_HEADING,
  FOREIGN_CURRENCY_HEADING,
  OTHER_NUMBER_HEADING,
} from './vocabulary';

// Each row is compared across every pair of columns.
const BALANCE_SAMPLE_ROW_COUNT = 200;

export interface AmountColumns {
  amount?: TableColumn;
  credit?: TableColumn;
  debit?: TableColumn;
}

interface NumericColumn extends TableColumn {
  /** One signed amount per row. */
  amounts: number[];
}

const listAmountCells = ({ values }: TableColumn) => values.filter(cell => !isBlankAmount(cell));

const isEmpty = (column: TableColumn) => listAmountCells(column).length === 0;

const isNumeric = (column: TableColumn) =>
  isMajority(listAmountCells(column), cell => isAmountCell(cell) && !isDateCell(cell));

/** True when another column holds the money of exactly the rows in which `amount` has none. */
function hasComplement(amount: TableColumn, columns: readonly TableColumn[]) {
  const isNonZero = (cell = '') => /[1-9]/.test(cell);
  return columns.some(
    ({ cells }) =>
      cells.every((cell, row) => isNonZero(cell) !== isNonZero(amount.cells[row])) &&
      cells.some(cell => isNonZero(cell) && isAmountCell(cell)),
  );
}

export function findAmountsByHeading(
  columns: readonly TableColumn[],
  currency: string,
): AmountColumns | undefined {
  const candidates = columns.filter(
    ({ keyword }) => !OTHER_NUMBER_HEADING.test(keyword) && !FOREIGN_CURRENCY_HEADING.test(keyword),
  );
  // Where a bank gives each amount in two currencies, the column in the team's comes first.
  candidates.sort(
    (a, b) => Number(b.heading.includes(currency)) - Number(a.heading.includes(currency)),
  );
  const amount = findColumnByHeading(candidates.filter(isNumeric), AMOUNT_HEADINGS);
  const oneWayCandidates = candidates.filter(
    column => !DIRECTION_HEADING.test(column.keyword) && (isNumeric(column) || isEmpty(column)),
  );
  const credit = findColumnByHeading(oneWayCandidates, CREDIT_HEADINGS);
  const debit = findColumnByHeading(oneWayCandidates, DEBIT_HEADINGS);
  const isTwoWay = amount && amount !== credit && amount !== debit;
  if (isTwoWay && amount.values.some(isNegativeCell)) return { amount };
  if (credit && debit && (isNumeric(credit) || isNumeric(debit))) return { credit, debit };
  return isTwoWay && !hasComplement(amount, candidates) ? { amount } : undefined;
}

function toNumericColumn(column: TableColumn, currency: string): NumericColumn {
  const amounts = column.cells.map(cell => {
    const parsed = parseAmountCell(cell, currency, getOppositeMark(cell));
    return 'cents' in parsed ? parsed.cents : 0;
  });
  return { ...column, amounts };
}

/** True when the column changes from row to row by an amount that another column holds. */
function isRunningBalance(column: NumericColumn, columns: readonly NumericColumn[]) {
  const others = columns.filter(other => other !== column);
  const steps = column.amounts.slice(1, BALANCE_SAMPLE_ROW_COUNT).map((balance, index) => {
    const change = Math.abs(balance - (column.amounts[index] ?? 0));
    const neighbours = others.flatMap(other => other.amounts.slice(index, index + 2));
    return change > 0 && neighbours.some(amount => Math.abs(amount) === change);
  });
  return isMajority(steps, Boolean);
}

/** Finds the amount that is the difference of two adjacent columns: balance before and after. */
const findBalanceDifference = (columns: readonly NumericColumn[]) =>
  columns.find((column, position) => {
    const [before, after] = [columns[position - 2], columns[position - 1]];
    return column.amounts.every(
      (amount, row) => after && (before?.amounts[row] ?? NaN) + amount === after.amounts[row],
    );
  });

/** Finds two adjacent columns of which each row fills at most one. */
function findSplitAmounts(columns: readonly NumericColumn[]): AmountColumns | undefined {
  for (const [position, first] of columns.entries()) {
    const second = columns[position + 1];
    if (second?.index !== first.index + 1) continue;
    if (first.amounts.some((amount, row) => amount !== 0 && second.amounts[row] !== 0)) continue;
    return isMajority(listAmountCells(second), isNegativeCell)
      ? { credit: first, debit: second }
      : { debit: first, credit: second };
  }
  return undefined;
}

// Without a credit column beside it, "Payment" usually heads a list of members' payments.
const isUnsignedDebitColumn = ({ keyword, values }: TableColumn) =>
  !values.some(isNegativeCell) &&
  DEBIT_HEADINGS.some(pattern => pattern.test(keyword)) &&
  !CREDIT_HEADINGS.some(pattern => pattern.test(keyword)) &&
  !keyword.startsWith('payment');

/** Guesses the amount columns of a table whose headings are missing or unknown. */
export function guessAmountsByContent(
  columns: readonly TableColumn[],
  currency: string,
): AmountColumns | undefined {
  const numericColumns = columns
    .filter(column => isNumeric(column) && !DATE_HEADING.test(column.keyword))
    .map(column => toNumericColumn(column, currency));
  const moneyColumns = numericColumns.filter(
    ({ values, amounts }) => values.some(isMoneyCell) && amounts.some(Boolean),
  );
  const candidates = moneyColumns.filter(
    column => !OTHER_NUMBER_HEADING.test(column.keyword) && !isRunningBalance(column, moneyColumns),
  );
  const amount =
    findBalanceDifference(moneyColumns) ??
    candidates.find(({ values }) => values.some(isNegativeCell)) ??
    candidates[0] ??
    numericColumns.at(-1);
  if (!amount) return undefined;
  return (
    findSplitAmounts(moneyColumns) ??
    (isUnsignedDebitColumn(amount) ? { debit: amount } : { amount })
  );
}
