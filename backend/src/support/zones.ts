import { tzOffset } from '@date-fns/tz';
import { millisecondsInMinute } from 'date-fns/constants';
import { invalidField } from '../refusals';

export function dayIn(timeZone: string, moment: Date | string) {
  const instant = new Date(moment);
  const offsetMs = tzOffset(timeZone, instant) * millisecondsInMinute;
  return new Date(instant.getTime() + offsetMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function requireTimeZone(timeZone: string) {
  try {
    Intl.DateTimeFormat('en', { timeZone });
  } catch (error) {
    throw error instanceof RangeError ? invalidField('timeZone', 'timeZoneUnknown') : error;
  }
}
