import { startWorker } from '@benchpot/backend/jobs/worker';
import { webAppRoutes } from '@benchpot/backend/routes/webApp';
import type { Account, Player } from '@benchpot/dev/apiClient';
import { seedDemo } from '@benchpot/dev/demo/index';
import type { Demo } from '@benchpot/dev/demo/story';
import { startScratchServer, type ScratchServer } from '@benchpot/dev/scratchServer';
import { DEV_WEB_BUILD } from '@benchpot/dev/webConfig';
import { test as base, expect, type Locator, type Page } from '@playwright/test';

export { expect };

/**
 * Opens the app in a browser of that person's own, or signed out. A path without a leading slash
 * is inside their team: `open(ben, 'fines')`.
 */
type Open = (person: Account | Player | null, path?: string, options?: object) => Promise<Page>;

// Chromium itself logs every refused request, and refusals are part of many flows.
const REFUSED_REQUEST = /^Failed to load resource: (?!.*status of 500)/;

export const test = base.extend<{ open: Open }, { server: ScratchServer; demo: Demo }>({
  server: [
    async ({}, use) => {
      const server = await startScratchServer();
      server.app.use(webAppRoutes(DEV_WEB_BUILD));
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

  open: async ({ browser, server }, use) => {
    const pages: Page[] = [];
    const errors: string[] = [];
    await use(async (person, path = '', options = {}) => {
      const origin = person?.url ?? server.url;
      const session = person && JSON.stringify({ token: person.token, userId: person.userId });
      const context = await browser.newContext({
        baseURL: origin,
        storageState: {
          cookies: [],
          origins: session
            ? [{ origin, localStorage: [{ name: 'benchpot.session', value: session }] }]
            : [],
        },
        ...options,
      });
      context.on('weberror', error => errors.push(String(error.error().stack)));
      context.on('console', message => {
        if (message.type() === 'error' && !REFUSED_REQUEST.test(message.text()))
          errors.push(message.text());
      });
      const page = await context.newPage();
      pages.push(page);
      const isInTeam = person && 'teamId' in person && !/^(\/|http)/.test(path);
      await page.goto(isInTeam ? `/teams/${person.teamId}/${path}` : path || '/');
      return page;
    });
    server.clock.reset();
    for (const page of pages) await page.context().close();
    expect(errors, 'errors in the console').toEqual([]);
  },
});

type Within = Page | Locator;

/** Text on the screen in front; the screens under it stay in the page, hidden. */
export const shown = (within: Within, text: string | RegExp) =>
  within.getByText(text, { exact: true }).filter({ visible: true });

export const see = (within: Within, text: string | RegExp) =>
  expect(shown(within, text).first()).toBeVisible();

export const button = (within: Within, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const tap = (within: Within, name: string | RegExp) => button(within, name).click();

export const fill = (within: Within, label: string, text: string) =>
  within.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);

export const sheet = (page: Page) => page.getByRole('dialog');
