import type { Locale } from 'date-fns/locale';
import { createInstance, type i18n, type InitOptions, type Resource } from 'i18next';
import { addDateLocale, formatDay, formatMoney } from './formats';
import { chooseLanguage, type Language } from './languages';

export type MessageParams = Record<string, string | number>;

export interface Translation {
  texts: object;
  dateLocale: Locale;
}

/** An i18next whose texts can say `{{amount, money}}` (given a `currency`) and `{{date, day}}`. */
export function createTranslator(resources: Resource, options: InitOptions = {}) {
  const translator = createInstance();
  void translator.init({
    resources,
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
    ...options,
  });
  const { formatter } = translator.services;
  formatter?.add('money', (cents: number, locale = 'en', { currency }: { currency: string }) =>
    formatMoney(cents, currency, chooseLanguage([locale])),
  );
  formatter?.add('day', (day: string, locale = 'en') =>
    formatDay(day, chooseLanguage([locale]), 'withWeekday'),
  );
  return translator;
}

export function addTranslation(
  translator: i18n,
  language: Language,
  { texts, dateLocale }: Translation,
) {
  addDateLocale(language, dateLocale);
  translator.addResourceBundle(language, 'translation', texts);
}
