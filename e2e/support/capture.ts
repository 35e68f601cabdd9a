import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { fileURLToPath } from 'node:url';

const FOLDER = fileURLToPath(new URL('../../screenshots', import.meta.url));
const WINDOWS = [
  { width: 320, height: 640 },
  { width: 1280, height: 800 },
  { width: 390, height: 844 },
];

const nextFrames = (page: Page) =>
  page.evaluate(() =>
    document.fonts.ready.then(
      () => new Promise(done => requestAnimationFrame(() => requestAnimationFrame(done))),
    ),
  );

/** Saves what is on screen as `screenshots/<name>-<width>.png`, and fails on what axe finds serious. */
export async function capture(page: Page, name: string, { loading = false } = {}) {
  if (!loading) await expect(page.getByRole('progressbar')).toHaveCount(0);
  for (const size of WINDOWS) {
    await page.setViewportSize(size);
    await nextFrames(page);
    await nextFrames(page);
    await page.screenshot({ path: `${FOLDER}/${name}-${size.width}.png` });
  }
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(serious.map(({ id, nodes }) => `${name}: ${id} at ${nodes[0].html.slice(0, 200)}`))
    .toEqual([]);
}
