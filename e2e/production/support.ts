import { createDeployment, type Deployment } from '@benchpot/dev/production/deployment';
import type { Page } from '@playwright/test';
import { test as base, expect } from '../support/test';

export { expect };

/** Tests against the production build in `dist/`. */
export const test = base.extend<{ deployment: Deployment }>({
  deployment: async ({}, use) => {
    const deployment = await createDeployment();
    await use(deployment);
    await deployment.stop();
  },
  appUrl: ({ deployment }, use) => use(deployment.url),
});

/** Waits until the service worker controls `page`, then reloads it with no network and no server. */
export async function restartOffline(page: Page, server: { stop: () => Promise<unknown> }) {
  await expect
    .poll(() => page.evaluate(() => !!navigator.serviceWorker.controller), { timeout: 60_000 })
    .toBe(true);
  await page.context().setOffline(true);
  await server.stop();
  await page.reload();
}
