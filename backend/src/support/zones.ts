import { toDay } from '@benchpot/domain/rules/days';
import { TZDate } from '@date-fns/tz';
import { invalidField } from '../refusals';

export const dayIn = (timeZone: string, moment: Date | string) =>
  toDay(new TZDate(new Date(moment), timeZone));

export function requireTimeZone(timeZone: string) {
  try {
    Intl.DateTimeFormat('en', { timeZone });
  } catch (error) {
    throw error instanceof RangeError ? invalidField('timeZone', 'timeZoneUnknown') : error;
  }
}
