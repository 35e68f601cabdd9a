import { PASSWORD } from '@benchpot/dev/apiClient';
import { accountContract } from '@benchpot/domain/contract/account';
import type { Page } from '@playwright/test';
import { giveFine } from '../../backend/test/fines/support';
import { clickButton, expectText, fillField, getButton } from '../support/locators';
import { expect, test } from '../support/test';

const GERMAN_CHUNK = '**/assets/de-*.js';

const listLoadedLanguages = (page: Page) =>
  page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .flatMap(({ name }) => /\/assets\/(nl|de)-/.exec(name)?.[1] ?? []),
  );

for (const { locale, language, signInLabel, loadedLanguages } of [
  { locale: 'de-AT', language: 'de', signInLabel: 'Anmelden', loadedLanguages: ['de'] },
  { locale: 'nl-BE', language: 'nl', signInLabel: 'Inloggen', loadedLanguages: ['nl'] },
  { locale: 'fr-FR', language: 'en', signInLabel: 'Sign in', loadedLanguages: [] },
]) {
  test(`a device set to ${locale} starts in ${language}, and loads no other language`, async ({
    openApp,
  }) => {
    const page = await openApp(null, '/', { locale });
    await expect(getButton(page, signInLabel)).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', language);
    expect(new Set(await listLoadedLanguages(page))).toEqual(new Set(loadedLanguages));
  });
}

test('the first screen is never rendered in English on a German device', async ({ openApp }) => {
  const page = await openApp(null, 'about:blank', { locale: 'de-DE' });
  await page.addInitScript(() => {
    globalThis.renderedTexts = [];
    new MutationObserver(() => globalThis.renderedTexts.push(document.body?.textContent)).observe(
      document,
      { childList: true, subtree: true },
    );
  });
  await page.goto('/');
  await expect(getButton(page, 'Anmelden')).toBeVisible();

  const renderedText = await page.evaluate(() => globalThis.renderedTexts.join());
  expect(renderedText).toContain('Anmelden');
  expect(renderedText).not.toContain('Sign in');
});

test('the app starts in English if the German texts fail to load', async ({ openApp }) => {
  const page = await openApp(null, 'about:blank', { locale: 'de-DE' });
  await page.route(GERMAN_CHUNK, route => route.abort());
  await page.goto('/');
  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('changing the language changes texts, plurals and amounts without a reload', async ({
  server,
  openApp,
}) => {
  const [ada] = await server.createTeam(['Ada']);
  await giveFine(ada, ada);
  await giveFine(ada, ada);
  const page = await openApp(ada);
  await expectText(page, '€5.00');
  await page.getByRole('tab', { name: 'More' }).click();
  await clickButton(page, /^Account/);
  await clickButton(page, /^Language/);
  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await clickButton(page, 'Zurück');
  await page.getByRole('tab', { name: 'Kasse' }).click();
  await expectText(page, /^2\sStrafen/);
  await expectText(page, /^5,00\s€$/);
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
});

test("signing in switches to the account's language", async ({ server, openApp }) => {
  const ada = await server.signUp('Ada');
  await ada.call(accountContract.update, { language: 'nl' });
  const page = await openApp(null);
  await fillField(page, 'E-mail', ada.email);
  await fillField(page, 'Password', PASSWORD);
  await clickButton(page, 'Sign in');
  await expectText(page, 'Nog geen team');
});
