import { accountContract } from '@benchpot/domain/contract/account';
import { getButton } from '../support/locators';
import { getPathParams } from '../support/pathParams';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

const GERMAN_PATHS = {
  kitty: '',
  ledger: 'ledger/:memberId',
  pay: 'pay',
  fines: 'fines',
  'give-fine': 'fines/new',
  costs: 'costs',
  'new-receipt': 'receipts/new',
  calendar: 'calendar',
  event: 'events/:eventId',
  duties: 'duties',
  more: 'more',
};
const DUTCH_PATHS = { kitty: '', fines: 'fines', calendar: 'calendar', event: 'events/:eventId' };

// Other files share the demo team, and expect English.
test.afterEach(({ demo }) => demo.admin.call(accountContract.update, { language: 'en' }));

for (const [language, paths] of [
  ['de', GERMAN_PATHS],
  ['nl', DUTCH_PATHS],
] as const) {
  test(`main screens in ${language}`, async ({ demo, openApp }) => {
    test.slow();
    await demo.admin.call(accountContract.update, { language });
    const params = await getPathParams(demo);
    const page = await openApp(demo.admin, '/api/health', { locale: language });
    for (const [name, path] of Object.entries(paths)) {
      await page.goto(`/teams/:teamId/${path}`.replace(/:(\w+)/g, (_match, key) => params[key]));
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
