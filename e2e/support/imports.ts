import type { Player } from '@benchpot/dev/apiClient';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { addDays, toDay } from '@benchpot/domain/rules/days';
import type { Page } from '@playwright/test';
import { chooseFile } from './locators';

export const getPastDay = (daysAgo: number) => addDays(toDay(new Date()), -daysAgo);

export const getReference = async (player: Player) =>
  (await player.call(paymentsContract.getOverview, {})).reference;

export const uploadCsv = (page: Page, lines: string[]) =>
  chooseFile(page, 'Choose a file', {
    name: 'upload.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
