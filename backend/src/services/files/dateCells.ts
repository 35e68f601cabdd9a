import { DATE_ORDERS, type DateOrder } from '@benchpot/domain/rules/imports';
import { addDays } from '@benchpot/domain/rules/days';
import { isExists } from 'date-fns/isExists';
import { toKeyword } from './tableRows';

const MONTH_NAME_LOCALES = 'en de de-AT nl fr es it pt sv nb da pl'.split(' ');
const SPREADSHEET_EPOCH = '1899-12-30';
const MIN_YEAR = 1970;
const MAX_YEAR = 2099;

const TIME = String.raw`(?:\.?$|[T ,]+(?:- |at )?\d{1,2}[:.]\d\d|[Z+])`;
const NUMERIC_DATE = new RegExp(String.raw`^(\d{1,4})([-/. ]) ?(\d\d?)\2 ?(\d{1,4})${TIME}`);
const COMPACT_DATE = /^((?:19|20)\d\d)(\d\d)(\d\d)(?:T?\d{6}\b.*| \d\d:.*)?$/;
const DAY_THEN_MONTH_NAME =
  /^(?:\p{L}+[.,]* )?(\d\d?)(?:st|nd|rd|th)?[-/. ]*(?:de )?(\p{L}{3,})[-/., ]*(?:de )?(\d{4}|\d\d)(?:$|[ ,]+\d\d?:)/u;
const MONTH_NAME_THEN_DAY =
  /^(?:\p{L}+,? )?(\p{L}{3,})[-. ]+(\d\d?)(?:st|nd|rd|th)?[-, ]+(\d{4})(?:$|[ ,]+\d\d?:)/u;

let monthsByName: Map<string, number> | undefined;

function indexMonthNames() {
  const months = new Map<string, number>();
  for (const locale of MONTH_NAME_LOCALES) {
    for (const style of ['long', 'short'] as const) {
      const format = new Intl.DateTimeFormat(locale, { month: style });
      for (let month = 1; month <= 12; month++) {
        months.set(toKeyword(format.format(new Date(2000, month - 1))), month);
      }
    }
  }
  return months;
}

function getMonthNumber(name = '') {
  monthsByName ??= indexMonthNames();
  return String(monthsByName.get(toKeyword(name)) ?? '');
}

function buildDay(yearText = '', month = '', day = '') {
  const year = Number(yearText.length === 2 ? `20${yearText}` : yearText);
  if (year < MIN_YEAR || year > MAX_YEAR || day.length > 2) return undefined;
  if (!isExists(year, Number(month) - 1, Number(day))) return undefined;
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function parseNumericDate([, first = '', separator, second, third]: string[], order: DateOrder) {
  if (first.length === 4) return buildDay(first, second, third);
  // Dots always mean day first, and a two-digit year comes first only with hyphens.
  if (order === 'dmy' || separator === '.') return buildDay(third, second, first);
  if (order === 'mdy') return buildDay(third, first, second);
  return separator === '-' ? buildDay(first, second, third) : undefined;
}

/** Reads a date into `YYYY-MM-DD`, ignoring a time. `order` decides a spelling such as `1/2/24`. */
export function parseDateCell(cell: string, order: DateOrder): string | undefined {
  const numeric = NUMERIC_DATE.exec(cell);
  if (numeric) return parseNumericDate(numeric, order);
  const compact = COMPACT_DATE.exec(cell);
  if (compact) return buildDay(compact[1], compact[2], compact[3]);
  const dayFirst = DAY_THEN_MONTH_NAME.exec(cell);
  if (dayFirst) return buildDay(dayFirst[3], getMonthNumber(dayFirst[2]), dayFirst[1]);
  const monthFirst = MONTH_NAME_THEN_DAY.exec(cell);
  if (monthFirst) return buildDay(monthFirst[3], getMonthNumber(monthFirst[1]), monthFirst[2]);
  return isSerialDate(cell) ? addDays(SPREADSHEET_EPOCH, parseInt(cell, 10)) : undefined;
}

/** True for a spreadsheet's day number from 1982 to 2064. Only a heading tells it from an amount. */
export function isSerialDate(cell: string) {
  return /^[345]\d{4}(?:[.,]\d+)?$/.test(cell);
}

export const isDateCell = (cell: string) =>
  !isSerialDate(cell) && DATE_ORDERS.some(order => parseDateCell(cell, order));
