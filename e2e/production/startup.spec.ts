import { createTeamWithPlayers, type Player } from '@benchpot/dev/apiClient';
import { sumOf } from '@benchpot/domain/rules/amounts';
import type { Page } from '@playwright/test';
import { giveFine } from '../../backend/test/fines/support';
import { clickButton, expectText, getButton } from '../support/locators';
import { test as base, expect } from './support';

const SCRIPT_BUDGET_BYTES = 250_000;
const APP_CHUNK = /\/assets\/app-/;
const LAZY_CHUNKS = /\/assets\/(en|schemas|reads|signIn|pay|tabs|screens)-/;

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

/** The compressed size in bytes of each script that the Kitty needs, by chunk name. */
async function measureStartupScripts(page: Page, { teamId }: Player) {
  await stallRequests(page, LAZY_CHUNKS);
  await page.goto(`/teams/${teamId}`);
  await expectText(page, '1 open charge');
  const resources = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(entry => entry.toJSON()),
  );
  const sizesByName: Record<string, number> = {};
  for (const { name: url, encodedBodySize } of resources) {
    const chunkName = /\/assets\/(\w+)-.*\.js$/.exec(url)?.[1];
    if (chunkName) sizesByName[chunkName] = encodedBodySize;
  }
  return sizesByName;
}

test('the startup scripts are within the size budget', async ({ admin, openApp }) => {
  const sizesByName = await measureStartupScripts(await openApp(admin, 'about:blank'), admin);

  expect(sizesByName.app).toBeGreaterThan(0);
  expect(sumOf(Object.values(sizesByName), size => size)).toBeLessThanOrEqual(SCRIPT_BUDGET_BYTES);
});

test('the first two chunks are smaller than the UI, so that they arrive before it', async ({
  admin,
  openApp,
}) => {
  const { startup, routes, app } = await measureStartupScripts(
    await openApp(admin, 'about:blank'),
    admin,
  );

  expect(startup + routes).toBeLessThan(app);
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
  { resource: "a linked screen's data", path: '/calendar', url: /\/api\/teams\/[\w-]+\/events/ },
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
