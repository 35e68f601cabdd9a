import { amountLimit, decimalsOf } from './currencies';

export type AmountProblem =
  | 'amountMissing'
  | 'amountUnreadable'
  | 'amountAmbiguous'
  | 'amountTooPrecise'
  | 'amountNotPositive'
  | 'amountTooLarge';

export type ParsedAmount = { cents: number } | { problem: AmountProblem };

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

function withoutCurrency(text: string, currency: string): string {
  const mark = `(?:${currency}|[€$£¥₹₩₺₪₫₱₦]|kr\\.?|fr\\.?|zł|kč)`;
  return text
    .replace(/\s+/g, ' ')
    .replace(/’/g, "'")
    .trim()
    .replace(new RegExp(`^${mark} ?| ?${mark}$`, 'i'), '')
    .replace(/(\d)[.,][-–]$/, '$1');
}

/** Reads an amount as people type it, digit by digit, into the currency's minor unit. */
export function parseAmount(
  typed: string,
  currency: string,
  limit = amountLimit(currency),
): ParsedAmount {
  const decimals = decimalsOf(currency);
  const text = withoutCurrency(typed, currency);
  if (text === '') return { problem: 'amountMissing' };
  if (/^[-−]/.test(text)) return { problem: 'amountNotPositive' };

  const readsBothWays = THOUSANDS_OR_DECIMALS.test(text);
  if (readsBothWays && decimals === 2) return { problem: 'amountAmbiguous' };

  const grouped = readsBothWays && decimals === 3 ? null : GROUPED.exec(text);
  const plain = PLAIN.exec(text);
  const whole = grouped ? grouped[1]?.replace(/\D/g, '') : plain?.[1];
  const fraction = (grouped ? grouped[3] : plain?.[2]) ?? '';
  if (whole === undefined || whole + fraction === '') return { problem: 'amountUnreadable' };
  if (/[1-9]/.test(fraction.slice(decimals))) return { problem: 'amountTooPrecise' };

  const cents = Number(whole + fraction.slice(0, decimals).padEnd(decimals, '0'));
  if (cents === 0) return { problem: 'amountNotPositive' };
  return cents > limit ? { problem: 'amountTooLarge' } : { cents };
}

/** `-667` in EUR is `-6.67`: no symbol and no grouping, for fields, files and payloads. */
export function toDecimalText(cents: number, currency: string, separator = '.'): string {
  const decimals = decimalsOf(currency);
  const digits = String(Math.abs(cents)).padStart(decimals + 1, '0');
  const sign = cents < 0 ? '-' : '';
  if (decimals === 0) return sign + digits;
  return sign + digits.slice(0, -decimals) + separator + digits.slice(-decimals);
}

export const sumOf = <Item>(items: readonly Item[], pick: (item: Item) => number) =>
  items.reduce((sum, item) => sum + pick(item), 0);
