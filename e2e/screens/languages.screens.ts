import { accountContract } from '@benchpot/domain/contract/account';
import { getButton } from '../support/locators';
import { getPathParams } from '../support/pathParams';
import { listScreenPaths } from '../support/screenPaths';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

const SCREEN_NAMES = {
  de: [
    'Teams',
    'Kitty',
    'Ledger',
    'Pay',
    'Fines',
    'GiveFine',
    'Costs',
    'NewReceipt',
    'Calendar',
    'Event',
    'Duties',
    'More',
  ],
  nl: ['Kitty', 'Pay', 'Fines', 'Calendar', 'Event'],
};

// Other files share the demo team, and expect English.
test.afterEach(({ demo }) => demo.admin.call(accountContract.update, { language: 'en' }));

for (const language of ['de', 'nl'] as const) {
  test(`main screens in ${language}`, async ({ demo, openApp }) => {
    test.slow();
    await demo.admin.call(accountContract.update, { language });
    const screens = listScreenPaths(await getPathParams(demo));
    const page = await openApp(demo.admin, '/api/health', { locale: language });
    for (const name of SCREEN_NAMES[language]) {
      await page.goto(screens.find(screen => screen.name === name).path);
      await expect(page).not.toHaveTitle('Benchpot');
      await captureScreen(page, `${language}/${name}`);
    }
  });
}

test('sign-in in de', async ({ openApp }) => {
  const page = await openApp(null, '/', { locale: 'de' });
  await expect(getButton(page, 'Anmelden')).toBeVisible();
  await captureScreen(page, 'de/SignIn');
});
