import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { nl } from 'date-fns/locale/nl';
import { decimalsOf } from '../rules/currencies';
import { toDate } from '../rules/days';
import type { Language } from './languages';

const DATE_LOCALES = { en: enUS, nl, de };

const DAY_PATTERNS = {
  short: 'd MMM',
  withWeekday: 'EEE d MMM',
  withYear: 'd MMM yyyy',
  long: 'EEEE d MMMM',
  weekday: 'EEEE',
  shortWeekday: 'EEE',
  month: 'LLLL',
  shortMonth: 'LLL',
  monthAndYear: 'LLLL yyyy',
};
export type DayStyle = keyof typeof DAY_PATTERNS;

export function formatDay(day: string, language: Language, style: DayStyle = 'short'): string {
  const pattern =
    language === 'de' ? DAY_PATTERNS[style].replace('d ', 'd. ') : DAY_PATTERNS[style];
  return format(toDate(day), pattern, { locale: DATE_LOCALES[language] });
}

const moneyFormats = new Map<string, Intl.NumberFormat>();

/** `brief` drops the decimals of a whole amount: "€5". */
export function formatMoney(cents: number, currency: string, language: Language, style?: 'brief') {
  const unit = 10 ** decimalsOf(currency);
  const digits = style === 'brief' && cents % unit === 0 ? 0 : decimalsOf(currency);
  const key = `${language} ${currency} ${digits}`;
  const moneyFormat =
    moneyFormats.get(key) ??
    new Intl.NumberFormat(language, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  moneyFormats.set(key, moneyFormat);
  return (cents < 0 ? '−' : '') + moneyFormat.format(Math.abs(cents) / unit);
}

export const currencySymbol = (currency: string, language: Language) =>
  formatMoney(0, currency, language, 'brief').replace(/[0\s]/g, '');

export const decimalSeparator = (language: Language) => (language === 'en' ? '.' : ',');
