import { decimalsOf, isCurrency } from '@benchpot/domain/rules/currencies';
import type { DecimalMark } from '@benchpot/domain/rules/imports';

const MAX_CELL_LENGTH = 40;
// More decimals than this come from a formula, such as 100 / 6, which a spreadsheet shows rounded.
const MAX_TYPED_DECIMALS = 5;

const NUMBER = /(?:\d[\d.,' ]*)?\d(?:e[+-]\d+|(?<=[.,]\d+)e\d+)?|(?<!\p{L})[.,]\d+/iu;
const NEGATIVE_MARK = /-|^\(.*\)$|\b(?:DR|DB|D|S|Af)$/i;
const POSITIVE_MARK = /(?<!\de)\+|\b(?:CR|C|H|Bij)$/i;
const SIGN_MARKS = /[-+()]|\b(?:DR|DB|D|S|Af|CR|C|H|Bij)$/gi;
const CURRENCY_SYMBOL = /^(?:[a-z]{0,2}\p{Sc}|kr|zł|kč|ft|lei|r|rp|rm|円)$/iu;
const CURRENCY_WORDS = new Map([
  ['EURO', 'EUR'],
  ['EUROS', 'EUR'],
  ['FR', 'CHF'],
  ['RS', 'INR'],
]);
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const NUMBER_BY_DECIMAL_MARK = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,' ]\d{2,3})*[,' ]\d{3})(?:\.(\d+))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,(\d+))?$/,
};

interface AmountParts {
  /** The digits with their separators. */
  number: string;
  isNegative: boolean;
  /** An ISO 4217 code, a symbol, or empty. */
  currencyMark: string;
}

/** Returns an ISO 4217 code or a currency symbol, or undefined when `text` is neither. */
export function parseCurrencyMark(text: string) {
  const mark = text.replace(/\.$/, '');
  const code = CURRENCY_WORDS.get(mark.toUpperCase()) ?? mark.toUpperCase();
  if (isCurrency(code)) return code;
  return CURRENCY_SYMBOL.test(mark) ? mark : undefined;
}

const expandExponent = (number: string) =>
  /e/i.test(number) ? Number(number.replace(',', '.')).toFixed(MAX_TYPED_DECIMALS) : number;

/** Splits a cell into number, sign and currency. Returns undefined when it is not an amount. */
export function splitAmount(cell: string): AmountParts | undefined {
  if (cell.length > MAX_CELL_LENGTH) return undefined;
  const text = cell
    .normalize('NFKC')
    .replace(/[−–—]/g, '-')
    .replace(/’/g, "'")
    .replace(/(\d)[.,]-+/, '$1');
  const digits = NUMBER.exec(text)?.[0];
  if (!digits) return undefined;
  const number = expandExponent(digits);
  const affixes = text.replace(digits, ' ').trim();
  const unit = affixes.replace(SIGN_MARKS, '').trim();
  const currencyMark = unit && parseCurrencyMark(unit);
  const isNumber = Object.values(NUMBER_BY_DECIMAL_MARK).some(pattern => pattern.test(number));
  if (currencyMark === undefined || !isNumber) return undefined;
  const sign = affixes.replace(unit, '').trim();
  return { number, currencyMark, isNegative: NEGATIVE_MARK.test(sign) };
}

export const isAmountCell = (cell: string) => splitAmount(cell) !== undefined;

export const isNegativeCell = (cell: string) => splitAmount(cell)?.isNegative === true;

export const hasPositiveMark = (cell: string) => POSITIVE_MARK.test(cell);

/** True when the cell has a plus or minus sign, or a credit or debit mark. */
export const isSignedCell = (cell: string) => hasPositiveMark(cell) || isNegativeCell(cell);

/** True for an empty cell, and for the dash that stands for zero in accounting formats. */
export const isBlankAmount = (cell: string) => /^[\p{Sc} –—-]*$/u.test(cell);

/** True when decimals, a minus sign or a currency set the cell apart from a count or an id. */
export function isMoneyCell(cell: string) {
  const parts = splitAmount(cell);
  return !!parts && (parts.isNegative || !!parts.currencyMark || /[.,]\d+$/.test(parts.number));
}

export const isAmbiguousAmount = (cell: string) =>
  THOUSANDS_OR_DECIMALS.test(splitAmount(cell)?.number ?? '');

function findDecimalMark(number: string): DecimalMark | undefined {
  const fitsPoint = NUMBER_BY_DECIMAL_MARK['.'].test(number);
  if (fitsPoint === NUMBER_BY_DECIMAL_MARK[','].test(number)) return undefined;
  return fitsPoint ? '.' : ',';
}

/** Returns the decimal mark on which all unambiguous cells agree, or null. */
export function inferDecimalMark(cells: readonly string[]): DecimalMark | null {
  const numbers = [...new Set(cells)].flatMap(cell => splitAmount(cell)?.number ?? []);
  const evidence = numbers.filter(findDecimalMark);
  const [mark, otherMark] = new Set(evidence.map(findDecimalMark));
  if (!mark || otherMark) return null;
  // "2.000" beside "12.50" stays ambiguous; beside "1250.000" it is two.
  const hasThreeDecimals = (number: string) => number.at(-4) === mark;
  return numbers.some(hasThreeDecimals) && !evidence.some(hasThreeDecimals) ? null : mark;
}

export type ParsedAmountCell = { cents: number } | { error: 'unreadable' | 'ambiguous' };

/** Reads a signed amount into minor units. `decimalMark` decides a spelling such as `1.234`. */
export function parseAmountCell(
  cell: string,
  currency: string,
  decimalMark: DecimalMark | null,
): ParsedAmountCell {
  if (isBlankAmount(cell)) return { cents: 0 };
  const parts = splitAmount(cell);
  if (!parts) return { error: 'unreadable' };
  const decimalCount = decimalsOf(currency);
  const isAmbiguous = THOUSANDS_OR_DECIMALS.test(parts.number);
  if (isAmbiguous && !decimalMark && decimalCount > 0) return { error: 'ambiguous' };

  const mark = findDecimalMark(parts.number) ?? decimalMark ?? getOppositeMark(parts.number);
  const [, whole = '', fraction = ''] = NUMBER_BY_DECIMAL_MARK[mark].exec(parts.number) ?? [];
  const excessDigits = fraction.slice(decimalCount);
  if (/[1-9]/.test(excessDigits) && fraction.length <= MAX_TYPED_DECIMALS) {
    return { error: isAmbiguous ? 'ambiguous' : 'unreadable' };
  }
  const minorDigits = fraction.slice(0, decimalCount).padEnd(decimalCount, '0');
  const rounding = /^[5-9]/.test(excessDigits) ? 1 : 0;
  const cents = Number(whole.replace(/\D/g, '') + minorDigits) + rounding;
  if (!Number.isSafeInteger(cents)) return { error: 'unreadable' };
  return { cents: parts.isNegative && cents > 0 ? -cents : cents };
}

/** Returns the decimal mark under which the separator in `cell` groups thousands. */
export function getOppositeMark(cell: string): DecimalMark {
  return /\d\.\d/.test(cell) ? ',' : '.';
}

/** Returns a test for whether a currency mark can stand for `currency`. An empty mark can. */
export function createCurrencyMatcher(currency: string) {
  const format = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  });
  const symbol = format.formatToParts(0).find(part => part.type === 'currency')?.value ?? currency;
  return (mark: string) =>
    isCurrency(mark)
      ? mark === currency
      : !mark || mark.toLowerCase().endsWith(symbol.toLowerCase());
}
