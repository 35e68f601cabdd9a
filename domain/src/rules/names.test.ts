import { expect, test } from 'vitest';
import { byName, findDuplicateMembers, initialsOf, labelNamesakes, matchesSearch } from './names';

const toMembers = (names: string[]) => names.map((name, seq) => ({ name, seq }));

test('byName ignores case and accents', () => {
  const members = toMembers(['Zoë', 'Łukasz', 'finn', 'Émile']).sort(byName);
  expect(members.map(member => member.name)).toEqual(['Émile', 'finn', 'Łukasz', 'Zoë']);
});

test('byName orders namesakes by who joined first', () => {
  expect(byName({ name: 'sam', seq: 2 }, { name: 'Sam', seq: 1 })).toBeGreaterThan(0);
});

test.each([
  ['lukas', true],
  ['NOWÁK', true],
  ['lucas', false],
])('matchesSearch of "%s" in "Łukasz Nowak" is %s', (search, expected) => {
  expect(matchesSearch('Łukasz Nowak', search)).toBe(expected);
});

test.each([
  ['Ben de Wit', 'BW'],
  ['émile', 'É'],
  ['⚽ Keeper', '⚽K'],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(initialsOf(name)).toBe(expected);
});

test('labelNamesakes numbers identical names in joining order', () => {
  expect(labelNamesakes(toMembers(['Sam', 'Sam'])).map(member => member.label)).toEqual([
    'Sam',
    'Sam (2)',
  ]);
});

test('labelNamesakes picks the shortest unique short name', () => {
  const members = labelNamesakes(
    toMembers(['Ada Visser', 'Sam Brandt', 'Sam Bakker', 'Sam Claes']),
  );
  expect(members.map(member => member.shortName)).toEqual([
    'Ada',
    'Sam Brandt',
    'Sam Bakker',
    'Sam C.',
  ]);
});

test.each([
  { added: ['Émile Roux'], joined: ['emile roux'], expectedCount: 1 },
  { added: ['Jonas'], joined: ['Jonas Kramer'], expectedCount: 1 },
  { added: ['Jonas Kramer'], joined: ['Jonas'], expectedCount: 1 },
  { added: ['Sam Brandt'], joined: ['Sam Peters'], expectedCount: 0 },
  { added: ['Sam Brandt', 'Sam Peters'], joined: ['Sam'], expectedCount: 0 },
  { added: ['Sam'], joined: ['Sam Brandt', 'Sam Peters'], expectedCount: 0 },
])(
  'findDuplicateMembers finds $expectedCount in $added and $joined',
  ({ added, joined, expectedCount }) => {
    const members = toMembers([...added, ...joined]).map(member => ({
      ...member,
      hasAccount: member.seq >= added.length,
    }));
    expect(findDuplicateMembers(members)).toHaveLength(expectedCount);
  },
);

test('findDuplicateMembers ignores a namesake who was added after the account joined', () => {
  const members = [
    { name: 'Sam', seq: 1, hasAccount: true },
    { name: 'Sam', seq: 2, hasAccount: false },
  ];
  expect(findDuplicateMembers(members)).toEqual([]);
});
