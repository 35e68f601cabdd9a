import { findSport } from '@benchpot/domain/rules/sports';
import type { TFunction } from 'i18next';

/** Translates a known sport, and returns any other as it was typed. */
export function formatSport(t: TFunction, sport: string) {
  const sportId = findSport(sport);
  return sportId ? t(`teams.sports.${sportId}`) : sport;
}

/** Formats `America/New_York` as "New York (America)". */
export function formatTimeZone(timeZone: string) {
  const [region, ...locations] = timeZone.replace(/_/g, ' ').split('/');
  return locations.length > 0 ? `${locations.pop()} (${region})` : timeZone;
}
