import { formatDay, formatMoney, type DayStyle } from '@benchpot/domain/i18n/formats';
import { chooseLanguage } from '@benchpot/domain/i18n/languages';
import { toDay } from '@benchpot/domain/rules/days';
import { format } from 'date-fns/format';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { TeamContext } from '../stores/team';

export const useLanguage = () => chooseLanguage([useTranslation().i18n.language]);

/** Formats minor units in the open team's currency, or in the one given. */
export function useMoney(otherCurrency?: string) {
  const language = useLanguage();
  const team = useContext(TeamContext);
  const currency = otherCurrency ?? team?.currency;
  if (!currency) throw new Error('Outside a team, name the currency.');
  return (cents: number, style?: 'brief') => formatMoney(cents, currency, language, style);
}

export function useDates() {
  const language = useLanguage();
  const day = (value: string, style?: DayStyle) => formatDay(value, language, style);
  return {
    day,
    /** By this device's clock: "18:42" today, "5 Jan, 18:42" on another day. */
    moment(at: string | number) {
      const date = new Date(at);
      const time = format(date, 'HH:mm');
      return toDay(date) === toDay(new Date()) ? time : `${day(toDay(date))}, ${time}`;
    },
  };
}
