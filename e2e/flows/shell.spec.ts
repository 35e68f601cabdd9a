import { PASSWORD } from '@benchpot/dev/apiClient';
import type { Locator, Page } from '@playwright/test';
import { addRule, giveFine } from '../../backend/test/fines/support';
import { clickButton, expectText, getButton } from '../support/locators';
import { expect, test } from '../support/test';

const MAX_TAB_PRESSES = 60;

async function tabTo(page: Page, control: Locator) {
  await expect(control).toBeVisible();
  for (let count = 0; count < MAX_TAB_PRESSES; count++) {
    if (await control.evaluate(element => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

async function pressKeyOn(page: Page, control: Locator, key = 'Enter') {
  await tabTo(page, control);
  await page.keyboard.press(key);
}

test('signing in, giving a fine and paying it work by keyboard alone', async ({
  server,
  openApp,
}) => {
  const [ada] = await server.createTeam(['Ada', 'Ben']);
  await addRule(ada, 'Late', 250);
  const page = await openApp(null);
  await tabTo(page, page.getByLabel('E-mail', { exact: true }));
  await page.keyboard.type(ada.email);
  await tabTo(page, page.getByLabel('Password', { exact: true }));
  await page.keyboard.type(`${PASSWORD}\n`);

  await pressKeyOn(page, getButton(page, /Veterans/));
  await pressKeyOn(page, page.getByRole('tab', { name: 'Fines' }));
  await pressKeyOn(page, getButton(page, 'Give fine'));
  await pressKeyOn(page, page.getByRole('checkbox', { name: 'Ada' }), 'Space');
  await pressKeyOn(page, page.getByRole('radio', { name: 'Late · €2.50' }), 'Space');
  await pressKeyOn(page, getButton(page, 'Give 1 fine · €2.50'));
  await pressKeyOn(page, page.getByRole('tab', { name: 'Kitty' }));
  await pressKeyOn(page, getButton(page, 'Pay'));
  await pressKeyOn(page, getButton(page, 'Pay €2.50'));
  await expectText(page, 'Test checkout');
  await pressKeyOn(page, getButton(page, 'Pay €2.50'));

  await expectText(page, 'Paid');
});

test('Back and reload follow the address', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  const page = await openApp(ada, 'fines');
  await clickButton(page, 'Give fine');
  await expect(page).toHaveURL(/fines\/new$/);
  await page.reload();
  await expect(page).toHaveTitle('Give fine · Benchpot');
  await page.goBack();
  await expect(page).toHaveTitle('Fines · Benchpot');
});

test('an unknown address leads back to the start', async ({ server, openApp }) => {
  const page = await openApp(await server.signUp('Ada'), '/no-such-page');
  await clickButton(page, 'Go to the start');
  await expectText(page, 'No team yet');
});

test('a screen that crashes offers a way on', async ({ server, openApp, consoleErrors }) => {
  const [ada] = await server.createTeam(['Ada']);
  const page = await openApp(ada, '/api/health');
  await page.route('**/api/teams/*/kitty', route => route.fulfill({ json: {} }));
  await page.goto(`/teams/${ada.teamId}`);
  await expectText(page, 'This screen tripped');
  await clickButton(page, 'Back');

  await expect(getButton(page, /Veterans/)).toBeVisible();
  expect(consoleErrors.splice(0).join()).toContain('TypeError');
});

test('a hidden tab fetches a change only when it is shown again', async ({ server, openApp }) => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  const page = await openApp(ben, 'fines');
  await expectText(page, 'A clean sheet');
  await page.getByRole('tab', { name: 'Kitty' }).click();
  await expectText(page, 'Who owes what');
  const requestedUrls = [];
  page.on('request', request => requestedUrls.push(request.url()));

  await giveFine(ada, ben, { reason: 'Wrong socks' });
  await expectText(page, '1 open charge');
  expect(requestedUrls).not.toContainEqual(expect.stringContaining('/charges'));

  await page.getByRole('tab', { name: 'Fines' }).click();
  await expectText(page, 'Wrong socks');
});

test('no animation keeps running in a hidden screen', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  const page = await openApp(ada);
  await expectText(page, 'Who owes what');
  // The team list, which is mounted under the team and shows its skeleton until it gains focus.
  await expect(page.getByText('Join with link')).toBeAttached();

  const countMutationsInFrames = () =>
    page.evaluate(async () => {
      let mutationCount = 0;
      const observer = new MutationObserver(() => mutationCount++);
      observer.observe(document, { attributes: true, subtree: true });
      for (let frame = 0; frame < 20; frame++) await new Promise(requestAnimationFrame);
      observer.disconnect();
      return mutationCount;
    });
  await expect.poll(countMutationsInFrames).toBe(0);
});

test('in a wide window, the main action follows a short form', async ({ server, openApp }) => {
  const viewport = { width: 1280, height: 800 };
  const page = await openApp(await server.signUp('Ada'), '/join', { viewport });
  const { y } = await getButton(page, 'Continue').boundingBox();
  expect(y).toBeLessThan(viewport.height / 2);
});

test('the sidebar selects the tab that a linked screen belongs to', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  const page = await openApp(ada, 'premium', { viewport: { width: 1280, height: 800 } });
  await expect(page.getByRole('tab', { selected: true })).toHaveText('More');
});
