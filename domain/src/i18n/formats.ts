import { format } from 'date-fns/format';
import type { Locale } from 'date-fns/locale';
import { enUS } from 'date-fns/locale/en-US';
import { decimalsOf } from '../rules/currencies';
import { toDate } from '../rules/days';
import type { Language } from './languages';

const ENGLISH_DAY_PATTERNS = {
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
export type DayStyle = keyof typeof ENGLISH_DAY_PATTERNS;

const DAY_PATTERNS: Record<Language, Record<DayStyle, string>> = {
  en: ENGLISH_DAY_PATTERNS,
  nl: { ...ENGLISH_DAY_PATTERNS, withWeekday: 'EEEEEE d MMM', shortWeekday: 'EEEEEE' },
  de: {
    ...ENGLISH_DAY_PATTERNS,
    short: 'd. MMM',
    withWeekday: 'EEEEEE, d. MMM',
    withYear: 'd. MMM yyyy',
    long: 'EEEE, d. MMMM',
    shortWeekday: 'EEEEEE',
  },
};

const dateLocales = new Map<Language, Locale>([['en', enUS]]);

/** Each translation registers its own locale, so that the web app loads it on demand. */
export function addDateLocale(language: Language, locale: Locale) {
  dateLocales.set(language, locale);
}

/** Omits the period of an abbreviated month ("9 jan"), so that a date can end a sentence. */
export function formatDay(day: string, language: Language, style: DayStyle = 'short'): string {
  const locale = dateLocales.get(language);
  if (!locale) throw new Error(`No date locale is registered for language "${language}".`);
  return format(toDate(day), DAY_PATTERNS[language][style], { locale }).replace(/(\D)\./, '$1');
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

export const getCurrencySymbol = (currency: string, language: Language) =>
  formatMoney(0, currency, language, 'brief').replace(/[0\s]/g, '');

export const getDecimalSeparator = (language: Language) => (language === 'en' ? '.' : ',');
