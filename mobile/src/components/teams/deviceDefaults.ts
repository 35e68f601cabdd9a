import { isCurrency } from '@benchpot/domain/rules/currencies';
import countryToCurrency from 'country-to-currency';
import { platform } from '../../platform';

const DEFAULT_CURRENCY = 'EUR';
const CURRENCY_BY_REGION: Record<string, string> = countryToCurrency;

/** Reads only the preferred language's locales: browsers append `en-US` wherever the user lives. */
export function getDeviceCurrency() {
  const locales = platform()
    .locales()
    .map(locale => locale.split(/[-_]/));
  const preferredLanguage = locales[0]?.[0];
  const currencies = locales
    .filter(([language]) => language === preferredLanguage)
    .flatMap(subtags => subtags.flatMap(subtag => CURRENCY_BY_REGION[subtag] ?? []));
  return currencies.find(isCurrency) ?? DEFAULT_CURRENCY;
}

export const getDeviceTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;
