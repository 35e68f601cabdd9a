import { expect, test } from 'vitest';
import { amountLimit, CURRENCIES } from './currencies';
import { listStarterRules } from './starterFineRules';

const listRuleIds = (sport: string) => listStarterRules(sport, 'EUR').map(rule => rule.id);

test('a known sport adds its own rules to those of an unlisted sport', () => {
  const expected = [...listRuleIds('Korfball'), 'airBall', 'missedLayup', 'technicalFoul'];
  expect(listRuleIds('Basketball')).toEqual(expected);
});

test.each([
  ['EUR', 250],
  ['JPY', 250],
  ['SEK', 2500],
])('being late in %s costs %i minor units', (currency, expected) => {
  const rules = listStarterRules('football', currency);
  expect(rules).toContainEqual({ id: 'late', defaultAmountCents: expected });
});

test('every starter amount is valid in every currency', () => {
  const invalidRules = CURRENCIES.flatMap(currency =>
    listStarterRules('football', currency).filter(
      ({ defaultAmountCents: cents }) =>
        !Number.isInteger(cents) || cents < 1 || cents > amountLimit(currency),
    ),
  );
  expect(invalidRules).toEqual([]);
});
