import type { StatementTable } from '@benchpot/domain/contract/imports';
import { decimalsOf } from '@benchpot/domain/rules/currencies';
import { daysBetween } from '@benchpot/domain/rules/days';
import {
  DATE_ORDERS,
  type AmountUnit,
  type DateOrder,
  type DecimalMark,
} from '@benchpot/domain/rules/imports';
import {
  getOppositeMark,
  inferDecimalMark,
  isAmbiguousAmount,
  isAmountCell,
  splitAmount,
} from '../files/amountCells';
import { parseDateCell } from '../files/dateCells';
import { isMajority, toKeyword } from '../files/tableRows';
import type { StatementContext } from './types';
import { MINOR_UNIT_HEADING } from './vocabulary';

const MONTH_FIRST_CURRENCIES = ['USD', 'CAD', 'PHP'];
const INTEGER_CELL = /^[-+−]?(\d+)-?$/;

interface DateSpelling extends Pick<StatementTable, 'ambiguousDate'> {
  /** Null when the order makes no difference. A guess when `ambiguousDate` is set. */
  dateOrder: DateOrder | null;
}

function scoreDateOrder(cells: readonly string[], dateOrder: DateOrder, context: StatementContext) {
  const dates = cells.flatMap(cell => parseDateCell(cell, dateOrder) ?? []).sort();
  const [firstDate = context.today] = dates;
  const lastDate = dates.at(-1) ?? firstDate;
  const localOrder = MONTH_FIRST_CURRENCIES.includes(context.currency) ? 'mdy' : 'dmy';
  return {
    dateOrder,
    validCount: dates.length,
    futurePenalty: Number(lastDate > context.today),
    spanDays: daysBetween(firstDate, lastDate),
    foreignPenalty: Number(dateOrder !== localOrder),
  };
}

/** Finds the order of day, month and year under which the most cells are valid dates. */
export function inferDateSpelling(
  allCells: readonly string[],
  context: StatementContext,
): DateSpelling {
  const cells = [...new Set(allCells)];
  const scores = DATE_ORDERS.map(order => scoreDateOrder(cells, order, context));
  const maxValidCount = Math.max(...scores.map(score => score.validCount));
  const orders = scores
    .filter(score => score.validCount === maxValidCount)
    .sort(
      (a, b) =>
        a.futurePenalty - b.futurePenalty ||
        a.spanDays - b.spanDays ||
        a.foreignPenalty - b.foreignPenalty,
    )
    .map(score => score.dateOrder);
  const [bestOrder = null] = orders;

  for (const cell of cells) {
    const readings = orders.flatMap(dateOrder => {
      const date = parseDateCell(cell, dateOrder);
      return date ? { dateOrder, date } : [];
    });
    if (new Set(readings.map(reading => reading.date)).size > 1) {
      return { dateOrder: bestOrder, ambiguousDate: { cell, readings } };
    }
  }
  return { dateOrder: orders.length === 1 ? bestOrder : null, ambiguousDate: null };
}

interface AmountSpelling extends Pick<StatementTable, 'ambiguousAmount'> {
  /** A guess when `ambiguousAmount` is set. */
  decimalMark: DecimalMark | null;
}

export function inferAmountSpelling(cells: readonly string[], currency: string): AmountSpelling {
  const decimalMark = inferDecimalMark(cells);
  const ambiguousCell = decimalMark ? undefined : cells.find(isAmbiguousAmount);
  if (!ambiguousCell) return { decimalMark, ambiguousAmount: null };

  const markIfThousands = getOppositeMark(ambiguousCell);
  if (decimalsOf(currency) === 3) {
    return { decimalMark: markIfThousands === '.' ? ',' : '.', ambiguousAmount: ambiguousCell };
  }
  const isInconsistent = inferDecimalMark(cells.filter(cell => !isAmbiguousAmount(cell))) !== null;
  if (isInconsistent) return { decimalMark: null, ambiguousAmount: null };

  // A bank that padded its amounts to three decimals would not also write whole numbers.
  const hasWholeNumbers = cells.some(cell => /^\d+$/.test(splitAmount(cell)?.number ?? ''));
  const isCertain = hasWholeNumbers || decimalsOf(currency) === 0;
  return { decimalMark: markIfThousands, ambiguousAmount: isCertain ? null : ambiguousCell };
}

interface UnitGuess {
  amountUnit: AmountUnit;
  /** The absolute value of the first amount. */
  integerAmount: number;
  /** True when the heading or the size of the amounts suggests minor units. */
  isUncertain: boolean;
}

/** Returns undefined when the amounts cannot be in minor units, as when one has decimals. */
export function guessAmountUnit(
  cells: readonly string[],
  headings: readonly string[],
  currency: string,
): UnitGuess | undefined {
  const minorUnitsPerMajor = 10 ** decimalsOf(currency);
  const isNonInteger = (cell: string) => !INTEGER_CELL.test(cell) && isAmountCell(cell);
  if (minorUnitsPerMajor === 1 || cells.some(isNonInteger)) return undefined;
  const integers = cells.map(cell => Number(INTEGER_CELL.exec(cell)?.[1])).filter(Boolean);
  const integerAmount = integers.find(Number.isSafeInteger);
  if (!integerAmount) return undefined;

  const hasMinorHeading = headings.some(heading => MINOR_UNIT_HEADING.test(toKeyword(heading)));
  return {
    amountUnit: hasMinorHeading ? 'minor' : 'major',
    integerAmount,
    isUncertain: hasMinorHeading || isMajority(integers, integer => integer >= minorUnitsPerMajor),
  };
}
