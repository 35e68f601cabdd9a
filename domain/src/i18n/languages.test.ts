import { expect, test } from 'vitest';
import { chooseLanguage } from './languages';

test.each([
  [['nl-BE'], 'nl'],
  [['de_AT'], 'de'],
  [['fr-CH', 'de-CH', 'en'], 'de'],
  [['fr-FR'], 'en'],
  [[], 'en'],
])('the locales %j select %s', (locales, expected) => {
  expect(chooseLanguage(locales)).toBe(expected);
});
