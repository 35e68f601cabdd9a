import { expect, test } from 'vitest';
import { inGroupsOfFour, toCreditorReference } from './creditorReference';

test.each([
  ['539007547034', 'RF18539007547034'],
  ['2348231', 'RF712348231'],
  ['AB2G5', 'RF68AB2G5'],
])('the ISO 11649 reference of %s is %s', (body, expected) => {
  expect(toCreditorReference(body)).toBe(expected);
});

test('inGroupsOfFour adds no trailing space', () => {
  expect(inGroupsOfFour('RF18539007547034')).toBe('RF18 5390 0754 7034');
});
