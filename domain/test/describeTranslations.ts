import { describe, expect, test } from 'vitest';

const listEntries = (texts: object, prefix = ''): [key: string, text: string][] =>
  Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listEntries(value, `${prefix}${name}.`),
  );

/** Includes each placeholder's format, as in `{{amount, money}}`. */
const listPlaceholders = (text: string) => [...new Set(text.match(/\{\{.*?\}\}/g))].sort();

/** Declares the tests that compare each of `translations`, keyed by language, with `englishTexts`. */
export function describeTranslations(englishTexts: object, translations: Record<string, object>) {
  const english = new Map(listEntries(englishTexts));

  describe.each(Object.entries(translations))('%s', (_language, texts) => {
    const translated = new Map(listEntries(texts));

    test('has a text for every English key', () => {
      expect([...english.keys()].filter(key => !translated.get(key))).toEqual([]);
    });

    test('has no key that English lacks', () => {
      expect([...translated.keys()].filter(key => !english.has(key))).toEqual([]);
    });

    test('uses the same placeholders as English', () => {
      for (const [key, text] of translated) {
        if (!english.has(key)) continue;
        expect.soft(listPlaceholders(text), key).toEqual(listPlaceholders(english.get(key)));
      }
    });
  });
}
