import { foldText } from './names';

/** A team's `sport` is one of these ids, or free text for a sport that is not listed. */
export const SPORTS = [
  'football',
  'hockey',
  'volleyball',
  'handball',
  'basketball',
  'rugby',
  'cricket',
  'tennis',
] as const;
export type Sport = (typeof SPORTS)[number];

/** Returns the id that matches a team's `sport`, ignoring case, or undefined for an unlisted sport. */
export const findSport = (sport: string): Sport | undefined =>
  SPORTS.find(id => id === foldText(sport));
