import { createTeamWithPlayers, type Player } from '@benchpot/dev/apiClient';
import { sumOf } from '@benchpot/domain/rules/amounts';
import type { APIRequestContext, Page } from '@playwright/test';
import { giveFine } from '../../backend/test/fines/support';
import { clickButton, expectText, getButton } from '../support/locators';
import { test as base, expect } from './support';

const SCRIPT_BUDGET_BYTES = 250_000;
const APP_CHUNK = /\/assets\/app-/;
const LAZY_CHUNKS = /\/assets\/(en|signIn|pay|tabs|screens)-/;

const test = base.extend<{ admin: Player }>({
  admin: async ({ deployment }, use) => {
    const server = await deployment.startServer();
    const [admin] = await createTeamWithPlayers(server.url, ['Ada']);
    await giveFine(admin, admin);
    await use(admin);
  },
});

/** Leaves every request for `url` pending. */
const stallRequests = (page: Page, url: RegExp) => page.route(url, () => undefined);

/** The compressed size in bytes of each script in index.html, by chunk name. */
async function getScriptSizes(request: APIRequestContext, origin: string) {
  const html = await (await request.get(origin)).text();
  const sizesByName: Record<string, number> = {};
  for (const [path, name] of html.matchAll(/\/assets\/(\w+)-[\w-]+\.js/g)) {
    const response = await request.head(origin + path, { headers: { 'Accept-Encoding': 'br' } });
    sizesByName[name] = Number(response.headers()['content-length']);
  }
  return sizesByName;
}

test('the startup scripts are within the size budget', async ({ admin, request }) => {
  const sizesByName = await getScriptSizes(request, admin.url);

  expect(sizesByName).toHaveProperty('app');
  expect(sumOf(Object.values(sizesByName), size => size)).toBeLessThanOrEqual(SCRIPT_BUDGET_BYTES);
});

test('the first two chunks are small enough to arrive before the UI', async ({
  admin,
  request,
}) => {
  const { startup, routes, app } = await getScriptSizes(request, admin.url);

  expect(startup + routes).toBeLessThan(app * 0.6);
});

test('the Kitty and the team list need no lazy chunk', async ({ admin, openApp }) => {
  const page = await openApp(admin, 'about:blank');
  await stallRequests(page, LAZY_CHUNKS);

  await page.goto(`/teams/${admin.teamId}`);
  await expectText(page, '1 open charge');

  await clickButton(page, /switch team/);
  await clickButton(page, 'All my teams');
  await expect(getButton(page, 'Create team')).toBeVisible();
});

for (const { resource, path, url } of [
  { resource: 'the balances', path: '', url: /\/api\/teams\/[\w-]+\/kitty/ },
  { resource: "a linked screen's team", path: '/calendar', url: /\/api\/teams\/[\w-]+$/ },
  { resource: "a linked screen's code", path: '/calendar', url: /\/assets\/tabs-/ },
]) {
  test(`the app requests ${resource} before its UI has loaded`, async ({ admin, openApp }) => {
    const page = await openApp(admin, 'about:blank');
    await stallRequests(page, APP_CHUNK);
    const requestedUrls = [];
    page.on('request', request => requestedUrls.push(request.url()));

    await page.goto(`/teams/${admin.teamId}${path}`, { waitUntil: 'commit' });

    await expect.poll(() => requestedUrls).toContainEqual(expect.stringMatching(url));
  });
}

test('a wide Kitty says so when the code of its next event cannot be loaded', async ({
  admin,
  openApp,
}) => {
  const page = await openApp(admin, 'about:blank', { viewport: { width: 1280, height: 800 } });
  await page.route(LAZY_CHUNKS, route => route.abort());

  await page.goto(`/teams/${admin.teamId}`);

  await expectText(page, 'The next event could not be loaded.');
  await expectText(page, '1 open charge');
});
