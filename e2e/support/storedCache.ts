import { expect, type Page } from '@playwright/test';

const getStoredCache = (page: Page) =>
  page.evaluate(() => localStorage.getItem('benchpot.cache') ?? '');

/** The app stores its cache at most once a second. */
export const waitForStoredText = (page: Page, text: string) =>
  expect.poll(() => getStoredCache(page)).toContain(text);
