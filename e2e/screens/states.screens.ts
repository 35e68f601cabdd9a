import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import { expectText } from '../support/locators';
import { getPathParams } from '../support/pathParams';
import { listScreenPaths } from '../support/screenPaths';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

// mobile/ is a CommonJS package, which Playwright transpiles only through `require`.
const routeTables = createRequire(import.meta.url)('../../mobile/src/navigation/routes/index.ts');

// The team itself always loads, so that each screen shows its own state.
const SCREEN_REQUESTS = /\/api\/(?!live|avatars|teams\/[\w-]{36}$)/;
const SERVER_ERROR = {
  error: { code: 'serverError', message: 'Something went wrong on our side. Please try again.' },
};

test.describe.configure({ timeout: 1_200_000, mode: 'parallel' });

test('every screen while loading', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, '/api/health');
  await page.route(SCREEN_REQUESTS, () => undefined);
  for (const { name, path } of listScreenPaths(routeTables, await getPathParams(demo))) {
    await page.goto(path);
    await expect(page).not.toHaveTitle('Benchpot');
    await captureScreen(page, `loading/${name}`, { isLoading: true });
  }
});

test('every screen after a failed request', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, '/api/health');
  await page.route(SCREEN_REQUESTS, route => route.fulfill({ status: 503, json: SERVER_ERROR }));
  for (const { name, path } of listScreenPaths(routeTables, await getPathParams(demo))) {
    await page.goto(path);
    await expect(page).not.toHaveTitle('Benchpot');
    await captureScreen(page, `failed/${name}`);
  }
});

test('every screen offline', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, '/api/health');
  for (const { name, path } of listScreenPaths(routeTables, await getPathParams(demo))) {
    await page.context().setOffline(false);
    await page.goto(path);
    await expect(page).not.toHaveTitle('Benchpot');
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await page.context().setOffline(true);
    await expectText(page, "You're offline");
    await captureScreen(page, `offline/${name}`);
  }
});

test('not-found states', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  for (const { name, path, text } of [
    { name: 'not-found-page', path: '/unknown', text: 'Wide of the goal' },
    { name: 'not-found-team', path: `/teams/${randomUUID()}`, text: 'This team is not available' },
    { name: 'not-found-event', path: `events/${randomUUID()}`, text: 'No longer here' },
  ]) {
    const page = await openApp(ada, path);
    await expectText(page, text);
    await captureScreen(page, name);
  }
});
