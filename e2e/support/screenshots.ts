import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { fileURLToPath } from 'node:url';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 1280, height: 800 },
  { width: 390, height: 844 },
];
// A resize reaches the screen through a resize event, a render, `onLayout` and another render.
const LAYOUT_FRAME_COUNT = 4;

const waitForLayout = (page: Page) =>
  page.evaluate(async frameCount => {
    await document.fonts.ready;
    for (let frame = 0; frame < frameCount; frame++) await new Promise(requestAnimationFrame);
  }, LAYOUT_FRAME_COUNT);

async function expectNoSeriousViolations(page: Page, screenName: string) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const messages = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${screenName}: ${id} at ${nodes[0].html.slice(0, 200)}`);
  expect.soft(messages).toEqual([]);
}

/** Writes `screenshots/<name>-<width>.png` for each viewport, and runs axe on the screen. */
export async function captureScreen(page: Page, name: string, { isLoading = false } = {}) {
  if (!isLoading) await expect(page.getByRole('progressbar')).toHaveCount(0);
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await waitForLayout(page);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-${viewport.width}.png` });
  }
  await expectNoSeriousViolations(page, name);
}
