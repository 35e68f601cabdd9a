import { getTranslator } from '@benchpot/backend/i18n/translate';
import { LANGUAGES } from '@benchpot/domain/i18n/languages';
import { describe, expect, test } from 'vitest';
import { describeTranslations } from '../../../domain/test/describeTranslations';
import { texts as de } from './de';
import { texts as en } from './en';
import { texts as nl } from './nl';

describeTranslations(en, { nl, de });

describe.each(LANGUAGES)('%s texts that the server shares', language => {
  const appTexts = { en, nl, de }[language];
  const translateOnServer = getTranslator(language);

  test('the starter rules have the names that a roll call looks for', () => {
    expect(appTexts.fines.starter.names).toMatchObject({
      late: translateOnServer('feed.defaultRuleNames.late'),
      noShow: translateOnServer('feed.defaultRuleNames.noShow'),
      neverAnswered: translateOnServer('feed.defaultRuleNames.noAnswer'),
    });
  });

  test('the roster preview names the round that the import creates', () => {
    expect(appTexts.imports.roster.broughtForward).toContain(
      translateOnServer('documents.broughtForward'),
    );
  });
});
