export const LANGUAGES = ['en', 'nl', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  nl: 'Nederlands',
  de: 'Deutsch',
};

/** The first of someone's locales that Benchpot speaks, or English. */
export function chooseLanguage(locales: readonly string[]): Language {
  const spoken = locales.flatMap(locale =>
    LANGUAGES.filter(language => language === locale.toLowerCase().split(/[-_]/)[0]),
  );
  return spoken[0] ?? 'en';
}
