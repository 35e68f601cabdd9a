import { startWorker } from '@benchpot/backend/jobs/worker';
import { createWebAppRouter } from '@benchpot/backend/routes/webApp';
import type { Account, Player } from '@benchpot/dev/apiClient';
import { createSignInScript } from '@benchpot/dev/browserSession';
import { seedDemo } from '@benchpot/dev/demo/index';
import type { Demo } from '@benchpot/dev/demo/seedStep';
import { startScratchServer, type ScratchServer } from '@benchpot/dev/scratchServer';
import { DEV_WEB_BUILD } from '@benchpot/dev/webConfig';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';

export { expect };

/**
 * Opens the app in a new browser context, signed in as `user` (signed out when null). A `path`
 * without a leading slash is relative to the user's team: `openApp(ben, 'fines')`.
 */
type OpenApp = (
  user: Account | Player | null,
  path?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

// Chromium logs a console error for every 4xx response and offline request, which tests provoke.
const EXPECTED_NETWORK_ERROR = /^Failed to load resource: (?!.*status of 500)/;

export const test = base.extend<
  { appUrl: string; consoleErrors: string[]; openApp: OpenApp },
  { server: ScratchServer; demo: Demo }
>({
  server: [
    async ({}, use) => {
      const server = await startScratchServer();
      server.app.use(createWebAppRouter(DEV_WEB_BUILD));
      const worker = await startWorker(server.runtime, { scheduled: false });
      await use(server);
      await worker.stop();
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  demo: [
    async ({ server }, use) => use(await seedDemo(server)),
    { scope: 'worker', timeout: 300_000 },
  ],

  appUrl: async ({ server }, use) => {
    await use(server.url);
    server.clock.reset();
  },

  consoleErrors: async ({}, use) => {
    const consoleErrors: string[] = [];
    await use(consoleErrors);
    expect(consoleErrors, 'console errors').toEqual([]);
  },

  openApp: async ({ browser, appUrl, consoleErrors }, use) => {
    const pages: Page[] = [];
    await use(async (user, path = '', options = {}) => {
      const origin = user?.url ?? appUrl;
      const context = await browser.newContext({ baseURL: origin, ...options });
      context.on('weberror', error => consoleErrors.push(String(error.error().stack)));
      context.on('console', message => {
        if (message.type() === 'error' && !EXPECTED_NETWORK_ERROR.test(message.text()))
          consoleErrors.push(message.text());
      });
      const page = await context.newPage();
      pages.push(page);
      if (user) await page.addInitScript(createSignInScript(origin, user));
      const isTeamPath = user?.teamId && !/^(\/|http|about:)/.test(path);
      await page.goto(isTeamPath ? `/teams/${user.teamId}/${path}` : path || '/');
      return page;
    });
    for (const page of pages) await page.context().close();
  },
});
