import type { Page } from '@playwright/test';

export const getCheckbox = (page: Page, name: string) =>
  page.getByRole('checkbox', { name, exact: true });

export const clickRadio = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();
