import { expect, type Locator, type Page } from '@playwright/test';

type Container = Page | Locator;

/** Inactive screens stay in the DOM, so text is matched among visible elements only. */
export const getVisibleText = (container: Container, text: string | RegExp) =>
  container.getByText(text, { exact: true }).filter({ visible: true });

export const expectText = (container: Container, text: string | RegExp) =>
  expect(getVisibleText(container, text).first()).toBeVisible();

export const expectNoText = (container: Container, text: string | RegExp) =>
  expect(getVisibleText(container, text)).toHaveCount(0);

export const getButton = (container: Container, name: string | RegExp) =>
  container.getByRole('button', { name, exact: true });

export const clickButton = (container: Container, name: string | RegExp) =>
  getButton(container, name).click();

export const fillField = (container: Container, label: string, text: string) =>
  container.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);

export const getDialog = (page: Page) => page.getByRole('dialog');

/** Clicks the button that opens the file chooser, and selects `file` in it. */
export async function chooseFile(
  page: Page,
  buttonName: string | RegExp,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}
