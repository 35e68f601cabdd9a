import { expect, test } from 'vitest';
import { matchesTeamName } from './teams';

test('a typed team name matches regardless of case, accents, spaces and apostrophe style', () => {
  expect(matchesTeamName(' cafe  o’neill ', "Café O'Neill")).toBe(true);
});

test('a part of the team name does not match', () => {
  expect(matchesTeamName('Veteran', 'Veterans')).toBe(false);
});
