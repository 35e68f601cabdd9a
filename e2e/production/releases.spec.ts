import { createWebAppRouter } from '@benchpot/backend/routes/webApp';
import type { Player } from '@benchpot/dev/apiClient';
import { ROOT_DIRECTORY } from '@benchpot/dev/production/serverProcess';
import { startScratchServer } from '@benchpot/dev/scratchServer';
import type { Page } from '@playwright/test';
import { cp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expectText } from '../support/locators';
import { test as base, expect } from '../support/test';

const CHUNK_NAME = /(-[\w-]{8})\.js\b/g;
const NEXT_RELEASE_SCRIPT = 'script[src$="-next.js"]';

/** Serves a copy of the production web build, which a test may replace. */
const test = base.extend<{ webDirectory: string; admin: Player }>({
  webDirectory: async ({}, use, testInfo) => {
    const webDirectory = testInfo.outputPath('web');
    await cp(join(ROOT_DIRECTORY, 'dist/web'), webDirectory, { recursive: true });
    await use(webDirectory);
  },
  admin: async ({ webDirectory }, use) => {
    const server = await startScratchServer();
    server.app.use(createWebAppRouter(webDirectory));
    const [admin] = await server.createTeam(['Ada']);
    await use(admin);
    await server.stop();
  },
  appUrl: ({ admin }, use) => use(admin.url),
});

/** Renames every chunk, as a new build does. */
async function deployNextRelease(webDirectory: string) {
  for (const fileName of await readdir(webDirectory, { recursive: true })) {
    const path = join(webDirectory, fileName);
    if (path.endsWith('.js.br')) await rm(path);
    if (!/\.(js|html)$/.test(path)) continue;
    const source = (await readFile(path, 'utf8'))
      .replace(CHUNK_NAME, '$1-next.js')
      .replace('"index.html",revision:"', '$&next');
    await writeFile(path, source);
    await rename(path, path.replace(CHUNK_NAME, '$1-next.js'));
  }
}

const dispatchVisibilityChange = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

test('a tab left open gets the next release when the user returns', async ({
  admin,
  openApp,
  webDirectory,
}) => {
  const page = await openApp(admin, '', { serviceWorkers: 'allow' });
  await expect.poll(() => page.evaluate(() => !!navigator.serviceWorker.controller)).toBe(true);

  await deployNextRelease(webDirectory);

  await expect(async () => {
    await dispatchVisibilityChange(page);
    await expect(page.locator(NEXT_RELEASE_SCRIPT)).toBeAttached({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});

test('a screen opens after the next release has deleted its chunk', async ({
  admin,
  openApp,
  webDirectory,
}) => {
  const page = await openApp(admin, 'about:blank');
  await page.route(/\/assets\/tabs-[\w-]{8}\.js/, route => route.abort());
  await page.goto(`/teams/${admin.teamId}`);
  await expect(page.getByRole('tab', { name: 'Fines' })).toBeVisible();

  await deployNextRelease(webDirectory);
  await page.getByRole('tab', { name: 'Fines' }).click();

  await expectText(page, 'A clean sheet');
});
