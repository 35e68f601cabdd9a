import { foldText } from './names';

/** How long a deleted team can be restored. */
export const TEAM_RESTORE_DAYS = 30;

/** A season start must exist in every year, so it is validated against a non-leap year. */
export const toSeasonStartDate = (seasonStart: string) => `2001-${seasonStart}`;

// Phone keyboards replace straight apostrophes with typographic ones.
const normalizeTeamName = (name: string) =>
  foldText(name).replace(/[‘’]/g, "'").replace(/\s+/g, ' ');

/** Compares a typed confirmation with the team's name, ignoring case, accents and extra spaces. */
export const matchesTeamName = (typedName: string, teamName: string) =>
  normalizeTeamName(typedName) === normalizeTeamName(teamName);
